import { clsx } from 'clsx';
import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { Card } from './Card';

interface SkeletonProps {
  className?: string;
  children: ReactNode;
}

/** Pulses its `Bone`s, which are laid out in the shape of what is coming. */
export function Skeleton({ className, children }: SkeletonProps): ReactNode {
  const { t } = useTranslation();
  const opacity = useSharedValue(1);
  const pulse = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.5, { duration: 800 }), -1, true));
  }, [opacity]);

  return (
    <Animated.View
      accessible
      role='progressbar'
      aria-label={t('loading')}
      style={pulse}>
      <View className={className}>{children}</View>
    </Animated.View>
  );
}

export function Bone({ className }: { className: string }): ReactNode {
  return <View className={clsx('rounded-sm bg-line', className)} />;
}

/** The shape of some `ListCard`s. */
export function RowBones({ rows }: { rows: number }): ReactNode {
  return Array.from({ length: rows }, (_, row) => (
    <Card key={row} className='flex-row items-center gap-3'>
      <Bone className='h-tile w-tile' />
      <View className='flex-1 gap-2.5'>
        <Bone className='h-3.5 w-3/4' />
        <Bone className='h-3 w-1/2' />
      </View>
    </Card>
  ));
}

export function ListSkeleton({ rows = 4 }: { rows?: number }): ReactNode {
  return (
    <Skeleton className='gap-3'>
      <RowBones rows={rows} />
    </Skeleton>
  );
}
