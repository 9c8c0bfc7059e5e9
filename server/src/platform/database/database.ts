import {
  CamelCasePlugin,
  Kysely,
  PostgresDialect,
  type Transaction,
} from 'kysely';
import pg from 'pg';

import type { Log } from '../log';
import type { AccountTables } from './tables/accounts';
import type { DocumentTables } from './tables/documents';
import type { FileTables } from './tables/files';
import type { IntegrationTables } from './tables/integrations';
import type { LibraryTables } from './tables/library';
import type { PlatformTables } from './tables/platform';

export type Tables = PlatformTables &
  AccountTables &
  FileTables &
  DocumentTables &
  LibraryTables &
  IntegrationTables;

export type Db = Kysely<Tables>;

export type Tx = Transaction<Tables> & {
  /** Runs once the transaction has committed, and never if it rolls back. */
  afterCommit(effect: () => void): void;
};

const CONNECT_TIMEOUT_MS = 30_000;
// Sooner than a firewall or a load balancer forgets a quiet connection.
const KEEP_ALIVE_MS = 30_000;

const CONNECTION_SETTINGS = [
  // PostgreSQL would spend longer compiling a list's query than running it.
  'set jit = off',
  // The default is for spinning disks, and makes it shun an index for a few rows.
  'set random_page_cost = 1.1',
  // A machine that loses power says no goodbye, and would keep its locks for hours.
  "set idle_in_transaction_session_timeout = '2min'",
].join(';');

export function createPool(url: string, size: number, log: Log): pg.Pool {
  const types = new pg.TypeOverrides();
  types.setTypeParser(pg.types.builtins.INT8, Number);

  const pool = new pg.Pool({
    connectionString: url,
    max: size,
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
    // A new connection's first queries are slow, so none is closed for being idle.
    idleTimeoutMillis: 0,
    keepAlive: true,
    keepAliveInitialDelayMillis: KEEP_ALIVE_MS,
    // The pool waits for this, though its types do not say so.
    onConnect: (connection): unknown => connection.query(CONNECTION_SETTINGS),
    types,
  });

  // A dropped connection would end the process if nothing listened: the pool
  // reports it for idle connections, and the connection itself while in use.
  const report = (err: Error): void =>
    log.warn({ err }, 'database connection lost');
  pool.on('error', report);
  pool.on('connect', connection => connection.on('error', report));
  return pool;
}

export function createDb(pool: pg.Pool): Db {
  return new Kysely<Tables>({
    dialect: new PostgresDialect({ pool }),
    plugins: [new CamelCasePlugin({ maintainNestedObjectKeys: true })],
  });
}

export async function inTransaction<Result>(
  db: Db,
  work: (tx: Tx) => Promise<Result>,
): Promise<Result> {
  const effects: (() => void)[] = [];
  const afterCommit = (effect: () => void): void => {
    effects.push(effect);
  };

  const result = await db
    .transaction()
    .execute(tx => work(Object.assign(tx, { afterCommit })));

  for (const effect of effects) {
    effect();
  }
  return result;
}
