import { nextStep } from '@paraph/domain/rules/signingOrder';
import type { DraftField } from '@paraph/domain/schemas/fields';

import type { LocalRecipient } from '../../reducers/drafts/types';
import { newRecipient } from '../../reducers/drafts/wireFormats';

/** Someone for the end of the list, in the first colour that nobody has. */
export function nextRecipient(
  recipients: LocalRecipient[],
  details: Partial<LocalRecipient> = {},
): LocalRecipient {
  const taken = new Set(recipients.map(recipient => recipient.colourIndex));
  let colourIndex = 0;
  while (taken.has(colourIndex)) {
    colourIndex += 1;
  }
  return newRecipient({ ...details, colourIndex, order: nextStep(recipients) });
}

export function withRecipient(
  recipients: LocalRecipient[],
  saved: LocalRecipient,
): LocalRecipient[] {
  return recipients.some(({ id }) => id === saved.id)
    ? recipients.map(other => (other.id === saved.id ? saved : other))
    : [...recipients, saved];
}

export function signersAmong(recipients: LocalRecipient[]): LocalRecipient[] {
  return recipients.filter(({ role }) => role !== 'reviewer');
}

/** The fields that nobody among `recipients` would fill in. */
export function orphanedFields(
  fields: DraftField[],
  recipients: LocalRecipient[],
): DraftField[] {
  const signerIds = new Set(signersAmong(recipients).map(({ id }) => id));
  return fields.filter(
    ({ recipientId }) => recipientId !== null && !signerIds.has(recipientId),
  );
}

/** Gives the orphaned fields to an heir, or without one deletes them. */
export function settleFields(
  fields: DraftField[],
  recipients: LocalRecipient[],
  heirId: string | null,
): DraftField[] {
  const orphans = new Set(orphanedFields(fields, recipients));
  return heirId === null
    ? fields.filter(field => !orphans.has(field))
    : fields.map(field =>
        orphans.has(field) ? { ...field, recipientId: heirId } : field,
      );
}
