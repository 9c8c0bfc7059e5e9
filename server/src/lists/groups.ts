// The dashboard counts with these conditions and the lists filter with them, so
// a count always equals its list. They say in SQL what `phaseOf`,
// `allowedActions` and a summary's `attention` say of one document.

import { EXPIRING_SOON_DAYS } from '@paraph/domain/limits';
import { later } from '@paraph/domain/rules/time';
import type { DocumentStatus } from '@paraph/domain/schemas/documents';
import type { DashboardGroup } from '@paraph/domain/schemas/lists';
import { sql } from 'kysely';

import type { CallerUser } from '../platform/auth/caller';
import type { Condition } from './visibility';

const isCollecting = sql`documents.status = 'in_progress' and not finalising`;

/** The clock decides expiry, whether or not the expiry job has run. */
export function hasStatus(status: DocumentStatus, now: Date): Condition {
  const hasLapsed = sql`(${isCollecting} and expires_at <= ${now})`;

  return status === 'expired'
    ? sql`(documents.status = 'expired' or ${hasLapsed})`
    : sql`(documents.status = ${status} and not ${hasLapsed})`;
}

export function groupConditions(
  user: CallerUser,
  now: Date,
): Record<DashboardGroup, Condition> {
  const isOpen = sql`(${isCollecting} and expires_at > ${now})`;
  const isMine = sql`documents.owner_id is not distinct from ${user.id}`;
  const isOnSendersSide = sql`(${isMine}
    or documents.team_id = ${user.role === 'admin' ? user.teamId : null})`;

  const isMineToSign = sql`${sql.lit(user.emailConfirmed)} and ${hasRecipient(
    sql`email = ${user.email} and state in ('sent', 'viewed') and role <> 'in_person'`,
  )}`;
  const isMineToHost = sql`${isMine} and ${hasRecipient(
    sql`state in ('sent', 'viewed') and role = 'in_person'`,
  )}`;
  const isMyTurn: Condition = sql`(${isOpen} and (${isMineToSign} or ${isMineToHost}))`;

  const isExpiring = sql`${isOpen} and expires_at <= ${later(now, { days: EXPIRING_SOON_DAYS })}`;
  const isInTrouble = sql`(seal_failing
    or ${isOpen} and ${hasRecipient(sql`problem is not null`)})`;

  return {
    waiting_for_me: isMyTurn,
    waiting_for_others: sql`(${hasStatus('in_progress', now)} and not ${isMyTurn})`,
    needs_attention: sql`(${isExpiring} or ${isOnSendersSide} and ${isInTrouble})`,
    completed: hasStatus('completed', now),
    drafts: hasStatus('draft', now),
  };
}

function hasRecipient(condition: Condition): Condition {
  return sql`exists (
    select from recipients where document_id = documents.id and ${condition})`;
}
