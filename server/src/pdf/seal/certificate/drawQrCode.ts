import { lightPalette } from '@paraph/domain/look/palette';
import type { Bounds } from '@paraph/domain/rules/ink';
import { encode } from 'uqr';

import type { Canvas } from '../canvas';

// Any mask scans. Trying all eight would take longer than the certificate does.
const MASK = 2;

/** Leave a white margin around the box, or scanners will not find the code. */
export function drawQrCode(page: Canvas, url: string, box: Bounds): void {
  const { data, size } = encode(url, {
    ecc: 'M',
    border: 0,
    maskPattern: MASK,
  });
  const dot = box.width / size;

  const darkStretches = data.flatMap((row, y) =>
    [...row.map(Number).join('').matchAll(/1+/g)].map(({ 0: dots, index }) => ({
      left: box.left + index * dot,
      top: box.top + y * dot,
      width: dots.length * dot,
      height: dot,
    })),
  );
  page.boxes(darkStretches, lightPalette.ink);
}
