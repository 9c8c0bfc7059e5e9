import { notificationTopicSchema } from '@paraph/domain/schemas/accounts';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Header } from '../../components/Header';
import { OfflineBanner } from '../../components/OfflineBanner';
import { RowGroup } from '../../components/RowGroup';
import { Screen } from '../../components/Screen';
import { ScrollBody } from '../../components/ScrollBody';
import { SwitchRow } from '../../components/SwitchRow';
import { Text } from '../../components/Text';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useNotificationPreferences } from './hooks/useNotificationPreferences';

const CHANNELS = ['app', 'email'] as const;

export function NotificationPreferencesScreen(): ReactNode {
  const { t } = useTranslation(['settings', 'common']);
  const isOnline = useIsOnline();
  const [preferences, change] = useNotificationPreferences();

  return (
    <Screen>
      <Header title={t('screens.NotificationPreferences')} />
      <OfflineBanner note={t('common:offline.noChanges')} />
      <ScrollBody>
        <Text size={14} colour='muted' className='px-1'>
          {t('notifications.intro')}
        </Text>
        {CHANNELS.map(channel => (
          <RowGroup
            key={channel}
            caption={t(`notifications.channels.${channel}`)}>
            {notificationTopicSchema.options.map(topic => (
              <SwitchRow
                key={topic}
                title={t(`notifications.topics.${topic}`)}
                label={t('notifications.label', {
                  channel: t(`notifications.channels.${channel}`),
                  topic: t(`notifications.topics.${topic}`),
                })}
                value={preferences[topic][channel]}
                disabled={!isOnline}
                onChange={isOn =>
                  change({
                    ...preferences,
                    [topic]: { ...preferences[topic], [channel]: isOn },
                  })
                }
              />
            ))}
          </RowGroup>
        ))}
      </ScrollBody>
    </Screen>
  );
}
