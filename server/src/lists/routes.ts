import { idParamsSchema, listOf } from '@paraph/domain/schemas/common';
import { documentSummarySchema } from '@paraph/domain/schemas/documents';
import {
  dashboardSchema,
  documentQuerySchema,
  newPinnedFilterSchema,
  pinNameSchema,
  pinnedFilterSchema,
  recentRecipientSchema,
  recipientSearchSchema,
} from '@paraph/domain/schemas/lists';

import { userCallerOf } from '../platform/auth/caller';
import type { App } from '../platform/http/App';
import { emptyReply } from '../platform/http/replies';
import type { Services } from '../platform/services';
import { listDocuments } from './listDocuments';
import { listRecentRecipients } from './listRecentRecipients';
import {
  listPinnedFilters,
  pinFilter,
  removePin,
  renamePin,
} from './pinnedFilters';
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

export function pinnedFilterRoutes(app: App, { db }: Services): void {
  const tags = ['Pinned filters'];

  app.get(
    '/pinned-filters',
    {
      schema: {
        tags,
        summary: 'List pinned filters',
        response: { 200: listOf(pinnedFilterSchema) },
      },
    },
    async request => ({
      items: await listPinnedFilters(db, userCallerOf(request).user.id),
      nextCursor: null,
    }),
  );

  app.post(
    '/pinned-filters',
    {
      schema: {
        tags,
        summary: 'Pin a filter to the dashboard',
        body: newPinnedFilterSchema,
        response: { 200: pinnedFilterSchema },
      },
    },
    request => pinFilter(db, userCallerOf(request).user.id, request.body),
  );

  app.patch(
    '/pinned-filters/:id',
    {
      schema: {
        tags,
        summary: 'Rename a pinned filter',
        params: idParamsSchema,
        body: pinNameSchema,
        response: { 200: pinnedFilterSchema },
      },
    },
    request =>
      renamePin(
        db,
        userCallerOf(request).user.id,
        request.params.id,
        request.body.name,
      ),
  );

  app.delete(
    '/pinned-filters/:id',
    {
      schema: {
        tags,
        summary: 'Remove a pinned filter',
        params: idParamsSchema,
        response: emptyReply,
      },
    },
    async request => {
      await removePin(db, userCallerOf(request).user.id, request.params.id);
      return {};
    },
  );
}
