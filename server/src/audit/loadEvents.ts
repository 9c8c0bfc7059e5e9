import type { Db } from '../platform/database/database';
import type { AuditEventRow } from '../platform/database/tables/documents';

export function loadEvents(
  db: Db,
  documentId: string,
): Promise<AuditEventRow[]> {
  return db
    .selectFrom('auditEvents')
    .selectAll()
    .where('documentId', '=', documentId)
    .orderBy('position')
    .execute();
}
