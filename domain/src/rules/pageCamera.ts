// Runs on the phone's UI thread, like fieldGeometry.
'worklet';

import type { Box } from '../schemas/fields';
import type { PageSize } from '../schemas/files';
import { centreOf, clamp, type Point } from './fieldGeometry';
import type { Size } from './ink';

export const MAX_ZOOM = 5;
const PAGE_GAP = 12;
/** Screen points for each point of the page: 10-point print shows at 14. */
const READABLE_MAGNIFICATION = 1.4;
const MOST_OF_THE_VIEW = 0.85;

/** Where a page lies in the column of pages, in screen points at 1×. */
export interface PageFrame extends Point, Size {
  page: number;
  points: PageSize;
}

export interface PageColumn {
  frames: PageFrame[];
  height: number;
  viewport: Size;
}

/** A point of the column shows at `point * scale + {x, y}` in the viewport. */
export interface Camera extends Point {
  scale: number;
}

export interface PagesInView {
  first: number;
  last: number;
  current: number;
}

/** Stacks the pages, each as wide as the viewport. */
export function stackPages(
  pages: readonly PageSize[],
  viewport: Size,
  roomBelow: number,
): PageColumn {
  const width = Math.max(1, viewport.width - 2 * PAGE_GAP);
  const frames: PageFrame[] = [];
  let y = PAGE_GAP;
  for (const points of pages) {
    const height = (width * points.height) / points.width;
    const page = frames.length + 1;
    frames.push({ page, points, x: PAGE_GAP, y, width, height });
    y += height + PAGE_GAP;
  }
  return { frames, height: y + roomBelow, viewport };
}

/** The least and the most that a camera's x and y can be at a scale. */
export function panLimits(
  { height, viewport }: PageColumn,
  scale: number,
): Record<keyof Point, [number, number]> {
  const spare = viewport.height - height * scale;
  return {
    x: [viewport.width * (1 - scale), 0],
    y: spare > 0 ? [spare / 2, spare / 2] : [spare, 0],
  };
}

export function keepInView(column: PageColumn, camera: Camera): Camera {
  const { x, y } = panLimits(column, camera.scale);
  return {
    x: clamp(camera.x, x[0], x[1]),
    y: clamp(camera.y, y[0], y[1]),
    scale: camera.scale,
  };
}

/** Zooms so that what shows at `focus` stays there. */
export function zoomAround(
  column: PageColumn,
  camera: Camera,
  focus: Point,
  wantedScale: number,
): Camera {
  const scale = clamp(wantedScale, 1, MAX_ZOOM);
  const growth = scale / camera.scale;
  return keepInView(column, {
    x: focus.x - (focus.x - camera.x) * growth,
    y: focus.y - (focus.y - camera.y) * growth,
    scale,
  });
}

/** The page at a height of the viewport, or the nearest. Pages count from 1. */
export function pageAt(
  { frames }: PageColumn,
  camera: Camera,
  screenY: number,
): number {
  const y = (screenY - camera.y) / camera.scale + PAGE_GAP / 2;
  let low = 0;
  let high = frames.length - 1;
  while (low < high) {
    const middle = Math.ceil((low + high) / 2);
    const frame = frames[middle];
    if (frame && frame.y <= y) {
      low = middle;
    } else {
      high = middle - 1;
    }
  }
  return low + 1;
}

/** From the viewport to fractions of a page. */
export function toPage(frame: PageFrame, camera: Camera, point: Point): Point {
  return {
    x: ((point.x - camera.x) / camera.scale - frame.x) / frame.width,
    y: ((point.y - camera.y) / camera.scale - frame.y) / frame.height,
  };
}

/** From fractions of a page to the viewport. */
export function toScreen(frame: PageFrame, camera: Camera, box: Box): Box {
  return {
    x: (frame.x + box.x * frame.width) * camera.scale + camera.x,
    y: (frame.y + box.y * frame.height) * camera.scale + camera.y,
    w: box.w * frame.width * camera.scale,
    h: box.h * frame.height * camera.scale,
  };
}

/** Reaches half a screen further each way, so that pages arrive loaded. */
export function pagesInView(column: PageColumn, camera: Camera): PagesInView {
  const { height } = column.viewport;
  // The page in the middle is the current one. The first and last may never
  // get there, so near the ends the line that we read moves out to meet them.
  const above = Math.max(0, -camera.y);
  const below = column.height * camera.scale + camera.y - height;
  const readingLine =
    above <= Math.max(0, below)
      ? Math.min(height / 2, above)
      : Math.max(height / 2, height - below);
  return {
    first: pageAt(column, camera, -height / 2),
    last: pageAt(column, camera, height * 1.5),
    current: pageAt(column, camera, readingLine),
  };
}

export function centreOn(
  column: PageColumn,
  frame: PageFrame,
  box: Box,
  scale: number,
): Camera {
  const centre = centreOf(toScreen(frame, { x: 0, y: 0, scale }, box));
  return keepInView(column, {
    x: column.viewport.width / 2 - centre.x,
    y: column.viewport.height / 2 - centre.y,
    scale,
  });
}

/** The whole page if it fits, and otherwise its top. */
export function lookAtPage(column: PageColumn, frame: PageFrame): Camera {
  const spare = column.viewport.height - frame.height;
  const y = Math.max(PAGE_GAP, spare / 2) - frame.y;
  return keepInView(column, { x: 0, y, scale: 1 });
}

/** The scale at which print can be read, if the box still fits the view. */
export function readableScale(
  { viewport }: Pick<PageColumn, 'viewport'>,
  frame: Pick<PageFrame, 'width' | 'height' | 'points'>,
  box: Box,
): number {
  const scale = Math.min(
    (READABLE_MAGNIFICATION * frame.points.width) / frame.width,
    (MOST_OF_THE_VIEW * viewport.width) / (box.w * frame.width),
    (MOST_OF_THE_VIEW * viewport.height) / (box.h * frame.height),
  );
  return clamp(scale, 1, MAX_ZOOM);
}

/** Keeps the reader's place when the viewport changes, as when a phone turns. */
export function carryCamera(
  camera: Camera,
  from: PageColumn,
  to: PageColumn,
): Camera {
  const { scale } = camera;
  const index = pageAt(from, camera, 0) - 1;
  const before = from.frames[index];
  const after = to.frames[index];
  if (!before || !after) {
    return keepInView(to, { x: 0, y: 0, scale });
  }
  const corner = { ...toPage(before, camera, { x: 0, y: 0 }), w: 0, h: 0 };
  const { x, y } = toScreen(after, { x: 0, y: 0, scale }, corner);
  return keepInView(to, { x: -x, y: -y, scale });
}
