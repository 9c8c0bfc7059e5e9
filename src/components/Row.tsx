import { clsx } from 'clsx';
import type { ReactNode } from 'react';

import { Icon, type IconName } from './Icon';
import { RowText } from './RowText';
import { Spinner } from './Spinner';
import { Touchable } from './Touchable';

interface RowProps {
  title: string;
  subtitle?: string;
  icon?: IconName;
  /** Takes the place of the chevron; `null` leaves it out. */
  trailing?: ReactNode;
  onPress: () => void;
  destructive?: boolean;
  busy?: boolean;
  disabled?: boolean;
}

/** One line of a menu, in a `RowGroup` or a flush `Sheet`. */
export function Row({
  title,
  subtitle,
  icon,
  trailing = <Icon name='chevron-right' size={20} colour='muted' />,
  onPress,
  destructive = false,
  busy = false,
  disabled = false,
}: RowProps): ReactNode {
  const enabledColour = destructive ? 'danger' : 'ink';
  const colour = disabled ? 'muted' : enabledColour;
  return (
    <Touchable
      aria-label={title}
      aria-busy={busy}
      accessibilityHint={subtitle}
      disabled={disabled || busy}
      onPress={() => onPress()}
      className={clsx(
        'flex-row items-center gap-3 px-4',
        subtitle ? 'py-3' : 'py-4',
      )}>
      {icon && <Icon name={icon} size={22} colour={colour} />}
      <RowText title={title} subtitle={subtitle} colour={colour} />
      {busy ? <Spinner /> : trailing}
    </Touchable>
  );
}
