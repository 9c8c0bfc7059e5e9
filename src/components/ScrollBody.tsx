import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { usePullToRefresh } from '../hooks/usePullToRefresh';
import { HomeBarSpace } from './HomeBarSpace';

interface ScrollBodyProps {
  onRefresh?: () => unknown;
  /** Replaces the gutters and the gap between cards. */
  className?: string;
  children: ReactNode;
}

export function ScrollBody({
  onRefresh,
  className = 'gap-3 p-4',
  children,
}: ScrollBodyProps): ReactNode {
  const refreshControl = usePullToRefresh(onRefresh);
  return (
    <ScrollView
      contentContainerClassName='grow'
      className='flex-1'
      keyboardShouldPersistTaps='handled'
      refreshControl={refreshControl}>
      <View className={clsx('grow', className)}>{children}</View>
      <HomeBarSpace />
    </ScrollView>
  );
}
