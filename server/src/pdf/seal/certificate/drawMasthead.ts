import { lightPalette } from '@paraph/domain/look/palette';

import type { Certificate } from './certificate';
import { BADGE_HEIGHT, drawBadge } from './drawBadge';
import { drawMark } from './drawMark';
import { drawQrCode } from './drawQrCode';
import {
  drawLines,
  heightOf,
  linesOf,
  MARGIN,
  type PageFlow,
  STYLES,
  widthOf,
} from './pageFlow';

const BAND_HEIGHT = 10;
const MARK_SIZE = 28;
const QR_SIZE = 72;
const GAP = 8;

export function drawMasthead(flow: PageFlow, certificate: Certificate): void {
  const { page, paper } = flow;
  page.boxes(
    [{ left: 0, top: 0, width: paper.width, height: BAND_HEIGHT }],
    lightPalette.accent,
  );
  drawVerifyCode(flow, certificate.verifyUrl);

  drawMark(page, {
    left: MARGIN,
    top: flow.top,
    width: MARK_SIZE,
    height: MARK_SIZE,
  });
  const brand = linesOf('Paraph', STYLES.heading);
  drawLines(
    page,
    brand,
    MARGIN + MARK_SIZE + GAP,
    flow.top + (MARK_SIZE - heightOf(brand)) / 2,
  );
  flow.skip(MARK_SIZE + GAP);

  const titleWidth = flow.width - QR_SIZE - 3 * GAP;
  flow.write(linesOf(certificate.heading, STYLES.title, titleWidth));
  flow.write(linesOf(certificate.title, STYLES.subtitle, titleWidth));
  flow.skip(GAP);
  flow.keepTogether(BADGE_HEIGHT);
  drawBadge(flow.page, certificate.badge, MARGIN, flow.top);
  flow.skip(BADGE_HEIGHT);
}

function drawVerifyCode({ page, width, top }: PageFlow, url: string): void {
  const left = MARGIN + width - QR_SIZE;
  const caption = linesOf('Verify this file', STYLES.small);

  drawQrCode(page, url, { left, top, width: QR_SIZE, height: QR_SIZE });
  drawLines(
    page,
    caption,
    left + (QR_SIZE - widthOf(caption)) / 2,
    top + QR_SIZE + GAP,
  );
}
