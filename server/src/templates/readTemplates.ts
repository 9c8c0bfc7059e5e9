import type { List, Paging } from '@paraph/domain/schemas/common';
import type {
  Template,
  TemplateSummary,
} from '@paraph/domain/schemas/templates';
import { sql } from 'kysely';

import { isPastCursor, toPage } from '../lists/keyset';
import type { Db } from '../platform/database/database';
import { notFound } from '../platform/refusal';

/** The last changed comes first. */
export async function listTemplates(
  db: Db,
  ownerId: string,
  { limit, cursor }: Paging,
): Promise<List<TemplateSummary>> {
  const rows = await db
    .selectFrom('templates')
    .select(['id', 'title', 'fileId', 'roles', 'pageCount', 'updatedAt'])
    .where('ownerId', '=', ownerId)
    .where(isPastCursor(cursor, [sql`updated_at`, sql`id`], 'desc'))
    .orderBy('updatedAt', 'desc')
    .orderBy('id', 'desc')
    .limit(limit + 1)
    .execute();

  const { items, nextCursor } = toPage(rows, limit, row => [
    row.updatedAt,
    row.id,
  ]);
  return {
    items: items.map(row => ({
      ...row,
      updatedAt: row.updatedAt.toISOString(),
    })),
    nextCursor,
  };
}

export async function readTemplate(
  db: Db,
  ownerId: string,
  id: string,
): Promise<Template> {
  const row = await db
    .selectFrom('templates')
    .innerJoin('files', 'files.id', 'templates.fileId')
    .selectAll('templates')
    .select('files.pages')
    .where('templates.id', '=', id)
    .where('templates.ownerId', '=', ownerId)
    .executeTakeFirstOrThrow(() => notFound('template'));

  return { ...row, updatedAt: row.updatedAt.toISOString() };
}
