import { type PDF, PdfName, type PdfRef } from '@libpdf/core';
import { growthOn, sizeInPoints } from '@paraph/domain/rules/fieldGeometry';
import { checkMark } from '@paraph/domain/rules/fieldText';
import { groupByPage } from '@paraph/domain/rules/groupByPage';
import type { Bounds, Size } from '@paraph/domain/rules/ink';
import type { Field } from '@paraph/domain/schemas/documents';
import type { PageSize } from '@paraph/domain/schemas/files';
import type { Signature } from '@paraph/domain/schemas/signatures';

import { displayedSize, frameOf, type PageFrame } from '../pageFrame';
import { Canvas } from './canvas';
import { drawSignature } from './drawSignature';
import { drawFittedText } from './fitText';
import { overlayPage } from './overlayPage';
import { addStream, numberArray } from './pdfObjects';
import type { FontSet } from './text/fontSet';

function boundsOf(field: Field, page: PageSize): Bounds {
  return {
    left: field.x * page.width,
    top: field.y * page.height,
    ...sizeInPoints(field, page),
  };
}

export function drawFields(pdf: PDF, fonts: FontSet, fields: Field[]): void {
  const signatures = new SignatureDrawings(pdf, fonts);
  const filled = fields.filter(({ value }) => value);

  for (const [pageNumber, onPage] of groupByPage(filled)) {
    const page = pdf.getPage(pageNumber - 1);
    if (!page) {
      throw new Error(`The PDF has no page ${pageNumber}.`);
    }
    const frame = frameOf(pdf, page);
    const size = displayedSize(frame);
    const canvas = new Canvas(fonts);
    for (const field of onPage) {
      drawField(canvas, field, size, signatures);
    }
    overlayPage(pdf, page, store(pdf, canvas, size, displayToPage(frame)));
  }
}

function drawField(
  canvas: Canvas,
  field: Field,
  page: PageSize,
  signatures: SignatureDrawings,
): void {
  const { type, value } = field;
  const box = boundsOf(field, page);
  const growth = growthOn(page);

  if (type === 'checkbox') {
    if (value === 'true') {
      canvas.ink(checkMark(box), box);
    }
  } else if (typeof value === 'string') {
    drawFittedText(canvas, { text: value }, box, growth);
  } else if (value) {
    canvas.place(signatures.drawingOf(value, box, growth), box);
  }
}

/** Initials on 500 pages are stored once, and shown 500 times. */
class SignatureDrawings {
  private readonly drawings = new Map<Signature, Map<string, PdfRef>>();

  constructor(
    private readonly pdf: PDF,
    private readonly fonts: FontSet,
  ) {}

  drawingOf(
    signature: Signature,
    { width, height }: Size,
    growth: number,
  ): PdfRef {
    const bySize = this.drawings.get(signature) ?? new Map<string, PdfRef>();
    const size = `${width} ${height} ${growth}`;
    let drawing = bySize.get(size);
    if (!drawing) {
      const canvas = new Canvas(this.fonts);
      drawSignature(
        canvas,
        signature,
        { left: 0, top: 0, width, height },
        growth,
      );
      drawing = store(this.pdf, canvas, { width, height });
      this.drawings.set(signature, bySize.set(size, drawing));
    }
    return drawing;
  }
}

const UNCHANGED = [1, 0, 0, 1, 0, 0];
// A reader clips a drawing to its box, and a flourish may overhang a little.
const BLEED = 2;

function store(
  pdf: PDF,
  canvas: Canvas,
  size: Size,
  matrix = UNCHANGED,
): PdfRef {
  return addStream(pdf, canvas.content(), {
    Type: PdfName.of('XObject'),
    Subtype: PdfName.of('Form'),
    BBox: numberArray([
      -BLEED,
      -BLEED,
      size.width + BLEED,
      size.height + BLEED,
    ]),
    Matrix: numberArray(matrix),
    Resources: canvas.resources(),
  });
}

/** From displayed points, with y down, to the page's own turned and scaled space. */
function displayToPage({ crop, rotation, userUnit }: PageFrame): number[] {
  const unit = 1 / userUnit;

  switch (rotation) {
    case 90:
      return [0, unit, unit, 0, crop.left, crop.bottom];
    case 180:
      return [-unit, 0, 0, unit, crop.right, crop.bottom];
    case 270:
      return [0, -unit, -unit, 0, crop.right, crop.top];
    default:
      return [unit, 0, 0, -unit, crop.left, crop.top];
  }
}
