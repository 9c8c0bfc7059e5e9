import type { ColourName } from '@paraph/domain/look/palette';
import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

const DISCS = {
  plain: '',
  filled: 'h-9 w-9 bg-subtle',
  accent: 'h-touch w-touch bg-accent',
};

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  variant?: keyof typeof DISCS;
  colour?: ColourName;
  disabled?: boolean;
  className?: string;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'plain',
  colour = variant === 'accent' ? 'on-accent' : 'ink',
  disabled = false,
  className,
}: IconButtonProps): ReactNode {
  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      className={clsx('items-center justify-center', className)}>
      <View
        className={clsx(
          'items-center justify-center rounded-full',
          DISCS[variant],
          disabled && 'opacity-30',
        )}>
        <Icon
          name={icon}
          size={variant === 'filled' ? 20 : 24}
          colour={colour}
        />
      </View>
    </Touchable>
  );
}
