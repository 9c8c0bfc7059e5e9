import {
  type WebhookEvent,
  webhookEventSchema,
} from '@paraph/domain/schemas/integrations';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconTile } from '../../components/IconTile';
import { ListCard } from '../../components/ListCard';
import { Pill } from '../../components/Pill';
import {
  useDeleteWebhookMutation,
  useWebhooksQuery,
} from '../../reducers/integrationsApi';
import type { ScreenProps } from '../../routes/types';
import { IntegrationList } from './components/IntegrationList';
import { RemoveButton } from './components/RemoveButton';
import { WebhookForm } from './components/WebhookForm';

export function WebhooksScreen({
  navigation,
}: ScreenProps<'Webhooks'>): ReactNode {
  const { t } = useTranslation('integrations');
  const query = useWebhooksQuery();
  const [deleteWebhook] = useDeleteWebhookMutation();

  const describe = (events: WebhookEvent[]): string =>
    events.length === webhookEventSchema.options.length
      ? t('webhooks.allEvents')
      : events.map(event => t(`events.${event}`)).join(', ');

  return (
    <IntegrationList
      kind='webhooks'
      icon='webhook'
      query={query}
      Form={WebhookForm}
      renderItem={({ id, url, events }) => (
        <ListCard
          key={id}
          leading={<IconTile icon='webhook' />}
          title={url}
          subtitle={describe(events)}
          onPress={() =>
            navigation.navigate('WebhookDeliveries', { webhookId: id })
          }
          trailing={
            <RemoveButton
              kind='webhooks'
              name={url}
              onRemove={() => deleteWebhook(id).unwrap()}
            />
          }>
          <Pill
            tone='info'
            icon='history'
            label={t('webhooks.seeDeliveries')}
          />
        </ListCard>
      )}
    />
  );
}
