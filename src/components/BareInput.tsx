import { useBottomSheetInternal } from '@gorhom/bottom-sheet';
import { clsx } from 'clsx';
import type { ReactNode, Ref } from 'react';
import { TextInput, type TextInputProps } from 'react-native';

import { SheetTextInput } from '../styles/styled';
import { useColours } from '../styles/theme';

export interface BareInputProps extends TextInputProps {
  ref?: Ref<TextInput>;
}

/** A text input with no frame. In a sheet, it lifts the sheet on focus. */
export function BareInput({
  ref,
  className,
  ...props
}: BareInputProps): ReactNode {
  const colours = useColours();
  const isInSheet = useBottomSheetInternal(true) !== null;
  const Field = isInSheet ? SheetTextInput : TextInput;

  return (
    <Field
      placeholderTextColor={colours.muted}
      cursorColor={colours.ink}
      {...props}
      // The two inputs type their refs differently; a function suits both.
      ref={(input: TextInput | null | undefined) => {
        if (typeof ref === 'function') {
          ref(input ?? null);
        } else if (ref) {
          ref.current = input ?? null;
        }
      }}
      className={clsx('font-medium text-input text-ink', className)}
    />
  );
}
