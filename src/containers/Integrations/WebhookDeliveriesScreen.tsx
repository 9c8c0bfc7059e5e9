import type {
  DeliveryStatus,
  WebhookDelivery,
} from '@paraph/domain/schemas/integrations';
import { type ReactNode, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../components/EmptyState';
import { Header } from '../../components/Header';
import type { IconName } from '../../components/Icon';
import { IconTile } from '../../components/IconTile';
import { ListCard } from '../../components/ListCard';
import { OfflineBanner } from '../../components/OfflineBanner';
import { PagedList } from '../../components/PagedList';
import { Pill } from '../../components/Pill';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import {
  useDeliveriesInfiniteQuery,
  useWebhooksQuery,
} from '../../reducers/integrationsApi';
import { itemsOf } from '../../reducers/paging';
import type { ScreenProps } from '../../routes/types';
import type { Tone } from '../../styles/tones';
import { formatDateTime } from '../../utils/dates';

const LOOKS: Record<DeliveryStatus, { tone: Tone; icon: IconName }> = {
  pending: { tone: 'warning', icon: 'clock-outline' },
  delivered: { tone: 'success', icon: 'check' },
  failed: { tone: 'danger', icon: 'alert-circle-outline' },
};

interface DeliveryCardProps {
  delivery: WebhookDelivery;
  onPress: () => void;
}

function DeliveryCard({ delivery, onPress }: DeliveryCardProps): ReactNode {
  const { t } = useTranslation('integrations');
  const { event, status, attempts, responseStatus, error } = delivery;
  const time = formatDateTime(delivery.lastAttemptAt ?? delivery.createdAt);
  const outcome = t(`deliveries.statuses.${status}`);
  const tries = [
    ...(responseStatus === null
      ? []
      : [t('deliveries.answer', { responseStatus })]),
    t('deliveries.attempts', { count: attempts }),
  ].join(' · ');

  return (
    <ListCard
      leading={<IconTile {...LOOKS[status]} />}
      title={event}
      subtitle={time}
      hint={[outcome, tries, time, error].filter(Boolean).join('. ')}
      onPress={onPress}>
      <Pill tone={LOOKS[status].tone} label={outcome} />
      <Text size={12} colour='muted'>
        {tries}
      </Text>
      {!!error && (
        <Text size={12} colour='danger' className='w-full'>
          {error}
        </Text>
      )}
    </ListCard>
  );
}

export function WebhookDeliveriesScreen({
  navigation,
  route,
}: ScreenProps<'WebhookDeliveries'>): ReactNode {
  const { t } = useTranslation('integrations', { keyPrefix: 'deliveries' });
  const { webhookId } = route.params;
  const webhook = useWebhooksQuery().data?.items.find(
    ({ id }) => id === webhookId,
  );
  const pages = useDeliveriesInfiniteQuery(webhookId);
  const deliveries = useMemo(
    () => pages.data && itemsOf(pages.data),
    [pages.data],
  );

  return (
    <Screen>
      <Header title={t('title')} subtitle={webhook?.url} />
      <OfflineBanner />
      <PagedList
        pages={pages}
        items={deliveries}
        renderItem={delivery => (
          <DeliveryCard
            delivery={delivery}
            onPress={() =>
              navigation.navigate('DocumentDetail', {
                documentId: delivery.documentId,
              })
            }
          />
        )}
        empty={
          <EmptyState icon='history' title={t('empty')} body={t('about')} />
        }
      />
    </Screen>
  );
}
