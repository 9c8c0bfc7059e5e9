import { clsx } from 'clsx';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type TextInputProps, View } from 'react-native';

import { BareInput, type BareInputProps } from './BareInput';
import { IconButton } from './IconButton';
import { Labelled, type LabelledProps } from './Labelled';

const VERBATIM = { autoCapitalize: 'none', autoCorrect: false } as const;

/** The keypad, capitals and autofill that each kind of value needs. */
const KINDS = {
  text: {},
  name: { autoCapitalize: 'words', autoCorrect: false },
  email: { ...VERBATIM, inputMode: 'email', autoComplete: 'email' },
  phone: { inputMode: 'tel', autoComplete: 'tel' },
  number: { inputMode: 'numeric' },
  url: { ...VERBATIM, inputMode: 'url' },
  verbatim: { ...VERBATIM, autoComplete: 'off' },
  password: { ...VERBATIM, autoComplete: 'current-password' },
  newPassword: { ...VERBATIM, autoComplete: 'new-password' },
} satisfies Record<string, TextInputProps>;

interface InputProps extends LabelledProps, Omit<BareInputProps, 'className'> {
  kind?: keyof typeof KINDS;
}

export function Input({
  label,
  hint,
  error,
  kind = 'text',
  onFocus,
  onBlur,
  ...props
}: InputProps): ReactNode {
  const { t } = useTranslation();
  const [isFocused, setFocused] = useState(false);
  const [isRevealed, setRevealed] = useState(false);
  const isPassword = kind === 'password' || kind === 'newPassword';

  return (
    <Labelled label={label} hint={hint} error={error}>
      <View
        className={clsx(
          'flex-row items-center rounded-md border',
          error ? 'border-danger bg-danger-tint' : 'bg-canvas',
          !error && (isFocused ? 'border-ink' : 'border-line'),
          props.editable === false && 'opacity-60',
        )}>
        <BareInput
          aria-label={label}
          accessibilityHint={error ?? hint}
          secureTextEntry={isPassword && !isRevealed}
          textAlignVertical={props.multiline ? 'top' : 'center'}
          {...KINDS[kind]}
          {...props}
          onFocus={event => {
            setFocused(true);
            onFocus?.(event);
          }}
          onBlur={event => {
            setFocused(false);
            onBlur?.(event);
          }}
          className={clsx(
            'min-w-0 flex-1 rounded-md px-4 py-3',
            props.multiline ? 'max-h-48 min-h-24' : 'min-h-control',
          )}
        />
        {isPassword && (
          <IconButton
            icon={isRevealed ? 'eye-off-outline' : 'eye-outline'}
            label={t(isRevealed ? 'hidePassword' : 'showPassword')}
            colour='muted'
            onPress={() => setRevealed(!isRevealed)}
            className='mr-1'
          />
        )}
      </View>
    </Labelled>
  );
}
