import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useIsOnline } from '../hooks/useIsOnline';
import { Icon } from './Icon';
import { Text } from './Text';

/** Goes under the header, and shows nothing while the server answers. */
export function OfflineBanner({ note }: { note?: string }): ReactNode {
  const { t } = useTranslation();
  if (useIsOnline()) {
    return null;
  }
  return (
    <View
      accessible
      role='alert'
      aria-live='polite'
      className='flex-row items-center gap-2 bg-warning-tint px-4 py-2'>
      <Icon name='cloud-off-outline' size={18} colour='warning' />
      <Text size={14} weight='bold' colour='warning'>
        {t('offline.title')}
      </Text>
      <Text size={12} colour='warning' className='flex-1 text-right'>
        {note ?? t('offline.savedData')}
      </Text>
    </View>
  );
}
