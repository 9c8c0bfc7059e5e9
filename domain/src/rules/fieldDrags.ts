// Runs on the phone's UI thread, like fieldGeometry.
'worklet';

import type { FieldType } from '../schemas/fields';
import {
  contains,
  moveBox,
  placeBox,
  type Point,
  resizeBox,
} from './fieldGeometry';
import type { Grip, Scene } from './fieldGrips';
import { type SnappedBox, snapPosition, snapSize } from './fieldSnapping';
import { pageAt, toPage } from './pageCamera';

export interface Landing extends SnappedBox {
  page: number;
}

/** Where a new field lands under a finger. Off the viewport, it does not. */
export function landNewField(
  { column, camera, fields }: Scene,
  type: FieldType,
  at: Point,
): Landing | null {
  const { width, height } = column.viewport;
  const frame = column.frames[pageAt(column, camera, at.y) - 1];
  if (!frame || !contains({ x: 0, y: 0, w: width, h: height }, at)) {
    return null;
  }
  const { page, points } = frame;
  const box = placeBox(type, toPage(frame, camera, at), points);
  const neighbours = fields.filter(field => field.page === page);
  return { page, ...snapPosition(box, neighbours, points) };
}

/** Where a field lands when the finger that holds it has come to `to`. */
export function landHeldField(
  { column, camera, fields }: Scene,
  { field, action, from }: Grip,
  to: Point,
): Landing | null {
  const frame = column.frames[field.page - 1];
  if (!frame) {
    return null;
  }
  const { page, points } = frame;
  const by = {
    x: (to.x - from.x) / (frame.width * camera.scale),
    y: (to.y - from.y) / (frame.height * camera.scale),
  };
  const neighbours = fields.filter(
    other => other.page === page && other.id !== field.id,
  );
  return action === 'move'
    ? { page, ...snapPosition(moveBox(field, by), neighbours, points) }
    : { page, ...snapSize(resizeBox(field, by, points), neighbours, points) };
}
