import { MAX_PAGES } from '@paraph/domain/limits';
import type { ErrorReply } from '@paraph/domain/schemas/common';

/** Why a file cannot be used, in words that are fit to show. */
export class PdfRefusal extends Error {
  constructor(readonly reply: ErrorReply) {
    super(reply.message);
    this.name = 'PdfRefusal';
  }
}

export function damaged(thing: string): PdfRefusal {
  return new PdfRefusal({
    code: 'file_damaged',
    message: `This ${thing} is damaged and cannot be opened.`,
  });
}

export function assertPageLimit(pageCount: number): void {
  if (pageCount > MAX_PAGES) {
    throw new PdfRefusal({
      code: 'too_many_pages',
      message: `A document can have at most ${MAX_PAGES} pages, and this has more.`,
    });
  }
}

export function unsupportedFile(): PdfRefusal {
  return new PdfRefusal({
    code: 'unsupported_file',
    message:
      'This is not a PDF, a Word or Excel file (DOCX, XLSX) or an image (JPEG, PNG, HEIC, WebP, TIFF).',
  });
}

export function tookTooLong(): PdfRefusal {
  return new PdfRefusal({
    code: 'file_too_slow',
    message: 'This file took too long to process.',
  });
}
