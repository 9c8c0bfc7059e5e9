import type { Db, Tx } from '../platform/database/database';
import type { DocumentRow } from '../platform/database/tables/documents';
import { notFound } from '../platform/refusal';
import type { Services } from '../platform/services';
import type { StoredDocument } from './storedDocument';

/** A document as it stands at one moment, which is what the rules judge. */
export interface DocumentSnapshot extends StoredDocument {
  now: Date;
}

async function withRecipients(
  db: Db,
  document: DocumentRow,
): Promise<StoredDocument> {
  const recipients = await db
    .selectFrom('recipients')
    .selectAll()
    .where('documentId', '=', document.id)
    .orderBy('position')
    .execute();
  return { document, recipients };
}

export async function loadDocument(
  db: Db,
  id: string,
): Promise<StoredDocument | null> {
  const document = await db
    .selectFrom('documents')
    .selectAll()
    .where('id', '=', id)
    .executeTakeFirst();
  return document ? withRecipients(db, document) : null;
}

/** Waits for any other change to the document, and holds off the next. */
export async function lockDocument(
  tx: Tx,
  id: string,
): Promise<StoredDocument | null> {
  const document = await tx
    .selectFrom('documents')
    .selectAll()
    .where('id', '=', id)
    .forUpdate()
    .executeTakeFirst();
  return document ? withRecipients(tx, document) : null;
}

export async function snapshotOf(
  { db, clock }: Services,
  id: string,
): Promise<DocumentSnapshot> {
  const stored = await loadDocument(db, id);
  if (!stored) {
    throw notFound('document');
  }
  return { ...stored, now: clock.now() };
}
