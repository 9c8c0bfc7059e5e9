import { PdfDict, type PdfRef } from '@libpdf/core';
import { lightPalette } from '@paraph/domain/look/palette';
import { type Bounds, type Ink, toSvgPath } from '@paraph/domain/rules/ink';

import { operands } from './pdfObjects';
import type { FontSet } from './text/fontSet';
import { glyphShape } from './text/glyphShape';
import { placeGlyphs } from './text/placeGlyphs';
import { isMovedAccent, showLine } from './text/showLine';
import type { Line } from './text/wrapText';

interface Pen {
  left: number;
  top: number;
  scale?: number;
  penWidth: number;
  colour: string;
}

// How far a Bézier control point stands from the corner of a quarter circle.
const CORNER_CONTROL = 0.4477;

function rgb(colour: string): string {
  const channels = [...Buffer.from(colour.slice(1), 'hex')];
  return operands(...channels.map(channel => channel / 255));
}

/** A drawing in points from the top left, as the screens measure a page. */
export class Canvas {
  private readonly operations: string[] = [];
  private readonly drawings = new PdfDict();

  constructor(private readonly fonts: FontSet) {}

  text(line: Line, left: number, baseline: number, colour: string): void {
    this.operations.push(
      `BT ${rgb(colour)} rg 1 0 0 -1 ${operands(left, baseline)} Tm`,
      showLine(line, this.fonts),
      'ET',
      ...placeGlyphs(line, isMovedAccent).map(accent =>
        glyphShape(accent, left, baseline),
      ),
    );
  }

  ink({ paths, penWidth }: Ink, box: Bounds): void {
    this.stroke(toSvgPath(paths), {
      ...box,
      penWidth,
      colour: lightPalette.pen,
    });
  }

  /** Takes an SVG path of M and C commands, which PDF writes after their points. */
  stroke(
    svgPath: string,
    { left, top, scale = 1, penWidth, colour }: Pen,
  ): void {
    this.operations.push(
      `q ${operands(scale, 0, 0, scale, left, top)} cm`,
      `${rgb(colour)} RG ${operands(penWidth)} w 1 J 1 j`,
      svgPath.replace(/([MC])([^MC]+)/g, '$2 $1\n').toLowerCase(),
      'S Q',
    );
  }

  /** Fills them as one shape, so that no seam shows where two touch. */
  boxes(boxes: Bounds[], colour: string): void {
    const shape = boxes.map(
      ({ left, top, width, height }) =>
        `${operands(left, top, width, height)} re`,
    );
    this.operations.push(`${rgb(colour)} rg ${shape.join(' ')} f`);
  }

  roundedBox(box: Bounds, radius: number, colour: string): void {
    const { left, top } = box;
    const right = left + box.width;
    const bottom = top + box.height;
    const control = radius * CORNER_CONTROL;

    this.operations.push(
      `${rgb(colour)} rg ${operands(right - radius, top)} m`,
      `${operands(right - control, top, right, top + control, right, top + radius)} c`,
      `${operands(right, bottom - radius)} l`,
      `${operands(right, bottom - control, right - control, bottom, right - radius, bottom)} c`,
      `${operands(left + radius, bottom)} l`,
      `${operands(left + control, bottom, left, bottom - control, left, bottom - radius)} c`,
      `${operands(left, top + radius)} l`,
      `${operands(left, top + control, left + control, top, left + radius, top)} c f`,
    );
  }

  /** Shows a drawing that the PDF stores once. */
  place(drawing: PdfRef, { left, top }: Bounds): void {
    const name = `Drawing${drawing.objectNumber}`;
    this.drawings.set(name, drawing);
    this.operations.push(`q 1 0 0 1 ${operands(left, top)} cm /${name} Do Q`);
  }

  content(): string {
    return this.operations.join('\n');
  }

  resources(): PdfDict {
    return PdfDict.of({ Font: this.fonts.ref, XObject: this.drawings });
  }
}
