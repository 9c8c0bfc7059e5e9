import { earlier } from '@paraph/domain/rules/time';
import { sql } from 'kysely';

import { inTransaction } from '../platform/database/database';
import type { Services } from '../platform/services';
import { fileFolder } from './fileKeys';

const KEEP_UNUSED = { days: 30 };

const isUnused = sql<boolean>`(
  not exists (select from documents where documents.file_id = files.id)
  and not exists (select from templates where templates.file_id = files.id)
  and not exists (select from files merged where merged.part_ids @> array[files.id])
)`;

/** Also takes uploads that failed, or that never became part of a draft. */
export async function removeUnusedFiles(services: Services): Promise<void> {
  const { db, clock } = services;
  const now = clock.now();

  await db
    .updateTable('files')
    .set({ unusedSince: null })
    .where('unusedSince', 'is not', null)
    .where(expression => expression.not(isUnused))
    .execute();
  await db
    .updateTable('files')
    .set({ unusedSince: now })
    .where('unusedSince', 'is', null)
    .where(isUnused)
    .execute();

  const overdue = await db
    .selectFrom('files')
    .select('id')
    .where('unusedSince', '<=', earlier(now, KEEP_UNUSED))
    .execute();
  for (const { id } of overdue) {
    await removeFile(services, id);
  }
}

/** If the store fails, the row stays, and the next run tries again. */
async function removeFile(
  { db, storage }: Services,
  fileId: string,
): Promise<void> {
  await inTransaction(db, async tx => {
    const { numDeletedRows } = await tx
      .deleteFrom('files')
      .where('id', '=', fileId)
      .where(isUnused)
      .executeTakeFirst();
    if (numDeletedRows > 0) {
      await storage.removeFolder(fileFolder(fileId));
    }
  });
}
