import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Bone, RowBones, Skeleton } from '../../../components/Skeleton';

export function DetailSkeleton(): ReactNode {
  return (
    <Skeleton className='gap-3'>
      <View className='overflow-hidden rounded-xl bg-surface'>
        <View className='h-28 bg-line' />
        <View className='gap-3 p-5'>
          <Bone className='h-5 w-1/3' />
          <Bone className='h-6 w-4/5' />
          <Bone className='h-3 w-3/5' />
        </View>
      </View>
      <Bone className='mt-3 h-3 w-1/4' />
      <RowBones rows={3} />
    </Skeleton>
  );
}
