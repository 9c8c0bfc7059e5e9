import type { Db } from '../platform/database/database';
import { notFound } from '../platform/refusal';

export async function deleteTemplate(
  db: Db,
  ownerId: string,
  id: string,
): Promise<void> {
  await db
    .deleteFrom('templates')
    .where(eb => eb.and({ id, ownerId }))
    .returning('id')
    .executeTakeFirstOrThrow(() => notFound('template'));
}
