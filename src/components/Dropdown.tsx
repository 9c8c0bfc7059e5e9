import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Dropdown as ElementDropdown } from 'react-native-element-dropdown';

import { FONTS } from '../styles/fonts';
import { useColours } from '../styles/theme';
import { Icon } from './Icon';
import { Labelled, type LabelledProps } from './Labelled';
import type { Option } from './option';

// The library takes styles, not class names. These match `Input`.
const styles = StyleSheet.create({
  field: {
    minHeight: 52,
    paddingHorizontal: 16,
    borderRadius: 12,
    borderWidth: 1,
  },
  // The library makes only this text's row pressable, so it fills the field.
  chosen: { paddingVertical: 14 },
  list: {
    maxHeight: '70%',
    borderRadius: 16,
    borderWidth: 1,
    overflow: 'hidden',
  },
});

const BACKDROP = 'rgba(0, 0, 0, 0.5)';
const STEPS = [{ name: 'increment' }, { name: 'decrement' }];

interface DropdownProps<Value> extends LabelledProps {
  options: Option<Value>[];
  value: Value | null;
  onChange: (value: Value) => void;
  placeholder?: string;
  disabled?: boolean;
}

export function Dropdown<Value extends string>({
  label,
  hint,
  error,
  options,
  value,
  onChange,
  placeholder,
  disabled,
}: DropdownProps<Value>): ReactNode {
  const { t } = useTranslation();
  const colours = useColours();
  const fieldColours = error
    ? { backgroundColor: colours['danger-tint'], borderColor: colours.danger }
    : { backgroundColor: colours.canvas, borderColor: colours.line };
  const chosenIndex = options.findIndex(option => option.value === value);
  const prompt = placeholder ?? t('choose');

  // VoiceOver cannot enter the library's list, so it swipes through the options.
  const step = (actionName: string): void => {
    const next = options[chosenIndex + (actionName === 'increment' ? 1 : -1)];
    if (next && !disabled) {
      onChange(next.value);
    }
  };

  return (
    <Labelled label={label} hint={hint} error={error}>
      <View
        accessible
        accessibilityRole='adjustable'
        aria-label={t('choice', { label })}
        aria-valuetext={options[chosenIndex]?.label ?? prompt}
        accessibilityActions={STEPS}
        onAccessibilityAction={event => step(event.nativeEvent.actionName)}>
        <ElementDropdown
          accessibilityLabel={label}
          data={options}
          labelField='label'
          valueField='value'
          value={value}
          onChange={(option: Option<Value>) => onChange(option.value)}
          placeholder={prompt}
          disable={disabled}
          autoScroll={false}
          inverted={false}
          // Hung under a field low in a sheet, the list would leave the screen.
          mode='modal'
          backgroundColor={BACKDROP}
          fontFamily={FONTS.medium}
          activeColor={colours.subtle}
          style={[styles.field, fieldColours]}
          containerStyle={[
            styles.list,
            { backgroundColor: colours.surface, borderColor: colours.line },
          ]}
          placeholderStyle={[styles.chosen, { color: colours.muted }]}
          selectedTextStyle={[styles.chosen, { color: colours.ink }]}
          selectedTextProps={{ numberOfLines: 1 }}
          itemTextStyle={{ color: colours.ink }}
          renderRightIcon={isOpen => (
            <Icon
              name={isOpen ? 'chevron-up' : 'chevron-down'}
              colour='muted'
            />
          )}
        />
      </View>
    </Labelled>
  );
}
