import {
  idParamsSchema,
  listOf,
  pagingSchema,
} from '@paraph/domain/schemas/common';
import {
  templateContentSchema,
  templateSchema,
  templateSummarySchema,
} from '@paraph/domain/schemas/templates';

import { userCallerOf } from '../platform/auth/caller';
import type { App } from '../platform/http/App';
import { emptyReply } from '../platform/http/replies';
import type { Services } from '../platform/services';
import { deleteTemplate } from './deleteTemplate';
import { listTemplates, readTemplate } from './readTemplates';
import { saveTemplate } from './saveTemplate';

const config = { access: ['account', 'apiKey'] } as const;
const tags = ['Templates'];

export function templateRoutes(app: App, services: Services): void {
  app.get(
    '/templates',
    {
      config,
      schema: {
        tags,
        summary: 'List templates',
        querystring: pagingSchema,
        response: { 200: listOf(templateSummarySchema) },
      },
    },
    request =>
      listTemplates(services.db, userCallerOf(request).user.id, request.query),
  );

  app.get(
    '/templates/:id',
    {
      config,
      schema: {
        tags,
        summary: 'Read a template',
        params: idParamsSchema,
        response: { 200: templateSchema },
      },
    },
    request =>
      readTemplate(
        services.db,
        userCallerOf(request).user.id,
        request.params.id,
      ),
  );

  app.put(
    '/templates/:id',
    {
      config,
      schema: {
        tags,
        summary: 'Create or replace a template',
        params: idParamsSchema,
        body: templateContentSchema,
        response: { 200: templateSchema },
      },
    },
    request =>
      saveTemplate(
        services,
        userCallerOf(request).user.id,
        request.params.id,
        request.body,
      ),
  );

  app.delete(
    '/templates/:id',
    {
      config,
      schema: {
        tags,
        summary: 'Delete a template',
        params: idParamsSchema,
        response: emptyReply,
      },
    },
    async request => {
      await deleteTemplate(
        services.db,
        userCallerOf(request).user.id,
        request.params.id,
      );
      return {};
    },
  );
}
