import type { Parties } from '@paraph/domain/rules/parties';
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
