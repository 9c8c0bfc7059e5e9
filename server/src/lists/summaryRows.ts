import type { DocumentSummary } from '@paraph/domain/schemas/documents';
import { sql } from 'kysely';

import type {
  SummaryDocumentRow,
  SummaryRecipientRow,
} from '../documents/storedDocument';
import { toSummary } from '../documents/toSummary';
import { viewerOf } from '../documents/viewer';
import type { CallerUser } from '../platform/auth/caller';

export interface SummaryRow extends SummaryDocumentRow {
  /** These come as JSON, which has no dates. */
  recipients: (Omit<SummaryRecipientRow, 'completedAt'> & {
    completedAt: string | null;
  })[];
}

export const DOCUMENT_COLUMNS = sql`
  id, owner_id, team_id, sender_name, sender_email, title, status, finalising,
  seal_failing, enforce_order, page_count, created_at, updated_at, sent_at,
  expires_at, completed_at`;

export const RECIPIENTS_COLUMN = sql`(
  select coalesce(json_agg(recipient), '[]') from (
    select id, name, email, phone, role, "order", state, problem,
      auth_type as "authType", access_code_hash as "accessCodeHash",
      colour_index as "colourIndex", decline_reason as "declineReason",
      completed_at as "completedAt"
    from recipients where document_id = documents.id order by position
  ) as recipient
) as recipients`;

export function summarise(
  document: SummaryRow,
  user: CallerUser,
  now: Date,
): DocumentSummary {
  const recipients = document.recipients.map(recipient => ({
    ...recipient,
    completedAt: recipient.completedAt ? new Date(recipient.completedAt) : null,
  }));
  const stored = { document, recipients };
  return toSummary(stored, viewerOf(stored, user), now);
}
