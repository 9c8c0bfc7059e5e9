import {
  type PDF,
  PdfArray,
  PdfDict,
  PdfName,
  PdfNumber,
  type PdfRef,
  PdfString,
} from '@libpdf/core';
import { createHash } from 'node:crypto';

import { addStream, numberArray, utf16Hex } from '../pdfObjects';
import type { Glyph, Run } from './shapeRun';
import { subsetFont } from './subsetFont';
import { type Typeface, UNITS_PER_EM } from './typefaces';

/** One glyph can stand for different text, so each pairing has its own code. */
interface Character {
  code: string;
  glyph: Glyph;
  text: string;
}

const SYMBOLIC_FLAG = 4;
const TYPICAL_STEM_WIDTH = 80;
const MAX_CMAP_BLOCK = 100;

/** A typeface inside one PDF, cut down to the glyphs that were drawn. */
export class EmbeddedFont {
  readonly ref: PdfRef;
  /** The operators for each word so far, since most words come again. */
  readonly shownRuns = new Map<Run, string>();
  private readonly dict = PdfDict.of({
    Type: PdfName.of('Font'),
    Subtype: PdfName.of('Type0'),
    Encoding: PdfName.of('Identity-H'),
  });
  private readonly characters: Character[] = [];
  private readonly byGlyph = new Map<number, Character[]>();

  constructor(
    private readonly pdf: PDF,
    private readonly typeface: Typeface,
  ) {
    this.ref = pdf.register(this.dict);
  }

  /** The hexadecimal code that draws a glyph, and is read back as `text`. */
  codeFor(glyph: Glyph, text: string): string {
    const known = this.byGlyph.get(glyph.id) ?? [];
    let character = known.find(candidate => candidate.text === text);
    if (!character) {
      // Code 0 means a missing glyph.
      const code = (this.characters.length + 1).toString(16).padStart(4, '0');
      character = { code, glyph, text };
      this.characters.push(character);
      this.byGlyph.set(glyph.id, [...known, character]);
    }
    return character.code;
  }

  /** Call it once, after all text is drawn. */
  embed(): void {
    const { pdf, typeface, characters } = this;
    const glyphIds = [0, ...characters.map(({ glyph }) => glyph.id)];
    const widths = characters.map(({ glyph }) => glyph.width);
    const program = subsetFont(typeface.file, glyphIds);
    const name = PdfName.of(`${subsetTag(program)}+${typeface.name}`);

    const glyphFont = pdf.createDict({
      Type: PdfName.of('Font'),
      Subtype: PdfName.of('CIDFontType2'),
      BaseFont: name,
      CIDSystemInfo: PdfDict.of({
        Registry: PdfString.fromString('Adobe'),
        Ordering: PdfString.fromString('Identity'),
        Supplement: PdfNumber.of(0),
      }),
      FontDescriptor: this.describe(name, program),
      W: PdfArray.of(PdfNumber.of(1), numberArray(widths)),
      CIDToGIDMap: addStream(
        pdf,
        Buffer.from(Uint16Array.from(glyphIds).buffer).swap16(),
      ),
    });
    this.dict.set('BaseFont', name);
    this.dict.set('DescendantFonts', PdfArray.of(glyphFont));
    this.dict.set('ToUnicode', addStream(pdf, unicodeMap(characters)));
  }

  private describe(name: PdfName, program: Uint8Array): PdfRef {
    const { ascender, descender } = this.typeface;

    return this.pdf.createDict({
      Type: PdfName.of('FontDescriptor'),
      FontName: name,
      Flags: PdfNumber.of(SYMBOLIC_FLAG),
      FontBBox: numberArray([
        -UNITS_PER_EM,
        descender,
        3 * UNITS_PER_EM,
        ascender,
      ]),
      ItalicAngle: PdfNumber.of(0),
      Ascent: PdfNumber.of(ascender),
      Descent: PdfNumber.of(descender),
      CapHeight: PdfNumber.of(ascender + descender),
      StemV: PdfNumber.of(TYPICAL_STEM_WIDTH),
      FontFile2: addStream(this.pdf, program, {
        Length1: PdfNumber.of(program.length),
      }),
    });
  }
}

/** The six capitals by which PDF tells two subsets of a font apart. */
function subsetTag(program: Uint8Array): string {
  const digest = createHash('sha256').update(program).digest().subarray(0, 6);
  return String.fromCharCode(...digest.map(byte => 65 + (byte % 26)));
}

/** The table that lets a reader search and copy the text. */
function unicodeMap(characters: Character[]): string {
  const lines = [
    '/CIDInit /ProcSet findresource begin 12 dict begin begincmap',
    '/CIDSystemInfo << /Registry (Adobe) /Ordering (UCS) /Supplement 0 >> def',
    '/CMapName /Adobe-Identity-UCS def /CMapType 2 def',
    '1 begincodespacerange <0000> <ffff> endcodespacerange',
  ];
  for (let start = 0; start < characters.length; start += MAX_CMAP_BLOCK) {
    const block = characters.slice(start, start + MAX_CMAP_BLOCK);
    lines.push(
      `${block.length} beginbfchar`,
      ...block.map(({ code, text }) => `<${code}> <${utf16Hex(text)}>`),
      'endbfchar',
    );
  }
  lines.push('endcmap CMapName currentdict /CMap defineresource pop end end');
  return lines.join('\n');
}
