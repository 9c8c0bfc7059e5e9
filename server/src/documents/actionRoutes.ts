import {
  idParamsSchema,
  reasonRequestSchema,
} from '@paraph/domain/schemas/common';
import {
  type DocumentDetail,
  documentDetailSchema,
  extendSchema,
  reassignSchema,
} from '@paraph/domain/schemas/documents';

import type { App } from '../platform/http/App';
import type { Services } from '../platform/services';
import { cloneDocument } from './drafts/cloneDocument';
import { extendExpiry } from './extendExpiry';
import { loadDetail } from './loadDetail';
import type { DocumentSnapshot } from './loadDocument';
import { reassignRecipient } from './reassignRecipient';
import { remindRecipients } from './remindRecipients';
import { type SenderRequest, senderRequest } from './requests';
import { revokeDocument } from './revokeDocument';
import { sendDocument } from './sendDocument';

const config = { access: ['account', 'apiKey'] } as const;
const schema = {
  tags: ['Documents'],
  params: idParamsSchema,
  response: { 200: documentDetailSchema },
};

/** What a sender does to a document. Each answers with the document. */
export function actionRoutes(app: App, services: Services): void {
  async function perform<Request extends SenderRequest>(
    action: (services: Services, request: Request) => Promise<DocumentSnapshot>,
    request: Request,
  ): Promise<DocumentDetail> {
    const result = await action(services, request);
    return loadDetail(services.db, result, request.caller);
  }

  app.post(
    '/documents/:id/send',
    { config, schema: { ...schema, summary: 'Send a draft' } },
    request => perform(sendDocument, senderRequest(request)),
  );

  app.post(
    '/documents/:id/remind',
    { config, schema: { ...schema, summary: 'Remind those whose turn it is' } },
    request => perform(remindRecipients, senderRequest(request)),
  );

  app.post(
    '/documents/:id/clone',
    { config, schema: { ...schema, summary: 'Copy into a new draft' } },
    request => perform(cloneDocument, senderRequest(request)),
  );

  app.post(
    '/documents/:id/revoke',
    {
      config,
      schema: {
        ...schema,
        summary: 'Revoke a request',
        body: reasonRequestSchema,
      },
    },
    request =>
      perform(revokeDocument, { ...senderRequest(request), ...request.body }),
  );

  app.post(
    '/documents/:id/reassign',
    {
      config,
      schema: {
        ...schema,
        summary: 'Replace a recipient',
        body: reassignSchema,
      },
    },
    request =>
      perform(reassignRecipient, {
        ...senderRequest(request),
        ...request.body,
      }),
  );

  app.post(
    '/documents/:id/extend',
    {
      config,
      schema: { ...schema, summary: 'Extend the expiry', body: extendSchema },
    },
    request =>
      perform(extendExpiry, { ...senderRequest(request), ...request.body }),
  );
}
