import { textOf, withDocument, withPage, withText } from '../pdfium';
import type { PageInput } from './renderPage';

// PDFium's marks for a hyphen at a line's end, and the \r of its line breaks.
const NOT_FOR_READING = /[^\P{Cc}\n\t]|\ufffe/gu;

export function readPageText({ pdf, page: pageNumber }: PageInput): string {
  const text = withDocument(pdf, document =>
    withPage(document, pageNumber, page => withText(page, textOf)),
  );
  return text.replace(NOT_FOR_READING, '').trim();
}
