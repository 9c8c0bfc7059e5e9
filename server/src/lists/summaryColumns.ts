import { sql } from 'kysely';

import type {
  SummaryDocumentRow,
  SummaryRecipientRow,
} from '../documents/storedDocument';

export interface ListedRow extends SummaryDocumentRow {
  sortTime: string;
  recipients: SummaryRecipientRow[];
}

/** In the form that replies have, which Node is slower to make from a Date. */
function asTimestamp(column: string): string {
  return `to_char(${column} at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;
}

/** A ListedRow, for each row of `documents` with its `sort_time`. */
export const SUMMARY_COLUMNS = sql.raw(`
  id, title, status, finalising, owner_id as "ownerId", team_id as "teamId",
  sender_name as "senderName", sender_email as "senderEmail",
  seal_failing as "sealFailing", enforce_order as "enforceOrder",
  page_count as "pageCount",
  ${asTimestamp('created_at')} as "createdAt",
  ${asTimestamp('updated_at')} as "updatedAt",
  ${asTimestamp('sent_at')} as "sentAt",
  ${asTimestamp('expires_at')} as "expiresAt",
  ${asTimestamp('completed_at')} as "completedAt",
  ${asTimestamp('sort_time')} as "sortTime",
  (
    select coalesce(json_agg(recipient), '[]') from (
      select id, name, email, phone, role, "order", state, problem,
        auth_type as "authType", access_code_hash as "accessCodeHash",
        colour_index as "colourIndex", decline_reason as "declineReason",
        ${asTimestamp('completed_at')} as "completedAt"
      from recipients where document_id = documents.id order by position
    ) as recipient
  ) as recipients`);
