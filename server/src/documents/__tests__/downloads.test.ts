import { parse } from 'content-disposition';
import { beforeAll, describe, expect, it } from 'vitest';

import { type Account, signUp } from '../../../../dev/accounts';
import { useTestServer } from '../../__tests__/support/useTestServer';
import { verdictOn } from '../../sealing/__tests__/support/sealed';
import {
  aField,
  aRecipient,
  eventsIn,
  saveDraft,
  sendDocument,
  untilCompleted,
} from './support/drafts';
import { readyToSign, signAs } from './support/signing';

const server = useTestServer();
let owner: Account;

beforeAll(async () => {
  owner = await signUp(server);
});

describe.each(['file', 'audit'])('/%s', part => {
  it('gives both sides of a completed document a sealed PDF', async () => {
    const { id, recipients } = await sendDocument(owner);
    const signer = await signAs(server, recipients[0]);
    await untilCompleted(owner, id);

    for (const party of [owner, signer]) {
      const { bytes } = await party.get(`/documents/${id}/${part}`);
      expect(await verdictOn(server, bytes)).toBe('authentic');
    }
  });

  it('is recorded with who downloaded it', async () => {
    const { id } = await sendDocument(owner);

    await owner.get(`/documents/${id}/${part}`);

    expect(await eventsIn(owner, id, 'downloaded')).toMatchObject([
      { actorEmail: owner.email },
    ]);
  });

  it('is a 409 for a draft', async () => {
    const { id } = await saveDraft(owner);

    expect((await owner.get(`/documents/${id}/${part}`)).status).toBe(409);
  });
});

it("shows the sender's own text in a copy that is downloaded before signing", async () => {
  const tenant = aRecipient();
  const rent = aField(null, { type: 'text', value: 'Rent is 1987.65' });
  await sendDocument(owner, {
    recipients: [tenant],
    fields: [aField(tenant), rent],
  });
  const signer = await readyToSign(server, tenant);

  const { bytes } = await signer.get(`${signer.path}/file`);

  expect(
    await server.services.pdf.run('readPageText', { pdf: bytes, page: 1 }),
  ).toContain('Rent is 1987.65');
});

it.each([
  ['賃貸借契約 🏠', '賃貸借契約 🏠.pdf'],
  ['../Lease: "final"; 100%', 'Lease final ; 100%.pdf'],
  ['Bail à loyer\r\nSet-Cookie: a=b', 'Bail à loyer Set-Cookie a=b.pdf'],
])('makes a file name of the title %j', async (title, filename) => {
  const { id } = await sendDocument(owner, { title });

  const { headers } = await owner.get(`/documents/${id}/file`);

  expect(parse(headers.get('content-disposition')).parameters.filename).toBe(
    filename,
  );
});
