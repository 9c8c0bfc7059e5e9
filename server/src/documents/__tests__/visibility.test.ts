import { beforeAll, describe, expect, it } from 'vitest';

import { type Account, signUp } from '../../../../dev/accounts';
import { useTestServer } from '../../__tests__/support/useTestServer';
import { addMember, createTeam } from '../../teams/__tests__/support';
import {
  aRecipient,
  readDocument,
  saveDraft,
  sendDocument,
} from './support/drafts';
import { appToken, openSigning, readyToSign } from './support/signing';

const server = useTestServer();
let admin: Account;
let owner: Account;
let reader: Account;

beforeAll(async () => {
  admin = await createTeam(server);
  owner = await addMember(server, admin);
  reader = await signUp(server);
});

const NOTHING = { detail: 404, page: 404, file: 404, audit: 404 };

async function reach(client, id) {
  const statusOf = async path =>
    (await client.get(`/documents/${id}${path}`)).status;
  return {
    detail: await statusOf(''),
    page: await statusOf('/pages/1/text'),
    file: await statusOf('/file'),
    audit: await statusOf('/audit'),
  };
}

async function sendToReader(overrides = {}) {
  const recipient = aRecipient({ email: reader.email, ...overrides });
  const { id } = await sendDocument(owner, { recipients: [recipient] });
  return { id, recipient };
}

const revoke = (client, id) =>
  client.post(`/documents/${id}/revoke`, { reason: 'Wrong flat' });

describe('a stranger', () => {
  it('finds nothing', async () => {
    const { id } = await sendDocument(owner);

    expect(await reach(reader, id)).toEqual(NOTHING);
  });

  it.each(['send', 'remind', 'clone', 'revoke'])(
    'is told the same when trying to %s',
    async action => {
      const { id } = await sendDocument(owner);

      const { status } = await reader.post(`/documents/${id}/${action}`, {
        reason: 'None',
      });

      expect(status).toBe(404);
    },
  );
});

describe("a recipient's account", () => {
  it('reads and downloads before signing, but waits for the trail', async () => {
    const { id } = await sendToReader();

    expect(await reach(reader, id)).toEqual({
      detail: 200,
      page: 200,
      file: 200,
      audit: 409,
    });
  });

  it('finds nothing of a draft', async () => {
    const { id } = await saveDraft(owner, {
      recipients: [aRecipient({ email: reader.email })],
    });

    expect(await reach(reader, id)).toEqual(NOTHING);
  });

  it('finds nothing before its turn', async () => {
    const recipients = [
      aRecipient(),
      aRecipient({ email: reader.email, order: 2 }),
    ];
    const { id } = await sendDocument(owner, {
      recipients,
      enforceOrder: true,
    });

    expect(await reach(reader, id)).toEqual(NOTHING);
  });

  it('finds nothing until its email is confirmed', async () => {
    const unconfirmed = await signUp(server, { confirmed: false });
    const { id } = await sendToReader({ email: unconfirmed.email });

    expect(await reach(unconfirmed, id)).toEqual(NOTHING);
  });

  it('gets no page, file or field without the code', async () => {
    const { id } = await sendToReader({ authType: 'email_otp' });

    expect(await reach(reader, id)).toMatchObject({ page: 403, file: 403 });
    expect(await readDocument(reader, id)).toMatchObject({
      pages: [],
      fields: [],
      fileId: null,
    });
  });

  it('gets them in a session that it opened with the code', async () => {
    const { id, recipient } = await sendToReader({
      authType: 'access_code',
      accessCode: 'open sesame',
    });

    const session = await openSigning(
      server,
      await appToken(reader, id, recipient),
      'open sesame',
    );

    expect(await reach(session, id)).toMatchObject({ page: 200, file: 200 });
  });

  it('keeps only the status and history of a revoked document', async () => {
    const { id } = await sendToReader();

    await revoke(owner, id);

    expect(await reach(reader, id)).toEqual({
      detail: 200,
      page: 409,
      file: 409,
      audit: 409,
    });
    expect((await readDocument(reader, id)).fields).toEqual([]);
  });

  it("cannot take the sender's actions", async () => {
    const { id } = await sendToReader();

    expect((await revoke(reader, id)).status).toBe(403);
  });
});

describe('a signing session', () => {
  it('reaches no other document, not even one with the same recipient', async () => {
    const recipients = [aRecipient()];
    await sendDocument(owner, { recipients });
    const signer = await readyToSign(server, recipients[0]);

    const other = await sendDocument(owner, { recipients });

    expect(await reach(signer, other.id)).toEqual(NOTHING);
  });

  it('ends with a revoke', async () => {
    const { id, recipients } = await sendDocument(owner);
    const signer = await readyToSign(server, recipients[0]);

    await revoke(owner, id);

    expect(await reach(signer, id)).toEqual({
      detail: 410,
      page: 409,
      file: 409,
      audit: 409,
    });
  });

  it("shows nobody else's phone, IP address or device", async () => {
    const [me, other] = ['+12025550143', '+12025550199'].map(phone =>
      aRecipient({ phone }),
    );
    const { id } = await sendDocument(owner, { recipients: [me, other] });
    await readyToSign(server, other);

    const { recipients, events } = await readDocument(
      await readyToSign(server, me),
      id,
    );

    const located = events.filter(({ ip, device }) => ip || device);
    expect(recipients.map(({ phone }) => phone)).toEqual([me.phone, null]);
    expect(located.map(({ actorEmail }) => actorEmail)).toEqual([
      me.email,
      me.email,
    ]);
  });
});

describe('a team admin', () => {
  it("reads a member's document, and downloads nothing", async () => {
    const { id } = await sendDocument(owner);

    expect(await reach(admin, id)).toEqual({
      detail: 200,
      page: 200,
      file: 403,
      audit: 403,
    });
  });

  it('reminds, and cannot revoke', async () => {
    const { id } = await sendDocument(owner);

    expect((await admin.post(`/documents/${id}/remind`)).status).toBe(200);
    expect((await revoke(admin, id)).status).toBe(403);
  });

  it('finds no draft', async () => {
    const { id } = await saveDraft(owner);

    expect(await reach(admin, id)).toEqual(NOTHING);
  });

  it('finds nothing after leaving the team', async () => {
    const leaver = await addMember(server, admin, 'admin');
    const { id } = await sendDocument(owner);

    await leaver.post('/team/leave');

    expect(await reach(leaver, id)).toEqual(NOTHING);
  });

  it('has documents that ordinary members do not find', async () => {
    const { id } = await sendDocument(admin);

    expect(await reach(owner, id)).toEqual(NOTHING);
  });
});
