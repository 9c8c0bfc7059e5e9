import type { PageFrame } from '../pageFrame';
import { pdfium, wasm, withMemory } from '../pdfium';
import { type Area, areaOf, heightOf, inRows } from './area';

const MAX_GLYPHS = 20_000;
const ANGLE_SAMPLES = 50;
const BASELINE_TOLERANCE = 2.5;

// Shares of a line's full height, and then of its capitals' height.
const CAPITAL_HEIGHT = 0.65;
const WORD_GAP = 0.2;
const PHRASE_GAP = 1.5;
// A multiple of the text's size. Cambria claims more than five, for its maths.
const TALLEST_LINE = 1.4;

const TAG = /\{\{[^{}]{1,300}\}\}/;
// Underscores, dots or dashes to write on, and dates like __/__/____.
const LEADER =
  /_+(?: ?[/.-] ?_+)+|[_＿]{3,}|_(?: _){2,}|[.…·](?: ?[.…·]){4,}|…{2,}|[-–—]{6,}/;
const MARK = new RegExp(`(${TAG.source}|${LEADER.source}|\t)`);

export interface Phrase extends Area {
  text: string;
}

export interface PageText {
  phrases: Phrase[];
  leaders: Area[];
  tags: Phrase[];
}

export function hasMarks(text: string): boolean {
  return TAG.test(text) || LEADER.test(text);
}

/** The clockwise turn that sets most of a page's text upright. */
export function readingRotation(textPage: number): number {
  const count = pdfium.FPDFText_CountChars(textPage);
  const votes = [0, 0, 0, 0];
  for (
    let index = 0;
    index < count;
    index += Math.ceil(count / ANGLE_SAMPLES)
  ) {
    if (!pdfium.FPDFText_IsGenerated(textPage, index)) {
      const angle = pdfium.FPDFText_GetCharAngle(textPage, index);
      const turns = (4 - Math.round(angle / (Math.PI / 2))) % 4;
      votes[turns] = (votes[turns] ?? 0) + 1;
    }
  }
  return votes.indexOf(Math.max(...votes)) * 90;
}

export function readText(textPage: number, frame: PageFrame): PageText {
  const pieces = inRows(
    readGlyphs(textPage, frame),
    BASELINE_TOLERANCE,
  ).flatMap(splitRow);
  return {
    phrases: pieces.filter(({ text }) => !hasMarks(text)),
    leaders: pieces.filter(({ text }) => LEADER.test(text) && !TAG.test(text)),
    tags: pieces.filter(({ text }) => TAG.test(text)),
  };
}

function readGlyphs(textPage: number, frame: PageFrame): Phrase[] {
  const count = Math.min(pdfium.FPDFText_CountChars(textPage), MAX_GLYPHS);
  const glyphs: Phrase[] = [];

  // Room for a box of four floats, and an origin of two doubles.
  withMemory(32, box => {
    const origin = box + 16;
    for (let index = 0; index < count; index++) {
      const text = String.fromCharCode(
        pdfium.FPDFText_GetUnicode(textPage, index),
      );
      if (text.trim()) {
        pdfium.FPDFText_GetLooseCharBox(textPage, index, box);
        pdfium.FPDFText_GetCharOrigin(textPage, index, origin, origin + 8);
        const [left = 0, top = 0, right = 0, bottom = 0] =
          wasm.HEAPF32.subarray(box / 4);
        const [x = 0, y = 0] = wasm.HEAPF64.subarray(origin / 8);

        const area = areaOf(frame, { left, top, right, bottom });
        const baseline = areaOf(frame, {
          left: x,
          right: x,
          top: y,
          bottom: y,
        }).bottom;
        const lineHeight = Math.min(
          heightOf(area),
          textSizeAt(textPage, index, box) * TALLEST_LINE,
        );
        glyphs.push({
          text,
          left: area.left,
          right: area.right,
          top: baseline - lineHeight * CAPITAL_HEIGHT,
          bottom: baseline,
        });
      }
    }
  });
  return glyphs;
}

/** Takes memory for a matrix, because it is asked about every letter. */
function textSizeAt(textPage: number, index: number, matrix: number): number {
  pdfium.FPDFText_GetMatrix(textPage, index, matrix);
  const [, , skew = 0, scale = 0] = wasm.HEAPF32.subarray(matrix / 4);
  return (
    Math.abs(pdfium.FPDFText_GetFontSize(textPage, index)) *
    Math.hypot(skew, scale)
  );
}

/** Splits a row of glyphs at wide gaps, leaders and tags. */
function splitRow(glyphs: Phrase[]): Phrase[] {
  let text = '';
  const glyphAt = new Map<number, Phrase>();
  glyphs.forEach((glyph, index) => {
    text += gapBetween(glyphs[index - 1] ?? glyph, glyph);
    glyphAt.set(text.length, glyph);
    text += glyph.text;
  });

  let end = 0;
  return text.split(MARK).flatMap(piece => {
    const start = end;
    end += piece.length;
    const first = glyphAt.get(end - piece.trimStart().length);
    const last = glyphAt.get(start + piece.trimEnd().length - 1);
    return first && last && piece.trim()
      ? [{ ...first, right: last.right, text: piece.trim() }]
      : [];
  });
}

function gapBetween(previous: Phrase, next: Phrase): string {
  const gap =
    (next.left - previous.right) / Math.max(heightOf(previous), heightOf(next));
  if (gap > PHRASE_GAP) {
    return '\t';
  }
  return gap > WORD_GAP ? ' ' : '';
}
