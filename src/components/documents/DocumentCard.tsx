import { hasFinished, isAwaited } from '@paraph/domain/rules/signingOrder';
import type { DocumentSummary } from '@paraph/domain/schemas/documents';
import type { DocumentFilter } from '@paraph/domain/schemas/lists';
import { useNavigation } from '@react-navigation/native';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useIsOnline } from '../../hooks/useIsOnline';
import { useNow } from '../../hooks/useNow';
import { i18n } from '../../i18n';
import { selectSyncState } from '../../reducers/drafts/selectors';
import { useAppSelector } from '../../reducers/hooks';
import { formatAgo, formatDate, formatRelative } from '../../utils/dates';
import { SyncBadge } from '../drafts/SyncBadge';
import { IconTile } from '../IconTile';
import { ListCard } from '../ListCard';
import { Pill } from '../Pill';
import { Text } from '../Text';
import { STANDING_LOOKS, standingOf } from './standing';
import { counterpartsOf, namesOf, titleOf } from './wording';

type Sort = DocumentFilter['sort'];

function dateLine(document: DocumentSummary, sort: Sort): string {
  switch (sort) {
    case 'updated':
      return formatAgo(document.updatedAt);
    case 'created':
      return i18n.t('documents:dates.created', {
        date: formatDate(document.createdAt),
      });
    case 'expiry':
      return document.expiresAt
        ? i18n.t('documents:dates.expiry', {
            date: formatDate(document.expiresAt),
          })
        : i18n.t('documents:dates.noExpiry');
  }
}

interface DocumentCardProps {
  document: DocumentSummary;
  /** The card shows the date that its list is sorted by. */
  sort?: Sort;
}

export const DocumentCard = memo(function DocumentCard({
  document,
  sort = 'updated',
}: DocumentCardProps): ReactNode {
  const { t } = useTranslation('documents');
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const standing = standingOf(document, useNow());
  const syncState = useAppSelector(state =>
    selectSyncState(state, document.id),
  );

  const { tone, icon } = STANDING_LOOKS[standing];
  const awaited = document.recipients.filter(isAwaited);
  const counterparts =
    standing === 'in_progress' && document.viewer.isOwner
      ? t('parties.awaited', { names: namesOf(awaited) })
      : counterpartsOf(document);
  const date = dateLine(document, sort);
  const status = t(`standing.${standing}`);
  const done = document.recipients.filter(hasFinished).length;
  const total = document.recipients.length;
  const when = document.expiresAt && formatRelative(document.expiresAt);
  const warnings =
    standing === 'expired'
      ? []
      : document.attention.map(reason => t(`attention.${reason}`, { when }));
  // A warning already says that the request is open.
  const showsStatus = standing !== 'in_progress' || warnings.length === 0;

  const open = (): void => {
    // Only the draft's own screens know what the server has not heard yet.
    if (standing === 'draft' && (syncState !== 'synced' || !isOnline)) {
      navigation.navigate('Recipients', { draftId: document.id });
    } else {
      navigation.navigate('DocumentDetail', { documentId: document.id });
    }
  };

  return (
    <ListCard
      leading={<IconTile icon={icon} tone={tone} />}
      title={titleOf(document)}
      subtitle={counterparts}
      hint={[status, ...warnings, counterparts, date].join('. ')}
      onPress={open}>
      {showsStatus && (
        <Pill
          tone={tone}
          label={
            standing === 'in_progress' && total > 1
              ? t('progress', { status, done, total })
              : status
          }
        />
      )}
      {warnings.map(warning => (
        <Pill key={warning} tone='danger' label={warning} />
      ))}
      {standing === 'draft' && <SyncBadge draftId={document.id} />}
      <Text size={12} colour='muted' className='grow text-right'>
        {date}
      </Text>
    </ListCard>
  );
});
