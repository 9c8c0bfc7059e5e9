import { type PageFrame, toScreen } from '@paraph/domain/rules/pageCamera';
import type { DraftField } from '@paraph/domain/schemas/fields';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useDerivedValue,
} from 'react-native-reanimated';

import { Icon } from '../../../components/Icon';
import { readCamera } from '../../../components/pages/cameraRig';
import type { Editor } from '../hooks/useEditor';
import { findSigner } from '../signers';
import { colourOf } from '../tools';
import { FieldToolbar } from './FieldToolbar';

const OUTSET = 2;

interface SelectionFrameProps {
  editor: Editor;
  field: DraftField;
  frame: PageFrame;
}

/** Drawn over the viewport, so its handle is the same size at any zoom. */
export function SelectionFrame({
  editor,
  field,
  frame,
}: SelectionFrameProps): ReactNode {
  const { rig, column } = editor.viewer;
  const { live } = editor.drags;
  const { id, x, y, w, h } = field;
  const colour = colourOf(findSigner(editor.signers, field.recipientId));

  const onScreen = useDerivedValue(() => {
    const drag = live.get();
    return toScreen(
      frame,
      readCamera(rig),
      drag?.fieldId === id ? drag.box : { x, y, w, h },
    );
  });
  const place = useAnimatedStyle(() => {
    const box = onScreen.get();
    return {
      left: box.x - OUTSET,
      top: box.y - OUTSET,
      width: box.w + 2 * OUTSET,
      height: box.h + 2 * OUTSET,
    };
  });

  return (
    <>
      <Animated.View
        pointerEvents='none'
        style={[{ position: 'absolute' }, place]}>
        <View
          className='flex-1 border-2'
          style={{ borderColor: colour, borderRadius: 2 * OUTSET }}
        />
        <View
          className='absolute -bottom-4 -right-4 h-6 w-6 items-center justify-center rounded-full border-2 border-paper'
          style={{ backgroundColor: colour }}>
          <Icon name='arrow-top-left-bottom-right' size={12} colour='paper' />
        </View>
      </Animated.View>
      <FieldToolbar
        anchor={onScreen}
        live={live}
        viewportWidth={column.viewport.width}
        canRepeat={column.frames.length > 1}
        onAction={action => editor.selection.act(field, action)}
      />
    </>
  );
}
