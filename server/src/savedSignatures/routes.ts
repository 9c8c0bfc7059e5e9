import { idParamsSchema, listOf } from '@paraph/domain/schemas/common';
import {
  newSavedSignatureSchema,
  savedSignatureSchema,
} from '@paraph/domain/schemas/signatures';

import { accountCallerOf } from '../platform/auth/caller';
import type { App } from '../platform/http/App';
import { emptyReply } from '../platform/http/replies';
import type { Services } from '../platform/services';
import {
  deleteSavedSignature,
  listSavedSignatures,
  saveSignature,
  setDefaultSignature,
} from './savedSignatures';

const tags = ['Saved signatures'];

export function savedSignatureRoutes(app: App, services: Services): void {
  const { db } = services;

  app.get(
    '/saved-signatures',
    {
      schema: {
        tags,
        summary: 'List saved signatures and initials',
        response: { 200: listOf(savedSignatureSchema) },
      },
    },
    async request => ({
      items: await listSavedSignatures(db, accountCallerOf(request).user.id),
      nextCursor: null,
    }),
  );

  app.post(
    '/saved-signatures',
    {
      schema: {
        tags,
        summary: 'Save a signature or initials for reuse',
        body: newSavedSignatureSchema,
        response: { 200: savedSignatureSchema },
      },
    },
    request =>
      saveSignature(services, accountCallerOf(request).user.id, request.body),
  );

  app.post(
    '/saved-signatures/:id/default',
    {
      schema: {
        tags,
        summary: 'Make a saved signature the default of its kind',
        params: idParamsSchema,
        response: { 200: savedSignatureSchema },
      },
    },
    request =>
      setDefaultSignature(
        db,
        accountCallerOf(request).user.id,
        request.params.id,
      ),
  );

  app.delete(
    '/saved-signatures/:id',
    {
      schema: {
        tags,
        summary: 'Delete a saved signature',
        params: idParamsSchema,
        response: emptyReply,
      },
    },
    async request => {
      await deleteSavedSignature(
        db,
        accountCallerOf(request).user.id,
        request.params.id,
      );
      return {};
    },
  );
}
