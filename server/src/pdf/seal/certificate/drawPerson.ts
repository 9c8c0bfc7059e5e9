import { lightPalette } from '@paraph/domain/look/palette';

import { drawSignature } from '../drawSignature';
import type { CertifiedPerson } from './certificate';
import { BADGE_HEIGHT, drawBadge, widthOfBadge } from './drawBadge';
import { drawRows, factRows, heightOfRows } from './drawFacts';
import {
  drawLines,
  heightOf,
  linesOf,
  MARGIN,
  type PageFlow,
  STYLES,
} from './pageFlow';

const PADDING = 10;
const GAP = 7;
const RADIUS = 8;
const SIGNATURE = { width: 150, height: 44 };
const SIGNATURE_WITH_CAPTION = SIGNATURE.height + 20;

/** A name band, with the facts under it on the left and the ink on the right. */
export function drawPerson(flow: PageFlow, person: CertifiedPerson): void {
  const badgeWidth = widthOfBadge(person.badge);
  const nameWidth = flow.width - badgeWidth - 3 * PADDING;
  const name = [
    ...linesOf(person.name, STYLES.name, nameWidth),
    ...linesOf(person.email, STYLES.quiet, nameWidth),
  ];
  const bandHeight = heightOf(name) + PADDING;
  const rows = factRows(
    person.facts,
    PADDING,
    flow.width - SIGNATURE.width - 2 * PADDING,
  );
  const factsHeight = heightOfRows(rows);
  const inkHeight = person.signatures.length * SIGNATURE_WITH_CAPTION;

  flow.keepTogether(bandHeight + GAP + Math.max(factsHeight, inkHeight));
  const { page, top, width } = flow;
  page.roundedBox(
    { left: MARGIN, top, width, height: bandHeight },
    RADIUS,
    lightPalette.canvas,
  );
  drawLines(page, name, MARGIN + PADDING, top + PADDING / 2);
  drawBadge(
    page,
    person.badge,
    MARGIN + width - PADDING - badgeWidth,
    top + (bandHeight - BADGE_HEIGHT) / 2,
  );
  flow.skip(bandHeight + GAP);

  drawSignatures(flow, person);
  drawRows(flow, rows);
  flow.skip(Math.max(0, inkHeight - factsHeight) + GAP);
}

function drawSignatures(flow: PageFlow, { signatures }: CertifiedPerson): void {
  const { page } = flow;
  const left = MARGIN + flow.width - PADDING - SIGNATURE.width;

  signatures.forEach(({ signature, caption }, index) => {
    const box = {
      ...SIGNATURE,
      left,
      top: flow.top + index * SIGNATURE_WITH_CAPTION,
    };
    const underline = { ...box, top: box.top + box.height + 1, height: 1.2 };
    drawSignature(page, signature, box);
    page.boxes([underline], lightPalette.accent);
    drawLines(page, linesOf(caption, STYLES.small), left, underline.top + 3);
  });
}
