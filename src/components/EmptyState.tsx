import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { type Tone, TONES } from '../styles/tones';
import { type Action, Button } from './Button';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface EmptyStateProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  body: string;
  action?: Action & { disabled?: boolean };
}

export function EmptyState({
  icon,
  tone = 'warning',
  title,
  body,
  action,
}: EmptyStateProps): ReactNode {
  const { ground, colour } = TONES[tone];
  return (
    <View className='grow items-center justify-center px-6 py-8'>
      <View
        className={clsx(
          'h-20 w-20 items-center justify-center rounded-xl',
          ground,
        )}>
        <Icon name={icon} size={40} colour={colour} />
      </View>
      <Text role='heading' weight='bold' className='mt-5 text-center'>
        {title}
      </Text>
      <Text size={14} colour='muted' className='mt-1.5 max-w-72 text-center'>
        {body}
      </Text>
      {action && <Button {...action} className='mt-6 min-w-40' />}
    </View>
  );
}
