import { listOf } from '@paraph/domain/schemas/common';
import { documentSummarySchema } from '@paraph/domain/schemas/documents';
import {
  dashboardSchema,
  documentQuerySchema,
  recentRecipientSchema,
  recipientSearchSchema,
} from '@paraph/domain/schemas/lists';

import { userCallerOf } from '../platform/auth/caller';
import type { App } from '../platform/http/App';
import type { Services } from '../platform/services';
import { listDocuments } from './listDocuments';
import { listRecentRecipients } from './listRecentRecipients';
import { readDashboard } from './readDashboard';

export function listRoutes(app: App, services: Services): void {
  const config = { access: ['account', 'apiKey'] } as const;
  const tags = ['Documents'];

  app.get(
    '/documents',
    {
      config,
      schema: {
        tags,
        summary: 'List, filter and search documents',
        querystring: documentQuerySchema,
        response: { 200: listOf(documentSummarySchema) },
      },
    },
    request =>
      listDocuments(services, userCallerOf(request).user, request.query),
  );

  app.get(
    '/dashboard',
    {
      config,
      schema: {
        tags,
        summary: 'Read the counts, pins and usage of the dashboard',
        response: { 200: dashboardSchema },
      },
    },
    request => readDashboard(services, userCallerOf(request).user),
  );

  app.get(
    '/recent-recipients',
    {
      config,
      schema: {
        tags,
        summary: 'List the people you last sent to',
        querystring: recipientSearchSchema,
        response: { 200: listOf(recentRecipientSchema) },
      },
    },
    async request => ({
      items: await listRecentRecipients(
        services.db,
        userCallerOf(request).user,
        request.query.search,
      ),
      nextCursor: null,
    }),
  );
}
