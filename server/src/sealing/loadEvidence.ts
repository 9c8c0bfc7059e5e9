import type { Field } from '@paraph/domain/schemas/documents';

import { loadEvents } from '../audit/loadEvents';
import { loadContent } from '../documents/loadContent';
import type { StoredDocument } from '../documents/storedDocument';
import { findReadyFile, type ReadyFile } from '../files/readyFile';
import type { Db } from '../platform/database/database';
import type { AuditEventRow } from '../platform/database/tables/documents';

/** Everything that a certificate attests. */
export interface Evidence extends StoredDocument {
  file: ReadyFile;
  fields: Field[];
  events: AuditEventRow[];
}

export async function loadEvidence(
  db: Db,
  stored: StoredDocument,
): Promise<Evidence> {
  const { document } = stored;
  const [file, { fields }, events] = await Promise.all([
    document.fileId && findReadyFile(db, document.fileId),
    loadContent(db, document),
    loadEvents(db, document.id),
  ]);
  if (!file) {
    throw new Error(`Document ${document.id} was sent without a file.`);
  }
  // Later events would tell of things that the rows in hand do not show.
  return {
    ...stored,
    file,
    fields,
    events: events.slice(0, document.eventCount),
  };
}
