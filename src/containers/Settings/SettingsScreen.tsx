import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Avatar } from '../../components/Avatar';
import { Header } from '../../components/Header';
import { OfflineBanner } from '../../components/OfflineBanner';
import { Row } from '../../components/Row';
import { RowGroup } from '../../components/RowGroup';
import { Screen } from '../../components/Screen';
import { ScrollBody } from '../../components/ScrollBody';
import { Text } from '../../components/Text';
import { useDevice } from '../../core/device/DeviceContext';
import { useUser } from '../../hooks/useUser';
import { useTeamQuery } from '../../reducers/teamApi';
import type { TabProps } from '../../routes/types';
import { SignOutRow } from './components/SignOutRow';
import { ThemeRow } from './components/ThemeRow';

const ICONS = {
  Profile: 'account-outline',
  Team: 'account-group-outline',
  SavedSignatures: 'draw',
  Disclosure: 'scale-balance',
  NotificationPreferences: 'bell-outline',
  ApiKeys: 'key-outline',
  Webhooks: 'webhook',
} as const;

export function SettingsScreen({
  navigation,
}: TabProps<'Settings'>): ReactNode {
  const { t } = useTranslation('settings');
  const { config } = useDevice();
  const user = useUser();
  const { team, invites = [] } = useTeamQuery().data ?? {};

  const linkTo = (screen: keyof typeof ICONS, subtitle?: string): ReactNode => (
    <Row
      icon={ICONS[screen]}
      title={t(`screens.${screen}`)}
      subtitle={subtitle}
      onPress={() => navigation.navigate(screen)}
    />
  );

  return (
    <Screen>
      <Header leading='none' title={t('title')} />
      <OfflineBanner />
      <ScrollBody>
        <View accessible className='items-center pb-1 pt-3'>
          <Avatar name={user.name} size='large' />
          <Text size={20} weight='bold' className='mt-3 max-w-full text-center'>
            {user.name}
          </Text>
          <Text size={14} colour='muted' className='max-w-full text-center'>
            {user.email}
          </Text>
        </View>
        <RowGroup caption={t('groups.account')}>
          {linkTo('Profile')}
          <Row
            icon='lock-outline'
            title={t(user.hasPassword ? 'password.change' : 'password.set')}
            onPress={() => navigation.navigate('ChangePassword')}
          />
          {linkTo(
            'Team',
            invites.length > 0
              ? t('invitations', { count: invites.length })
              : team?.name,
          )}
        </RowGroup>
        <RowGroup caption={t('groups.signing')}>
          {linkTo('SavedSignatures')}
          {linkTo('Disclosure')}
        </RowGroup>
        <RowGroup caption={t('groups.preferences')}>
          {linkTo('NotificationPreferences')}
          <ThemeRow />
        </RowGroup>
        <RowGroup caption={t('groups.developers')}>
          {linkTo('ApiKeys')}
          {linkTo('Webhooks')}
        </RowGroup>
        <View className='mt-3'>
          <RowGroup>
            <SignOutRow />
            <Row
              destructive
              icon='account-remove-outline'
              title={t('delete.title')}
              onPress={() => navigation.navigate('DeleteAccount')}
            />
          </RowGroup>
        </View>
        <Text size={12} colour='muted' className='py-2 text-center'>
          {t('version', { version: config.appVersion })}
        </Text>
      </ScrollBody>
    </Screen>
  );
}
