import { sql } from 'kysely';

import type { TestServer } from './testServer';

/** Every row of every table, queued jobs included, as one text to search. */
export async function databaseText({ services }: TestServer) {
  const { rows } = await sql<{ text: string }>`
    select query_to_xml(format('table %I.%I', schemaname, tablename), true, false, '') as text
    from pg_tables where schemaname in ('public', 'pgboss')
  `.execute(services.db);
  return rows.map(row => row.text).join('\n');
}
