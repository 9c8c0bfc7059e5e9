import {
  type PDF,
  PdfArray,
  PdfName,
  PdfNumber,
  type PDFPage,
  type Rectangle,
} from '@libpdf/core';
import { isDeepStrictEqual } from 'node:util';

import { numberArray } from './seal/pdfObjects';

/**
 * Makes these the document's pages, under one node. That node states the first
 * page's size, and only a page of another size states its own: libpdf parses
 * every page whenever it opens a file, and a size is a third of that work.
 * Whatever else the pages inherited is lost.
 */
export function replacePageTree(pdf: PDF, pages: PDFPage[]): void {
  const usualSize = pages[0]?.getMediaBox();
  if (!usualSize) {
    throw new RangeError('A PDF needs a page.');
  }
  const tree = pdf.createDict({
    Type: PdfName.of('Pages'),
    Kids: new PdfArray(pages.map(page => page.ref)),
    Count: PdfNumber.of(pages.length),
    MediaBox: cornersOf(usualSize),
  });

  for (const page of pages) {
    if (isDeepStrictEqual(page.getMediaBox(), usualSize)) {
      page.dict.delete('MediaBox');
    } else {
      stateOwnSize(page);
    }
    page.dict.set('Parent', tree);
  }
  pdf.getCatalog().set('Pages', tree);
}

/** For a page that is about to leave its tree. */
export function stateOwnSize(page: PDFPage): void {
  page.dict.set('MediaBox', cornersOf(page.getMediaBox()));
}

export function cornersOf({ x, y, width, height }: Rectangle): PdfArray {
  return numberArray([x, y, x + width, y + height]);
}
