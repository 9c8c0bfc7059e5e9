import { MAX_LIST_SIZE } from '@paraph/domain/limits';
import type { List } from '@paraph/domain/schemas/common';
import type { DocumentSummary } from '@paraph/domain/schemas/documents';
import type { DocumentQuery } from '@paraph/domain/schemas/lists';
import { type RawBuilder, sql } from 'kysely';

import { toSummary } from '../documents/toSummary';
import { viewerOf } from '../documents/viewer';
import type { CallerUser } from '../platform/auth/caller';
import type { Services } from '../platform/services';
import { filterConditions } from './filters';
import { isPastCursor, toPage } from './keyset';
import { type ListedRow, SUMMARY_COLUMNS } from './summaryColumns';
import { visibleParts } from './visibility';

export async function listDocuments(
  { db, runPrepared, clock }: Services,
  user: CallerUser,
  query: DocumentQuery,
): Promise<List<DocumentSummary>> {
  const { direction, limit, cursor } = query;
  const now = clock.now();
  const sortTime = sortTimeOf(query);
  const filters = filterConditions(query, user, now);
  const conditions = [
    ...filters,
    isPastCursor(cursor, [sortTime, sql`documents.id`], direction),
  ];

  const way = direction === 'asc' ? sql`asc` : sql`desc`;
  const inOrder = sql`order by sort_time ${way}, id ${way}`;

  // Each part gives its own first rows, and the page is the first of those.
  // With its limit as a parameter, a part would be planned anew each time.
  const parts = visibleParts(user, query.scope).map(
    isVisible => sql`(
      select *, ${sortTime} as sort_time from documents
      where ${sql.join([isVisible, ...conditions], sql` and `)}
      ${inOrder} limit ${sql.lit(MAX_LIST_SIZE + 1)})`,
  );
  // Node reads one JSON value much faster than rows and columns.
  const list = sql<{ rows: ListedRow[] | null }>`
    select json_agg(page order by "sortTime" collate "C" ${way}, id ${way}) as rows
    from (
      select ${SUMMARY_COLUMNS}
      from (${sql.join(parts, sql` union all `)}) as documents
      ${inOrder} limit ${limit + 1}
    ) as page`;

  // The best plan for a filter depends on its values, so that one is not kept.
  const [found] =
    filters.length > 0
      ? (await list.execute(db)).rows
      : await runPrepared(list);

  const page = toPage(found?.rows ?? [], limit, row => [
    new Date(row.sortTime),
    row.id,
  ]);
  const items = page.items.map(row => {
    const stored = { document: row, recipients: row.recipients };
    return toSummary(stored, viewerOf(stored, user), now);
  });
  return { ...page, items };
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
