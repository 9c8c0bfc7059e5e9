import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { DraftSource } from '../../reducers/drafts/types';
import { useAppSelector } from '../../reducers/hooks';
import { ProgressBar } from '../ProgressBar';
import { Text } from '../Text';

/** How far the sources are: first their upload, then their conversion. */
export function FileProgress({
  sources,
}: {
  sources: DraftSource[];
}): ReactNode {
  const { t } = useTranslation('drafts');
  const progress = useAppSelector(state => state.drafts.uploadProgress);
  const fraction =
    sources.reduce(
      (sum, { id, upload }) => sum + (upload ? 1 : (progress[id] ?? 0)),
      0,
    ) / sources.length;
  const isUploading = fraction < 1;
  const label = isUploading
    ? t('file.uploading', { percent: Math.round(fraction * 100) })
    : t('file.converting');

  return (
    <View className='gap-2'>
      <Text aria-hidden size={14} colour='muted'>
        {label}
      </Text>
      <ProgressBar
        label={label}
        fraction={isUploading ? fraction : undefined}
      />
    </View>
  );
}
