import {
  type PDF,
  PdfArray,
  PdfDict,
  type PDFPage,
  PdfName,
  type PdfStream,
} from '@libpdf/core';
import { randomBytes } from 'node:crypto';

import { childDict, numbersOf, rectOf, refTo, resolverOf } from '../objects';
import { rotationMatrix, transformRect } from '../pageFrame';
import { addStream } from '../seal/pdfObjects';
import { type Annotation, annotationsOf, isComment } from './annotations';

/**
 * Makes answers and comments part of the page, and keeps only the links.
 * libpdf's own flattening goes by the form's list of fields, and so loses the
 * answers that only a page lists, as is common in merged files.
 */
export function flattenAnnotations(pdf: PDF): void {
  for (const page of pdf.getPages()) {
    const annotations = annotationsOf(page.dict, resolverOf(pdf));
    const fields = annotations.filter(({ subtype }) => subtype === 'Widget');
    // Viewers draw form fields over everything else.
    const operators = [...annotations.filter(isComment), ...fields]
      .filter(annotation => annotation.isShown)
      .flatMap(annotation => paint(pdf, page, annotation));
    if (operators.length > 0) {
      page.dict
        .getArray('Contents', resolverOf(pdf))
        ?.push(addStream(pdf, operators.join('')));
    }

    const links = annotations.filter(({ subtype }) => subtype === 'Link');
    page.dict.delete('Annots');
    if (links.length > 0) {
      const refs = links.map(link => refTo(pdf, link.dict));
      page.dict.set('Annots', new PdfArray(refs));
    }
  }
}

function paint(pdf: PDF, page: PDFPage, annotation: Annotation): string[] {
  const { appearance, blendMode, resolve } = annotation;
  if (!appearance) {
    return [];
  }
  const matrices = placement(annotation, appearance, page.rotation);
  if (!matrices.flat().every(Number.isFinite)) {
    return [];
  }
  makeStandAlone(pdf, annotation, appearance);
  // Pages may share their resources, and a file may have been here before.
  const name = `Flat${randomBytes(6).toString('hex')}`;
  const resources = childDict(page.dict, 'Resources', resolve);
  childDict(resources, 'XObject', resolve).set(name, refTo(pdf, appearance));

  const setup = matrices.map(
    matrix => `${matrix.map(number => number.toFixed(6)).join(' ')} cm`,
  );
  if (blendMode) {
    // As a group it blends as a whole, whatever modes it sets inside.
    appearance.set('Group', PdfDict.of({ S: PdfName.of('Transparency') }));
    const state = PdfDict.of({ BM: PdfName.of(blendMode) });
    childDict(resources, 'ExtGState', resolve).set(name, state);
    setup.push(`/${name} gs`);
  }
  return [`q ${setup.join(' ')} /${name} Do Q\n`];
}

/** Fits an appearance to its annotation's rectangle (ISO 32000, 12.5.5). */
function placement(
  { rect, resolve, staysUpright }: Annotation,
  appearance: PdfStream,
  pageRotation: number,
): number[][] {
  const drawn = transformRect(
    rectOf(appearance.get('BBox'), resolve),
    numbersOf(appearance.get('Matrix'), resolve),
  );
  const scaleX = (rect.right - rect.left) / (drawn.right - drawn.left);
  const scaleY = (rect.top - rect.bottom) / (drawn.top - drawn.bottom);
  return [
    [1, 0, 0, 1, rect.left, rect.top],
    rotationMatrix(staysUpright ? pageRotation : 0),
    [scaleX, 0, 0, scaleY, -drawn.left * scaleX, -drawn.top * scaleY],
  ];
}

/** Gives an appearance what it used to get from its annotation and its form. */
function makeStandAlone(
  pdf: PDF,
  { dict, resolve }: Annotation,
  appearance: PdfStream,
): void {
  appearance.set('Subtype', PdfName.of('Form'));
  const layer = dict.get('OC');
  if (layer) {
    appearance.set('OC', layer);
  }
  const resources = childDict(appearance, 'Resources', resolve);
  const formFonts = pdf
    .getCatalog()
    .getDict('AcroForm', resolve)
    ?.getDict('DR', resolve)
    ?.getDict('Font', resolve);
  if (formFonts && !resources.has('Font')) {
    resources.set('Font', refTo(pdf, formFonts));
  }
}
