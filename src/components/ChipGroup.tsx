import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from './Text';

interface ChipGroupProps {
  label: string;
  children: ReactNode;
}

export function ChipGroup({ label, children }: ChipGroupProps): ReactNode {
  return (
    <View className='gap-1'>
      <Text role='heading' size={12} weight='bold'>
        {label}
      </Text>
      <View className='flex-row flex-wrap gap-x-2'>{children}</View>
    </View>
  );
}
