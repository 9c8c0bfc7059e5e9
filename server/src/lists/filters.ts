import type { DocumentQuery } from '@paraph/domain/schemas/lists';
import { type Expression, sql } from 'kysely';

import type { CallerUser } from '../platform/auth/caller';
import { dateRangeOf } from './dateRange';
import { groupConditions, hasStatus } from './groups';
import type { Condition } from './visibility';

/** What a document must meet, all of it, to be in a list. */
export function filterConditions(
  query: DocumentQuery,
  user: CallerUser,
  now: Date,
): Condition[] {
  const { group, statuses = [] } = query;
  const { start, end } = dateRangeOf(query, now);
  const words = [
    ...hasWords(sql`title || ' ' || sender || ' ' || recipients`, query.search),
    ...hasWords(sql`recipients`, query.recipient),
    ...hasWords(sql`sender`, query.sender),
  ];

  const conditions: Condition[] = [];
  if (group) {
    conditions.push(groupConditions(user, now)[group]);
  }
  if (statuses.length > 0) {
    const each = statuses.map(status => hasStatus(status, now));
    conditions.push(sql`(${sql.join(each, sql` or `)})`);
  }
  if (start) {
    conditions.push(sql`documents.created_at >= ${start}`);
  }
  if (end) {
    conditions.push(sql`documents.created_at < ${end}`);
  }
  if (words.length > 0) {
    conditions.push(hasSearchText(words));
  }
  return conditions;
}

/** One condition a word, so that the words may come in any order. */
export function hasWords(
  searchableText: Expression<unknown>,
  typed = '',
): Condition[] {
  return [...new Set(typed.match(/\S+/g))].map(
    word => sql`strpos(${searchableText}, searchable(${word})) > 0`,
  );
}

export function hasSearchText(conditions: Condition[]): Condition {
  return sql`(
    select ${sql.join(conditions, sql` and `)} from search_texts
    where document_id = documents.id)`;
}
