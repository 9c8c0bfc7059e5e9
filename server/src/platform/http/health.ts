import { sql } from 'kysely';
import { z } from 'zod';

import { Refusal } from '../refusal';
import type { Services } from '../services';
import type { App } from './App';

export function healthRoutes(app: App, { db }: Services): void {
  app.get(
    '/health',
    {
      config: { access: 'public' },
      logLevel: 'warn',
      schema: {
        tags: ['Server'],
        summary: 'Check that the server is ready and reaches its database',
        response: { 200: z.object({ status: z.string() }) },
      },
    },
    async () => {
      await sql`select 1`.execute(db).catch(() => {
        throw new Refusal(
          503,
          'database_unreachable',
          'The database cannot be reached.',
        );
      });
      return { status: 'ok' };
    },
  );
}
