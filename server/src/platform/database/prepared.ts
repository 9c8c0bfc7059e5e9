import type { RawBuilder } from 'kysely';
import type pg from 'pg';

import type { Db } from './database';

/**
 * Runs a query whose plan PostgreSQL may keep, for those that take longer to
 * plan than to run. Each connection keeps each text for good, so a query may
 * come in only a few. It names its columns as its rows have them, and never
 * returns `*`: a kept plan fails once a migration changes what it returns.
 */
export type RunPrepared = <Row extends object>(
  query: RawBuilder<Row>,
) => Promise<Row[]>;

export function createRunPrepared(pool: pg.Pool, db: Db): RunPrepared {
  const compiler = db.withoutPlugins();
  const names = new Map<string, string>();

  return async <Row extends object>(query: RawBuilder<Row>) => {
    const { sql: text, parameters } = query.compile(compiler);
    const name = names.get(text) ?? `paraph_${names.size}`;
    names.set(text, name);

    const values = [...parameters];
    const { rows } = await pool.query<Row>({ name, text, values });
    return rows;
  };
}
