import { recipientColour } from '@paraph/domain/look/palette';
import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { monogramOf } from '../utils/monogram';
import { Icon } from './Icon';
import { Text } from './Text';

const SIZES = {
  small: { disc: 'h-7 w-7', text: 12 },
  medium: { disc: 'h-tile w-tile', text: 16 },
  large: { disc: 'h-20 w-20', text: 26 },
} as const;

interface AvatarProps {
  name: string;
  /** A recipient's colour. Without it the avatar is the accent. */
  colourIndex?: number;
  size?: keyof typeof SIZES;
}

export function Avatar({
  name,
  colourIndex,
  size = 'medium',
}: AvatarProps): ReactNode {
  const { disc, text } = SIZES[size];
  const isRecipient = colourIndex !== undefined;
  const colour = isRecipient ? 'paper' : 'on-accent';
  const letters = monogramOf(name);

  return (
    <View
      aria-hidden
      className={clsx(
        'items-center justify-center rounded-full',
        disc,
        !isRecipient && 'bg-accent',
      )}
      style={
        isRecipient
          ? { backgroundColor: recipientColour(colourIndex) }
          : undefined
      }>
      {letters ? (
        <Text
          size={text}
          weight='bold'
          colour={colour}
          allowFontScaling={false}>
          {letters}
        </Text>
      ) : (
        <Icon name='account' size={text + 4} colour={colour} />
      )}
    </View>
  );
}
