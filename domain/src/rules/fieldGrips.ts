// Runs on the phone's UI thread, like fieldGeometry.
'worklet';

import type { Box } from '../schemas/fields';
import { clamp, contains, type PageBox, type Point } from './fieldGeometry';
import { type Camera, type PageColumn, toScreen } from './pageCamera';

/** In screen points: what a thumb can hit, however small the field is drawn. */
export const TOUCH_SIZE = 44;

export interface FieldBox extends PageBox {
  id: string;
}

/** What a finger can meet. Its points are in the viewport. */
export interface Scene {
  column: PageColumn;
  camera: Camera;
  fields: readonly FieldBox[];
}

export interface Grip {
  field: FieldBox;
  action: 'move' | 'resize';
  from: Point;
}

interface ScreenBox extends Box {
  field: FieldBox;
}

function onScreen({ column, camera, fields }: Scene): ScreenBox[] {
  return fields.flatMap(field => {
    const frame = column.frames[field.page - 1];
    return frame ? { ...toScreen(frame, camera, field), field } : [];
  });
}

function touchArea({ x, y, w, h }: Box): Box {
  const padX = Math.max(0, TOUCH_SIZE - w) / 2;
  const padY = Math.max(0, TOUCH_SIZE - h) / 2;
  return { x: x - padX, y: y - padY, w: w + 2 * padX, h: h + 2 * padY };
}

/** Lies mostly outside the field, so that a small one can still be moved. */
export function resizeHandleArea({ x, y, w, h }: Box): Box {
  return {
    x: x + w - Math.min(w, TOUCH_SIZE) / 3,
    y: y + h - Math.min(h, TOUCH_SIZE) / 3,
    w: TOUCH_SIZE,
    h: TOUCH_SIZE,
  };
}

function distanceTo({ x, y, w, h }: Box, point: Point): number {
  return Math.hypot(
    point.x - clamp(point.x, x, x + w),
    point.y - clamp(point.y, y, y + h),
  );
}

/** The field that a tap means: the nearest in reach, and of two the upper. */
export function tappedFieldId(scene: Scene, at: Point): string | null {
  let nearest: ScreenBox | null = null;
  for (const box of onScreen(scene)) {
    if (
      contains(touchArea(box), at) &&
      (!nearest || distanceTo(box, at) <= distanceTo(nearest, at))
    ) {
      nearest = box;
    }
  }
  return nearest?.field.id ?? null;
}

/**
 * What a drag takes hold of. Only the selected field reaches beyond its edges,
 * which leaves room to scroll a crowded form.
 */
export function gripAt(
  scene: Scene,
  selectedId: string | null,
  from: Point,
): Grip | null {
  const boxes = onScreen(scene);
  const selected = boxes.find(({ field }) => field.id === selectedId);
  if (selected && contains(resizeHandleArea(selected), from)) {
    return { field: selected.field, action: 'resize', from };
  }
  const moved =
    selected && contains(touchArea(selected), from)
      ? selected
      : boxes.filter(box => contains(box, from)).pop();
  return moved ? { field: moved.field, action: 'move', from } : null;
}
