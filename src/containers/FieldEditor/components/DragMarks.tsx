import type { Box } from '@paraph/domain/schemas/fields';
import type { ReactNode } from 'react';
import type { ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { boxStyle } from '../../../components/pages/shownPage';
import type { FieldDrags, LiveDrag } from '../hooks/useFieldDrags';
import { washOf } from '../tools';

type Mark = 'newField' | 'guideX' | 'guideY';

const NOWHERE: Box = { x: 0, y: 0, w: 0, h: 0 };

function boxOf(
  mark: Mark,
  { fieldId, box, guideX, guideY }: LiveDrag,
): Box | null {
  'worklet';
  switch (mark) {
    case 'newField':
      return fieldId === null ? box : null;
    case 'guideX':
      return guideX === null ? null : { x: guideX, y: 0, w: 0, h: 1 };
    case 'guideY':
      return guideY === null ? null : { x: 0, y: guideY, w: 1, h: 0 };
  }
}

interface DragMarksProps {
  page: number;
  live: FieldDrags['live'];
  colour: string;
}

interface DragMarkProps extends Omit<DragMarksProps, 'colour'> {
  mark: Mark;
  look: ViewStyle;
}

function DragMark({ page, live, mark, look }: DragMarkProps): ReactNode {
  const place = useAnimatedStyle(() => {
    const drag = live.get();
    const box = drag?.isHeld && drag.page === page ? boxOf(mark, drag) : null;
    return { ...boxStyle(box ?? NOWHERE), opacity: box ? 1 : 0 };
  });

  return <Animated.View pointerEvents='none' style={[look, place]} />;
}

/** Shows where a field from the palette will land, and what a drag snaps to. */
export function DragMarks({ colour, ...drag }: DragMarksProps): ReactNode {
  const guide = { minWidth: 1, minHeight: 1, backgroundColor: colour };
  const outline = {
    borderWidth: 2,
    borderRadius: 2,
    borderColor: colour,
    backgroundColor: washOf(colour),
  };

  return (
    <>
      <DragMark {...drag} mark='guideX' look={guide} />
      <DragMark {...drag} mark='guideY' look={guide} />
      <DragMark {...drag} mark='newField' look={outline} />
    </>
  );
}
