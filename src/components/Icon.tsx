import type { ColourName } from '@paraph/domain/look/palette';
import {
  MaterialDesignIcons,
  type MaterialDesignIconsIconName,
} from '@react-native-vector-icons/material-design-icons/static';
import type { ReactNode } from 'react';

import { useColours } from '../styles/theme';

export type IconName = MaterialDesignIconsIconName;

interface IconProps {
  name: IconName;
  size?: number;
  colour?: ColourName;
}

/** Decoration only: the control or the text beside it carries the label. */
export function Icon({
  name,
  size = 24,
  colour = 'ink',
}: IconProps): ReactNode {
  const colours = useColours();
  return (
    <MaterialDesignIcons
      aria-hidden
      name={name}
      size={size}
      color={colours[colour]}
    />
  );
}
