import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';

import { DashboardScreen } from '../containers/Dashboard/DashboardScreen';
import { DocumentsScreen } from '../containers/Documents/DocumentsScreen';
import { NotificationsScreen } from '../containers/Notifications/NotificationsScreen';
import { SettingsScreen } from '../containers/Settings/SettingsScreen';
import { TemplatesScreen } from '../containers/Templates/TemplatesScreen';
import { useIncomingFiles } from '../hooks/useIncomingFiles';
import { TabBar } from './TabBar';
import type { TabParams } from './types';
import { useNotificationPresses } from './useNotificationPresses';

const { Navigator, Screen } = createBottomTabNavigator<TabParams>();

/** Mounted exactly while the account's own screens may be shown. */
export function Tabs(): ReactNode {
  useIncomingFiles();
  useNotificationPresses();

  return (
    <Navigator
      tabBar={props => <TabBar {...props} />}
      screenOptions={{ headerShown: false }}>
      <Screen name='Dashboard' component={DashboardScreen} />
      <Screen name='Documents' component={DocumentsScreen} />
      <Screen name='Templates' component={TemplatesScreen} />
      <Screen name='Notifications' component={NotificationsScreen} />
      <Screen name='Settings' component={SettingsScreen} />
    </Navigator>
  );
}
