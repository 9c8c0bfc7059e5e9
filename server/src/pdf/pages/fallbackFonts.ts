import { readFileSync, statSync } from 'node:fs';

import { makeStruct, pdfium, wasm } from '../pdfium';
import { notoSans } from '../seal/text/typefaces';

// By Windows character set, which also serves as the font's handle.
const FONT_FILES = new Map([
  [128, notoSans('JP')],
  [129, notoSans('KR')],
  [134, notoSans('SC')],
  [136, notoSans('SC')],
]);

const NONE = 0;
const WHOLE_FILE = 0;

function mapFont(
  _self: number,
  _weight: number,
  _italic: number,
  charset: number,
): number {
  return FONT_FILES.has(charset) ? charset : NONE;
}

function getFontData(
  _self: number,
  font: number,
  table: number,
  into: number,
  room: number,
): number {
  const file = FONT_FILES.get(font);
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
 * Chinese, Japanese and Korean PDFs often leave their fonts to the viewer.
 * PDFium has none of those built in, and would draw such text as nothing.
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
