import { userInfo } from 'node:os';
import pg from 'pg';

import { withConnection } from '../server/src/platform/database/withConnection';

const NO_SUCH_DATABASE = '3D000';

/** DATABASE_URL, or else this database on the local server, as the current user. */
export function devDatabaseUrl(localName = 'postgres'): string {
  const url = new URL(
    process.env.DATABASE_URL || `postgres://127.0.0.1/${localName}`,
  );
  // pg would take the name from $USER, which is not always set.
  url.username ||= process.env.PGUSER ?? userInfo().username;
  return url.href;
}

/** The address of another database on the same server. */
export function siblingDatabaseUrl(databaseUrl: string, name: string): string {
  const url = new URL(databaseUrl);
  url.pathname = `/${name}`;
  return url.href;
}

export async function createDatabaseIfMissing(url: string): Promise<void> {
  try {
    await withConnection(url, connection => connection.query('select 1'));
  } catch (error) {
    if (
      !(error instanceof pg.DatabaseError) ||
      error.code !== NO_SUCH_DATABASE
    ) {
      throw error;
    }
    await administer(
      url,
      name => `create database ${name} template template0 encoding 'UTF8'`,
    );
  }
}

export function dropDatabase(url: string): Promise<void> {
  return administer(
    url,
    name => `drop database if exists ${name} with (force)`,
  );
}

async function administer(
  url: string,
  statement: (name: string) => string,
): Promise<void> {
  const name = pg.escapeIdentifier(
    decodeURIComponent(new URL(url).pathname.slice(1)),
  );
  await withConnection(siblingDatabaseUrl(url, 'postgres'), connection =>
    connection.query(statement(name)),
  );
}
