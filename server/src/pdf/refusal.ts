import type { ErrorReply } from '@paraph/domain/schemas/common';

/** Why a file cannot be used, in words that are fit to show. */
export class PdfRefusal extends Error {
  constructor(readonly reply: ErrorReply) {
    super(reply.message);
    this.name = 'PdfRefusal';
  }
}
