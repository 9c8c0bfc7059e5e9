import { lightPalette } from '@paraph/domain/look/palette';
import {
  FIELD_TEXT,
  fitTextSize,
  grown,
  type TextStyle,
  TYPED_SIGNATURE,
} from '@paraph/domain/rules/fieldText';
import type { Bounds, Size } from '@paraph/domain/rules/ink';

import type { Canvas } from './canvas';
import { placeGlyphs } from './text/placeGlyphs';
import {
  type Paragraph,
  shapeText,
  unprintableLetters,
} from './text/shapeText';
import {
  handwritingFont,
  TEXT_FONT,
  typefaceOf,
  UNITS_PER_EM,
} from './text/typefaces';
import { type Line, wrapText } from './text/wrapText';
import type { FieldText } from './textOf';

export type Misfit =
  { cause: 'too_long' } | { cause: 'no_font'; letters: string[] };

interface PlacedLine {
  line: Line;
  left: number;
  baseline: number;
}

const SHRINK = 0.95;
const SMALLEST_SIZE = 0.5;
// How far, in points, an accent or a flourish may pass the edge of its field.
const OVERHANG = 1;

function settingOf({ font }: FieldText): { file: string; style: TextStyle } {
  return font
    ? { file: handwritingFont(font), style: TYPED_SIGNATURE }
    : { file: TEXT_FONT, style: FIELD_TEXT };
}

function readableSize(
  paragraphs: Paragraph[],
  style: TextStyle,
  box: Size,
): number | null {
  return fitTextSize(style, box, (size, width) => {
    const lines = wrapText(paragraphs, size, width);
    return lines.some(line => line.width > width) ? Infinity : lines.length;
  });
}

/** Why a text cannot go into a field at a readable size, or null if it can. */
export function findMisfit(value: FieldText, box: Size): Misfit | null {
  const { file, style } = settingOf(value);
  const letters = unprintableLetters(value.text, file);
  if (letters.length > 0) {
    return { cause: 'no_font', letters };
  }
  const size = readableSize(shapeText(value.text, file), style, box);
  return size === null ? { cause: 'too_long' } : null;
}

/** Sets text as the screens do. It shrinks further rather than be clipped. */
export function drawFittedText(
  canvas: Canvas,
  value: FieldText,
  box: Bounds,
  growth?: number,
): void {
  const { file, style } = settingOf(value);
  const paragraphs = shapeText(value.text, file);

  let size =
    readableSize(paragraphs, grown(style, growth), box) ?? style.minSize;
  let lines = placeLines(paragraphs, value, size, box);
  while (size > SMALLEST_SIZE && !lines.every(line => staysInside(line, box))) {
    size *= SHRINK;
    lines = placeLines(paragraphs, value, size, box);
  }
  for (const { line, left, baseline } of lines) {
    canvas.text(line, box.left + left, box.top + baseline, lightPalette.pen);
  }
}

function placeLines(
  paragraphs: Paragraph[],
  value: FieldText,
  size: number,
  box: Size,
): PlacedLine[] {
  const { file, style } = settingOf(value);
  const room = box.width - 2 * style.padding;
  const lines = wrapText(paragraphs, size, style.wraps ? room : Infinity);

  // As in CSS, a font's ascender and descender are centred in their line.
  const { ascender, descender } = typefaceOf(file);
  const belowMiddle = (size * (ascender + descender)) / UNITS_PER_EM / 2;
  const leading = size * style.lineHeight;
  const firstMiddle = (box.height - (lines.length - 1) * leading) / 2;

  return lines.map((line, index) => ({
    line,
    left: style.padding + indentOf(line, style, room),
    baseline: firstMiddle + index * leading + belowMiddle,
  }));
}

function indentOf(line: Line, { align }: TextStyle, room: number): number {
  if (align === 'center') {
    return (room - line.width) / 2;
  }
  return line.rightToLeft ? room - line.width : 0;
}

function staysInside({ line, left, baseline }: PlacedLine, box: Size): boolean {
  return placeGlyphs(line).every(({ glyph, typeface, x, y, scale }) => {
    const ink = typeface.font.glyphExtents(glyph.id);
    if (!ink?.width) {
      return true;
    }
    const inkLeft = left + x + scale * ink.xBearing;
    const inkTop = baseline + y - scale * ink.yBearing;
    const pastRight = inkLeft + scale * ink.width - box.width;
    const pastBottom = inkTop - scale * ink.height - box.height;
    return Math.max(-inkLeft, -inkTop, pastRight, pastBottom) <= OVERHANG;
  });
}
