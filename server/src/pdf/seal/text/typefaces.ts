import {
  type Handwriting,
  HANDWRITING_FONTS,
} from '@paraph/domain/look/handwriting';
import * as harfbuzz from 'harfbuzzjs';
import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { basename, join } from 'node:path';

/** Glyphs are measured in thousandths of the text size, as PDF measures them. */
export const UNITS_PER_EM = 1000;

export interface Typeface {
  name: string;
  file: string;
  font: harfbuzz.Font;
  features: harfbuzz.Feature[];
  codePoints: Set<number>;
  ascender: number;
  descender: number;
}

const packages = createRequire(import.meta.url);
const FONT_FOLDER = join(
  packages.resolve('@paraph/server/package.json'),
  '../../assets/fonts',
);

function appFont(name: string): string {
  return join(FONT_FOLDER, `${name}.ttf`);
}

export function notoSans(script = ''): string {
  const name = ['noto-sans', script.toLowerCase()].filter(Boolean).join('-');
  return packages.resolve(
    `@expo-google-fonts/${name}/400Regular/NotoSans${script}_400Regular.ttf`,
  );
}

// The screens use the same files, so that a field wraps there as it does here.
export const TEXT_FONT = appFont('Manrope-Medium');
export const BOLD_FONT = appFont('Manrope-Bold');

export function handwritingFont(hand: Handwriting): string {
  return appFont(HANDWRITING_FONTS[hand]);
}

const ALPHABETS = ['', 'Arabic', 'Hebrew', 'Devanagari', 'Thai'].map(notoSans);
const CHINESE = notoSans('SC');
const JAPANESE = notoSans('JP');
const KOREAN = notoSans('KR');

export const EMOJI_FONT = packages.resolve(
  '@expo-google-fonts/noto-emoji/400Regular/NotoEmoji_400Regular.ttf',
);

/** The three draw the same character differently. Kana or Hangul tells which. */
function eastAsianFonts(text: string): string[] {
  if (/[\p{sc=Hiragana}\p{sc=Katakana}]/u.test(text)) {
    return [JAPANESE, CHINESE, KOREAN];
  }
  if (/\p{sc=Hangul}/u.test(text)) {
    return [KOREAN, CHINESE, JAPANESE];
  }
  return [CHINESE, JAPANESE, KOREAN];
}

/** The font files to try for each character. The large ones come last. */
export function fontsToTry(preferred: string, text: string): string[] {
  return [preferred, ...ALPHABETS, ...eastAsianFonts(text)];
}

// Manrope's ligatures change what a text says: "7(c)" would become "7©".
const NO_LIGATURES = new harfbuzz.Feature('liga', 0);

function parseTypeface(file: string): Typeface {
  const face = new harfbuzz.Face(new harfbuzz.Blob(readFileSync(file)));
  const font = new harfbuzz.Font(face);
  font.setScale(UNITS_PER_EM, UNITS_PER_EM);

  return {
    name: basename(file, '.ttf'),
    file,
    font,
    features: [TEXT_FONT, BOLD_FONT].includes(file) ? [NO_LIGATURES] : [],
    codePoints: new Set(face.collectUnicodes()),
    ...font.hExtents(),
  };
}

const parsed = new Map<string, Typeface>();

/** Parses a font on first need, and keeps it for the life of the worker. */
export function typefaceOf(file: string): Typeface {
  const typeface = parsed.get(file) ?? parseTypeface(file);
  parsed.set(file, typeface);
  return typeface;
}

const INVISIBLE = /\p{Default_Ignorable_Code_Point}/u;

export function canDraw(file: string, text: string): boolean {
  const { codePoints } = typefaceOf(file);

  return [...text].every(
    character =>
      codePoints.has(character.codePointAt(0) ?? 0) ||
      INVISIBLE.test(character),
  );
}
