import bidiFactory from 'bidi-js';

import { readsRightToLeft, type Run, shapeRun } from './shapeRun';
import { LETTER, splitIntoWords } from './splitText';
import { canDraw, EMOJI_FONT, fontsToTry, typefaceOf } from './typefaces';

/** What stays on one line where it can. Its runs are in reading order. */
export interface Word {
  runs: Run[];
  width: number;
  isSpace: boolean;
}

export interface Paragraph {
  words: Word[];
  rightToLeft: boolean;
}

const bidi = bidiFactory();
const LINE_BREAK = /\r\n|[\n\r\p{Zl}\p{Zp}]/u;
const PLAIN_ASCII = /^[ -~]*$/;

/**
 * Shapes text in a font, and in Noto where that font lacks a letter. A letter
 * that no font has is written out, as in "[U+1F600]", so no text can fail.
 */
export function shapeText(text: string, font: string): Paragraph[] {
  return paragraphsOf(text).map(paragraph =>
    PLAIN_ASCII.test(paragraph)
      ? shapeAscii(paragraph, font)
      : shapeAnyScript(paragraph, [...fontsToTry(font, text), EMOJI_FONT]),
  );
}

/**
 * The letters that cannot go into a field. Emoji are among them: we have only
 * line drawings, which are not the pictures that a signer saw.
 */
export function unprintableLetters(text: string, font: string): string[] {
  const fonts = fontsToTry(font, text);
  const letters = paragraphsOf(text).flatMap(line => line.match(LETTER) ?? []);

  return [...new Set(letters)].filter(letter => !fontFor(letter, fonts));
}

function paragraphsOf(text: string): string[] {
  return text
    .normalize()
    .split(LINE_BREAK)
    .map(line => line.replace(/\p{Cc}/gu, ' '));
}

function fontFor(letter: string, fonts: string[]): string | undefined {
  return fonts.find(font => canDraw(font, letter));
}

function writtenOut(letter: string): string {
  const codes = [...letter].map(character =>
    (character.codePointAt(0) ?? 0).toString(16).padStart(4, '0'),
  );
  return codes.map(code => `[U+${code.toUpperCase()}]`).join('');
}

function wordOf(text: string, runs: Run[]): Word {
  return {
    runs,
    width: runs.reduce((width, run) => width + run.width, 0),
    isSpace: text.startsWith(' '),
  };
}

function shapeAscii(text: string, font: string): Paragraph {
  const typeface = typefaceOf(font);
  const words = splitIntoWords(text).map(word =>
    wordOf(word, [shapeRun(word, typeface, 0)]),
  );
  return { words, rightToLeft: false };
}

function shapeAnyScript(given: string, fonts: string[]): Paragraph {
  const text = given.replace(LETTER, letter =>
    fontFor(letter, fonts) ? letter : writtenOut(letter),
  );
  const { levels, paragraphs } = bidi.getEmbeddingLevels(text);

  const words: Word[] = [];
  let offset = 0;
  for (const word of splitIntoWords(text)) {
    words.push(wordOf(word, shapeRuns(word, levels.subarray(offset), fonts)));
    offset += word.length;
  }
  return { words, rightToLeft: readsRightToLeft(paragraphs[0]?.level ?? 0) };
}

/** Starts a new run wherever the font or the direction changes. */
function shapeRuns(word: string, levels: Uint8Array, fonts: string[]): Run[] {
  const pieces: { text: string; font: string; level: number }[] = [];
  for (const { 0: letter, index } of word.matchAll(LETTER)) {
    const font = fontFor(letter, fonts);
    const level = levels[index] ?? 0;
    const last = pieces.at(-1);
    if (last && last.font === font && last.level === level) {
      last.text += letter;
    } else if (font) {
      pieces.push({ text: letter, font, level });
    }
  }
  return pieces.map(({ text, font, level }) =>
    shapeRun(text, typefaceOf(font), level),
  );
}
