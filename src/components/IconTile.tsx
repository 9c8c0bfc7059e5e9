import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { type Tone, TONES } from '../styles/tones';
import { Icon, type IconName } from './Icon';

interface IconTileProps {
  icon: IconName;
  tone?: Tone;
}

export function IconTile({ icon, tone = 'neutral' }: IconTileProps): ReactNode {
  const { ground, colour } = TONES[tone];
  return (
    <View
      className={clsx(
        'h-tile w-tile items-center justify-center rounded-md',
        ground,
      )}>
      <Icon
        name={icon}
        size={22}
        colour={tone === 'neutral' ? 'ink' : colour}
      />
    </View>
  );
}
