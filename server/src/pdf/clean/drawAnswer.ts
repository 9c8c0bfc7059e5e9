import type { Size } from '@paraph/domain/rules/ink';

import type { Canvas } from '../seal/canvas';
import { shapeText } from '../seal/text/shapeText';
import { TEXT_FONT } from '../seal/text/typefaces';
import { type Line, wrapText } from '../seal/text/wrapText';

const PADDING = 2;
const SHRINK = 0.95;
const SMALLEST_SIZE = 1;
// Both are multiples of the text size.
const LINE_HEIGHT = 1.15;
const BASELINE = 0.93;

export interface AnswerStyle {
  size: number;
  colour: string;
  /** 0 is left, 0.5 is centred and 1 is right. */
  alignment: number;
  wraps: boolean;
  /** A comb field has one cell for each character. Others have 0. */
  cells: number;
}

/** Sets an answer as its field asks, but smaller where it would be cut off. */
export function drawAnswer(
  canvas: Canvas,
  text: string,
  box: Size,
  style: AnswerStyle,
): void {
  const characters = [...text.normalize()];
  if (characters.length > style.cells) {
    drawLines(canvas, text, 0, box, style);
    return;
  }
  const cell = { ...box, width: box.width / style.cells };
  const first = Math.floor((style.cells - characters.length) * style.alignment);
  characters.forEach((character, index) => {
    const left = (first + index) * cell.width;
    drawLines(canvas, character, left, cell, { ...style, alignment: 0.5 });
  });
}

function drawLines(
  canvas: Canvas,
  text: string,
  left: number,
  box: Size,
  style: AnswerStyle,
): void {
  const padding = Math.min(PADDING, box.width / 10);
  const room = box.width - 2 * padding;
  const lines = fitLines(text, { width: room, height: box.height }, style);
  const spare = box.height - heightOf(lines);
  const top = style.wraps ? Math.min(padding, spare) : spare / 2;

  lines.forEach((line, index) => {
    canvas.text(
      line,
      left + padding + (room - line.width) * style.alignment,
      top + line.size * (index * LINE_HEIGHT + BASELINE),
      style.colour,
    );
  });
}

function fitLines(text: string, room: Size, style: AnswerStyle): Line[] {
  const paragraphs = shapeText(
    text.replace(/\r\n?|\n/g, style.wraps ? '\n' : ' '),
    TEXT_FONT,
  );
  for (let size = style.size; ; size *= SHRINK) {
    const lines = wrapText(
      paragraphs,
      size,
      style.wraps ? room.width : Infinity,
    );
    const fits =
      heightOf(lines) <= room.height &&
      lines.every(line => line.width <= room.width);
    if (fits || size <= SMALLEST_SIZE) {
      return lines;
    }
  }
}

function heightOf(lines: Line[]): number {
  return lines.reduce((height, line) => height + line.size * LINE_HEIGHT, 0);
}
