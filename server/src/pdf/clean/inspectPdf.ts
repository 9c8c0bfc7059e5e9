import { pdfium, textOf, withDocument, withPage, withText } from '../pdfium';
import { assertPageLimit, damaged, PdfRefusal } from '../refusal';

const FULL_XFA_FORM = 2;
const FOREGROUND_XFA_FORM = 3;

// The page that a dynamic form shows in every viewer but Adobe's.
const XFA_PLACEHOLDER = /adobe\.com\/go\/(reader_download|acrreader|pdf_forms)/;

export interface Inspection {
  pageCount: number;
  /** It is not encrypted, and its objects are where it says they are. */
  isPlain: boolean;
}

/** Refuses what cannot be signed. libpdf alone can take an encrypted file for a damaged one. */
export function inspectPdf(bytes: Uint8Array): Inspection {
  return withDocument(bytes, document => {
    const pageCount = pdfium.FPDF_GetPageCount(document);
    if (pageCount === 0) {
      throw damaged('PDF');
    }
    assertPageLimit(pageCount);
    if (isDynamicXfa(document)) {
      throw new PdfRefusal({
        code: 'dynamic_xfa',
        message:
          'This is a dynamic XFA form, which only Adobe Reader can show. Open it there, print it to a PDF and upload that.',
      });
    }
    return {
      pageCount,
      isPlain:
        Buffer.from(bytes.subarray(0, 5)).toString() === '%PDF-' &&
        pdfium.FPDF_GetSecurityHandlerRevision(document) === -1 &&
        pdfium.FPDF_DocumentHasValidCrossReferenceTable(document),
    };
  });
}

function isDynamicXfa(document: number): boolean {
  const formType = pdfium.FPDF_GetFormType(document);
  return (
    formType === FULL_XFA_FORM ||
    (formType === FOREGROUND_XFA_FORM &&
      pdfium.FPDF_GetPageCount(document) === 1 &&
      XFA_PLACEHOLDER.test(
        withPage(document, 1, page => withText(page, textOf)),
      ))
  );
}
