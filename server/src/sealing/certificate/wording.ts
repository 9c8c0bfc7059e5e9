import type { Phase } from '@paraph/domain/rules/status';
import type { AuditAction } from '@paraph/domain/schemas/audit';
import type {
  RecipientRole,
  RecipientState,
} from '@paraph/domain/schemas/recipients';

import type { Badge, Fact } from '../../pdf/seal/certificate/certificate';

export const PHASE_BADGES: Record<Phase, Badge> = {
  draft: { text: 'Draft', tone: 'info' },
  in_progress: { text: 'In progress', tone: 'info' },
  finalising: { text: 'Finalising', tone: 'info' },
  completed: { text: 'Completed', tone: 'success' },
  declined: { text: 'Declined', tone: 'danger' },
  revoked: { text: 'Revoked', tone: 'danger' },
  expired: { text: 'Expired', tone: 'warning' },
};

export const STATE_BADGES: Record<RecipientState, Badge> = {
  pending: { text: 'Not invited', tone: 'warning' },
  sent: { text: 'Invited', tone: 'info' },
  viewed: { text: 'Viewed', tone: 'info' },
  signed: { text: 'Signed', tone: 'success' },
  reviewed: { text: 'Approved', tone: 'success' },
  declined: { text: 'Declined', tone: 'danger' },
};

export const ROLE_NAMES: Record<RecipientRole, string> = {
  signer: 'Signer',
  reviewer: 'Reviewer',
  in_person: 'In-person signer',
};

export const ACTION_NAMES: Record<AuditAction, string> = {
  created: 'Created',
  sent: 'Sent',
  invited: 'Invited',
  authenticated: 'Authenticated',
  viewed: 'Viewed',
  consented: 'Consented',
  signed: 'Signed',
  reviewed: 'Reviewed and approved',
  declined: 'Declined',
  reminded: 'Reminded',
  revoked: 'Revoked',
  reassigned: 'Reassigned',
  expired: 'Expired',
  completed: 'Completed',
  downloaded: 'Downloaded',
  locked_out: 'Locked out after wrong codes',
  hosted: 'Hosted in person',
  extended: 'Expiry extended',
  expiry_alerted: 'Expiry alert sent',
  mail_refused: 'Email refused',
};

/** Like "2027-01-07 10:00:00 UTC". */
export function utcTime(time: Date): string {
  return time
    .toISOString()
    .replace('T', ' ')
    .replace(/\.\d+Z$/, ' UTC');
}

/** Facts in the order given, leaving out those that have no value. */
export function knownFacts(
  values: Record<string, string | Date | null>,
): Fact[] {
  return Object.entries(values).flatMap(([label, value]) =>
    value
      ? { label, value: value instanceof Date ? utcTime(value) : value }
      : [],
  );
}
