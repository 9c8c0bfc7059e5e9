import { PDF } from '@libpdf/core';
import type { Box } from '@paraph/domain/schemas/fields';
import type { PageSize } from '@paraph/domain/schemas/files';

import { displayedSize, frameOf } from '../pageFrame';

/** Where the upload's own form still wanted an answer. */
export interface EmptyFormField extends Box {
  page: number;
  type: 'signature' | 'text' | 'checkbox' | 'dropdown';
  name: string;
  tooltip: string;
  options: string[];
  required: boolean;
}

/** The PDF that everyone sees and that is sealed, with what is known of it. */
export interface WorkingPdf {
  pdf: Uint8Array;
  pages: PageSize[];
  formFields: EmptyFormField[];
  /** Only an uploaded PDF can have had any of these. */
  wasSigned?: boolean;
  hadAttachments?: boolean;
  hadPopUpNotes?: boolean;
}

/** Without libpdf's title "Untitled", which viewers would show in place of the file's name. */
export function emptyPdf(): PDF {
  const pdf = PDF.create();
  pdf.setMetadata({ title: '', author: '' });
  return pdf;
}

export function pageSizesOf(pdf: PDF): PageSize[] {
  return pdf.getPages().map(page => displayedSize(frameOf(pdf, page)));
}
