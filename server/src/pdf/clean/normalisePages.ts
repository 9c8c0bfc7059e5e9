import {
  type PDF,
  PdfArray,
  PdfDict,
  PdfNumber,
  type PdfRef,
  type Rectangle,
} from '@libpdf/core';

import { inherited, refTo, resolverOf } from '../objects';
import { contentStreamsOf, unpackContent } from '../pageContent';
import { numberArray } from '../seal/pdfObjects';
import { stateDepth } from './stateDepth';

/**
 * Makes each page stand alone, and end in the graphics state that it began in,
 * so that whatever is drawn on it later needs only to be appended. libpdf
 * parses every page whenever it opens the file, so a page holds little itself.
 */
export function normalisePages(pdf: PDF): void {
  const resolve = resolverOf(pdf);
  const shared = new Map<string, PdfRef>();

  function sharedStream(operators: string): PdfRef {
    const ref =
      shared.get(operators) ?? pdf.createStream({}, Buffer.from(operators));
    shared.set(operators, ref);
    return ref;
  }

  for (const page of pdf.getPages()) {
    const { dict } = page;
    const resources = inherited(dict, 'Resources', resolve);
    dict.set(
      'Resources',
      refTo(pdf, resources instanceof PdfDict ? resources : new PdfDict()),
    );
    dict.set('MediaBox', corners(page.getMediaBox()));
    if (inherited(dict, 'CropBox', resolve)) {
      dict.set('CropBox', corners(page.getCropBox()));
    }
    if (inherited(dict, 'Rotate', resolve)) {
      dict.set('Rotate', PdfNumber.of(page.rotation));
    }

    const streams = contentStreamsOf(dict, resolve);
    const { lowest, last } = stateDepth(unpackContent(streams));
    const saves = 1 - lowest;
    const contents = new PdfArray([
      sharedStream('q\n'.repeat(saves)),
      ...streams.map(stream => refTo(pdf, stream)),
      sharedStream(`\n${'Q\n'.repeat(saves + last)}`),
    ]);
    dict.set('Contents', pdf.register(contents));
  }
}

function corners({ x, y, width, height }: Rectangle): PdfArray {
  return numberArray([x, y, x + width, y + height]);
}
