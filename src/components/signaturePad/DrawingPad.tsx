import { clamp } from '@paraph/domain/rules/fieldGeometry';
import {
  extendStroke,
  PAD_PEN_WIDTH,
  type Point,
  smoothStrokes,
  type Stroke,
  toSvgPath,
} from '@paraph/domain/rules/ink';
import type { Strokes } from '@paraph/domain/schemas/signatures';
import { memo, type ReactNode, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Svg, { Path } from 'react-native-svg';

import { useColours } from '../../styles/theme';
import { IconButton } from '../IconButton';
import { Text } from '../Text';

// Strokes are kept in these units at any size, so turning the phone keeps them.
const PAD = { width: 350, height: 175 };
const CROSS_AND_LINE = 'M24 116l10 10m0-10l-10 10M24 135H326';
const MAX_SHARE_OF_SCREEN_HEIGHT = 0.62;

// Only the stroke under the finger is smoothed again as it grows.
const StrokePath = memo(function StrokePath({
  stroke,
}: {
  stroke: Stroke;
}): ReactNode {
  return (
    <Path
      d={toSvgPath(smoothStrokes([stroke]))}
      fill='none'
      stroke={useColours().pen}
      strokeWidth={PAD_PEN_WIDTH}
      strokeLinecap='round'
      strokeLinejoin='round'
    />
  );
});

interface DrawingPadProps {
  strokes: Strokes;
  onChange: (change: (strokes: Strokes) => Strokes) => void;
}

export function DrawingPad({ strokes, onChange }: DrawingPadProps): ReactNode {
  const { t } = useTranslation('signatures');
  const colours = useColours();
  const screen = useWindowDimensions();
  const [width, setWidth] = useState(PAD.width);
  const aspectRatio = PAD.width / PAD.height;
  const maxWidth = screen.height * MAX_SHARE_OF_SCREEN_HEIGHT * aspectRatio;

  const pen = useMemo(() => {
    const scale = PAD.width / width;
    const onPad = ({ x, y }: { x: number; y: number }): Point => [
      clamp(x * scale, 0, PAD.width),
      clamp(y * scale, 0, PAD.height),
    ];
    return (
      Gesture.Pan()
        .withTestId('pen')
        .runOnJS(true)
        // It takes the touch at once, before the sheet can scroll.
        .minDistance(0)
        .maxPointers(1)
        .onBegin(touch =>
          onChange(all => [...all, extendStroke([], onPad(touch))]),
        )
        .onUpdate(touch =>
          onChange(all => [
            ...all.slice(0, -1),
            extendStroke(all.at(-1) ?? [], onPad(touch)),
          ]),
        )
    );
  }, [onChange, width]);

  return (
    <View className='w-full self-center' style={{ maxWidth }}>
      <GestureDetector gesture={pen}>
        <View
          accessible
          role='img'
          aria-label={t('pad.drawingArea')}
          accessibilityHint={t('pad.drawingHint')}
          onLayout={event => setWidth(event.nativeEvent.layout.width)}
          className='w-full overflow-hidden rounded-md border border-line bg-paper'
          style={{ aspectRatio }}>
          <Svg
            pointerEvents='none'
            width='100%'
            height='100%'
            viewBox={`0 0 ${PAD.width} ${PAD.height}`}>
            <Path
              d={CROSS_AND_LINE}
              stroke={colours.accent}
              strokeWidth={1.5}
            />
            {strokes.map((stroke, index) => (
              <StrokePath key={index} stroke={stroke} />
            ))}
          </Svg>
        </View>
      </GestureDetector>
    </View>
  );
}

export function DrawingTools({
  strokes,
  onChange,
}: DrawingPadProps): ReactNode {
  const { t } = useTranslation('signatures');
  return (
    <View className='flex-row items-center'>
      <Text size={12} colour='muted' className='flex-1'>
        {t('pad.drawPrompt')}
      </Text>
      <IconButton
        icon='undo'
        label={t('pad.undo')}
        disabled={strokes.length === 0}
        onPress={() => onChange(all => all.slice(0, -1))}
      />
      <IconButton
        icon='eraser'
        label={t('pad.clear')}
        disabled={strokes.length === 0}
        onPress={() => onChange(() => [])}
      />
    </View>
  );
}
