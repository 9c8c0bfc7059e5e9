import { type PDF, PdfDict, type PdfRef } from '@libpdf/core';

import { EmbeddedFont } from './embeddedFont';
import type { Typeface } from './typefaces';

/** The fonts that sealing adds to one PDF, each named after its typeface. */
export class FontSet {
  /** The `/Font` entry for the resources of whatever draws with them. */
  readonly ref: PdfRef;
  private readonly dict = new PdfDict();
  private readonly fonts = new Map<Typeface, EmbeddedFont>();

  constructor(private readonly pdf: PDF) {
    this.ref = pdf.register(this.dict);
  }

  use(typeface: Typeface): EmbeddedFont {
    let font = this.fonts.get(typeface);
    if (!font) {
      font = new EmbeddedFont(this.pdf, typeface);
      this.fonts.set(typeface, font);
      this.dict.set(typeface.name, font.ref);
    }
    return font;
  }

  embed(): void {
    this.fonts.forEach(font => font.embed());
  }
}
