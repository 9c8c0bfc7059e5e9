import { lightPalette } from '@paraph/domain/look/palette';

import type { Canvas } from '../canvas';
import type { Badge } from './certificate';
import { drawLines, heightOf, linesOf, STYLES, widthOf } from './pageFlow';

export const BADGE_HEIGHT = 18;
const PADDING = 9;

export function widthOfBadge({ text }: Badge): number {
  return widthOf(linesOf(text, STYLES.strong)) + 2 * PADDING;
}

export function drawBadge(
  page: Canvas,
  badge: Badge,
  left: number,
  top: number,
): void {
  const colour = lightPalette[badge.tone];
  const label = linesOf(badge.text, {
    ...STYLES.strong,
    colour: lightPalette.paper,
  });

  page.roundedBox(
    { left, top, width: widthOfBadge(badge), height: BADGE_HEIGHT },
    BADGE_HEIGHT / 2,
    colour,
  );
  drawLines(
    page,
    label,
    left + PADDING,
    top + (BADGE_HEIGHT - heightOf(label)) / 2,
  );
}
