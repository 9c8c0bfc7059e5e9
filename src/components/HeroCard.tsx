import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Caption } from './Caption';
import { Text } from './Text';

interface HeroCardProps {
  picture?: ReactNode;
  eyebrow: string;
  headline: string;
  body?: string;
  children?: ReactNode;
}

export function HeroCard({
  picture,
  eyebrow,
  headline,
  body,
  children,
}: HeroCardProps): ReactNode {
  return (
    <View className='gap-4 rounded-xl bg-surface p-5'>
      {picture}
      <View className='gap-1.5'>
        <Caption>{eyebrow}</Caption>
        <Text
          size={26}
          weight='bold'
          numberOfLines={4}
          maxFontSizeMultiplier={1.3}>
          {headline}
        </Text>
        {!!body && (
          <Text size={14} colour='muted'>
            {body}
          </Text>
        )}
      </View>
      {children}
    </View>
  );
}
