import type { Db } from '../platform/database/database';
import { notFound } from '../platform/refusal';

export async function markRead(
  db: Db,
  userId: string,
  id: string,
): Promise<void> {
  await db
    .updateTable('notifications')
    .set({ read: true })
    .where('userId', '=', userId)
    .where('id', '=', id)
    .returning('id')
    .executeTakeFirstOrThrow(() => notFound('notification'));
}

export async function markAllRead(db: Db, userId: string): Promise<void> {
  await db
    .updateTable('notifications')
    .set({ read: true })
    .where('userId', '=', userId)
    .where('read', '=', false)
    .execute();
}
