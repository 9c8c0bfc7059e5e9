import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from '../../../components/Card';
import { Bone, Skeleton } from '../../../components/Skeleton';

function TileRow({ tiles }: { tiles: number }): ReactNode {
  return (
    <View className='flex-row gap-2'>
      {Array.from({ length: tiles }, (_, tile) => (
        <Card key={tile} className='flex-1 gap-2.5'>
          <Bone className='h-6 w-8' />
          <Bone className='h-3 w-3/4' />
        </Card>
      ))}
    </View>
  );
}

export function DashboardSkeleton(): ReactNode {
  return (
    <Skeleton className='gap-3'>
      <Card className='gap-4'>
        <Bone className='h-3 w-1/4' />
        <Bone className='h-7 w-3/4' />
        <Bone className='h-3 w-1/2' />
        <Bone className='h-control' />
      </Card>
      <View className='gap-2'>
        <TileRow tiles={2} />
        <TileRow tiles={3} />
      </View>
      <Card className='gap-4'>
        <Bone className='h-3 w-2/5' />
        <Bone className='h-1.5' />
      </Card>
    </Skeleton>
  );
}
