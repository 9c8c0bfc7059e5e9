import { hasFallenThrough, phaseOf } from '@paraph/domain/rules/status';

import { claimedRecipient } from '../documents/access';
import type { DocumentSnapshot } from '../documents/loadDocument';
import { PHASE_MESSAGES, wrongStatus } from '../documents/refusals';
import type { SigningCaller } from '../platform/auth/caller';
import type { RecipientRow } from '../platform/database/tables/documents';

/** The session's recipient. An action that comes too late gets a 409. */
export function actingRecipient(
  snapshot: DocumentSnapshot,
  caller: SigningCaller,
): RecipientRow {
  const recipient = claimedRecipient(snapshot, caller.session, 409);
  const phase = phaseOf(snapshot.document, snapshot.now);
  if (hasFallenThrough(phase)) {
    throw wrongStatus(PHASE_MESSAGES[phase]);
  }
  return recipient;
}
