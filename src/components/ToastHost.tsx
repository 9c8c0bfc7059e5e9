import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';

import { FLOATING_SHADOW } from '../styles/shadow';
import { useColours } from '../styles/theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import type { ToastTone } from './toast';

const CLEAR_OF_TABS_AND_FOOTER = 112;

const ICONS: Record<ToastTone, IconName> = {
  success: 'check-circle',
  info: 'information',
  danger: 'alert-circle',
};

interface ToastPillProps {
  tone: ToastTone;
  message?: string;
}

function ToastPill({ tone, message }: ToastPillProps): ReactNode {
  const colours = useColours();
  return (
    <View
      style={[
        FLOATING_SHADOW,
        {
          backgroundColor: colours[`${tone}-tint`],
          borderColor: colours[tone],
        },
      ]}
      className='mx-4 flex-row items-center gap-2 rounded-full border py-3 pl-4 pr-5'>
      <Icon name={ICONS[tone]} size={20} colour={tone} />
      <Text size={14} weight='semibold' numberOfLines={2} className='shrink'>
        {message}
      </Text>
    </View>
  );
}

const TOASTS: ToastConfig = {
  success: ({ text1 }) => <ToastPill tone='success' message={text1} />,
  info: ({ text1 }) => <ToastPill tone='info' message={text1} />,
  danger: ({ text1 }) => <ToastPill tone='danger' message={text1} />,
};

/** Draws what `showToast` is given. It goes last in the app, over the rest. */
export function ToastHost(): ReactNode {
  const { bottom } = useSafeAreaInsets();
  const keyboardHeight = useKeyboardState(keyboard => keyboard.height);
  return (
    <Toast
      config={TOASTS}
      position='bottom'
      // The library itself avoids the keyboard on iOS only.
      avoidKeyboard={false}
      bottomOffset={Math.max(bottom, keyboardHeight) + CLEAR_OF_TABS_AND_FOOTER}
    />
  );
}
