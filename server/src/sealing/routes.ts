import { verdictSchema } from '@paraph/domain/schemas/signing';
import type { FastifyRequest } from 'fastify';

import { originOf } from '../platform/auth/caller';
import { networkOf } from '../platform/auth/network';
import type { App } from '../platform/http/App';
import { readUpload } from '../platform/http/readUpload';
import { Refusal } from '../platform/refusal';
import type { Services } from '../platform/services';
import { type RateLimit, throttle } from '../platform/throttle';
import { type Scan, scanFile, verifyFile } from './verifyFile';

// Twice the largest seal: five full uploads, each attached once more.
const MAX_MEGABYTES = 500;

const CHECKS: RateLimit = {
  name: 'verify',
  max: 120,
  window: { minutes: 10 },
  message: 'Too many files were checked from here. Try again in a few minutes.',
};

export function sealingRoutes(app: App, services: Services): void {
  app.post(
    '/verify',
    {
      config: { access: 'public' },
      schema: {
        tags: ['Verification'],
        summary: 'Check a sealed PDF or an audit trail',
        description:
          'Send the PDF as the multipart part `file`. It is not kept.',
        consumes: ['multipart/form-data'],
        response: { 200: verdictSchema },
      },
    },
    async request => {
      await throttle(services, CHECKS, networkOf(originOf(request)));
      const scan = await readUpload(request, () => scanUpload(request));
      return verifyFile(services.db, scan);
    },
  );
}

async function scanUpload(request: FastifyRequest): Promise<Scan> {
  const limits = { files: 1, fields: 10, fileSize: MAX_MEGABYTES * 2 ** 20 };
  const part = request.isMultipart() && (await request.file({ limits }));
  if (!part) {
    throw new Refusal(400, 'no_file', 'Choose a PDF to check.');
  }

  const scan = await scanFile(part.file);
  if (part.file.truncated) {
    throw new Refusal(
      413,
      'file_too_large',
      `This file is over ${MAX_MEGABYTES} MB, which is more than Paraph seals.`,
    );
  }
  return scan;
}
