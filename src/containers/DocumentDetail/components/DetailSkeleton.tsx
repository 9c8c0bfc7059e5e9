import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from '../../../components/Card';
import { Bone, RowBones, Skeleton } from '../../../components/Skeleton';

export function DetailSkeleton(): ReactNode {
  return (
    <Skeleton className='gap-3'>
      <Card className='flex-row gap-4'>
        <View className='flex-1 gap-3'>
          <Bone className='h-5 w-1/3' />
          <Bone className='h-6 w-4/5' />
          <Bone className='h-3 w-3/5' />
        </View>
        <Bone className='h-16 w-12' />
      </Card>
      <Bone className='mt-3 h-3 w-1/4' />
      <RowBones rows={3} />
    </Skeleton>
  );
}
