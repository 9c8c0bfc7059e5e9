import { type PDF, PdfName, PdfNumber } from '@libpdf/core';
import type { Size } from '@paraph/domain/rules/ink';

import { resolverOf } from '../objects';
import type { Canvas } from './canvas';
import { addStream, numberArray, operands } from './pdfObjects';

/** libpdf's own `addPage` would write every page of the document again. */
export function appendPages(pdf: PDF, pages: Canvas[], paper: Size): void {
  const resolve = resolverOf(pdf);
  const treeRef = pdf.getCatalog().getRef('Pages');
  const tree = pdf.getCatalog().getDict('Pages', resolve);
  const kids = tree?.getArray('Kids', resolve);
  if (!treeRef || !tree || !kids) {
    throw new Error('The PDF has no page tree.');
  }

  const fromTopLeft = `1 0 0 -1 0 ${operands(paper.height)} cm\n`;
  const box = numberArray([0, 0, paper.width, paper.height]);
  for (const page of pages) {
    kids.push(
      // Whatever a page leaves out, it inherits from the document's tree.
      pdf.createDict({
        Type: PdfName.of('Page'),
        Parent: treeRef,
        MediaBox: box,
        CropBox: box,
        Rotate: PdfNumber.of(0),
        Resources: page.resources(),
        Contents: addStream(pdf, fromTopLeft + page.content()),
      }),
    );
  }
  tree.set('Count', PdfNumber.of(pdf.getPageCount() + pages.length));
}
