import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { ApiError } from '../../core/http/apiError';
import { useIsOnline } from '../../hooks/useIsOnline';
import { Button } from '../Button';
import { Icon } from '../Icon';
import { Text } from '../Text';

interface PageProblemProps {
  page: number;
  /** Null where the file arrived and the PDF view could not open it. */
  error: ApiError | null;
  onRetry: () => void;
}

export function PageProblem({
  page,
  error,
  onRetry,
}: PageProblemProps): ReactNode {
  const { t } = useTranslation('pages');
  const isOnline = useIsOnline();
  const waitsForNetwork = error !== null && !isOnline;
  const cause = waitsForNetwork ? t('loadsOnline') : error?.message;

  return (
    <View className='absolute inset-0 items-center gap-1 bg-paper px-4 pt-10'>
      <Icon
        name={waitsForNetwork ? 'cloud-off-outline' : 'file-alert-outline'}
        size={32}
        colour='pen'
      />
      <Text size={14} weight='bold' colour='pen' className='text-center'>
        {t(waitsForNetwork ? 'notOnPhone' : 'failed', { page })}
      </Text>
      {!!cause && (
        <Text size={12} colour='pen' className='text-center'>
          {cause}
        </Text>
      )}
      <Button compact label={t('retry')} onPress={onRetry} className='mt-2' />
    </View>
  );
}
