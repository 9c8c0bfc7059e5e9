import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { Option } from './option';
import { TAB_ROLE } from './tabRole';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface SegmentedControlProps<Value> {
  label: string;
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactNode {
  return (
    <View
      role='tablist'
      aria-label={label}
      className='flex-row rounded-full bg-subtle'>
      {options.map(option => {
        const selected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role={TAB_ROLE}
            aria-label={option.label}
            aria-selected={selected}
            onPress={() => onChange(option.value)}
            className='flex-1 p-1'>
            <View
              className={clsx(
                'grow items-center justify-center rounded-full border px-1 py-1',
                selected ? 'border-line bg-surface' : 'border-transparent',
              )}>
              <Text
                size={14}
                weight='bold'
                colour={selected ? 'ink' : 'muted'}
                maxFontSizeMultiplier={1.5}
                className='text-center'>
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}
