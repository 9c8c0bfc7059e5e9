import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

export interface Steps {
  /** Counts from 1. */
  step: number;
  total: number;
}

export function ProgressSegments({ step, total }: Steps): ReactNode {
  const { t } = useTranslation();
  return (
    <View
      accessible
      role='progressbar'
      aria-label={t('stepOf', { step, total })}
      className='flex-row gap-1.5'>
      {Array.from({ length: total }, (_, index) => (
        <View
          key={index}
          className={clsx(
            'h-1.5 flex-1 rounded-full',
            index < step ? 'bg-accent' : 'bg-line',
          )}
        />
      ))}
    </View>
  );
}
