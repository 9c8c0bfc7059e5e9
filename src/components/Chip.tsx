import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  onPress: () => void;
  icon?: IconName;
  /** For a screen reader: what a press does, if the label leaves that out. */
  hint?: string;
  selected?: boolean;
  disabled?: boolean;
}

/** Its target is taller than it looks, so rows of chips need no gap. */
export function Chip({
  label,
  onPress,
  icon,
  hint,
  selected = false,
  disabled = false,
}: ChipProps): ReactNode {
  const colour = selected ? 'surface' : 'ink';
  return (
    <Touchable
      aria-label={label}
      aria-selected={selected}
      accessibilityHint={hint}
      disabled={disabled}
      onPress={() => onPress()}
      className='max-w-full justify-center py-1'>
      <View
        className={clsx(
          'min-h-9 flex-row items-center justify-center gap-1.5 rounded-full border px-3.5',
          selected ? 'border-ink bg-ink' : 'border-line bg-surface',
          disabled && 'opacity-40',
        )}>
        {icon && <Icon name={icon} size={16} colour={colour} />}
        <Text
          size={14}
          weight='semibold'
          colour={colour}
          numberOfLines={1}
          className='shrink'>
          {label}
        </Text>
      </View>
    </Touchable>
  );
}
