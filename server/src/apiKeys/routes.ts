import { idParamsSchema, listOf } from '@paraph/domain/schemas/common';
import {
  apiKeySchema,
  createdApiKeySchema,
  newApiKeySchema,
} from '@paraph/domain/schemas/integrations';

import { accountCallerOf } from '../platform/auth/caller';
import type { App } from '../platform/http/App';
import { emptyReply } from '../platform/http/replies';
import type { Services } from '../platform/services';
import { createApiKey, listApiKeys, revokeApiKey } from './apiKeys';

const tags = ['API keys'];

export function apiKeyRoutes(app: App, services: Services): void {
  const { db } = services;

  app.get(
    '/api-keys',
    {
      schema: {
        tags,
        summary: 'List API keys',
        response: { 200: listOf(apiKeySchema) },
      },
    },
    request => listApiKeys(db, accountCallerOf(request).user),
  );

  app.post(
    '/api-keys',
    {
      schema: {
        tags,
        summary: 'Make an API key, which is shown once',
        body: newApiKeySchema,
        response: { 200: createdApiKeySchema },
      },
    },
    request =>
      createApiKey(services, accountCallerOf(request).user, request.body),
  );

  app.delete(
    '/api-keys/:id',
    {
      schema: {
        tags,
        summary: 'Revoke an API key',
        params: idParamsSchema,
        response: emptyReply,
      },
    },
    async request => {
      await revokeApiKey(db, accountCallerOf(request).user, request.params.id);
      return {};
    },
  );
}
