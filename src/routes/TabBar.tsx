import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { Icon, type IconName } from '../components/Icon';
import { TAB_ROLE } from '../components/tabRole';
import { Text } from '../components/Text';
import { Touchable } from '../components/Touchable';
import { useDashboardQuery } from '../reducers/dashboardApi';
import type { TabParams } from './types';

type TabName = keyof TabParams;

const ICONS: Record<TabName, { idle: IconName; active: IconName }> = {
  Dashboard: { idle: 'home-variant-outline', active: 'home-variant' },
  Documents: { idle: 'file-document-outline', active: 'file-document' },
  Templates: { idle: 'layers-outline', active: 'layers' },
  Notifications: { idle: 'bell-outline', active: 'bell' },
  Settings: { idle: 'cog-outline', active: 'cog' },
};

const MAX_BADGE = 99;
// On a narrower screen, the longest label needs more than its fifth.
const EVEN_TABS_WIDTH = 360;

interface TabButtonProps {
  name: TabName;
  isActive: boolean;
  unread: number;
  onPress: () => void;
}

function TabButton({
  name,
  isActive,
  unread,
  onPress,
}: TabButtonProps): ReactNode {
  const { t } = useTranslation('core');
  const { width } = useWindowDimensions();
  const label = t(`tabs.${name}`);
  const colour = isActive ? 'ink' : 'muted';

  return (
    <Touchable
      role={TAB_ROLE}
      aria-label={unread > 0 ? t('unreadTab', { count: unread }) : label}
      aria-selected={isActive}
      // Five labels leave no room to grow, so iOS shows them large on a hold.
      accessibilityShowsLargeContentViewer
      accessibilityLargeContentTitle={label}
      onPress={onPress}
      className={clsx(
        'items-center pb-1.5 pt-2',
        width < EVEN_TABS_WIDTH ? 'grow' : 'flex-1',
      )}>
      <View>
        <Icon
          name={ICONS[name][isActive ? 'active' : 'idle']}
          size={28}
          colour={colour}
        />
        {unread > 0 && (
          <View className='absolute -top-1 left-4 w-10 flex-row'>
            <View className='min-w-4 items-center rounded-full bg-accent px-1'>
              <Text
                size={12}
                weight='bold'
                colour='on-accent'
                allowFontScaling={false}>
                {unread > MAX_BADGE ? `${MAX_BADGE}+` : unread}
              </Text>
            </View>
          </View>
        )}
      </View>
      <Text
        size={12}
        weight='semibold'
        colour={colour}
        numberOfLines={1}
        allowFontScaling={false}
        className='tracking-tight'>
        {label}
      </Text>
    </Touchable>
  );
}

export function TabBar({
  state,
  navigation,
  insets,
}: BottomTabBarProps): ReactNode {
  const unread = useDashboardQuery().data?.unreadNotifications ?? 0;

  return (
    <View
      role='tablist'
      className='flex-row border-t border-line bg-surface'
      style={{
        paddingBottom: insets.bottom,
        paddingLeft: insets.left,
        paddingRight: insets.right,
      }}>
      {state.routes.map(({ key, name, params }, index) => (
        <TabButton
          key={key}
          name={name as TabName}
          isActive={index === state.index}
          unread={name === 'Notifications' ? unread : 0}
          onPress={() => {
            // A list that is already showing scrolls to its top on this.
            navigation.emit({
              type: 'tabPress',
              target: key,
              canPreventDefault: true,
            });
            navigation.navigate(name, params);
          }}
        />
      ))}
    </View>
  );
}
