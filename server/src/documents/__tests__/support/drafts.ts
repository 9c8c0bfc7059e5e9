import type { DocumentDetail } from '@paraph/domain/schemas/documents';
import type { DraftInput } from '@paraph/domain/schemas/drafts';
import { randomUUID } from 'node:crypto';

import { type Account, bodyOf, uniqueEmail } from '../../../../../dev/accounts';
import { makeContractPdf } from '../../../../../dev/samples/contractPdf';
import { uploadFile } from '../../../../../dev/uploads';
import { waitUntil } from '../../../../../dev/waitUntil';

export type RecipientInput = DraftInput['recipients'][number];
export type FieldInput = DraftInput['fields'][number];

/** A signer with no authentication, unless the overrides say otherwise. */
export function aRecipient(
  overrides: Partial<RecipientInput> = {},
): RecipientInput {
  return {
    id: randomUUID(),
    name: 'Example Tenant',
    email: uniqueEmail('tenant'),
    ...overrides,
  };
}

/** A required signature on page 1. With no recipient, it is the sender's. */
export function aField(
  recipient: { id: string } | null,
  overrides: Partial<FieldInput> = {},
): FieldInput {
  return {
    id: randomUUID(),
    recipientId: recipient?.id ?? null,
    type: 'signature',
    page: 1,
    x: 0.1,
    y: 0.8,
    w: 0.3,
    h: 0.06,
    ...overrides,
  };
}

/** Answers with the file's id once it is ready. */
export async function uploadPdf(owner: Account, bytes: Uint8Array) {
  const { id } = await uploadFile(owner, [{ name: 'lease.pdf', bytes }]);
  return id;
}

const leases = new WeakMap<Account, Promise<string>>();

/** Files can be shared, so each account uploads the two-page lease once. */
function leaseOf(owner: Account) {
  const lease =
    leases.get(owner) ?? makeContractPdf({}).then(pdf => uploadPdf(owner, pdf));
  leases.set(owner, lease);
  return lease;
}

/** The body of a save. Each signer gets a signature field, unless fields are given. */
export async function aDraft(
  owner: Account,
  overrides: Partial<DraftInput> = {},
): Promise<DraftInput> {
  const { recipients = [aRecipient()], fileId = await leaseOf(owner) } =
    overrides;
  const signers = recipients.filter(({ role }) => role !== 'reviewer');
  return {
    title: 'Lease',
    updatedAt: new Date().toISOString(),
    fields: signers.map((signer, index) =>
      aField(signer, { y: 0.8 - (index % 10) * 0.07 }),
    ),
    ...overrides,
    fileId,
    recipients,
  };
}

export async function saveDraft(
  owner: Account,
  overrides: Partial<DraftInput> = {},
) {
  const draft = await aDraft(owner, overrides);
  return bodyOf(owner.put<DocumentDetail>(`/documents/${randomUUID()}`, draft));
}

export async function sendDocument(
  owner: Account,
  overrides: Partial<DraftInput> = {},
) {
  const { id } = await saveDraft(owner, overrides);
  return bodyOf(owner.post<DocumentDetail>(`/documents/${id}/send`));
}

export function readDocument(reader: Pick<Account, 'get'>, id: string) {
  return bodyOf(reader.get<DocumentDetail>(`/documents/${id}`));
}

export async function actionsIn(reader: Pick<Account, 'get'>, id: string) {
  const { events } = await readDocument(reader, id);
  return events.map(({ action }) => action);
}

export async function statesIn(reader: Pick<Account, 'get'>, id: string) {
  const { recipients } = await readDocument(reader, id);
  return recipients.map(({ state }) => state);
}

export async function eventsIn(
  reader: Pick<Account, 'get'>,
  id: string,
  action: string,
) {
  const { events } = await readDocument(reader, id);
  return events.filter(event => event.action === action);
}

export function untilCompleted(owner: Account, id: string) {
  return waitUntil('the document to be completed', async () => {
    const document = await readDocument(owner, id);
    return document.status === 'completed' ? document : undefined;
  });
}
