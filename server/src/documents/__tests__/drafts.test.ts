import { randomUUID } from 'node:crypto';
import { beforeAll, describe, expect, it } from 'vitest';

import { type Account, bodyOf, signUp } from '../../../../dev/accounts';
import { useTestServer } from '../../__tests__/support/useTestServer';
import {
  aDraft,
  aField,
  aRecipient,
  readDocument,
  saveDraft,
  sendDocument,
} from './support/drafts';
import { signAs } from './support/signing';

const server = useTestServer();
let owner: Account;

beforeAll(async () => {
  owner = await signUp(server);
});

async function put(overrides = {}, id: string = randomUUID()) {
  return owner.put(`/documents/${id}`, await aDraft(owner, overrides));
}

describe('saving a draft', () => {
  it('answers with the draft and the pages of its file', async () => {
    const { body } = await put();

    expect(body).toMatchObject({
      status: 'draft',
      pageCount: 2,
      recipients: [{ state: 'pending', colourIndex: 0 }],
      fields: [{ type: 'signature', value: null }],
      events: [{ action: 'created', actor: 'Example Sender' }],
      conflictCopyId: null,
    });
  });

  it('takes unfinished work, whose file is not uploaded yet', async () => {
    const { body } = await put({
      title: '',
      fileId: null,
      recipients: [aRecipient({ email: 'tenant@' })],
    });

    expect(body).toMatchObject({
      pageCount: 0,
      pages: [],
      fields: [{ page: 1 }],
    });
  });

  it('tidies emails and phones as people type them', async () => {
    const typed = aRecipient({
      email: ' Tenant@Example.COM ',
      phone: '+1 (202) 555-0143',
    });

    const { body } = await put({ recipients: [typed] });

    expect(body.recipients).toMatchObject([
      { email: 'tenant@example.com', phone: '+12025550143' },
    ]);
  });

  it('never gives an access code back', async () => {
    const { body } = await put({
      recipients: [
        aRecipient({ authType: 'access_code', accessCode: 'open sesame' }),
      ],
    });

    expect(body.recipients[0].hasAccessCode).toBe(true);
    expect(JSON.stringify(body)).not.toContain('sesame');
  });

  it('keeps an access code that a later save leaves out', async () => {
    const tenant = aRecipient({
      authType: 'access_code',
      accessCode: 'open sesame',
    });
    const { id } = await saveDraft(owner, { recipients: [tenant] });

    const { body } = await put(
      { recipients: [{ ...tenant, accessCode: undefined }] },
      id,
    );

    expect(body.recipients[0].hasAccessCode).toBe(true);
  });

  it('keeps 2,000 fields exactly', async () => {
    const tenant = aRecipient();
    const fields = Array.from({ length: 2000 }, (_, index) =>
      aField(tenant, { y: index / 3000 }),
    );

    const { id } = await saveDraft(owner, { recipients: [tenant], fields });

    expect((await readDocument(owner, id)).fields).toMatchObject(fields);
  });

  it("drops a value that the sender put into a signer's field", async () => {
    const tenant = aRecipient();

    const { body } = await put({
      recipients: [tenant],
      fields: [aField(tenant, { type: 'text', value: 'I agree' })],
    });

    expect(body.fields[0].value).toBeNull();
  });

  it('leaves alone another document that uses the same recipient id', async () => {
    const tenant = aRecipient();
    const first = await saveDraft(owner, { recipients: [tenant] });

    await saveDraft(owner, {
      recipients: [{ ...tenant, name: 'Example Other' }],
    });

    expect((await readDocument(owner, first.id)).recipients).toEqual(
      first.recipients,
    );
  });

  it.each([
    ['off the page', { x: 0.9 }],
    ['past the last page', { page: 3 }],
    ['none of the recipients', { recipientId: randomUUID() }],
  ])('refuses a field with "%s"', async (words, changes) => {
    const { status, body } = await put({ fields: [aField(null, changes)] });

    expect(status).toBe(400);
    expect(body.message).toContain(words);
  });

  it('refuses two recipients with one id', async () => {
    const tenant = aRecipient();

    const { body } = await put({ recipients: [tenant, tenant] });

    expect(body.message).toBe('Two recipients have the same id.');
  });

  it("refuses another account's file", async () => {
    const { fileId } = await aDraft(await signUp(server));

    expect((await put({ fileId })).status).toBe(404);
  });

  it("cannot replace another account's draft", async () => {
    const { id } = await saveDraft(await signUp(server), { fileId: null });

    expect((await put({}, id)).status).toBe(404);
  });

  it('is a 409 once the document is sent', async () => {
    const { id } = await sendDocument(owner);

    expect(await put({}, id)).toMatchObject({
      status: 409,
      body: { code: 'wrong_status' },
    });
  });
});

describe('deleting', () => {
  it('removes a draft', async () => {
    const { id } = await saveDraft(owner);

    await bodyOf(owner.delete(`/documents/${id}`));

    expect((await owner.get(`/documents/${id}`)).status).toBe(404);
  });

  it('is not undone by a late save', async () => {
    const { id } = await saveDraft(owner);
    await owner.delete(`/documents/${id}`);

    expect(await put({}, id)).toMatchObject({
      status: 410,
      body: { code: 'document_deleted' },
    });
  });

  it('is a 409 once the document is sent', async () => {
    const { id } = await sendDocument(owner);

    expect((await owner.delete(`/documents/${id}`)).status).toBe(409);
  });
});

describe('a clone', () => {
  async function cloneSigned(tenant) {
    const { id } = await sendDocument(owner, {
      recipients: [tenant],
      expiresInDays: 9,
    });
    await signAs(server, tenant);
    return bodyOf(owner.post(`/documents/${id}/clone`));
  }

  it('is a draft with the same set-up and none of the history', async () => {
    const tenant = aRecipient();

    expect(await cloneSigned(tenant)).toMatchObject({
      status: 'draft',
      expiresInDays: 9,
      recipients: [{ email: tenant.email, state: 'pending' }],
      fields: [{ recipientId: tenant.id, value: null }],
      events: [{ action: 'created' }],
    });
  });

  it('opens with the same access code', async () => {
    const tenant = aRecipient({
      authType: 'access_code',
      accessCode: 'open sesame',
    });
    const clone = await cloneSigned(tenant);
    await owner.post(`/documents/${clone.id}/send`);

    const { session } = await signAs(server, tenant);

    expect(session.documentId).toBe(clone.id);
  });
});
