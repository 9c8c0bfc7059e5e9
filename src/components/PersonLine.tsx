import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Avatar } from './Avatar';
import { Text } from './Text';

interface PersonLineProps {
  name: string;
  /** Shown in place of the name, such as "Ann (you)". */
  title?: string;
  subtitle: string;
  colourIndex?: number;
  /** Goes under the subtitle. */
  children?: ReactNode;
}

export function PersonLine({
  name,
  title = name,
  subtitle,
  colourIndex,
  children,
}: PersonLineProps): ReactNode {
  return (
    <View className='shrink grow flex-row gap-3'>
      <Avatar name={name} colourIndex={colourIndex} />
      <View className='flex-1'>
        <Text weight='bold'>{title}</Text>
        <Text size={14} colour='muted'>
          {subtitle}
        </Text>
        {children}
      </View>
    </View>
  );
}
