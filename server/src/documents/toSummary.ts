import type { Parties } from '@paraph/domain/rules/parties';
import { isInvited } from '@paraph/domain/rules/signingOrder';
import { isExpiringSoon, phaseOf } from '@paraph/domain/rules/status';
import type { User } from '@paraph/domain/schemas/accounts';
import type { Person } from '@paraph/domain/schemas/common';
import type {
  Attention,
  DocumentSummary,
  Viewer,
} from '@paraph/domain/schemas/documents';
import type { Recipient } from '@paraph/domain/schemas/recipients';

import type {
  DocumentRow,
  RecipientRow,
} from '../platform/database/tables/documents';

export interface StoredDocument {
  document: DocumentRow;
  /** In the order of the sender's list. */
  recipients: RecipientRow[];
}

// A list selects only these columns.
export type SummaryDocumentRow = Pick<
  DocumentRow,
  | 'id'
  | 'ownerId'
  | 'teamId'
  | 'senderName'
  | 'senderEmail'
  | 'title'
  | 'status'
  | 'finalising'
  | 'sealFailing'
  | 'enforceOrder'
  | 'pageCount'
  | 'createdAt'
  | 'updatedAt'
  | 'sentAt'
  | 'expiresAt'
  | 'completedAt'
>;
export type SummaryRecipientRow = Pick<
  RecipientRow,
  Exclude<keyof Recipient, 'hasAccessCode'> | 'accessCodeHash'
>;

interface SummaryRows {
  document: SummaryDocumentRow;
  recipients: SummaryRecipientRow[];
}

export function senderOf(document: SummaryDocumentRow): Person {
  return { name: document.senderName, email: document.senderEmail };
}

export function partiesOf(stored: StoredDocument): Parties<RecipientRow> {
  return { sender: senderOf(stored.document), recipients: stored.recipients };
}

export function viewerOf(
  { document, recipients }: SummaryRows,
  user: Pick<User, 'id' | 'email' | 'emailConfirmed' | 'teamId' | 'role'>,
): Viewer {
  const own = recipients.find(
    recipient => recipient.email === user.email && isInvited(recipient),
  );
  return {
    isOwner: document.ownerId === user.id,
    isTeamAdmin:
      user.role === 'admin' &&
      user.teamId !== null &&
      user.teamId === document.teamId,
    recipientId: own && user.emailConfirmed ? own.id : null,
  };
}

/** The sender's side sees everyone's phone, IP and device. */
export function isOnSendersSide(viewer: Viewer): boolean {
  return viewer.isOwner || viewer.isTeamAdmin;
}

function toRecipient(row: SummaryRecipientRow, viewer: Viewer): Recipient {
  const seesAll = isOnSendersSide(viewer) || row.id === viewer.recipientId;
  return {
    id: row.id,
    name: row.name,
    email: row.email,
    phone: seesAll ? row.phone : null,
    role: row.role,
    order: row.order,
    authType: row.authType,
    hasAccessCode: row.accessCodeHash !== null,
    colourIndex: row.colourIndex,
    state: row.state,
    declineReason: row.declineReason,
    completedAt: row.completedAt?.toISOString() ?? null,
    problem: isOnSendersSide(viewer) ? row.problem : null,
  };
}

function attentionFor(
  { document, recipients }: SummaryRows,
  viewer: Viewer,
  now: Date,
): Attention[] {
  const attention = new Set<Attention>();
  if (isExpiringSoon(document, now)) {
    attention.add('expiring');
  }
  if (isOnSendersSide(viewer) && document.sealFailing) {
    attention.add('seal_failing');
  }
  if (isOnSendersSide(viewer) && phaseOf(document, now) === 'in_progress') {
    recipients.forEach(({ problem }) => problem && attention.add(problem));
  }
  return [...attention];
}

export function toSummary(
  stored: SummaryRows,
  viewer: Viewer,
  now: Date,
): DocumentSummary {
  const { document, recipients } = stored;
  return {
    id: document.id,
    ownerId: document.ownerId,
    teamId: document.teamId,
    sender: senderOf(document),
    viewer,
    title: document.title,
    status: document.status,
    finalising: document.finalising,
    attention: attentionFor(stored, viewer, now),
    enforceOrder: document.enforceOrder,
    pageCount: document.pageCount,
    recipients: recipients.map(row => toRecipient(row, viewer)),
    createdAt: document.createdAt.toISOString(),
    updatedAt: document.updatedAt.toISOString(),
    sentAt: document.sentAt?.toISOString() ?? null,
    expiresAt: document.expiresAt?.toISOString() ?? null,
    completedAt: document.completedAt?.toISOString() ?? null,
  };
}
