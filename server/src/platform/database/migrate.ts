import { type Migration, Migrator } from 'kysely/migration';

import type { Db } from './database';
import * as platform from './migrations/001_platform';
import * as accounts from './migrations/002_accounts';
import * as files from './migrations/003_files';
import * as documents from './migrations/004_documents';
import * as library from './migrations/005_library';
import * as integrations from './migrations/006_integrations';

const migrations: Record<string, Migration> = {
  '001_platform': platform,
  '002_accounts': accounts,
  '003_files': files,
  '004_documents': documents,
  '005_library': library,
  '006_integrations': integrations,
};

/** Kysely holds an advisory lock, so servers that start together take turns. */
export async function migrate(db: Db): Promise<void> {
  const migrator = new Migrator({
    db,
    provider: { getMigrations: () => Promise.resolve(migrations) },
  });
  const { error } = await migrator.migrateToLatest();
  if (error) {
    throw error instanceof Error
      ? error
      : new Error('A migration failed.', { cause: error });
  }
}
