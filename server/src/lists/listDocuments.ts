import type { List } from '@paraph/domain/schemas/common';
import type { DocumentSummary } from '@paraph/domain/schemas/documents';
import type { DocumentQuery } from '@paraph/domain/schemas/lists';
import { type RawBuilder, sql } from 'kysely';

import type { CallerUser } from '../platform/auth/caller';
import type { Services } from '../platform/services';
import { filterConditions } from './filters';
import { isPastCursor, toPage } from './keyset';
import { SUMMARY_COLUMNS, summarise } from './summarise';
import { visibleParts } from './visibility';

export async function listDocuments(
  { db, clock }: Services,
  user: CallerUser,
  query: DocumentQuery,
): Promise<List<DocumentSummary>> {
  const { direction, limit, cursor } = query;
  const now = clock.now();
  const sortTime = sortTimeOf(query);
  const conditions = [
    ...filterConditions(query, user, now),
    isPastCursor(cursor, [sortTime, sql`documents.id`], direction),
  ];

  // Each part gives its own first rows, and the page is the first of those.
  const firstRows = visibleParts(user, query.scope)
    .map(isVisible =>
      db
        .selectFrom('documents')
        .select([...SUMMARY_COLUMNS, sortTime.as('sortTime')])
        .where(eb => eb.and([isVisible, ...conditions]))
        .orderBy('sortTime', direction)
        .orderBy('id', direction)
        .limit(limit + 1),
    )
    .map(part => db.selectFrom(part.as('part')).selectAll())
    .reduce((all, part) => all.unionAll(part));
  const rows = await firstRows
    .orderBy('sortTime', direction)
    .orderBy('id', direction)
    .limit(limit + 1)
    .execute();

  const page = toPage(rows, limit, row => [row.sortTime, row.id]);
  return { ...page, items: await summarise(db, page.items, user, now) };
}

function sortTimeOf({ sort, direction }: DocumentQuery): RawBuilder<Date> {
  switch (sort) {
    case 'created':
      return sql`documents.created_at`;
    case 'updated':
      return sql`documents.updated_at`;
    case 'expiry': {
      // A draft has no expiry, and comes last in both directions.
      const last = direction === 'asc' ? '9999-01-01Z' : '1970-01-01Z';
      return sql`coalesce(documents.expires_at, ${last})`;
    }
  }
}
