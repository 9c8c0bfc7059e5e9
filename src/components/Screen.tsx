import { clsx } from 'clsx';
import { type ReactNode, useMemo, useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { FooterContext } from './footerContext';

interface ScreenProps {
  /** Cards sit on the canvas; a plain form sits on the surface. */
  ground?: 'canvas' | 'surface';
  children: ReactNode;
}

/** Holds a `Header`, a body and perhaps an `ActionFooter`, in that order. */
export function Screen({
  ground = 'canvas',
  children,
}: ScreenProps): ReactNode {
  const { left, right } = useSafeAreaInsets();
  const [height, setHeight] = useState(0);
  const footer = useMemo(() => ({ height, setHeight }), [height]);

  return (
    <FooterContext.Provider value={footer}>
      <View
        className={clsx(
          'flex-1',
          ground === 'canvas' ? 'bg-canvas' : 'bg-surface',
        )}
        style={{ paddingLeft: left, paddingRight: right }}>
        {children}
      </View>
    </FooterContext.Provider>
  );
}
