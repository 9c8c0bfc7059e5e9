// Gestures call these on the phone's UI thread. Worklets are not hoisted, so
// each function stands above those that call it.
'worklet';

import type { Box, FieldType } from '../schemas/fields';
import type { PageSize } from '../schemas/files';
import type { Size } from './ink';

export interface Point {
  x: number;
  y: number;
}

export interface PageBox extends Box {
  page: number;
}

/** In points, so that a field is as large on a wide page as on a narrow one. */
const DEFAULT_SIZES: Record<FieldType, Size> = {
  signature: { width: 160, height: 40 },
  initials: { width: 56, height: 32 },
  date: { width: 120, height: 22 },
  text: { width: 160, height: 22 },
  checkbox: { width: 16, height: 16 },
  dropdown: { width: 140, height: 22 },
  name: { width: 160, height: 22 },
};

const MIN_SIDE_POINTS = 10;
const A3_SHORT_SIDE_POINTS = 842;
const MAX_GROWTH = 20;

export function clamp(value: number, min: number, max: number): number {
  return Math.min(Math.max(value, min), max);
}

export function centreOf({ x, y, w, h }: Box): Point {
  return { x: x + w / 2, y: y + h / 2 };
}

export function sizeInPoints(box: Pick<Box, 'w' | 'h'>, page: PageSize): Size {
  return { width: box.w * page.width, height: box.h * page.height };
}

export function contains({ x, y, w, h }: Box, point: Point): boolean {
  return point.x >= x && point.x <= x + w && point.y >= y && point.y <= y + h;
}

export function isSameBox(a: Box, b: Box): boolean {
  return a.x === b.x && a.y === b.y && a.w === b.w && a.h === b.h;
}

/** Whether two boxes claim one spot, which is more than touching at an edge. */
export function collides(a: Box, b: Box): boolean {
  return contains(a, centreOf(b)) || contains(b, centreOf(a));
}

export function keepOnPage(box: Box): Box {
  const w = Math.min(box.w, 1);
  const h = Math.min(box.h, 1);
  return { x: clamp(box.x, 0, 1 - w), y: clamp(box.y, 0, 1 - h), w, h };
}

/** On a plan, or a scan with a point for each pixel, the usual sizes would be specks. */
export function growthOn(page: PageSize): number {
  const shortSide = Math.min(page.width, page.height);
  return clamp(shortSide / A3_SHORT_SIDE_POINTS, 1, MAX_GROWTH);
}

export function placeBox(type: FieldType, centre: Point, page: PageSize): Box {
  const growth = growthOn(page);
  const w = (DEFAULT_SIZES[type].width * growth) / page.width;
  const h = (DEFAULT_SIZES[type].height * growth) / page.height;
  return keepOnPage({ x: centre.x - w / 2, y: centre.y - h / 2, w, h });
}

export function moveBox({ x, y, w, h }: Box, by: Point): Box {
  return keepOnPage({ x: x + by.x, y: y + by.y, w, h });
}

/** Moves the bottom right corner, and leaves the top left where it is. */
export function resizeBox(box: Box, by: Point, page: PageSize): Box {
  // A form's own tick box may be smaller than the least that we make.
  const minW = Math.min(box.w, MIN_SIDE_POINTS / page.width);
  const minH = Math.min(box.h, MIN_SIDE_POINTS / page.height);
  return {
    x: box.x,
    y: box.y,
    w: clamp(box.w + by.x, minW, 1 - box.x),
    h: clamp(box.h + by.y, minH, 1 - box.y),
  };
}

/** The same size in points, as far from the nearest corner of another page. */
export function carryBox(box: Box, from: PageSize, to: PageSize): Box {
  const across = from.width / to.width;
  const down = from.height / to.height;
  const centre = centreOf(box);
  return keepOnPage({
    x: centre.x < 0.5 ? box.x * across : 1 - (1 - box.x) * across,
    y: centre.y < 0.5 ? box.y * down : 1 - (1 - box.y) * down,
    w: box.w * across,
    h: box.h * down,
  });
}
