import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { cssInterop } from 'nativewind';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

// NativeWind gives class names to React Native's own components only.

export const SheetTextInput = cssInterop(BottomSheetTextInput, {
  className: 'style',
});

export const KeyboardScrollView = cssInterop(KeyboardAwareScrollView, {
  className: 'style',
  contentContainerClassName: 'contentContainerStyle',
});
