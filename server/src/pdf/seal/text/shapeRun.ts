import * as harfbuzz from 'harfbuzzjs';
import { LRUCache } from 'lru-cache';

import type { Typeface } from './typefaces';

export interface Glyph {
  id: number;
  /** What the font says. Kerning makes `advance` differ from it. */
  width: number;
  advance: number;
  xOffset: number;
  yOffset: number;
}

/** Glyphs and characters that belong together, like a ligature or a syllable. */
export interface Cluster {
  text: string;
  glyphs: Glyph[];
}

/** Text of one font and one direction. Its clusters run from left to right. */
export interface Run {
  typeface: Typeface;
  /** The bidirectional level. Odd levels read from right to left. */
  level: number;
  clusters: Cluster[];
  width: number;
}

export function readsRightToLeft(level: number): boolean {
  return level % 2 === 1;
}

export function widthOfClusters(clusters: Cluster[]): number {
  return clusters
    .flatMap(cluster => cluster.glyphs)
    .reduce((width, glyph) => width + glyph.advance, 0);
}

// Most of a certificate is the same words as the last one.
const shapedRuns = new LRUCache<string, Run>({
  maxSize: 20_000,
  sizeCalculation: run => run.clusters.length + 1,
});

export function shapeRun(text: string, typeface: Typeface, level: number): Run {
  const key = `${typeface.name} ${level} ${text}`;
  let run = shapedRuns.get(key);
  if (!run) {
    run = shape(text, typeface, level);
    shapedRuns.set(key, run);
  }
  return run;
}

const buffer = new harfbuzz.Buffer();

function shape(text: string, typeface: Typeface, level: number): Run {
  const { LTR, RTL } = harfbuzz.Direction;
  buffer.reset();
  buffer.addText(text);
  buffer.setFlags(harfbuzz.BufferFlag.REMOVE_DEFAULT_IGNORABLES);
  buffer.setDirection(readsRightToLeft(level) ? RTL : LTR);
  buffer.guessSegmentProperties();
  harfbuzz.shape(typeface.font, buffer, typeface.features);

  const glyphsByStart = new Map<number, Glyph[]>();
  for (const shaped of buffer.getGlyphInfosAndPositions()) {
    const glyphs = glyphsByStart.get(shaped.cluster) ?? [];
    glyphs.push({
      id: shaped.codepoint,
      width: typeface.font.glyphHAdvance(shaped.codepoint),
      advance: shaped.xAdvance ?? 0,
      xOffset: shaped.xOffset ?? 0,
      yOffset: shaped.yOffset ?? 0,
    });
    glyphsByStart.set(shaped.cluster, glyphs);
  }

  const starts = [...glyphsByStart.keys()];
  const onwards = readsRightToLeft(level) ? -1 : 1;
  const clusters = [...glyphsByStart].map(([start, glyphs], index) => ({
    text: text.slice(start, starts[index + onwards]),
    glyphs,
  }));

  return { typeface, level, clusters, width: widthOfClusters(clusters) };
}
