import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton } from './IconButton';
import { RowText } from './RowText';
import { Text } from './Text';

interface StepperProps {
  title: string;
  subtitle?: string;
  value: number;
  min: number;
  max: number;
  onChange: (value: number) => void;
  /** Replaces the padding. */
  className?: string;
}

export function Stepper({
  title,
  subtitle,
  value,
  min,
  max,
  onChange,
  className = 'py-2 pl-4 pr-3',
}: StepperProps): ReactNode {
  const { t } = useTranslation();
  return (
    <View className={clsx('flex-row items-center', className)}>
      <RowText title={title} subtitle={subtitle} />
      <IconButton
        variant='filled'
        icon='minus'
        label={t('decrease', { title })}
        disabled={value <= min}
        onPress={() => onChange(value - 1)}
      />
      <Text
        weight='bold'
        accessibilityLiveRegion='polite'
        className='min-w-9 text-center'>
        {value}
      </Text>
      <IconButton
        variant='filled'
        icon='plus'
        label={t('increase', { title })}
        disabled={value >= max}
        onPress={() => onChange(value + 1)}
      />
    </View>
  );
}
