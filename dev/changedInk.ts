import type { Box } from '@paraph/domain/schemas/fields';
import type { PageSize } from '@paraph/domain/schemas/files';
import assert from 'node:assert/strict';
import sharp from 'sharp';

export interface ChangedInk {
  /** Around every changed pixel, in fractions of the page. Null if none changed. */
  box: Box | null;
  /** The changed pixels as a fraction of all. */
  share: number;
}

/** Compares two pictures of a page. Smaller differences in grey do not count. */
export async function changedInk(
  before: Uint8Array,
  after: Uint8Array,
  threshold = 24,
): Promise<ChangedInk> {
  const { data, info } = await sharp(after)
    .greyscale()
    .raw()
    .toBuffer({ resolveWithObject: true });
  const original = await sharp(before).greyscale().raw().toBuffer();
  assert.equal(data.length, original.length, 'The page changed its size.');

  const { width, height } = info;
  let [left, top, right, bottom, count] = [width, height, 0, 0, 0];
  data.forEach((grey, index) => {
    if (Math.abs(grey - (original[index] ?? 0)) > threshold) {
      const x = index % width;
      const y = Math.floor(index / width);
      left = Math.min(left, x);
      top = Math.min(top, y);
      right = Math.max(right, x + 1);
      bottom = y + 1;
      count += 1;
    }
  });

  const box = {
    x: left / width,
    y: top / height,
    w: (right - left) / width,
    h: (bottom - top) / height,
  };
  return { box: count > 0 ? box : null, share: count / data.length };
}

/** How far ink passes the edge of its field, in points. Negative if it stays inside. */
export function overhang(
  ink: Box,
  field: Box,
  { width, height }: PageSize,
): number {
  return Math.max(
    (field.x - ink.x) * width,
    (field.y - ink.y) * height,
    (ink.x + ink.w - field.x - field.w) * width,
    (ink.y + ink.h - field.y - field.h) * height,
  );
}
