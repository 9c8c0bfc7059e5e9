import { beforeAll, describe, expect, it } from 'vitest';

import { type Account, signUp, uniqueEmail } from '../../../../dev/accounts';
import { useTestServer } from '../../__tests__/support/useTestServer';
import {
  aRecipient,
  eventsIn,
  sendDocument,
  statesIn,
  untilCompleted,
} from './support/drafts';
import {
  invitationToken,
  openSigning,
  readyToSign,
  signAs,
} from './support/signing';

const server = useTestServer();
let owner: Account;

beforeAll(async () => {
  owner = await signUp(server);
});

async function reassign(id, recipient, overrides = {}) {
  const successor = {
    name: 'Example Successor',
    email: uniqueEmail('successor'),
    ...overrides,
  };
  const reply = await owner.post(`/documents/${id}/reassign`, {
    recipientId: recipient.id,
    reason: 'Moved out',
    ...successor,
  });
  return { ...reply, successor };
}

async function sendTo(overrides = {}) {
  const tenant = aRecipient(overrides);
  const { id } = await sendDocument(owner, { recipients: [tenant] });
  return { id, tenant };
}

async function sendToTwoInOrder() {
  const recipients = [1, 2].map(order => aRecipient({ order }));
  const { id } = await sendDocument(owner, { recipients, enforceOrder: true });
  return { id, first: recipients[0], second: recipients[1] };
}

describe('the new person', () => {
  it("signs the old person's fields", async () => {
    const { id, tenant } = await sendTo();
    const { successor } = await reassign(id, tenant);

    await signAs(server, successor);

    expect(await untilCompleted(owner, id)).toMatchObject({
      recipients: [successor],
      fields: [{ value: { kind: 'drawn' } }],
    });
  });

  it('has to consent for themselves', async () => {
    const { id, tenant } = await sendTo();
    await readyToSign(server, tenant);
    const { successor } = await reassign(id, tenant);

    const signer = await openSigning(
      server,
      await invitationToken(server, successor),
    );

    expect((await signer.finish()).body.code).toBe('consent_required');
  });

  it("does not see the old person's IP address", async () => {
    const { id, tenant } = await sendTo();
    await readyToSign(server, tenant);
    const { successor } = await reassign(id, tenant);

    const signer = await readyToSign(server, successor);

    expect(await eventsIn(signer, id, 'viewed')).toMatchObject([
      { ip: null },
      { ip: '127.0.0.1' },
    ]);
  });

  it('waits for their turn', async () => {
    const { id, second } = await sendToTwoInOrder();

    await reassign(id, second);

    expect(await statesIn(owner, id)).toEqual(['sent', 'pending']);
  });

  it('cannot be one of the other recipients', async () => {
    const { id, first, second } = await sendToTwoInOrder();

    const { body } = await reassign(id, second, {
      email: first.email.toUpperCase(),
    });

    expect(body.message).toContain('already has this email');
  });

  it.each([
    ['access code', { authType: 'access_code', accessCode: 'old code' }],
    ['phone number', { authType: 'sms_otp', phone: '+12025550143' }],
  ])("does not inherit the old person's %s", async (words, authentication) => {
    const { id, tenant } = await sendTo(authentication);

    const { status, body } = await reassign(id, tenant);

    expect(status).toBe(400);
    expect(body.message).toContain(words);
  });
});

describe('the old person', () => {
  it('finds that the link says why it is dead', async () => {
    const { id, tenant } = await sendTo();
    const token = await invitationToken(server, tenant);

    await reassign(id, tenant);

    expect((await server.api.post('/signing/open', { token })).body.code).toBe(
      'recipient_reassigned',
    );
  });

  it('cannot finish in a session that was already open', async () => {
    const { id, tenant } = await sendTo();
    const signer = await readyToSign(server, tenant);
    const values = await signer.sampleValues();

    await reassign(id, tenant);

    expect((await signer.finish(values)).body.code).toBe(
      'recipient_reassigned',
    );
  });

  it('no longer finds the document in the app', async () => {
    const account = await signUp(server);
    const { id, tenant } = await sendTo({ email: account.email });

    await reassign(id, tenant);

    expect((await account.get(`/documents/${id}`)).status).toBe(404);
  });

  it('is told the reason, and given no link', async () => {
    const { id, tenant } = await sendTo();

    await reassign(id, tenant);

    expect(await server.inbox.next(tenant.email, /reassigned/)).toMatchObject({
      text: expect.stringContaining('Moved out'),
      link: '',
    });
  });

  it('hears nothing if they had not been invited yet', async () => {
    const { id, second } = await sendToTwoInOrder();

    await reassign(id, second);
    await server.idle();

    expect(server.inbox.to(second.email)).toEqual([]);
  });

  it('stays once they have signed', async () => {
    const { id, first } = await sendToTwoInOrder();
    await signAs(server, first);

    expect((await reassign(id, first)).status).toBe(409);
  });
});

describe('reassigning to the same email', () => {
  it('corrects an access code', async () => {
    const { id, tenant } = await sendTo({
      authType: 'access_code',
      accessCode: 'old code',
    });
    await invitationToken(server, tenant);

    await reassign(id, tenant, { email: tenant.email, accessCode: 'new code' });

    const token = await invitationToken(server, tenant);
    const open = async code =>
      (await server.api.post('/signing/open', { token, code })).status;
    expect([await open('old code'), await open('new code')]).toEqual([
      403, 200,
    ]);
  });

  it('voids a code that went to the wrong phone', async () => {
    const { id, tenant } = await sendTo({
      authType: 'sms_otp',
      phone: '+12025550150',
    });
    await server.api.post('/signing/code', {
      token: await invitationToken(server, tenant),
    });
    const { code } = await server.sms.next('+12025550150');

    await reassign(id, tenant, {
      email: tenant.email,
      phone: '+1 202 555 0151',
    });

    const token = await invitationToken(server, tenant);
    expect(
      (await server.api.post('/signing/open', { token, code })).status,
    ).toBe(403);
  });
});

it('names both people and the reason in the history', async () => {
  const { id, tenant } = await sendTo();

  const { successor } = await reassign(id, tenant);

  expect(await eventsIn(owner, id, 'reassigned')).toMatchObject([
    {
      detail: `From Example Tenant (${tenant.email}) to Example Successor (${successor.email}). Reason: Moved out`,
    },
  ]);
});
