import {
  isAllowed,
  needsSigningSession,
} from '@paraph/domain/rules/allowedActions';
import type { DocumentDetail } from '@paraph/domain/schemas/documents';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, useWindowDimensions, View } from 'react-native';

import {
  STANDING_LOOKS,
  standingOf,
} from '../../../components/documents/standing';
import { titleOf } from '../../../components/documents/wording';
import { SyncBadge } from '../../../components/drafts/SyncBadge';
import { thumbnailUrl } from '../../../components/pages/pageSource';
import { Pill } from '../../../components/Pill';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { useCachedFile } from '../../../hooks/useCachedFile';
import { describeProgress } from '../describeProgress';
import type { SectionProps } from '../types';

// From this text size on, the title needs the card's whole width.
const LARGE_TEXT = 1.3;

function FirstPage({
  document: { id, fileId },
}: {
  document: DocumentDetail;
}): ReactNode {
  const { t } = useTranslation('documentDetail');
  const navigation = useNavigation();
  // A draft can change its file, and a cached address must not change its bytes.
  const { uri } = useCachedFile(
    thumbnailUrl(fileId ? `/files/${fileId}` : `/documents/${id}`, 1),
  );

  return (
    <Touchable
      aria-label={t('firstPage')}
      onPress={() => navigation.navigate('DocumentReader', { documentId: id })}
      className='h-16 w-12 overflow-hidden rounded-sm border border-line bg-paper'>
      {!!uri && (
        <Image source={{ uri }} resizeMode='contain' className='flex-1' />
      )}
    </Touchable>
  );
}

export function SummaryCard({ document, now }: SectionProps): ReactNode {
  const { t } = useTranslation(['documentDetail', 'documents']);
  const standing = standingOf(document, now);
  const { fontScale } = useWindowDimensions();
  const showsPage =
    fontScale < LARGE_TEXT &&
    document.pageCount > 0 &&
    isAllowed('read', document, now) &&
    !needsSigningSession('read', document, now);

  return (
    <View className='gap-2 rounded-xl bg-surface p-5'>
      <View className='flex-row gap-4'>
        <View className='flex-1 gap-2'>
          <View className='flex-row flex-wrap gap-2'>
            <Pill
              label={t(`documents:standing.${standing}`)}
              tone={STANDING_LOOKS[standing].tone}
            />
            {standing === 'draft' && <SyncBadge draftId={document.id} />}
          </View>
          <Text role='heading' size={20} weight='bold'>
            {titleOf(document)}
          </Text>
        </View>
        {showsPage && <FirstPage document={document} />}
      </View>
      <Text size={14} colour='muted' accessibilityLiveRegion='polite'>
        {describeProgress(document, now)}
      </Text>
      {!!document.message && (
        <View className='mt-1 gap-0.5 rounded-md bg-canvas p-3'>
          <Text size={12} weight='bold' colour='muted'>
            {t('message', { name: document.sender.name })}
          </Text>
          <Text selectable size={14}>
            {document.message}
          </Text>
        </View>
      )}
    </View>
  );
}
