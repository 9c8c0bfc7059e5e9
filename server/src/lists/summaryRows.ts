import type { DocumentSummary } from '@paraph/domain/schemas/documents';
import { sql } from 'kysely';

import type {
  SummaryDocumentRow,
  SummaryRecipientRow,
} from '../documents/storedDocument';
import { toSummary } from '../documents/toSummary';
import { viewerOf } from '../documents/viewer';
import type { CallerUser } from '../platform/auth/caller';

type Milliseconds<Value> = Value extends Date ? number : Value;
type AsJson<Row> = { [Column in keyof Row]: Milliseconds<Row[Column]> };

/** Both come as JSON, which Node reads much faster than separate columns. */
export interface SummaryRow {
  document: AsJson<SummaryDocumentRow>;
  recipients: AsJson<SummaryRecipientRow>[];
}

function inMilliseconds(column: string): string {
  return `(date_part('epoch', ${column}) * 1000)::bigint`;
}

/** A SummaryRow, for each row of `documents`. */
export const SUMMARY_COLUMNS = sql.raw(`(
  select row_to_json(document) from (
    select id, title, status, finalising,
      owner_id as "ownerId", team_id as "teamId",
      sender_name as "senderName", sender_email as "senderEmail",
      seal_failing as "sealFailing", enforce_order as "enforceOrder",
      page_count as "pageCount",
      ${inMilliseconds('created_at')} as "createdAt",
      ${inMilliseconds('updated_at')} as "updatedAt",
      ${inMilliseconds('sent_at')} as "sentAt",
      ${inMilliseconds('expires_at')} as "expiresAt",
      ${inMilliseconds('completed_at')} as "completedAt"
  ) as document
) as document, (
  select coalesce(json_agg(recipient), '[]') from (
    select id, name, email, phone, role, "order", state, problem,
      auth_type as "authType", access_code_hash as "accessCodeHash",
      colour_index as "colourIndex", decline_reason as "declineReason",
      ${inMilliseconds('completed_at')} as "completedAt"
    from recipients where document_id = documents.id order by position
  ) as recipient
) as recipients`);

function dateOf(milliseconds: number | null): Date | null {
  return milliseconds === null ? null : new Date(milliseconds);
}

export function summarise(
  { document, recipients }: SummaryRow,
  user: CallerUser,
  now: Date,
): DocumentSummary {
  const stored = {
    document: {
      ...document,
      createdAt: new Date(document.createdAt),
      updatedAt: new Date(document.updatedAt),
      sentAt: dateOf(document.sentAt),
      expiresAt: dateOf(document.expiresAt),
      completedAt: dateOf(document.completedAt),
    },
    recipients: recipients.map(recipient => ({
      ...recipient,
      completedAt: dateOf(recipient.completedAt),
    })),
  };
  return toSummary(stored, viewerOf(stored, user), now);
}
