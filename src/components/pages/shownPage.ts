import type { Box } from '@paraph/domain/schemas/fields';
import type { PageSize } from '@paraph/domain/schemas/files';
import type { ViewStyle } from 'react-native';

/** A page as it is laid out for whatever lies over it. */
export interface ShownPage {
  page: number;
  points: PageSize;
  /** Screen points for each point of the page. It follows the zoom. */
  magnification: number;
}

export type BoxStyle = Pick<
  ViewStyle,
  'position' | 'left' | 'top' | 'width' | 'height'
>;

/** Puts a view on its box, inside a page's overlay. */
export function boxStyle({ x, y, w, h }: Box): BoxStyle {
  'worklet';
  return {
    position: 'absolute',
    left: `${x * 100}%`,
    top: `${y * 100}%`,
    width: `${w * 100}%`,
    height: `${h * 100}%`,
  };
}
