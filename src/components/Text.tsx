import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import {
  Text as NativeText,
  type TextProps as NativeTextProps,
} from 'react-native';

import { TEXT_COLOURS, type TextColour } from '../styles/tones';

const SIZES = {
  12: 'text-xs',
  14: 'text-sm',
  16: 'text-base',
  18: 'text-lg tracking-tight',
  20: 'text-xl tracking-tight',
  24: 'text-code',
  26: 'text-2xl tracking-tight',
  32: 'text-3xl tracking-tight',
};

const WEIGHTS = {
  medium: 'font-medium',
  semibold: 'font-semibold',
  bold: 'font-bold',
};

interface TextProps extends NativeTextProps {
  size?: keyof typeof SIZES;
  weight?: keyof typeof WEIGHTS;
  colour?: TextColour;
}

export function Text({
  size = 16,
  weight = 'medium',
  colour = 'ink',
  className,
  ...props
}: TextProps): ReactNode {
  return (
    <NativeText
      {...props}
      className={clsx(
        SIZES[size],
        WEIGHTS[weight],
        TEXT_COLOURS[colour],
        className,
      )}
    />
  );
}
