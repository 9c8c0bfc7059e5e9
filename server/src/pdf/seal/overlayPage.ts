import {
  type PDF,
  PdfArray,
  PdfDict,
  type PDFPage,
  type PdfRef,
} from '@libpdf/core';

import { resolverOf } from '../objects';

/**
 * Shows a drawing on top of a page of a working PDF. Cleaning has seen to it
 * that the page's own content ends in the graphics state that it began with.
 */
export function overlayPage(pdf: PDF, page: PDFPage, drawing: PdfRef): void {
  const name = addToResources(pdf, page, drawing);
  const contents = page.dict.getArray('Contents', resolverOf(pdf));
  if (!contents) {
    throw new Error('Only a working PDF can be stamped.');
  }
  const show = pdf.createStream({}, Buffer.from(`\n/${name} Do`));
  page.dict.set('Contents', new PdfArray([...contents, show]));
}

/** Pages often share their resources, so this page gets a copy of its own. */
function addToResources(pdf: PDF, page: PDFPage, drawing: PdfRef): string {
  const resources = page.getResources().clone();
  const drawings =
    resources.getDict('XObject', resolverOf(pdf))?.clone() ?? new PdfDict();

  // A file that Paraph sealed before may be sent for signing again.
  let name = 'ParaphFields';
  while (drawings.has(name)) {
    name += '_';
  }
  drawings.set(name, drawing);
  resources.set('XObject', drawings);
  page.dict.set('Resources', resources);
  return name;
}
