import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconTile } from '../../components/IconTile';
import { ListCard } from '../../components/ListCard';
import { Pill } from '../../components/Pill';
import {
  useApiKeysQuery,
  useRevokeApiKeyMutation,
} from '../../reducers/integrationsApi';
import { formatDate } from '../../utils/dates';
import { ApiKeyForm } from './components/ApiKeyForm';
import { IntegrationList } from './components/IntegrationList';
import { RemoveButton } from './components/RemoveButton';

export function ApiKeysScreen(): ReactNode {
  const { t } = useTranslation('integrations', { keyPrefix: 'keys' });
  const query = useApiKeysQuery();
  const [revokeApiKey] = useRevokeApiKeyMutation();

  return (
    <IntegrationList
      kind='keys'
      icon='key-outline'
      query={query}
      Form={ApiKeyForm}
      renderItem={({ id, name, lastFour, createdAt, lastUsedAt }) => (
        <ListCard
          key={id}
          leading={<IconTile icon='key-outline' />}
          title={name}
          subtitle={t('summary', { lastFour, date: formatDate(createdAt) })}
          trailing={
            <RemoveButton
              kind='keys'
              name={name}
              onRemove={() => revokeApiKey(id).unwrap()}
            />
          }>
          {lastUsedAt ? (
            <Pill
              tone='success'
              label={t('used', { date: formatDate(lastUsedAt) })}
            />
          ) : (
            <Pill label={t('unused')} />
          )}
        </ListCard>
      )}
    />
  );
}
