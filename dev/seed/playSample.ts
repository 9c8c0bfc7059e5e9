import type { DocumentDetail } from '@paraph/domain/schemas/documents';
import type { DraftInput } from '@paraph/domain/schemas/drafts';
import type {
  Disclosure,
  SigningSession,
} from '@paraph/domain/schemas/signing';
import { randomUUID } from 'node:crypto';

import { type Account, bodyOf } from '../accounts';
import { ApiClient } from '../apiClient';
import type { Inbox } from '../standIns/inbox';
import type { MovableClock } from '../standIns/movableClock';
import { waitUntil } from '../waitUntil';
import type { Party, Sample } from './samples';
import { uploadContract } from './uploadContract';

// What the history names as the device.
const DEVICE = { 'user-agent': 'Example Phone' };

export interface Stage {
  url: string;
  inbox: Inbox;
  clock: MovableClock;
}

/** Takes a sample as far as its parties have got, by the routes that people use. */
export async function playSample(
  stage: Stage,
  sender: Account,
  sample: Sample,
): Promise<void> {
  const path = `/documents/${randomUUID()}`;
  const draft = await toDraft(stage, sender, sample);
  const phone = sender.withHeaders(DEVICE);
  await bodyOf(phone.put(path, draft));
  if (sample.isDraft) {
    return;
  }

  const document = await bodyOf(phone.post<DocumentDetail>(`${path}/send`));
  for (const party of sample.parties.filter(({ has }) => has)) {
    await playParty(stage, document, party);
  }
  await waitUntil(`${sample.title} to be sealed`, async () => {
    const { finalising } = await bodyOf(sender.get<DocumentDetail>(path));
    return !finalising;
  });
}

async function toDraft(
  { clock }: Stage,
  sender: Account,
  sample: Sample,
): Promise<DraftInput> {
  const { title, message, pages, expiresInDays, parties } = sample;
  const { fileId, fields } = await uploadContract(sender, {
    title,
    pages,
    parties: parties.map(({ part }) => part),
  });
  const recipients = parties.map(({ person }, index) => ({
    ...person,
    id: randomUUID(),
    order: index + 1,
  }));

  return {
    title,
    message,
    fileId,
    expiresInDays,
    enforceOrder: parties.length > 1,
    updatedAt: clock.now().toISOString(),
    recipients,
    fields: fields.map(field => ({
      ...field,
      recipientId: recipients[field.party - 1]?.id ?? null,
    })),
  };
}

async function playParty(
  { url, inbox, clock }: Stage,
  document: DocumentDetail,
  { person, has }: Party,
): Promise<void> {
  const { link } = await inbox.next(
    person.email,
    new RegExp(`to sign.*${document.title}`),
  );
  clock.advance({ minutes: 95 });

  const token = link.split('/').at(-1);
  const session = await bodyOf(
    new ApiClient(url)
      .withHeaders(DEVICE)
      .post<SigningSession>('/signing/open', { token }),
  );
  const signer = new ApiClient(url, session.accessToken, DEVICE);
  const path = `/documents/${document.id}`;

  if (has === 'declined') {
    await bodyOf(
      signer.post(`${path}/decline`, {
        reason: 'We cannot start before March.',
      }),
    );
  }
  if (has === 'signed') {
    const { version } = await bodyOf(
      signer.get<Disclosure>('/signing/disclosure'),
    );
    const values = document.fields
      .filter(
        field =>
          field.recipientId === session.recipientId &&
          field.type === 'signature',
      )
      .map(field => ({
        fieldId: field.id,
        value: { kind: 'typed', text: person.name },
      }));
    await bodyOf(signer.post(`${path}/consent`, { version }));
    await bodyOf(signer.post(`${path}/sign`, { values }));
  }
}
