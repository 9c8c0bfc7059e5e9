import { readFileSync, statSync } from 'node:fs';
import { createRequire } from 'node:module';

import { makeStruct, pdfium, wasm } from '../pdfium';
import { notoSans } from '../seal/text/typefaces';

// PDFium describes a font in the terms of Windows.
const EAST_ASIAN_CHARSETS: Partial<Record<number, string>> = {
  128: 'JP',
  129: 'KR',
  134: 'SC',
  136: 'SC',
};
const SYMBOL_CHARSET = 2;
const FIXED_PITCH = 1 << 0;
const SERIF = 1 << 4;
const SEMIBOLD = 600;

const NONE = 0;
const WHOLE_FILE = 0;

const packages = createRequire(import.meta.url);

/** A font's handle is its place here, counted from 1. */
const offered: string[] = [];

/** These have the widths of Courier New, Times New Roman and Arial. */
function familyFor(traits: number): string {
  if (traits & FIXED_PITCH) {
    return 'Cousine';
  }
  return traits & SERIF ? 'Tinos' : 'Arimo';
}

function europeanFont(weight: number, italic: number, traits: number): string {
  const family = familyFor(traits);
  const style =
    (weight >= SEMIBOLD ? '700Bold' : '400Regular') + (italic ? '_Italic' : '');
  return packages.resolve(
    `@expo-google-fonts/${family.toLowerCase()}/${style}/${family}_${style}.ttf`,
  );
}

function mapFont(
  _self: number,
  weight: number,
  italic: number,
  charset: number,
  traits: number,
): number {
  if (charset === SYMBOL_CHARSET) {
    return NONE;
  }
  const script = EAST_ASIAN_CHARSETS[charset];
  const file = script ? notoSans(script) : europeanFont(weight, italic, traits);
  return offered.indexOf(file) + 1 || offered.push(file);
}

function getFontData(
  _self: number,
  handle: number,
  table: number,
  into: number,
  room: number,
): number {
  const file = offered[handle - 1];
  if (!file || table !== WHOLE_FILE) {
    return 0;
  }
  const { size } = statSync(file);
  if (room >= size) {
    wasm.HEAPU8.set(readFileSync(file), into);
  }
  return size;
}

/**
 * Many PDFs leave common fonts to the viewer. PDFium's own have only the letters
 * of western Europe, and it would draw any other as nothing.
 */
export function offerFallbackFonts(): void {
  // The members of FPDF_SYSFONTINFO, in order.
  const fontInfo = {
    version: 1,
    release: NONE,
    enumFonts: NONE,
    mapFont: wasm.addFunction(mapFont, 'iiiiiiii'),
    getFont: NONE,
    getFontData: wasm.addFunction(getFontData, 'iiiiii'),
    getFaceName: NONE,
    getFontCharset: NONE,
    deleteFont: NONE,
  };
  pdfium.FPDF_SetSystemFontInfo(makeStruct(Object.values(fontInfo)));
}
