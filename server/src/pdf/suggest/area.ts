import { displayedBounds, type PageFrame, type Rect } from '../pageFrame';

/** In points from the top left of a page that is held so that its text is upright. */
export interface Area {
  left: number;
  top: number;
  right: number;
  /** For text this is the baseline, and for a blank the line to write on. */
  bottom: number;
}

export function areaOf(frame: PageFrame, rect: Rect): Area {
  const { left, top, width, height } = displayedBounds(frame, rect);
  return { left, top, right: left + width, bottom: top + height };
}

export function widthOf({ left, right }: Area): number {
  return right - left;
}

export function heightOf({ top, bottom }: Area): number {
  return bottom - top;
}

export function inSameColumn(a: Area, b: Area): boolean {
  return Math.min(a.right, b.right) - Math.max(a.left, b.left) > 1;
}

export function inSameRow(a: Area, b: Area): boolean {
  return Math.abs(a.bottom - b.bottom) < 6;
}

export function isBetween(value: number, min: number, max: number): boolean {
  return value >= min && value <= max;
}

export function nearest<Item>(
  items: Item[],
  distance: (item: Item) => number,
): Item | undefined {
  return [...items].sort((a, b) => distance(a) - distance(b))[0];
}

/** Rows from the top down, each from left to right. */
export function inRows<Item extends Area>(
  items: Item[],
  tolerance: number,
): Item[][] {
  const rows: Item[][] = [];
  for (const item of [...items].sort((a, b) => a.bottom - b.bottom)) {
    const row = rows.at(-1);
    if (row?.[0] && item.bottom - row[0].bottom <= tolerance) {
      row.push(item);
    } else {
      rows.push([item]);
    }
  }
  return rows.map(row => row.sort((a, b) => a.left - b.left));
}

/** What is left of an area once the others' columns are cut out of it. */
export function cutOut<Item extends Area>(area: Item, others: Area[]): Item[] {
  const pieces: Item[] = [];
  let { left } = area;
  for (const other of [...others].sort((a, b) => a.left - b.left)) {
    pieces.push({ ...area, left, right: Math.min(other.left, area.right) });
    left = Math.max(left, other.right);
  }
  return [...pieces, { ...area, left }].filter(piece => widthOf(piece) > 0);
}
