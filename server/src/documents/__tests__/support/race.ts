import { sql } from 'kysely';

import { waitUntil } from '../../../../../dev/waitUntil';
import type { TestServer } from '../../../__tests__/support/testServer';
import { inTransaction } from '../../../platform/database/database';
import { lockDocument } from '../../loadDocument';

async function countWaiting({ services }: TestServer) {
  const { rows } = await sql`
    select from pg_stat_activity
    where datname = current_database() and wait_event_type = 'Lock' and query like '%"documents"%'
  `.execute(services.db);
  return rows.length;
}

/**
 * Makes a race certain: the document is held until every contender is in its
 * transaction and waiting for it, in the order given.
 */
export async function race(
  server: TestServer,
  documentId: string,
  contenders: (() => Promise<unknown>)[],
) {
  const running: Promise<unknown>[] = [];

  await inTransaction(server.services.db, async tx => {
    await lockDocument(tx, documentId);
    for (const start of contenders) {
      running.push(start());
      await waitUntil(
        'a contender to line up',
        async () => (await countWaiting(server)) === running.length,
      );
    }
  });
  return Promise.all(running);
}
