import { MARK } from '@paraph/domain/look/mark';
import type { ColourName } from '@paraph/domain/look/palette';
import type { ReactNode } from 'react';
import Svg, { Path } from 'react-native-svg';

import { useColours } from '../styles/theme';

interface MarkProps {
  size: number;
  colour?: ColourName;
}

export function Mark({ size, colour = 'ink' }: MarkProps): ReactNode {
  const colours = useColours();
  return (
    <Svg width={size} height={size} viewBox={`0 0 ${MARK.size} ${MARK.size}`}>
      <Path
        d={MARK.path}
        fill='none'
        stroke={colours[colour]}
        strokeWidth={MARK.strokeWidth}
        strokeLinecap='round'
        strokeLinejoin='round'
      />
    </Svg>
  );
}
