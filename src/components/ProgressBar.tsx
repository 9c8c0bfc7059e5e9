import type { ColourName } from '@paraph/domain/look/palette';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Bar } from 'react-native-progress';

import { useColours } from '../styles/theme';

interface ProgressBarProps {
  label: string;
  /** From 0 to 1. Left out, the bar shows work of unknown length. */
  fraction?: number;
  colour?: ColourName;
}

export function ProgressBar({
  label,
  fraction,
  colour = 'accent',
}: ProgressBarProps): ReactNode {
  const colours = useColours();
  const isKnown = fraction !== undefined;
  return (
    <View
      accessible
      role='progressbar'
      aria-label={label}
      accessibilityValue={
        isKnown ? { min: 0, max: 100, now: Math.round(fraction * 100) } : {}
      }>
      <Bar
        progress={fraction}
        indeterminate={!isKnown}
        useNativeDriver
        width={null}
        height={6}
        borderWidth={0}
        borderRadius={3}
        color={colours[colour]}
        unfilledColor={colours.line}
      />
    </View>
  );
}
