import type { DocumentDetail } from '@paraph/domain/schemas/documents';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionFooter } from '../../components/ActionFooter';
import { Button } from '../../components/Button';
import { RecipientList } from '../../components/documents/RecipientList';
import { Header } from '../../components/Header';
import { Loaded } from '../../components/Loaded';
import { OfflineBanner } from '../../components/OfflineBanner';
import { Row } from '../../components/Row';
import { RowGroup } from '../../components/RowGroup';
import { Screen } from '../../components/Screen';
import { ScrollBody } from '../../components/ScrollBody';
import { Text } from '../../components/Text';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useNow } from '../../hooks/useNow';
import { useDocumentQuery } from '../../reducers/documentsApi';
import type { ScreenProps } from '../../routes/types';
import { ActionSheets } from './components/ActionSheets';
import { AttentionBanners } from './components/AttentionBanners';
import { DetailSkeleton } from './components/DetailSkeleton';
import { Facts } from './components/Facts';
import { History } from './components/History';
import { OpenedDraft } from './components/OpenedDraft';
import { SummaryCard } from './components/SummaryCard';
import { useActions } from './hooks/useActions';
import { type Offer, offersFor } from './offers';

interface DetailProps {
  document: DocumentDetail;
  onRefresh: () => unknown;
}

function Detail({ document, onRefresh }: DetailProps): ReactNode {
  const { t } = useTranslation('documentDetail');
  const now = useNow();
  const { main, others } = offersFor(document, now, useIsOnline());
  const actions = useActions(document);

  const controlFor = ({
    action,
    obstacle,
  }: Offer): { onPress: () => void; busy: boolean; disabled: boolean } => ({
    onPress: () => actions.start(action),
    busy: actions.running === action,
    disabled: obstacle !== undefined,
  });

  return (
    <>
      <ScrollBody onRefresh={onRefresh}>
        <SummaryCard document={document} now={now} />
        {document.status === 'draft' && <OpenedDraft draftId={document.id} />}
        <AttentionBanners document={document} now={now} />
        <RecipientList document={document} now={now} />
        {!!document.message && (
          <RowGroup caption={t('message')}>
            <Text selectable size={14} className='p-4'>
              {document.message}
            </Text>
          </RowGroup>
        )}
        <RowGroup caption={t('actions.caption')}>
          {others.map(offer => (
            <Row
              key={offer.action}
              icon={offer.icon}
              title={offer.label}
              subtitle={offer.obstacle}
              destructive={
                offer.action === 'revoke' || offer.action === 'delete'
              }
              trailing={null}
              {...controlFor(offer)}
            />
          ))}
        </RowGroup>
        <History events={document.events} />
        <Facts document={document} now={now} />
      </ScrollBody>
      {main && (
        <ActionFooter note={main.obstacle}>
          <Button icon={main.icon} label={main.label} {...controlFor(main)} />
        </ActionFooter>
      )}
      <ActionSheets document={document} actions={actions} />
    </>
  );
}

export function DocumentDetailScreen({
  route,
}: ScreenProps<'DocumentDetail'>): ReactNode {
  const { t } = useTranslation('documentDetail');
  const query = useDocumentQuery(route.params.documentId);

  return (
    <Screen>
      <Header title={t('title')} />
      <OfflineBanner />
      <Loaded query={query} skeleton={<DetailSkeleton />}>
        {document => (
          <Detail
            key={document.id}
            document={document}
            onRefresh={query.refetch}
          />
        )}
      </Loaded>
    </Screen>
  );
}
