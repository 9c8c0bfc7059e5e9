import type { Pool, PoolClient } from 'pg';

import { createPool } from '../database/database';
import type { Log } from '../log';

// One listens. The other publishes, alone, so that events keep their order.
const CONNECTIONS = 2;

/**
 * When its listening connection drops, the socket.io adapter takes a new one
 * and never gives back the old. This pool takes it back, or it would run dry.
 */
export function createAdapterPool(databaseUrl: string, log: Log): Pool {
  const pool = createPool(databaseUrl, CONNECTIONS, log);
  const lent = new Set<PoolClient>();

  pool.on('acquire', connection => lent.add(connection));
  pool.on('release', (_error, connection) => lent.delete(connection));
  pool.on('connect', connection =>
    connection.on('end', () => {
      if (lent.has(connection)) {
        connection.release(true);
      }
    }),
  );
  return pool;
}
