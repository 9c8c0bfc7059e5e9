import { CODE_DIGITS } from '@paraph/domain/limits';
import { clsx } from 'clsx';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { BareInput } from './BareInput';
import { Labelled, type LabelledProps } from './Labelled';
import { Text } from './Text';

interface CodeInputProps extends LabelledProps {
  value: string;
  onChangeText: (code: string) => void;
  autoFocus?: boolean;
}

/** One unseen input lies over the boxes, so paste and autofill just work. */
export function CodeInput({
  label,
  hint,
  error,
  value,
  onChangeText,
  autoFocus,
}: CodeInputProps): ReactNode {
  const [isFocused, setFocused] = useState(false);
  const activeBox = isFocused ? Math.min(value.length, CODE_DIGITS - 1) : null;

  const change = (text: string): void =>
    onChangeText(text.replace(/\D/g, '').slice(0, CODE_DIGITS));

  return (
    <Labelled label={label} hint={hint} error={error}>
      <View>
        <View aria-hidden className='flex-row gap-2'>
          {Array.from({ length: CODE_DIGITS }, (_, box) => (
            <View
              key={box}
              className={clsx(
                'min-h-14 flex-1 items-center justify-center rounded-md border',
                error ? 'border-danger bg-danger-tint' : 'bg-canvas',
                !error && (box === activeBox ? 'border-ink' : 'border-line'),
              )}>
              <Text size={24} weight='bold' maxFontSizeMultiplier={1.5}>
                {value[box]}
              </Text>
            </View>
          ))}
        </View>
        <BareInput
          aria-label={label}
          accessibilityHint={error ?? hint}
          value={value}
          onChangeText={change}
          onFocus={() => setFocused(true)}
          onBlur={() => setFocused(false)}
          autoFocus={autoFocus}
          inputMode='numeric'
          autoComplete='one-time-code'
          // iOS gives no touches to a view that is wholly transparent.
          className='absolute inset-0 opacity-[0.02]'
        />
      </View>
    </Labelled>
  );
}
