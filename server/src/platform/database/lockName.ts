import { sql } from 'kysely';

import type { Tx } from './database';

/** Makes transactions take turns over something that may have no row to lock. */
export async function lockName(tx: Tx, name: string): Promise<void> {
  await sql`select pg_advisory_xact_lock(hashtextextended(${name}, 0))`.execute(
    tx,
  );
}
