import {
  isAllowed,
  needsSigningSession,
} from '@paraph/domain/rules/allowedActions';
import { ownRecipient } from '@paraph/domain/rules/parties';
import type { AuditEvent } from '@paraph/domain/schemas/audit';
import type {
  DocumentDetail,
  DocumentSummary,
} from '@paraph/domain/schemas/documents';

import { loadEvents } from '../audit/loadEvents';
import type { Login } from '../platform/auth/caller';
import type { Db } from '../platform/database/database';
import type { AuditEventRow } from '../platform/database/tables/documents';
import { summaryFor } from './access';
import { type DocumentContent, loadContent } from './loadContent';
import type { DocumentSnapshot } from './loadDocument';
import { thinInk } from './thinInk';
import { isOnSendersSide } from './viewer';

const NO_CONTENT: DocumentContent = { pages: [], fields: [] };

function seesContent(
  summary: DocumentSummary,
  login: Login,
  now: Date,
): boolean {
  const isAuthenticated =
    login.kind === 'signing' || !needsSigningSession('read', summary, now);
  return (
    isOnSendersSide(summary.viewer) ||
    (isAllowed('read', summary, now) && isAuthenticated)
  );
}

function toEvent(row: AuditEventRow, summary: DocumentSummary): AuditEvent {
  // By email, because a recipient's id passes on to whoever replaces them.
  const seesOrigin =
    isOnSendersSide(summary.viewer) ||
    row.actorEmail === ownRecipient(summary)?.email;
  return {
    id: row.id,
    actor: row.actor,
    actorEmail: row.actorEmail,
    action: row.action,
    recipientId: row.recipientId,
    ip: seesOrigin ? row.ip : null,
    device: seesOrigin ? row.device : null,
    at: row.at.toISOString(),
    detail: row.detail,
  };
}

/** All that this caller may see of a document. */
export async function loadDetail(
  db: Db,
  snapshot: DocumentSnapshot,
  login: Login,
): Promise<DocumentDetail> {
  const { document, now } = snapshot;
  const summary = summaryFor(snapshot, login);
  const [content, events] = await Promise.all([
    seesContent(summary, login, now) ? loadContent(db, document) : NO_CONTENT,
    loadEvents(db, document.id),
  ]);

  return {
    ...summary,
    message: document.message,
    fileId: summary.viewer.isOwner ? document.fileId : null,
    templateId: summary.viewer.isOwner ? document.templateId : null,
    expiresInDays: document.expiresInDays,
    alertDaysBefore: document.alertDaysBefore,
    reminderEveryDays: document.reminderEveryDays,
    lastRemindedAt: document.lastRemindedAt?.toISOString() ?? null,
    pages: content.pages,
    fields: thinInk(content.fields),
    // Events newer than the snapshot would contradict its status.
    events: events
      .slice(0, document.eventCount)
      .map(row => toEvent(row, summary)),
  };
}
