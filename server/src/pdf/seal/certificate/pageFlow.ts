import { lightPalette } from '@paraph/domain/look/palette';
import type { Size } from '@paraph/domain/rules/ink';

import { Canvas } from '../canvas';
import type { FontSet } from '../text/fontSet';
import { shapeText } from '../text/shapeText';
import { BOLD_FONT, TEXT_FONT } from '../text/typefaces';
import { type Line, wrapText } from '../text/wrapText';

export const MARGIN = 48;
const FOOTER_ROOM = 16;
const LINE_HEIGHT = 1.45;
// Where Manrope's baseline lies in a line, as a multiple of its size.
const BASELINE = 1.1;

interface Style {
  font: string;
  size: number;
  colour: string;
}

const { ink, muted } = lightPalette;
export const STYLES = {
  title: { font: BOLD_FONT, size: 22, colour: ink },
  subtitle: { font: TEXT_FONT, size: 12, colour: ink },
  heading: { font: BOLD_FONT, size: 13, colour: ink },
  name: { font: BOLD_FONT, size: 10.5, colour: ink },
  strong: { font: BOLD_FONT, size: 8.5, colour: ink },
  body: { font: TEXT_FONT, size: 8.5, colour: ink },
  quiet: { font: TEXT_FONT, size: 8.5, colour: muted },
  small: { font: TEXT_FONT, size: 7.5, colour: muted },
} satisfies Record<string, Style>;

export interface StyledLine extends Line {
  colour: string;
}

/** Lines under one another. `left` counts from the margin. */
export interface Column {
  left: number;
  lines: StyledLine[];
}

// Direction overrides in a name could make the words after it read backwards.
const DIRECTION_OVERRIDES = /[\u202A-\u202E\u2066-\u2069]/g;

export function linesOf(
  text: string,
  style: Style,
  width = Infinity,
): StyledLine[] {
  const plain = text.replace(DIRECTION_OVERRIDES, '').replace(/\s+/g, ' ');
  const paragraphs = plain ? shapeText(plain, style.font) : [];

  return wrapText(paragraphs, style.size, width).map(line => ({
    ...line,
    colour: style.colour,
  }));
}

export function heightOf(lines: Line[]): number {
  return lines.reduce((height, line) => height + line.size * LINE_HEIGHT, 0);
}

export function widthOf(lines: Line[]): number {
  return Math.max(0, ...lines.map(line => line.width));
}

/** Writes down a page, and starts another when it is full. */
export class PageFlow {
  readonly pages: Canvas[] = [];
  /** Between the margins. */
  readonly width: number;
  page: Canvas;
  top = MARGIN;

  constructor(
    private readonly fonts: FontSet,
    readonly paper: Size,
  ) {
    this.width = paper.width - 2 * MARGIN;
    this.page = this.startPage();
  }

  /** Turns the page unless this much still fits on it. */
  keepTogether(height: number): void {
    const bottom = this.paper.height - MARGIN - FOOTER_ROOM;
    if (this.top > MARGIN && this.top + height > bottom) {
      this.page = this.startPage();
    }
  }

  skip(height: number): void {
    this.top += height;
  }

  write(lines: StyledLine[]): void {
    this.writeRow([{ left: 0, lines }]);
  }

  /** A row that is taller than a page carries on over the next ones. */
  writeRow(columns: Column[]): void {
    this.keepTogether(Math.max(...columns.map(({ lines }) => heightOf(lines))));
    const count = Math.max(...columns.map(({ lines }) => lines.length));

    for (let index = 0; index < count; index += 1) {
      const cells = columns.map(({ left, lines }) => ({
        left,
        lines: lines.slice(index, index + 1),
      }));
      const height = Math.max(...cells.map(({ lines }) => heightOf(lines)));
      this.keepTogether(height);
      for (const { left, lines } of cells) {
        drawLines(this.page, lines, MARGIN + left, this.top);
      }
      this.top += height;
    }
  }

  rule(): void {
    const { top, width } = this;
    this.page.boxes(
      [{ left: MARGIN, top, width, height: 0.5 }],
      lightPalette.line,
    );
  }

  private startPage(): Canvas {
    const page = new Canvas(this.fonts);
    this.pages.push(page);
    this.top = MARGIN;
    return page;
  }
}

export function drawLines(
  page: Canvas,
  lines: StyledLine[],
  left: number,
  top: number,
): void {
  let lineTop = top;
  for (const line of lines) {
    page.text(line, left, lineTop + line.size * BASELINE, line.colour);
    lineTop += line.size * LINE_HEIGHT;
  }
}
