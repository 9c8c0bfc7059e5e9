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
    ...hasWords([sql`title`, sql`sender`, sql`recipients`], query.search),
    ...hasWords([sql`recipients`], query.recipient),
    ...hasWords([sql`sender`], query.sender),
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

/** One condition a word, so that each may stand anywhere in any of the texts. */
export function hasWords(
  searchableTexts: Expression<unknown>[],
  typed = '',
): Condition[] {
  return [...new Set(typed.match(/\S+/g))].map(word => {
    const inEach = searchableTexts.map(
      text => sql`${text} like ${patternFor(word)}`,
    );
    return sql`(${sql.join(inEach, sql` or `)})`;
  });
}

/** A typed % or _ stays plain text. Folding can make one, so it comes first. */
function patternFor(word: string): Expression<string> {
  const wildcard = String.raw`[%_\\]`;
  const escaped = String.raw`\\\&`;
  return sql`'%' || regexp_replace(searchable(${word}), ${wildcard}, ${escaped}, 'g') || '%'`;
}

export function hasSearchText(conditions: Condition[]): Condition {
  return sql`exists (
    select from search_texts
    where document_id = documents.id and ${sql.join(conditions, sql` and `)})`;
}
