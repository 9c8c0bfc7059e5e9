// A drawn signature stays a list of points from the pad to the PDF. The pads,
// the pages and the seal all turn it into curves here, so it looks the same.

import type { Strokes } from '../schemas/signatures';

export type Stroke = Strokes[number];
export type Point = Stroke[number];

export interface Size {
  width: number;
  height: number;
}

export interface Bounds extends Size {
  left: number;
  top: number;
}

/** A cubic Bézier segment that starts where the one before it ends. */
export interface Curve {
  control1: Point;
  control2: Point;
  end: Point;
}

export interface InkPath {
  start: Point;
  curves: Curve[];
}

/** Stroke it with round caps and joins. */
export interface Ink {
  paths: InkPath[];
  penWidth: number;
}

/** In pixels, while the person is drawing. */
export const PAD_PEN_WIDTH = 2.5;

const MIN_STEP = 2;
// Some renderers paint nothing for a line of no length.
const DOT_LENGTH = 0.02;

function distance(from: Point, to: Point): number {
  return Math.hypot(to[0] - from[0], to[1] - from[1]);
}

/** Adds a pad point, in pixels. One too near the last adds only jitter. */
export function extendStroke(stroke: Stroke, [x, y]: Point): Stroke {
  const point: Point = [Math.round(x * 10) / 10, Math.round(y * 10) / 10];
  const last = stroke.at(-1);

  return last && distance(last, point) < MIN_STEP ? stroke : [...stroke, point];
}

/** The pen's heading at a point. It shrinks at a corner, which stays sharp. */
function heading(before: Point, point: Point, after: Point): Point {
  const travelled = distance(before, point) + distance(point, after) || 1;

  return [
    (after[0] - before[0]) / travelled,
    (after[1] - before[1]) / travelled,
  ];
}

function advance([x, y]: Point, [dx, dy]: Point, length: number): Point {
  return [x + dx * length, y + dy * length];
}

function curvesThrough(stroke: Stroke): Curve[] {
  return stroke.slice(1).map((end, index) => {
    const from = stroke[index] ?? end;
    const before = stroke[index - 1] ?? from;
    const after = stroke[index + 2] ?? end;
    const reach = distance(from, end) / 3;

    return {
      control1: advance(from, heading(before, from, end), reach),
      control2: advance(end, heading(from, end, after), -reach),
      end,
    };
  });
}

function dotAt(start: Point): InkPath {
  const end = advance(start, [1, 0], DOT_LENGTH);

  return { start, curves: [{ control1: start, control2: end, end }] };
}

/** Curves that pass through every point. A stroke that never moved is a dot. */
export function smoothStrokes(strokes: Strokes): InkPath[] {
  return strokes.flatMap(stroke => {
    const [start] = stroke;
    if (!start) {
      return [];
    }
    const moved = stroke.some(point => distance(start, point) >= DOT_LENGTH);

    return moved ? { start, curves: curvesThrough(stroke) } : dotAt(start);
  });
}

/** Holds all of the smoothed ink: a curve never leaves its control points. */
export function inkBounds(strokes: Strokes): Bounds {
  const controls = strokes
    .flatMap(curvesThrough)
    .flatMap(curve => [curve.control1, curve.control2]);
  const points = [...strokes.flat(), ...controls];
  const xs = points.map(([x]) => x);
  const ys = points.map(([, y]) => y);
  const left = Math.min(...xs);
  const top = Math.min(...ys);

  return {
    left,
    top,
    width: Math.max(...xs) - left,
    height: Math.max(...ys) - top,
  };
}

/** In points: a ballpoint's line, finer in a small field. */
function penWidthFor(box: Size): number {
  const shortSide = Math.min(box.width, box.height);

  return Math.min(0.6 + shortSide / 60, 1.8, shortSide / 4);
}

/**
 * The strokes centred in a box and as large as it allows, in the box's units
 * with y down from its top left. Give a field's size in points.
 */
export function fitInk(
  strokes: Strokes,
  box: Size,
  penWidth: number = penWidthFor(box),
): Ink {
  const bounds = inkBounds(strokes);
  const scale = Math.min(
    (box.width - 2 * penWidth) / Math.max(bounds.width, Number.EPSILON),
    (box.height - 2 * penWidth) / Math.max(bounds.height, Number.EPSILON),
  );
  const place = ([x, y]: Point): Point => [
    box.width / 2 + (x - bounds.left - bounds.width / 2) * scale,
    box.height / 2 + (y - bounds.top - bounds.height / 2) * scale,
  ];

  return {
    paths: smoothStrokes(strokes.map(stroke => stroke.map(place))),
    penWidth,
  };
}

function svgPoints(...points: Point[]): string {
  return points
    .flat()
    .map(value => Math.round(value * 100) / 100)
    .join(' ');
}

/** The `d` attribute of an SVG path. */
export function toSvgPath(paths: InkPath[]): string {
  return paths
    .flatMap(({ start, curves }) => [
      `M${svgPoints(start)}`,
      ...curves.map(
        ({ control1, control2, end }) =>
          `C${svgPoints(control1, control2, end)}`,
      ),
    ])
    .join('');
}
