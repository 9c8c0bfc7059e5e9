import { canBecome } from '@paraph/domain/rules/status';
import type { DocumentStatus } from '@paraph/domain/schemas/documents';
import assert from 'node:assert';

import type { Notice } from '../notifications/news';
import type { Tx } from '../platform/database/database';
import type {
  AuditEventRow,
  DocumentRow,
  RecipientRow,
} from '../platform/database/tables/documents';
import type { DocumentSnapshot } from './loadDocument';

/**
 * A locked document, and what one action has done to it so far. The rows are
 * changed in memory, and `changeDocument` then writes each table once.
 */
export interface DocumentChange extends DocumentSnapshot {
  tx: Tx;
  changedColumns: Partial<DocumentRow>;
  changedRecipients: Map<string, Partial<RecipientRow>>;
  events: AuditEventRow[];
  notices: Notice[];
}

export function updateDocument(
  change: DocumentChange,
  columns: Partial<DocumentRow>,
): void {
  Object.assign(change.document, columns);
  Object.assign(change.changedColumns, columns);
}

export function setStatus(
  change: DocumentChange,
  status: DocumentStatus,
): void {
  const from = change.document.status;
  assert(
    canBecome(from, status),
    `A ${from} document cannot become ${status}.`,
  );
  updateDocument(change, { status });
}

export function updateRecipient(
  change: DocumentChange,
  recipient: RecipientRow,
  columns: Partial<RecipientRow>,
): void {
  Object.assign(recipient, columns);
  change.changedRecipients.set(recipient.id, {
    ...change.changedRecipients.get(recipient.id),
    ...columns,
  });
}
