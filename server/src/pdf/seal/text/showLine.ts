import { operands, utf16Hex } from '../pdfObjects';
import type { EmbeddedFont } from './embeddedFont';
import type { FontSet } from './fontSet';
import type { Cluster, Glyph } from './shapeRun';
import { type Typeface, UNITS_PER_EM } from './typefaces';
import type { Line } from './wrapText';

// What a cluster's further glyphs are read as. Readers skip it, where they
// would make up a character for a glyph that maps to nothing.
const ZERO_WIDTH_SPACE = '\u200B';

/** The operators that draw a line from the current text position. */
export function showLine({ runs, size }: Line, fonts: FontSet): string {
  let current: Typeface | undefined;
  let shown = '';

  for (const { typeface, clusters } of runs) {
    if (typeface !== current) {
      const setFont = `/${typeface.name} ${operands(size)} Tf`;
      shown += current ? between(setFont) : `${setFont}[`;
      current = typeface;
    }
    const font = fonts.use(typeface);
    for (const cluster of clusters) {
      shown += showCluster(cluster, font, size);
    }
  }
  return current ? `${shown}]TJ`.replaceAll('[]TJ', ' ') : '';
}

/** Glyphs go into one array, which must close for any other operator. */
function between(operator: string): string {
  return `]TJ ${operator}[`;
}

function showCluster(
  { text, glyphs }: Cluster,
  font: EmbeddedFont,
  size: number,
): string {
  const carrier = glyphs.find(glyph => glyph.advance > 0) ?? glyphs[0];
  let shown = '';
  for (const glyph of glyphs) {
    const code = font.codeFor(
      glyph,
      glyph === carrier ? text : ZERO_WIDTH_SPACE,
    );
    shown += showGlyph(glyph, code, size);
  }
  if (glyphs.length === 1) {
    return shown;
  }
  const span = `/Span<</ActualText<feff${utf16Hex(text)}>>>BDC`;
  return between(span) + shown + between('EMC');
}

/** In a TJ array, a number moves the pen back by thousandths of the size. */
function showGlyph(glyph: Glyph, code: string, size: number): string {
  const before = -glyph.xOffset;
  const after = glyph.width + glyph.xOffset - glyph.advance;
  const shown = `${before ? ` ${before}` : ''}<${code}>${after || ''}`;
  if (glyph.yOffset === 0) {
    return shown;
  }
  const rise = operands((glyph.yOffset * size) / UNITS_PER_EM);
  return between(`${rise} Ts`) + shown + between('0 Ts');
}
