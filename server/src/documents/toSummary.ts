import { isExpiringSoon, phaseOf } from '@paraph/domain/rules/status';
import type { Instant } from '@paraph/domain/rules/time';
import type {
  Attention,
  DocumentSummary,
  Viewer,
} from '@paraph/domain/schemas/documents';
import type { Recipient } from '@paraph/domain/schemas/recipients';

import {
  senderOf,
  type SummaryRecipientRow,
  type SummaryRows,
} from './storedDocument';
import { isOnSendersSide } from './viewer';

function toTimestamp(instant: Instant): string {
  return typeof instant === 'string' ? instant : instant.toISOString();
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
    completedAt: row.completedAt && toTimestamp(row.completedAt),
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
    for (const { problem } of recipients) {
      if (problem) {
        attention.add(problem);
      }
    }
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
    createdAt: toTimestamp(document.createdAt),
    updatedAt: toTimestamp(document.updatedAt),
    sentAt: document.sentAt && toTimestamp(document.sentAt),
    expiresAt: document.expiresAt && toTimestamp(document.expiresAt),
    completedAt: document.completedAt && toTimestamp(document.completedAt),
  };
}
