import { type PDF, PdfDict, type PdfObject } from '@libpdf/core';

import { replaceEverywhere, type Resolve, resolverOf } from '../objects';
import { allAnnotations, isComment } from './annotations';

const CATALOG_ENTRIES = [
  'AcroForm',
  'AF',
  'DSS',
  'Legal',
  'NeedsRendering',
  'OpenAction',
  'Perms',
];

// Every kind of action but those that only go to a page or a web address.
const ACTIONS = new Set([
  'GoToE',
  'GoToR',
  'Hide',
  'ImportData',
  'JavaScript',
  'Launch',
  'Movie',
  'Rendition',
  'ResetForm',
  'RichMediaExecute',
  'SetOCGState',
  'Sound',
  'SubmitForm',
]);

export function hasAttachments(pdf: PDF): boolean {
  return (
    pdf.getAttachments().size > 0 ||
    allAnnotations(pdf).some(({ subtype }) => subtype === 'FileAttachment')
  );
}

/** Whether any comment has words that show only when it is opened. */
export function hasPopUpNotes(pdf: PDF): boolean {
  return allAnnotations(pdf)
    .filter(isComment)
    .some(
      comment =>
        comment.subtype !== 'FreeText' && comment.text('Contents') !== '',
    );
}

/** Drops what a signer would not see: scripts, attachments and the old form. */
export function dropHiddenParts(pdf: PDF): void {
  const resolve = resolverOf(pdf);
  const catalog = pdf.getCatalog();
  const names = catalog.getDict('Names', resolve);

  CATALOG_ENTRIES.forEach(key => catalog.delete(key));
  names?.delete('JavaScript');
  names?.delete('EmbeddedFiles');
  for (const dict of [catalog, ...pdf.getPages().map(page => page.dict)]) {
    dict.delete('AA');
  }
  replaceEverywhere(catalog, resolve, (value, target) =>
    isUnwanted(target, resolve) ? null : value,
  );
}

function isUnwanted(object: PdfObject | undefined, resolve: Resolve): boolean {
  if (!(object instanceof PdfDict)) {
    return false;
  }
  // A tag has an S too, which may be any name, but it also has a parent.
  const action = object.has('P') ? undefined : object.getName('S', resolve);
  const tagged = object.getDict('Obj', resolve);
  const tagsFlattenedAnnotation =
    tagged?.has('Rect') === true &&
    tagged.getName('Subtype', resolve)?.value !== 'Link';

  return ACTIONS.has(action?.value ?? '') || tagsFlattenedAnnotation;
}
