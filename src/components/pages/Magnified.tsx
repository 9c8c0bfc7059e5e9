import type { Size } from '@paraph/domain/rules/ink';
import type { ReactNode } from 'react';
import { View } from 'react-native';

interface MagnifiedProps {
  size: Size;
  by: number;
  children: ReactNode;
}

/**
 * Lays its children out larger and scales them back to `size`, so that they
 * are sharp under the camera's zoom. Both change in one commit, and nothing
 * on screen moves.
 */
export function Magnified({ size, by, children }: MagnifiedProps): ReactNode {
  const width = size.width * by;
  const height = size.height * by;

  return (
    <View
      pointerEvents='box-none'
      style={{
        position: 'absolute',
        left: (size.width - width) / 2,
        top: (size.height - height) / 2,
        width,
        height,
        transform: [{ scale: 1 / by }],
      }}>
      {children}
    </View>
  );
}
