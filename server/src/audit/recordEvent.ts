import type { AuditAction } from '@paraph/domain/schemas/audit';
import { randomUUID } from 'node:crypto';

import { type DocumentChange, updateDocument } from '../documents/change';
import type { Actor } from './actor';
import { hashEvent } from './chain';

interface NewEvent {
  actor: Actor;
  action: AuditAction;
  recipientId?: string;
  /** Every party reads this, so it never holds a phone number or a link. */
  detail?: string;
}

// A draft's `updatedAt` is its version, and looking should not reorder a list.
const KEEP_UPDATED_AT: AuditAction[] = [
  'created',
  'authenticated',
  'downloaded',
];

export function recordEvent(
  change: DocumentChange,
  { actor, action, recipientId, detail = '' }: NewEvent,
): void {
  const { document, now } = change;
  const event = {
    documentId: document.id,
    position: document.eventCount + 1,
    id: randomUUID(),
    at: now,
    action,
    actor: actor.name,
    actorEmail: actor.email,
    recipientId: recipientId ?? null,
    ip: actor.ip,
    device: actor.device,
    detail,
  };
  const hash = hashEvent(document.auditHead, event);

  change.events.push({ ...event, hash });
  updateDocument(change, { eventCount: event.position, auditHead: hash });
  if (!KEEP_UPDATED_AT.includes(action)) {
    updateDocument(change, { updatedAt: now });
  }
}
