import { createHash } from 'node:crypto';

import type { AuditEventRow } from '../platform/database/tables/documents';

/** Stored trails and printed certificates depend on this exact list. */
export function hashEvent(
  previousHash: string | null,
  event: Omit<AuditEventRow, 'hash'>,
): string {
  const parts = [
    previousHash,
    event.documentId,
    event.position,
    event.id,
    event.at.toISOString(),
    event.action,
    event.actor,
    event.actorEmail,
    event.recipientId,
    event.ip,
    event.device,
    event.detail,
  ];
  return createHash('sha256').update(JSON.stringify(parts)).digest('hex');
}

/** Changes if any event is altered, added, removed or moved. */
export function chainHead(events: AuditEventRow[]): string | null {
  return events.reduce<string | null>(hashEvent, null);
}
