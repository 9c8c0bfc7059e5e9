import { clsx } from 'clsx';
import type { ReactNode } from 'react';

import { Icon, type IconName } from './Icon';
import { RowText } from './RowText';
import { Touchable } from './Touchable';

type Kind = 'radio' | 'checkbox';

const MARKS: Record<Kind, { on: IconName; off: IconName }> = {
  radio: { on: 'radiobox-marked', off: 'radiobox-blank' },
  checkbox: { on: 'checkbox-marked', off: 'checkbox-blank-outline' },
};

interface ChoiceRowProps {
  kind?: Kind;
  title: string;
  subtitle?: string;
  checked: boolean;
  onPress: () => void;
  disabled?: boolean;
  /** Replaces the padding. */
  className?: string;
}

export function ChoiceRow({
  kind = 'radio',
  title,
  subtitle,
  checked,
  onPress,
  disabled = false,
  className = 'px-4 py-3',
}: ChoiceRowProps): ReactNode {
  return (
    <Touchable
      role={kind}
      aria-label={title}
      aria-checked={checked}
      accessibilityHint={subtitle}
      disabled={disabled}
      onPress={() => onPress()}
      className={clsx('flex-row items-center gap-3', className)}>
      <Icon
        name={checked ? MARKS[kind].on : MARKS[kind].off}
        colour={checked ? 'ink' : 'muted'}
      />
      <RowText
        title={title}
        subtitle={subtitle}
        colour={disabled ? 'muted' : 'ink'}
      />
    </Touchable>
  );
}
