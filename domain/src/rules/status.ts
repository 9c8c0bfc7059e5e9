import { EXPIRING_SOON_DAYS } from '../limits';
import type { DocumentStatus } from '../schemas/documents';
import { hasPassed, type Instant, later } from './time';

const NEXT_STATUSES: Record<DocumentStatus, DocumentStatus[]> = {
  draft: ['in_progress'],
  in_progress: ['completed', 'declined', 'revoked', 'expired'],
  completed: [],
  declined: [],
  revoked: [],
  expired: [],
};

export function canBecome(from: DocumentStatus, to: DocumentStatus): boolean {
  return NEXT_STATUSES[from].includes(to);
}

export interface Progress {
  status: DocumentStatus;
  finalising: boolean;
  expiresAt: Instant | null;
}

export type Phase = DocumentStatus | 'finalising';

/**
 * Where a document really stands. The clock decides expiry, whether or not the
 * job has run, and a document that everyone has finished can no longer expire.
 */
export function phaseOf(document: Progress, now: Date): Phase {
  const { status, finalising, expiresAt } = document;
  if (status !== 'in_progress') {
    return status;
  }
  if (finalising) {
    return 'finalising';
  }
  return expiresAt && hasPassed(expiresAt, now) ? 'expired' : 'in_progress';
}

export function isExpiringSoon(document: Progress, now: Date): boolean {
  const soon = later(now, { days: EXPIRING_SOON_DAYS });
  return (
    phaseOf(document, now) === 'in_progress' &&
    phaseOf(document, soon) === 'expired'
  );
}

/** The request ended without a sealed document. */
export function hasFallenThrough(phase: Phase): boolean {
  return phase === 'declined' || phase === 'revoked' || phase === 'expired';
}
