import { operands, utf16Hex } from '../pdfObjects';
import type { EmbeddedFont } from './embeddedFont';
import type { FontSet } from './fontSet';
import {
  type Cluster,
  type Glyph,
  readsRightToLeft,
  type Run,
} from './shapeRun';
import type { Typeface } from './typefaces';
import type { Line } from './wrapText';

// What a cluster's further glyphs are read as. Readers skip it, where they
// would make up a character for a glyph that maps to nothing.
const ZERO_WIDTH_SPACE = '\u200B';

/**
 * As text, an accent that shaping has moved would split its word, and readers
 * would no longer find the word. It is drawn as a shape instead.
 */
export function isMovedAccent(glyph: Glyph): boolean {
  return glyph.yOffset !== 0 || (glyph.advance === 0 && glyph.xOffset !== 0);
}

/** The operators that draw a line from the current text position. */
export function showLine({ runs, size }: Line, fonts: FontSet): string {
  let current: Typeface | undefined;
  let shown = '';

  for (const run of runs) {
    const { typeface } = run;
    if (typeface !== current) {
      const setFont = `/${typeface.name} ${operands(size)} Tf`;
      shown += current ? between(setFont) : `${setFont}[`;
      current = typeface;
    }
    shown += showRun(run, fonts.use(typeface));
  }
  return current ? `${shown}]TJ`.replaceAll('[]TJ', ' ') : '';
}

function showRun(run: Run, font: EmbeddedFont): string {
  const shown =
    font.shownRuns.get(run) ??
    run.clusters.map(cluster => showCluster(cluster, run.level, font)).join('');
  font.shownRuns.set(run, shown);
  return shown;
}

/** Glyphs go into one array, which must close for any other operator. */
function between(operator: string): string {
  return `]TJ ${operator}[`;
}

function showCluster(
  { text, glyphs }: Cluster,
  level: number,
  font: EmbeddedFont,
): string {
  const carrier = glyphs.find(glyph => glyph.advance > 0) ?? glyphs[0];
  let shown = '';
  for (const glyph of glyphs) {
    shown += showGlyph(
      glyph,
      glyph === carrier ? text : ZERO_WIDTH_SPACE,
      font,
    );
  }
  // Readers take a line from left to right, and turn such text around themselves.
  const asRead = readsRightToLeft(level) ? [...text].reverse().join('') : text;
  if (glyphs.length === 1 && asRead === text) {
    return shown;
  }
  const span = `/Span<</ActualText<feff${utf16Hex(asRead)}>>>BDC`;
  return between(span) + shown + between('EMC');
}

/** In a TJ array, a number moves the pen back by thousandths of the size. */
function showGlyph(glyph: Glyph, text: string, font: EmbeddedFont): string {
  if (isMovedAccent(glyph)) {
    return ` ${-glyph.advance}`;
  }
  const before = glyph.xOffset ? ` ${-glyph.xOffset}` : '';
  const after = glyph.width + glyph.xOffset - glyph.advance || '';
  return `${before}<${font.codeFor(glyph, text)}>${after}`;
}
