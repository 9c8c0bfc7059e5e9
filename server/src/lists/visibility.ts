import type { DocumentFilter } from '@paraph/domain/schemas/lists';
import { type RawBuilder, sql, type SqlBool } from 'kysely';

import type { CallerUser } from '../platform/auth/caller';
import { notFound } from '../platform/refusal';

/** A test of a row of `documents`. */
export type Condition = RawBuilder<SqlBool>;

/**
 * The parts that a user's list is made of. They never overlap, and each has an
 * index of its own, which one condition joined by "or" could not use.
 */
export function visibleParts(
  user: CallerUser,
  scope: DocumentFilter['scope'],
): [Condition, ...Condition[]] {
  if (scope === 'team') {
    if (user.role !== 'admin' || !user.teamId) {
      throw notFound('team list');
    }
    // A document gets its team at Send, so this shows no drafts.
    return [sql`documents.team_id = ${user.teamId}`];
  }

  const owned: Condition = sql`documents.owner_id = ${user.id}`;
  const received: Condition = sql`
    documents.owner_id is distinct from ${user.id} and documents.id in (
      select document_id from recipients
      where email = ${user.email} and state <> 'pending')`;

  return user.emailConfirmed ? [owned, received] : [owned];
}
