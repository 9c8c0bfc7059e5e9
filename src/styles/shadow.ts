import type { ViewStyle } from 'react-native';

/** Cards are flat. Only what floats over a screen casts a shadow. */
export const FLOATING_SHADOW: ViewStyle = {
  boxShadow: '0 4px 16px rgba(0, 0, 0, 0.16)',
};
