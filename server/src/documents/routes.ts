import { idParamsSchema } from '@paraph/domain/schemas/common';
import {
  documentDetailSchema,
  savedDraftSchema,
} from '@paraph/domain/schemas/documents';
import { draftSchema } from '@paraph/domain/schemas/drafts';

import { callerOf } from '../platform/auth/caller';
import type { App } from '../platform/http/App';
import { emptyReply } from '../platform/http/replies';
import type { Services } from '../platform/services';
import { actionRoutes } from './actionRoutes';
import { downloadRoutes } from './downloadRoutes';
import { deleteDraft } from './drafts/deleteDraft';
import { saveDraft } from './drafts/saveDraft';
import { readDocument } from './readDocument';
import { senderRequest } from './requests';

const tags = ['Documents'];

export function documentRoutes(app: App, services: Services): void {
  app.get(
    '/documents/:id',
    {
      config: { access: ['account', 'apiKey', 'signing'] },
      schema: {
        tags,
        summary: 'Read a document with its recipients, fields and history',
        params: idParamsSchema,
        response: { 200: documentDetailSchema },
      },
    },
    request => readDocument(services, callerOf(request), request.params.id),
  );

  app.put(
    '/documents/:id',
    {
      config: { access: ['account', 'apiKey'] },
      schema: {
        tags,
        summary: 'Create or replace a draft',
        params: idParamsSchema,
        body: draftSchema,
        response: { 200: savedDraftSchema },
      },
    },
    request =>
      saveDraft(services, { ...senderRequest(request), draft: request.body }),
  );

  app.delete(
    '/documents/:id',
    {
      config: { access: ['account', 'apiKey'] },
      schema: {
        tags,
        summary: 'Delete a draft',
        params: idParamsSchema,
        response: emptyReply,
      },
    },
    async request => {
      await deleteDraft(services, senderRequest(request));
      return {};
    },
  );

  actionRoutes(app, services);
  downloadRoutes(app, services);
}
