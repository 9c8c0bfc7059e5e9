import { idParamsSchema, listOf } from '@paraph/domain/schemas/common';
import { notificationSchema } from '@paraph/domain/schemas/notifications';

import { accountCallerOf } from '../platform/auth/caller';
import type { App } from '../platform/http/App';
import { positionPagingSchema } from '../platform/http/positionPaging';
import { emptyReply } from '../platform/http/replies';
import type { Services } from '../platform/services';
import { listNotifications } from './listNotifications';
import { markAllRead, markRead } from './markRead';

const tags = ['Notifications'];

export function notificationRoutes(app: App, { db }: Services): void {
  app.get(
    '/notifications',
    {
      schema: {
        tags,
        summary: 'List notifications, newest first',
        querystring: positionPagingSchema,
        response: { 200: listOf(notificationSchema) },
      },
    },
    request =>
      listNotifications(db, accountCallerOf(request).user.id, request.query),
  );

  app.post(
    '/notifications/:id/read',
    {
      schema: {
        tags,
        summary: 'Mark a notification as read',
        params: idParamsSchema,
        response: emptyReply,
      },
    },
    async request => {
      await markRead(db, accountCallerOf(request).user.id, request.params.id);
      return {};
    },
  );

  app.post(
    '/notifications/read-all',
    { schema: { tags, summary: 'Mark all as read', response: emptyReply } },
    async request => {
      await markAllRead(db, accountCallerOf(request).user.id);
      return {};
    },
  );
}
