import { MARK } from '@paraph/domain/look/mark';
import { lightPalette } from '@paraph/domain/look/palette';
import type { Bounds } from '@paraph/domain/rules/ink';

import type { Canvas } from '../canvas';

export function drawMark(page: Canvas, box: Bounds): void {
  page.roundedBox(box, box.width / 4, lightPalette.accent);
  page.stroke(MARK.path, {
    ...box,
    scale: box.width / MARK.size,
    penWidth: MARK.strokeWidth,
    colour: lightPalette['on-accent'],
  });
}
