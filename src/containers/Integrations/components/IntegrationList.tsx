import type { List } from '@paraph/domain/schemas/common';
import type { ComponentType, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmEmailBanner } from '../../../components/ConfirmEmailBanner';
import { EmptyState } from '../../../components/EmptyState';
import { Header } from '../../../components/Header';
import type { IconName } from '../../../components/Icon';
import { Loaded, type Query } from '../../../components/Loaded';
import { OfflineBanner } from '../../../components/OfflineBanner';
import { Screen } from '../../../components/Screen';
import { ScrollBody } from '../../../components/ScrollBody';
import { Text } from '../../../components/Text';
import { useDevice } from '../../../core/device/DeviceContext';
import { CreateFooter, type CreateFormProps } from './CreateFooter';

interface IntegrationListProps<Item> {
  kind: 'keys' | 'webhooks';
  icon: IconName;
  query: Query<List<Item>>;
  renderItem: (item: Item) => ReactNode;
  Form: ComponentType<CreateFormProps>;
}

/** The screen that API keys and webhooks share. */
export function IntegrationList<Item>({
  kind,
  icon,
  query,
  renderItem,
  Form,
}: IntegrationListProps<Item>): ReactNode {
  const { t } = useTranslation(['integrations', 'common']);
  const { apiUrl } = useDevice().config;

  return (
    <Screen>
      <Header title={t(`${kind}.title`)} />
      <OfflineBanner note={t('common:offline.noChanges')} />
      <Loaded query={query}>
        {({ items }) => (
          <ScrollBody onRefresh={query.refetch}>
            <ConfirmEmailBanner why={t('confirmEmail')} />
            {items.length === 0 && (
              <EmptyState
                icon={icon}
                title={t(`${kind}.empty`)}
                body={t(`${kind}.about`)}
              />
            )}
            {items.map(renderItem)}
            <Text selectable size={12} colour='muted' className='text-center'>
              {t('reference', { apiUrl })}
            </Text>
          </ScrollBody>
        )}
      </Loaded>
      <CreateFooter kind={kind} Form={Form} />
    </Screen>
  );
}
