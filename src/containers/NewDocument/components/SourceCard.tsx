import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Banner } from '../../../components/Banner';
import { Card } from '../../../components/Card';
import { FileProgress } from '../../../components/drafts/FileProgress';
import { IconButton } from '../../../components/IconButton';
import { IconTile } from '../../../components/IconTile';
import { Text } from '../../../components/Text';
import { canProgress } from '../../../reducers/drafts/draftQueue';
import { sourceFailure } from '../../../reducers/drafts/syncState';
import type { DraftSource } from '../../../reducers/drafts/types';
import { useAppSelector } from '../../../reducers/hooks';
import { FirstPages } from './FirstPages';

const ICONS = {
  file: 'file-document-outline',
  photos: 'image-multiple-outline',
} as const;

interface SourceCardProps {
  draftId: string;
  source: DraftSource;
  handle: ReactNode;
  onRemove: () => void;
  onRetry: () => void;
  children: ReactNode;
}

export function SourceCard({
  draftId,
  source,
  handle,
  onRemove,
  onRetry,
  children,
}: SourceCardProps): ReactNode {
  const { t } = useTranslation(['newDocument', 'drafts', 'common']);
  const { kind, name, parts, upload } = source;
  const isSyncing = useAppSelector(state => canProgress(state, draftId));
  const failure = sourceFailure(source);
  const isReady = upload?.status === 'ready';
  const isOnItsWay = kind === 'file' && !isReady && !failure;

  function describe(): string | null {
    if (isReady) {
      return t('drafts:pages', { count: upload.pages.length });
    }
    if (kind === 'photos') {
      return t('photos', { count: parts.length });
    }
    return isOnItsWay && !isSyncing ? t('drafts:file.waiting') : null;
  }
  const description = describe();

  return (
    <Card className='gap-3'>
      <View className='-mr-2 flex-row items-center'>
        <IconTile icon={ICONS[kind]} tone={failure ? 'danger' : 'neutral'} />
        <View className='ml-3 flex-1'>
          <Text weight='bold' numberOfLines={3}>
            {name}
          </Text>
          {description !== null && (
            <Text size={14} colour='muted'>
              {description}
            </Text>
          )}
        </View>
        <IconButton
          icon='close'
          colour='muted'
          label={t('remove', { name })}
          onPress={onRemove}
        />
        {handle}
      </View>
      {children}
      {isReady && kind === 'file' && <FirstPages file={upload} />}
      {isOnItsWay && isSyncing && <FileProgress sources={[source]} />}
      {failure !== null && (
        <Banner
          tone='danger'
          title={t('drafts:file.failed')}
          body={failure}
          action={{ label: t('common:retry'), onPress: onRetry }}
        />
      )}
      {upload?.warnings.map(warning => (
        <Banner key={warning} title={warning} />
      ))}
    </Card>
  );
}
