import type { List } from '@paraph/domain/schemas/common';
import type { DocumentSummary } from '@paraph/domain/schemas/documents';
import type { DocumentQuery } from '@paraph/domain/schemas/lists';
import { type RawBuilder, sql } from 'kysely';

import type { CallerUser } from '../platform/auth/caller';
import type { Services } from '../platform/services';
import { filterConditions } from './filters';
import { isPastCursor, toPage } from './keyset';
import { summarise, SUMMARY_COLUMNS, type SummaryRow } from './summaryRows';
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

  const way = direction === 'asc' ? sql`asc` : sql`desc`;
  const firstRows = sql`order by sort_time ${way}, id ${way} limit ${limit + 1}`;

  // Each part gives its own first rows, and the page is the first of those.
  const parts = visibleParts(user, query.scope).map(
    isVisible => sql`(
      select *, ${sortTime} as sort_time from documents
      where ${sql.join([isVisible, ...conditions], sql` and `)} ${firstRows})`,
  );
  const { rows } = await sql<SummaryRow & { sortTime: Date }>`
    select sort_time, ${SUMMARY_COLUMNS}
    from (${sql.join(parts, sql` union all `)}) as documents ${firstRows}
  `.execute(db);

  const page = toPage(rows, limit, row => [row.sortTime, row.document.id]);
  return { ...page, items: page.items.map(row => summarise(row, user, now)) };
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
