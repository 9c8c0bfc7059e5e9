import { DISCLOSURE } from '@paraph/domain/rules/disclosure';
import type { UploadedFile } from '@paraph/domain/schemas/files';
import type { SigningSession } from '@paraph/domain/schemas/signing';
import { randomUUID } from 'node:crypto';

import {
  aDraft,
  aRecipient,
  type RecipientInput,
} from '../../server/src/documents/__tests__/support/drafts';
import { tokenIn } from '../../server/src/documents/__tests__/support/signing';
import type { Account } from '../accounts';
import { ApiClient, toForm } from '../apiClient';
import { makeContractPdf } from '../samples/contractPdf';
import type { Inbox } from '../standIns/inbox';
import { type Balancer, patiently } from './balancer';

const contract = toForm([
  { name: 'lease.pdf', bytes: await makeContractPdf({}) },
]);

interface Stage {
  balancer: Balancer;
  inbox: Inbox;
  owner: Account;
}

/** A document of which the servers have acknowledged every signature. */
export interface SignedDocument {
  id: string;
  title: string;
  owner: Account;
  /** Each has typed their name as their signature. */
  signers: RecipientInput[];
}

/** Uploads a contract, sends it to two signers in order, and has both sign. */
export async function playDocument(
  stage: Stage,
  number: number,
): Promise<SignedDocument> {
  const { balancer, owner } = stage;
  const id = randomUUID();
  const title = `Lease ${number}`;
  const signers = ['Tenant', 'Guarantor'].map((part, index) =>
    aRecipient({ name: `${part} ${number}`, order: index + 1 }),
  );
  const fileId = await upload(stage);
  const draft = await aDraft(owner, {
    title,
    fileId,
    recipients: signers,
    enforceOrder: true,
  });

  await balancer.ask(owner, `PUT /documents/${id}`, draft);
  await balancer.ask(owner, `POST /documents/${id}/send`);
  for (const signer of signers) {
    const values = draft.fields
      .filter(({ recipientId }) => recipientId === signer.id)
      .map(field => ({
        fieldId: field.id,
        value: { kind: 'typed', text: signer.name },
      }));
    await sign(stage, signer, values);
  }
  return { id, title, owner, signers };
}

async function upload({ balancer, owner }: Stage): Promise<string> {
  const { id } = await balancer.ask<UploadedFile>(
    owner,
    'POST /files',
    contract,
  );
  // Without its store a conversion fails, and the sender presses Retry.
  await patiently('a file to be ready', async () => {
    const file = await balancer.ask<UploadedFile>(
      owner,
      `POST /files/${id}/retry`,
    );
    return file.status === 'ready';
  });
  return id;
}

async function sign(
  { balancer, inbox, owner }: Stage,
  { email }: RecipientInput,
  values: object[],
): Promise<void> {
  const invitation = await patiently(
    `a mail to ${email}`,
    () => inbox.to(email)[0],
  );
  const { accessToken, documentId } = await balancer.ask<SigningSession>(
    new ApiClient(owner.url),
    'POST /signing/open',
    { token: tokenIn(invitation) },
  );

  const signer = new ApiClient(owner.url, accessToken);
  const { version } = DISCLOSURE;
  await balancer.ask(signer, `POST /documents/${documentId}/consent`, {
    version,
  });
  await balancer.ask(signer, `POST /documents/${documentId}/sign`, { values });
}
