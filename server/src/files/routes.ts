import { idParamsSchema } from '@paraph/domain/schemas/common';
import {
  mergeFilesSchema,
  suggestionsSchema,
  uploadedFileSchema,
  uploadQuerySchema,
} from '@paraph/domain/schemas/files';

import { userCallerOf } from '../platform/auth/caller';
import type { App } from '../platform/http/App';
import type { Services } from '../platform/services';
import { type RateLimit, throttle } from '../platform/throttle';
import { ownFile } from './fileRows';
import { mergeFiles } from './mergeFiles';
import { receiveParts } from './receiveParts';
import { retryFile } from './retryFile';
import { suggestFields } from './suggestFields';
import { uploadFile } from './uploadFile';

const CONVERSIONS: RateLimit = {
  name: 'conversions',
  max: 300,
  window: { minutes: 15 },
  message:
    'You have uploaded many files in a short time. Try again in a few minutes.',
};

export function fileRoutes(app: App, services: Services): void {
  const config = { access: ['account', 'apiKey'] } as const;
  const tags = ['Files'];
  const response = { 200: uploadedFileSchema };

  app.post(
    '/files',
    {
      config,
      schema: {
        tags,
        summary: 'Upload a file',
        description:
          'Send multipart/form-data with one part named `file`, or several if they are photos of one document. While the status is `processing`, ask for the file again.',
        consumes: ['multipart/form-data'],
        querystring: uploadQuerySchema,
        response,
      },
    },
    async request => {
      const { user } = userCallerOf(request);
      await throttle(services, CONVERSIONS, user.id);
      return uploadFile(services, {
        ownerId: user.id,
        turns: request.query.turns,
        receiveInto: folder => receiveParts(request, folder),
      });
    },
  );

  app.post(
    '/files/merge',
    {
      config,
      schema: {
        tags,
        summary: 'Merge files into a new one',
        body: mergeFilesSchema,
        response,
      },
    },
    async request => {
      const { user } = userCallerOf(request);
      await throttle(services, CONVERSIONS, user.id);
      return mergeFiles(services, user.id, request.body.fileIds);
    },
  );

  app.get(
    '/files/:id',
    {
      config,
      schema: {
        tags,
        summary: 'Read a file’s status and page sizes',
        params: idParamsSchema,
        response,
      },
    },
    request =>
      ownFile(services.db, userCallerOf(request).user.id, request.params.id),
  );

  app.get(
    '/files/:id/suggestions',
    {
      config,
      schema: {
        tags,
        summary: 'Suggest where a file’s fields go',
        params: idParamsSchema,
        response: { 200: suggestionsSchema },
      },
    },
    async request => {
      const { user } = userCallerOf(request);
      return {
        items: await suggestFields(services, user.id, request.params.id),
      };
    },
  );

  app.post(
    '/files/:id/retry',
    {
      config,
      schema: {
        tags,
        summary: 'Convert a failed file again',
        params: idParamsSchema,
        response,
      },
    },
    async request => {
      const { user } = userCallerOf(request);
      await throttle(services, CONVERSIONS, user.id);
      return retryFile(services, user.id, request.params.id);
    },
  );
}
