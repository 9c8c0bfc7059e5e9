import type { PdfPart } from '@paraph/domain/rules/pdfFileName';
import { idParamsSchema } from '@paraph/domain/schemas/common';
import { create as attachmentHeader } from 'content-disposition';

import { callerOf } from '../platform/auth/caller';
import type { App } from '../platform/http/App';
import { binaryReply } from '../platform/http/replies';
import type { Services } from '../platform/services';
import { downloadPdf } from './downloadPdf';

const DOWNLOADS: { part: PdfPart; summary: string }[] = [
  {
    part: 'file',
    summary: 'Download the document, sealed once it is completed',
  },
  { part: 'audit', summary: 'Download the audit trail as a signed PDF' },
];

export function downloadRoutes(app: App, services: Services): void {
  for (const { part, summary } of DOWNLOADS) {
    app.get(
      `/documents/:id/${part}`,
      {
        // A HEAD request would record a download that never happened.
        exposeHeadRoute: false,
        config: { access: ['account', 'apiKey', 'signing'] },
        schema: {
          tags: ['Documents'],
          summary,
          params: idParamsSchema,
          response: binaryReply('application/pdf'),
        },
      },
      async (request, reply) => {
        const { stream, size, fileName } = await downloadPdf(services, {
          caller: callerOf(request),
          documentId: request.params.id,
          part,
        });
        return reply
          .type('application/pdf')
          .header('content-length', size)
          .header('content-disposition', attachmentHeader(fileName))
          .send(stream);
      },
    );
  }
}
