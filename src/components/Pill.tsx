import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { type Tone, TONES } from '../styles/tones';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface PillProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
}

/** A status. For something to press, use `Chip`. */
export function Pill({ label, tone = 'neutral', icon }: PillProps): ReactNode {
  const { ground, colour } = TONES[tone];
  return (
    <View
      className={clsx(
        'max-w-full flex-row items-center gap-1 rounded-full px-2.5 py-1',
        ground,
      )}>
      {icon && <Icon name={icon} size={14} colour={colour} />}
      <Text size={12} weight='bold' colour={colour} className='shrink'>
        {label}
      </Text>
    </View>
  );
}
