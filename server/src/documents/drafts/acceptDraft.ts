import { describeField } from '@paraph/domain/rules/fieldValues';
import { settingsOf } from '@paraph/domain/rules/settingsOf';
import type { Draft } from '@paraph/domain/schemas/drafts';
import type { DraftField } from '@paraph/domain/schemas/fields';

import { findOwnReadyFile } from '../../files/readyFile';
import type { CallerUser } from '../../platform/auth/caller';
import type { Tx } from '../../platform/database/database';
import type { RecipientRow } from '../../platform/database/tables/documents';
import { Refusal } from '../../platform/refusal';
import type { Services } from '../../platform/services';
import { hashAccessCode } from '../../signing/accessCode';
import { type DraftContent, setUpOf } from './draftContent';

interface GivenDraft {
  owner: CallerUser;
  draft: Draft;
  storedRecipients: RecipientRow[];
}

async function countPages(
  tx: Tx,
  { owner, draft }: GivenDraft,
): Promise<number> {
  if (draft.fileId === null) {
    return 0;
  }
  const file = await findOwnReadyFile(tx, owner.id, draft.fileId);
  if (!file) {
    throw new Refusal(
      404,
      'file_not_found',
      "This draft's file could not be found, or is not ready yet.",
    );
  }
  return file.pages.length;
}

/** Not refused if it is gone: a draft made offline may outlive its template. */
async function ownTemplateId(
  tx: Tx,
  { owner, draft }: GivenDraft,
): Promise<string | null> {
  if (draft.templateId === null) {
    return null;
  }
  const template = await tx
    .selectFrom('templates')
    .select('id')
    .where('id', '=', draft.templateId)
    .where('ownerId', '=', owner.id)
    .executeTakeFirst();
  return template?.id ?? null;
}

function invalidField(field: DraftField, fault: string): Refusal {
  const message = `The ${describeField(field)} ${fault}`;
  return new Refusal(400, 'invalid_field', message, { fieldId: field.id });
}

function assertFieldsBelong(draft: Draft, pageCount: number): void {
  const recipientIds = new Set(draft.recipients.map(({ id }) => id));
  for (const field of draft.fields) {
    if (draft.fileId !== null && field.page > pageCount) {
      throw invalidField(
        field,
        `is past the last page, which is ${pageCount}.`,
      );
    }
    if (field.recipientId !== null && !recipientIds.has(field.recipientId)) {
      throw invalidField(field, 'belongs to none of the recipients.');
    }
  }
}

/** Checks a draft from a client, and turns it into what is stored. */
export async function acceptDraft(
  { keys }: Services,
  tx: Tx,
  given: GivenDraft,
): Promise<DraftContent> {
  const { owner, draft, storedRecipients } = given;
  const pageCount = await countPages(tx, given);
  assertFieldsBelong(draft, pageCount);
  const templateId = await ownTemplateId(tx, given);

  const storedHashes = new Map(
    storedRecipients.map(({ id, accessCodeHash }) => [id, accessCodeHash]),
  );
  return {
    settings: {
      ...settingsOf(draft),
      fileId: draft.fileId,
      pageCount,
      templateId,
    },
    recipients: draft.recipients.map((recipient, index) =>
      setUpOf({
        ...recipient,
        phone: recipient.phone || null,
        colourIndex: recipient.colourIndex ?? index,
        accessCodeHash: recipient.accessCode
          ? hashAccessCode(
              keys,
              owner.email,
              recipient.id,
              recipient.accessCode,
            )
          : (storedHashes.get(recipient.id) ?? null),
      }),
    ),
    // The sender cannot put words into a signer's field.
    fields: draft.fields.map(field =>
      field.recipientId === null ? field : { ...field, value: null },
    ),
  };
}
