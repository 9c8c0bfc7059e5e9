import type { Parties } from '@paraph/domain/rules/parties';
import type { Instant } from '@paraph/domain/rules/time';
import type { Person } from '@paraph/domain/schemas/common';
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

type OrText<Value> = Value extends Date ? Instant : Value;
type WithInstants<Row> = { [Column in keyof Row]: OrText<Row[Column]> };

// A list selects only these columns, and gets their times as text.
export type SummaryDocumentRow = Pick<
  WithInstants<DocumentRow>,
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
  WithInstants<RecipientRow>,
  Exclude<keyof Recipient, 'hasAccessCode'> | 'accessCodeHash'
>;

export interface SummaryRows {
  document: SummaryDocumentRow;
  recipients: SummaryRecipientRow[];
}

export function senderOf(document: SummaryDocumentRow): Person {
  return { name: document.senderName, email: document.senderEmail };
}

export function partiesOf(stored: StoredDocument): Parties<RecipientRow> {
  return { sender: senderOf(stored.document), recipients: stored.recipients };
}
