import {
  type PDF,
  PdfArray,
  PdfDict,
  PdfName,
  PdfNumber,
  PdfString,
} from '@libpdf/core';

import { resolverOf } from '../objects';
import { addStream } from './pdfObjects';

/** An upload that already had a digital signature, exactly as it came. */
export interface SignedOriginal {
  name: string;
  bytes: Uint8Array;
}

/** libpdf's own `addAttachment` spends seconds compressing what is compressed. */
export function attachOriginals(pdf: PDF, originals: SignedOriginal[]): void {
  if (originals.length === 0) {
    return;
  }
  // The keys must be distinct and sorted, which file names need not be.
  const entries = originals.flatMap((original, index) => [
    PdfString.fromString(`Original ${String(index + 1).padStart(3, '0')}`),
    pdf.register(describeFile(pdf, original)),
  ]);

  const catalog = pdf.getCatalog();
  const names =
    catalog.getDict('Names', resolverOf(pdf))?.clone() ?? new PdfDict();
  names.set('EmbeddedFiles', pdf.createDict({ Names: new PdfArray(entries) }));
  catalog.set('Names', names);
}

function describeFile(pdf: PDF, { name, bytes }: SignedOriginal): PdfDict {
  // A reader takes a slash for a folder, and opens a file by its extension.
  const fileName = PdfString.fromString(
    `${name.replace(/\.pdf$/i, '').replace(/[/\\:]/g, '-')}.pdf`,
  );
  const content = addStream(pdf, bytes, {
    Type: PdfName.of('EmbeddedFile'),
    Subtype: PdfName.of('application/pdf'),
    Params: PdfDict.of({ Size: PdfNumber.of(bytes.length) }),
  });

  return PdfDict.of({
    Type: PdfName.of('Filespec'),
    F: fileName,
    UF: fileName,
    Desc: PdfString.fromString(
      'The upload, with its earlier digital signature',
    ),
    EF: PdfDict.of({ F: content }),
  });
}
