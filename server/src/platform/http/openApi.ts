import swagger, { type SwaggerTransform } from '@fastify/swagger';
import swaggerUi from '@fastify/swagger-ui';
import { errorReplySchema } from '@paraph/domain/schemas/common';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';
import { z } from 'zod';

import type { Login } from '../auth/caller';
import { accessOf } from '../auth/guardRoutes';
import type { App } from './App';

interface BearerScheme {
  type: 'http';
  scheme: 'bearer';
  description: string;
}

const bearer = (description: string): BearerScheme => ({
  type: 'http',
  scheme: 'bearer',
  description,
});

const securitySchemes: Record<Login['kind'], BearerScheme> = {
  apiKey: bearer(
    'A key made in Settings. It cannot sign or manage the account.',
  ),
  account: bearer('The access token of a sign-in.'),
  signing: bearer('The access token from POST /signing/open.'),
};

// An upload is streamed, so its route has no body schema of its own.
const uploadBody = z.object({ file: z.file() });

/** Adds what every route has: who may call it, and the shape of an error. */
const describeRoute: SwaggerTransform = route => {
  const access = accessOf(route.route.config);
  const isUpload = route.schema?.consumes?.includes('multipart/form-data');
  const schema = {
    ...route.schema,
    ...(isUpload && { body: uploadBody }),
    security: access === 'public' ? [] : access.map(kind => ({ [kind]: [] })),
    response: Object.assign(
      { default: errorReplySchema },
      route.schema?.response,
    ),
  };
  return jsonSchemaTransform({ ...route, schema });
};

/** Describes the tagged routes that are added after it. */
export async function serveOpenApi(app: App): Promise<void> {
  await app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: {
        title: 'Paraph API',
        version: '1',
        description:
          'An error is `{code, message}`, and its message is fit to show. ' +
          'A list is `{items, nextCursor}`. What the caller may not see is a 404.',
      },
      components: { securitySchemes },
    },
    hideUntagged: true,
    transform: describeRoute,
  });
  await app.register(swaggerUi, {
    routePrefix: '/reference',
    theme: { title: 'Paraph API' },
    uiConfig: { layout: 'BaseLayout' },
  });
  app.get('/openapi.json', () => app.swagger());
}
