import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { type ReactNode, useContext } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { FooterContext } from './footerContext';

/** Ends scrolling content, unless a footer or the tabs cover the home bar. */
export function HomeBarSpace(): ReactNode {
  const { bottom } = useSafeAreaInsets();
  const hasFooter = useContext(FooterContext).height > 0;
  const hasTabs = useContext(BottomTabBarHeightContext) !== undefined;

  return hasFooter || hasTabs ? null : <View style={{ height: bottom }} />;
}
