import type { Glyph } from './shapeRun';
import { type Typeface, UNITS_PER_EM } from './typefaces';
import type { Line } from './wrapText';

/** A glyph's origin in points from the start of its baseline, with y down. */
export interface PlacedGlyph {
  glyph: Glyph;
  typeface: Typeface;
  x: number;
  y: number;
  /** Points in one unit of the glyph's own measurements. */
  scale: number;
}

export function placeGlyphs(
  { runs, size }: Line,
  isWanted: (glyph: Glyph) => boolean = () => true,
): PlacedGlyph[] {
  const scale = size / UNITS_PER_EM;
  const placed: PlacedGlyph[] = [];
  let pen = 0;

  for (const { typeface, clusters } of runs) {
    for (const { glyphs } of clusters) {
      for (const glyph of glyphs) {
        if (isWanted(glyph)) {
          const x = scale * (pen + glyph.xOffset);
          placed.push({ glyph, typeface, x, y: -scale * glyph.yOffset, scale });
        }
        pen += glyph.advance;
      }
    }
  }
  return placed;
}
