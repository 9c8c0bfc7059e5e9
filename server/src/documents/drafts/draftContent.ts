import { settingsOf } from '@paraph/domain/rules/settingsOf';
import type { RequestSettings } from '@paraph/domain/schemas/drafts';
import type { DraftField } from '@paraph/domain/schemas/fields';

import type { Tx } from '../../platform/database/database';
import type {
  DocumentRow,
  RecipientRow,
} from '../../platform/database/tables/documents';
import type { StoredDocument } from '../storedDocument';

/** All that a sender sets up, apart from what has happened to it since. */
export interface DraftContent {
  settings: RequestSettings &
    Pick<DocumentRow, 'fileId' | 'pageCount' | 'templateId'>;
  recipients: RecipientSetUp[];
  fields: DraftField[];
}

type RecipientSetUp = Pick<
  RecipientRow,
  | 'id'
  | 'name'
  | 'email'
  | 'phone'
  | 'role'
  | 'order'
  | 'colourIndex'
  | 'authType'
  | 'accessCodeHash'
>;

export function setUpOf(recipient: RecipientSetUp): RecipientSetUp {
  return {
    id: recipient.id,
    name: recipient.name,
    email: recipient.email,
    phone: recipient.phone,
    role: recipient.role,
    order: recipient.order,
    colourIndex: recipient.colourIndex,
    authType: recipient.authType,
    accessCodeHash: recipient.accessCodeHash,
  };
}

export async function readDraftContent(
  tx: Tx,
  { document, recipients }: StoredDocument,
): Promise<DraftContent> {
  const { fields } = await tx
    .selectFrom('documentFields')
    .select('fields')
    .where('documentId', '=', document.id)
    .executeTakeFirstOrThrow();
  const { fileId, pageCount, templateId } = document;
  return {
    settings: { ...settingsOf(document), fileId, pageCount, templateId },
    recipients: recipients.map(setUpOf),
    fields,
  };
}

/** Replaces a draft's fields and recipients, and answers with the new rows. */
export async function writeDraftContent(
  tx: Tx,
  documentId: string,
  content: DraftContent,
): Promise<RecipientRow[]> {
  await tx
    .insertInto('documentFields')
    .values({ documentId, fields: JSON.stringify(content.fields) })
    .onConflict(conflict =>
      conflict.column('documentId').doUpdateSet(eb => ({
        fields: eb.ref('excluded.fields').$castTo<string>(),
      })),
    )
    .execute();

  await tx
    .deleteFrom('recipients')
    .where('documentId', '=', documentId)
    .execute();
  if (content.recipients.length === 0) {
    return [];
  }
  return tx
    .insertInto('recipients')
    .values(
      content.recipients.map((recipient, position) => ({
        ...recipient,
        documentId,
        position,
        state: 'pending',
        linkVersion: 1,
        wrongAccessCodes: 0,
      })),
    )
    .returningAll()
    .execute();
}
