import { type Bounds, fitInk } from '@paraph/domain/rules/ink';
import type { Signature } from '@paraph/domain/schemas/signatures';

import type { Canvas } from './canvas';
import { drawFittedText } from './fitText';

export function drawSignature(
  canvas: Canvas,
  signature: Signature,
  box: Bounds,
  growth?: number,
): void {
  if (signature.kind === 'drawn') {
    canvas.ink(fitInk(signature.strokes, box), box);
  } else {
    drawFittedText(canvas, signature, box, growth);
  }
}
