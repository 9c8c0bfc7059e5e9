import type { PageSize } from '@paraph/domain/schemas/files';
import type { NotNull } from 'kysely';

import type { Db } from '../platform/database/database';
import type { Upload } from '../platform/database/tables/files';

export interface ReadyFile {
  id: string;
  ownerId: string | null;
  name: string;
  workingKey: string;
  workingSha256: string;
  pages: PageSize[];
  warnings: string[];
  uploads: Upload[];
}

/** For a file that the caller is already known to be allowed to see. */
export async function findReadyFile(
  db: Db,
  fileId: string,
): Promise<ReadyFile | null> {
  const file = await db
    .selectFrom('files')
    .select(['id', 'ownerId', 'name', 'workingKey', 'workingSha256'])
    .select(['pages', 'warnings', 'uploads'])
    .where('id', '=', fileId)
    .where('status', '=', 'ready')
    .$narrowType<{ workingKey: NotNull; workingSha256: NotNull }>()
    .executeTakeFirst();
  return file ?? null;
}

export async function findOwnReadyFile(
  db: Db,
  ownerId: string,
  fileId: string,
): Promise<ReadyFile | null> {
  const file = await findReadyFile(db, fileId);
  return file?.ownerId === ownerId ? file : null;
}
