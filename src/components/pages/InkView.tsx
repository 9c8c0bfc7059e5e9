import { type Ink, type Size, toSvgPath } from '@paraph/domain/rules/ink';
import { type ReactNode, useMemo } from 'react';
import Svg, { Path } from 'react-native-svg';

import { useColours } from '../../styles/theme';

interface InkViewProps {
  ink: Ink;
  /** The box that the ink was fitted to. */
  size: Size;
  magnification: number;
}

export function InkView({ ink, size, magnification }: InkViewProps): ReactNode {
  const colours = useColours();
  const path = useMemo(() => toSvgPath(ink.paths), [ink]);

  return (
    <Svg
      width={size.width * magnification}
      height={size.height * magnification}
      viewBox={`0 0 ${size.width} ${size.height}`}>
      <Path
        d={path}
        fill='none'
        stroke={colours.pen}
        strokeWidth={ink.penWidth}
        strokeLinecap='round'
        strokeLinejoin='round'
      />
    </Svg>
  );
}
