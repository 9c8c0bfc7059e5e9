import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { TextColour } from '../styles/tones';
import { Text } from './Text';

interface RowTextProps {
  title: string;
  subtitle?: string;
  colour?: TextColour;
}

/** The words of a row, which take the room that its other parts leave. */
export function RowText({ title, subtitle, colour }: RowTextProps): ReactNode {
  return (
    <View className='flex-1'>
      <Text weight='semibold' colour={colour}>
        {title}
      </Text>
      {!!subtitle && (
        <Text size={14} colour='muted'>
          {subtitle}
        </Text>
      )}
    </View>
  );
}
