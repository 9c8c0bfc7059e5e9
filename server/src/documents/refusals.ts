import type { Phase } from '@paraph/domain/rules/status';

import { Refusal } from '../platform/refusal';

export const PHASE_MESSAGES: Record<Phase, string> = {
  draft: 'This document has not been sent yet.',
  in_progress: 'This document has been sent, and is still in progress.',
  finalising: 'Everyone has finished, and the document is being finalised.',
  completed: 'This document is already completed.',
  declined: 'Document declined',
  revoked: 'Document revoked',
  expired: 'Document expired',
};

export function wrongStatus(message: string): Refusal {
  return new Refusal(409, 'wrong_status', message);
}
