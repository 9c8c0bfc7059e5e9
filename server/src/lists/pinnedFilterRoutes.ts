import { idParamsSchema, listOf } from '@paraph/domain/schemas/common';
import {
  newPinnedFilterSchema,
  pinNameSchema,
  pinnedFilterSchema,
} from '@paraph/domain/schemas/lists';

import { userCallerOf } from '../platform/auth/caller';
import type { App } from '../platform/http/App';
import { emptyReply } from '../platform/http/replies';
import type { Services } from '../platform/services';
import {
  listPinnedFilters,
  pinFilter,
  removePin,
  renamePin,
} from './pinnedFilters';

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
