import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { Switch, View } from 'react-native';

import { useColours } from '../styles/theme';
import { RowText } from './RowText';
import { Touchable } from './Touchable';

interface SwitchRowProps {
  title: string;
  subtitle?: string;
  /** For a screen reader, where the title alone does not say enough. */
  label?: string;
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
  /** Replaces the padding. */
  className?: string;
}

/** The whole row is the control; the switch in it only shows the state. */
export function SwitchRow({
  title,
  subtitle,
  label = title,
  value,
  onChange,
  disabled = false,
  className = 'px-4 py-3',
}: SwitchRowProps): ReactNode {
  const colours = useColours();
  return (
    <Touchable
      role='switch'
      aria-label={label}
      aria-checked={value}
      accessibilityHint={subtitle}
      disabled={disabled}
      onPress={() => onChange(!value)}
      className={clsx('flex-row items-center gap-3', className)}>
      <RowText
        title={title}
        subtitle={subtitle}
        colour={disabled ? 'muted' : 'ink'}
      />
      <View aria-hidden pointerEvents='none'>
        <Switch
          value={value}
          disabled={disabled}
          thumbColor={colours.paper}
          trackColor={{ false: colours.muted, true: colours.accent }}
          ios_backgroundColor={colours.muted}
        />
      </View>
    </Touchable>
  );
}
