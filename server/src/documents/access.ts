import {
  type DocumentAction,
  isAllowed,
  isEverAllowed,
  needsSigningSession,
} from '@paraph/domain/rules/allowedActions';
import { isInvited } from '@paraph/domain/rules/signingOrder';
import { phaseOf } from '@paraph/domain/rules/status';
import type { DocumentSummary, Viewer } from '@paraph/domain/schemas/documents';

import type { Login } from '../platform/auth/caller';
import type { SigningClaims } from '../platform/auth/signingSession';
import type { RecipientRow } from '../platform/database/tables/documents';
import { notFound, Refusal } from '../platform/refusal';
import type { DocumentSnapshot } from './loadDocument';
import { PHASE_MESSAGES, wrongStatus } from './refusals';
import type { StoredDocument } from './storedDocument';
import { toSummary } from './toSummary';
import { isOnSendersSide, viewerOf } from './viewer';

export function recipientById(
  { recipients }: StoredDocument,
  recipientId: string,
): RecipientRow {
  const recipient = recipients.find(({ id }) => id === recipientId);
  if (!recipient) {
    throw notFound('recipient');
  }
  return recipient;
}

/** The recipient that a link or a signing session stands for. */
export function claimedRecipient(
  stored: StoredDocument,
  claims: SigningClaims,
  statusIfReassigned = 410,
): RecipientRow {
  if (claims.documentId !== stored.document.id) {
    throw notFound('document');
  }
  const recipient = recipientById(stored, claims.recipientId);
  if (recipient.linkVersion !== claims.linkVersion) {
    throw new Refusal(
      statusIfReassigned,
      'recipient_reassigned',
      'This request was reassigned, so this link no longer works.',
    );
  }
  if (!isInvited(recipient)) {
    throw notFound('document');
  }
  return recipient;
}

function viewerFor(stored: StoredDocument, login: Login): Viewer {
  if (login.kind === 'signing') {
    const { id } = claimedRecipient(stored, login.session);
    return { isOwner: false, isTeamAdmin: false, recipientId: id };
  }
  const viewer = viewerOf(stored, login.user);
  if (!isOnSendersSide(viewer) && viewer.recipientId === null) {
    throw notFound('document');
  }
  return viewer;
}

/** Refuses with a 404 anyone who has no part in the document. */
export function summaryFor(
  snapshot: DocumentSnapshot,
  login: Login,
): DocumentSummary {
  return toSummary(snapshot, viewerFor(snapshot, login), snapshot.now);
}

const NOT_NOW: Partial<Record<DocumentAction, string>> = {
  remind: 'There is nobody to remind right now.',
  host: 'Nobody is waiting to sign in person.',
  download_audit: 'You get the audit trail once the document is completed.',
};

export function assertAllowed(
  action: DocumentAction,
  snapshot: DocumentSnapshot,
  login: Login,
): void {
  const { now } = snapshot;
  const document = summaryFor(snapshot, login);

  if (!isEverAllowed(action, document.viewer)) {
    throw new Refusal(403, 'not_allowed', 'Only the sender can do this.');
  }
  if (!isAllowed(action, document, now)) {
    const phase = phaseOf(document, now);
    const notNow = phase === 'in_progress' ? NOT_NOW[action] : undefined;
    throw wrongStatus(notNow ?? PHASE_MESSAGES[phase]);
  }
  if (login.kind !== 'signing' && needsSigningSession(action, document, now)) {
    throw new Refusal(
      403,
      'authentication_required',
      'Enter your code to open this document.',
    );
  }
}
