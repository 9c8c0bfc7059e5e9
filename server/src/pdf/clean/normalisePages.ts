import {
  type PDF,
  PdfArray,
  PdfDict,
  PdfNumber,
  type PdfRef,
} from '@libpdf/core';

import { inherited, refTo, resolverOf } from '../objects';
import { contentStreamsOf, unpackContent } from '../pageContent';
import { cornersOf, replacePageTree } from '../pageTree';
import { stateDepth } from './stateDepth';

/**
 * Makes each page inherit nothing but its size, and end in the graphics state
 * that it began in, so that whatever is drawn on it later needs only to be
 * appended. libpdf parses every page whenever it opens the file, so a page
 * holds little itself.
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

  const pages = pdf.getPages();
  for (const page of pages) {
    const { dict } = page;
    const resources = inherited(dict, 'Resources', resolve);
    dict.set(
      'Resources',
      refTo(pdf, resources instanceof PdfDict ? resources : new PdfDict()),
    );
    if (inherited(dict, 'CropBox', resolve)) {
      dict.set('CropBox', cornersOf(page.getCropBox()));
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
  replacePageTree(pdf, pages);
}
