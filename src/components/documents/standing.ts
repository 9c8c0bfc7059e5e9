import { isAllowed } from '@paraph/domain/rules/allowedActions';
import { ownRecipient } from '@paraph/domain/rules/parties';
import { type Phase, phaseOf } from '@paraph/domain/rules/status';
import type { DocumentSummary } from '@paraph/domain/schemas/documents';

import type { Tone } from '../../styles/tones';
import type { IconName } from '../Icon';

export type Turn = 'sign' | 'review' | 'host';

/** What the user is being waited on to do, if anything. */
export function turnOf(document: DocumentSummary, now: Date): Turn | null {
  if (isAllowed('sign', document, now)) {
    return ownRecipient(document)?.role === 'reviewer' ? 'review' : 'sign';
  }
  return isAllowed('host', document, now) ? 'host' : null;
}

/** Where a document stands, as the user sees it. */
export type Standing = Phase | Turn;

export function standingOf(document: DocumentSummary, now: Date): Standing {
  return turnOf(document, now) ?? phaseOf(document, now);
}

export const STANDING_LOOKS: Record<Standing, { tone: Tone; icon: IconName }> =
  {
    draft: { tone: 'neutral', icon: 'file-edit-outline' },
    sign: { tone: 'warning', icon: 'draw' },
    review: { tone: 'warning', icon: 'file-eye-outline' },
    host: { tone: 'warning', icon: 'account-supervisor-outline' },
    in_progress: { tone: 'info', icon: 'file-clock-outline' },
    finalising: { tone: 'info', icon: 'file-certificate-outline' },
    completed: { tone: 'success', icon: 'file-check-outline' },
    declined: { tone: 'danger', icon: 'file-remove-outline' },
    revoked: { tone: 'neutral', icon: 'file-cancel-outline' },
    expired: { tone: 'neutral', icon: 'timer-sand-complete' },
  };
