import { idParamsSchema, listOf } from '@paraph/domain/schemas/common';
import {
  createdWebhookSchema,
  newWebhookSchema,
  webhookDeliverySchema,
  webhookSchema,
} from '@paraph/domain/schemas/integrations';

import { accountCallerOf } from '../platform/auth/caller';
import type { App } from '../platform/http/App';
import { positionPagingSchema } from '../platform/http/positionPaging';
import { emptyReply } from '../platform/http/replies';
import type { Services } from '../platform/services';
import { listDeliveries } from './deliveryLog';
import { createWebhook, deleteWebhook, listWebhooks } from './webhooks';

const tags = ['Webhooks'];

export function webhookRoutes(app: App, services: Services): void {
  const { db } = services;

  app.get(
    '/webhooks',
    {
      schema: {
        tags,
        summary: 'List webhooks',
        response: { 200: listOf(webhookSchema) },
      },
    },
    request => listWebhooks(db, accountCallerOf(request).user),
  );

  app.post(
    '/webhooks',
    {
      schema: {
        tags,
        summary: 'Add a webhook, and get its secret once',
        body: newWebhookSchema,
        response: { 200: createdWebhookSchema },
      },
    },
    request =>
      createWebhook(services, accountCallerOf(request).user, request.body),
  );

  app.delete(
    '/webhooks/:id',
    {
      schema: {
        tags,
        summary: 'Delete a webhook',
        params: idParamsSchema,
        response: emptyReply,
      },
    },
    async request => {
      await deleteWebhook(db, accountCallerOf(request).user, request.params.id);
      return {};
    },
  );

  app.get(
    '/webhooks/:id/deliveries',
    {
      schema: {
        tags,
        summary: "List a webhook's deliveries, newest first",
        params: idParamsSchema,
        querystring: positionPagingSchema,
        response: { 200: listOf(webhookDeliverySchema) },
      },
    },
    request =>
      listDeliveries(
        db,
        accountCallerOf(request).user,
        request.params.id,
        request.query,
      ),
  );
}
