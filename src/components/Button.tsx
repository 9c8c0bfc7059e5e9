import { clsx } from 'clsx';
import type { ReactNode } from 'react';

import type { TextColour } from '../styles/tones';
import { Icon, type IconName } from './Icon';
import { Spinner } from './Spinner';
import { Text } from './Text';
import { Touchable } from './Touchable';

type Variant = 'primary' | 'secondary' | 'destructive' | 'plain';

interface Look {
  ground: string;
  colour: TextColour;
}

const LOOKS: Record<Variant, Look> = {
  primary: { ground: 'border-accent bg-accent', colour: 'on-accent' },
  secondary: { ground: 'border-line bg-surface', colour: 'ink' },
  destructive: { ground: 'border-danger bg-danger', colour: 'surface' },
  plain: { ground: 'border-transparent', colour: 'ink' },
};

function disabledLook(variant: Variant): Look {
  return {
    ground: variant === 'plain' ? LOOKS.plain.ground : 'border-line bg-line',
    colour: 'muted',
  };
}

/** A labelled thing to do, for the parts that offer one. */
export interface Action {
  label: string;
  onPress: () => void;
}

interface ButtonProps extends Action {
  variant?: Variant;
  icon?: IconName;
  compact?: boolean;
  busy?: boolean;
  disabled?: boolean;
  className?: string;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  compact = false,
  busy = false,
  disabled = false,
  className,
}: ButtonProps): ReactNode {
  const { ground, colour } = disabled ? disabledLook(variant) : LOOKS[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={busy}
      disabled={disabled || busy}
      onPress={() => onPress()}
      className={clsx(
        'flex-row items-center justify-center gap-2 rounded-full border',
        compact ? 'px-4 py-2' : 'px-5 py-3.5',
        ground,
        className,
      )}>
      {busy && <Spinner colour={colour} />}
      {!busy && icon && <Icon name={icon} size={20} colour={colour} />}
      <Text
        size={compact ? 14 : 16}
        weight='bold'
        colour={colour}
        className='shrink text-center'>
        {label}
      </Text>
    </Touchable>
  );
}
