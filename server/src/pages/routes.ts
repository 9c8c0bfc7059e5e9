import {
  pageImageQuerySchema,
  pageParamsSchema,
  pageTextSchema,
} from '@paraph/domain/schemas/files';
import type { FastifyReply, FastifyRequest } from 'fastify';

import { readableDocument } from '../documents/readableDocument';
import {
  findOwnReadyFile,
  findReadyFile,
  type ReadyFile,
} from '../files/readyFile';
import { type Access, callerOf, userCallerOf } from '../platform/auth/caller';
import type { App } from '../platform/http/App';
import { binaryReply } from '../platform/http/replies';
import { notFound } from '../platform/refusal';
import type { Services } from '../platform/services';
import { type FilePage, pageImage, pagePdf, pageText } from './readPage';

// Only the device that asked may keep a page, and only for the same sign-in.
const CACHE_HEADERS = {
  'cache-control': 'private, max-age=86400, immutable',
  vary: 'authorization',
};

type PageRequest = FastifyRequest<{ Params: { id: string; page: number } }>;

interface PageSource {
  prefix: string;
  tag: string;
  access: Access;
  /** Refuses a caller who may not see the file. */
  find: (
    request: PageRequest,
  ) => Promise<{ file: ReadyFile | null; canChange: boolean }>;
}

export function filePageRoutes(app: App, services: Services): void {
  servePages(app, services, {
    prefix: '/files/:id',
    tag: 'Files',
    access: ['account', 'apiKey'],
    async find(request) {
      const { user } = userCallerOf(request);
      const file = await findOwnReadyFile(
        services.db,
        user.id,
        request.params.id,
      );
      return { file, canChange: false };
    },
  });

  servePages(app, services, {
    prefix: '/documents/:id',
    tag: 'Documents',
    access: ['account', 'apiKey', 'signing'],
    async find(request) {
      const { fileId, status } = await readableDocument(
        services,
        callerOf(request),
        request.params.id,
      );
      const file = fileId ? await findReadyFile(services.db, fileId) : null;
      return { file, canChange: status === 'draft' };
    },
  });
}

function servePages(app: App, services: Services, source: PageSource): void {
  const path = `${source.prefix}/pages/:page`;
  const config = { access: source.access };
  const schema = { tags: [source.tag], params: pageParamsSchema };

  async function openPage(
    request: PageRequest,
    reply: FastifyReply,
  ): Promise<FilePage> {
    const { file, canChange } = await source.find(request);
    if (!file) {
      throw notFound('file');
    }
    reply.headers(canChange ? {} : CACHE_HEADERS);
    return { file, page: request.params.page };
  }

  app.get(
    `${path}/image`,
    {
      config,
      schema: {
        ...schema,
        summary: 'Get a page as an image',
        querystring: pageImageQuerySchema,
        response: binaryReply('image/webp'),
      },
    },
    async (request, reply) => {
      const page = await openPage(request, reply);
      reply.type('image/webp');
      return pageImage(services, page, request.query.width);
    },
  );

  app.get(
    `${path}/pdf`,
    {
      config,
      schema: {
        ...schema,
        summary: 'Get a page as a PDF of its own',
        response: binaryReply('application/pdf'),
      },
    },
    async (request, reply) => {
      const page = await openPage(request, reply);
      reply.type('application/pdf');
      return pagePdf(services, page);
    },
  );

  app.get(
    `${path}/text`,
    {
      config,
      schema: {
        ...schema,
        summary: 'Get the text of a page',
        response: { 200: pageTextSchema },
      },
    },
    async (request, reply) => ({
      text: await pageText(services, await openPage(request, reply)),
    }),
  );
}
