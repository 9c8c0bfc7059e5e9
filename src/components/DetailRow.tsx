import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from './Text';

interface DetailRowProps {
  label: string;
  value: string;
}

export function DetailRow({ label, value }: DetailRowProps): ReactNode {
  return (
    <View accessible className='flex-row gap-4 p-4'>
      <Text size={14} colour='muted' className='max-w-[50%]'>
        {label}
      </Text>
      <Text
        selectable
        size={14}
        weight='semibold'
        className='min-w-0 flex-1 text-right'>
        {value}
      </Text>
    </View>
  );
}
