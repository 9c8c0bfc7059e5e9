import type { DocumentSummary } from '@paraph/domain/schemas/documents';

import {
  type SummaryDocumentRow,
  toSummary,
  viewerOf,
} from '../documents/toSummary';
import type { CallerUser } from '../platform/auth/caller';
import type { Db } from '../platform/database/database';

export const SUMMARY_COLUMNS = [
  'id',
  'ownerId',
  'teamId',
  'senderName',
  'senderEmail',
  'title',
  'status',
  'finalising',
  'sealFailing',
  'enforceOrder',
  'pageCount',
  'createdAt',
  'updatedAt',
  'sentAt',
  'expiresAt',
  'completedAt',
] as const;

/** Reads the recipients of a whole page of documents in one query. */
export async function summarise(
  db: Db,
  documents: SummaryDocumentRow[],
  user: CallerUser,
  now: Date,
): Promise<DocumentSummary[]> {
  if (documents.length === 0) {
    return [];
  }
  const ids = documents.map(({ id }) => id);
  const everyone = await db
    .selectFrom('recipients')
    .select(['documentId', 'id', 'name', 'email', 'phone', 'role', 'order'])
    .select(['authType', 'accessCodeHash', 'colourIndex', 'state'])
    .select(['declineReason', 'completedAt', 'problem'])
    .where(eb => eb('documentId', '=', eb.fn.any(eb.val(ids))))
    .orderBy('position')
    .execute();

  return documents.map(document => {
    const recipients = everyone.filter(
      ({ documentId }) => documentId === document.id,
    );
    const stored = { document, recipients };
    return toSummary(stored, viewerOf(stored, user), now);
  });
}
