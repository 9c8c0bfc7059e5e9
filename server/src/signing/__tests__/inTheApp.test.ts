import { beforeAll, describe, expect, it } from 'vitest';

import { type Account, bodyOf, signUp } from '../../../../dev/accounts';
import { useTestServer } from '../../__tests__/support/useTestServer';
import {
  aRecipient,
  eventsIn,
  readDocument,
  sendDocument,
} from '../../documents/__tests__/support/drafts';
import {
  appToken,
  openSigning,
  readyToSign,
  signAs,
  tokenIn,
} from '../../documents/__tests__/support/signing';

const server = useTestServer();
const TYPED = { kind: 'typed', text: 'Example', font: 'caveat' };
let owner: Account;
let account: Account;

beforeAll(async () => {
  owner = await signUp(server);
  account = await signUp(server);
});

const aGuest = (overrides = {}) =>
  aRecipient({ name: 'Example Guest', role: 'in_person', ...overrides });

async function askForToken(asker, recipient, others = []) {
  const { id } = await sendDocument(owner, {
    recipients: [...others, recipient],
    enforceOrder: true,
  });
  return (
    await asker.post(`/documents/${id}/signing-token`, {
      recipientId: recipient.id,
    })
  ).status;
}

async function readyInApp(user, recipient) {
  const { id } = await sendDocument(owner, { recipients: [recipient] });
  const signer = await openSigning(server, await appToken(user, id, recipient));
  await signer.consent();
  return { id, signer };
}

async function finishWithSaved(signer, user) {
  const { id } = await bodyOf(
    user.post('/saved-signatures', { kind: 'signature', signature: TYPED }),
  );
  const [{ fieldId }] = await signer.sampleValues();
  return {
    savedId: id,
    ...(await signer.finish([{ fieldId, value: { kind: 'saved', id } }])),
  };
}

describe('a signing token', () => {
  it('is not given to the sender for someone else', async () => {
    expect(await askForToken(owner, aRecipient())).toBe(403);
  });

  it('is not given to the sender before their own turn', async () => {
    const me = aRecipient({ email: owner.email, order: 2 });

    expect(await askForToken(owner, me, [aRecipient()])).toBe(409);
  });

  it('is not given to an API key', async () => {
    const { key } = await bodyOf(owner.post('/api-keys', { name: 'Script' }));

    expect(
      await askForToken(server.as(key), aRecipient({ email: owner.email })),
    ).toBe(403);
  });

  it("does not spare the recipient's code", async () => {
    const me = aRecipient({ email: account.email, authType: 'email_otp' });
    const { id } = await sendDocument(owner, { recipients: [me] });

    const token = await appToken(account, id, me);

    expect((await server.api.post('/signing/open', { token })).body.code).toBe(
      'code_required',
    );
    expect((await server.as(token).get(`/documents/${id}/file`)).status).toBe(
      401,
    );
  });

  it('lapses after half an hour', async () => {
    const me = aRecipient({ email: account.email });
    const { id } = await sendDocument(owner, { recipients: [me] });
    const token = await appToken(account, id, me);

    server.clock.advance({ minutes: 31 });

    expect((await server.api.post('/signing/open', { token })).status).toBe(
      404,
    );
  });
});

it.each(['consent', 'sign', 'decline'])(
  "does not take an account's own token for /%s",
  async action => {
    const { id } = await sendDocument(owner, {
      recipients: [aRecipient({ email: owner.email })],
    });

    const { status } = await owner.post(`/documents/${id}/${action}`, {
      version: '',
      reason: 'None',
    });

    expect(status).toBe(403);
  },
);

it('tells a signature in the app from one by link in the trail', async () => {
  const [me, other] = [aRecipient({ email: account.email }), aRecipient()];
  const { id } = await sendDocument(owner, { recipients: [me, other] });
  const inApp = await openSigning(server, await appToken(account, id, me));
  await inApp.consent();

  await inApp.finish();
  await signAs(server, other);

  expect(await eventsIn(owner, id, 'signed')).toMatchObject([
    { detail: 'From their Paraph account' },
    { detail: 'By the link mailed to them' },
  ]);
});

describe('a saved signature', () => {
  it('stays in a signed document after it is deleted', async () => {
    const { id, signer } = await readyInApp(
      account,
      aRecipient({ email: account.email }),
    );
    const { savedId } = await finishWithSaved(signer, account);

    await bodyOf(account.delete(`/saved-signatures/${savedId}`));

    expect((await readDocument(owner, id)).fields[0].value).toEqual(TYPED);
  });

  it('is out of reach of a mailed link', async () => {
    const holder = await signUp(server);
    await sendDocument(owner, {
      recipients: [aRecipient({ email: holder.email })],
    });

    const { status } = await finishWithSaved(
      await readyToSign(server, holder),
      holder,
    );

    expect(status).toBe(400);
  });

  it('is out of reach of another account', async () => {
    const { signer } = await readyInApp(
      account,
      aRecipient({ email: account.email }),
    );

    expect((await finishWithSaved(signer, owner)).status).toBe(400);
  });

  it("is out of reach of a guest, even one with the host's email", async () => {
    const { signer } = await readyInApp(owner, aGuest({ email: owner.email }));

    expect((await finishWithSaved(signer, owner)).status).toBe(400);
  });
});

describe('a guest', () => {
  it('is named in the trail together with the host', async () => {
    const guest = aGuest();
    const { id, signer } = await readyInApp(owner, guest);

    await signer.finish();

    expect(await eventsIn(owner, id, 'hosted')).toMatchObject([
      { actor: 'Example Sender', detail: `For Example Guest (${guest.email})` },
    ]);
    expect(await eventsIn(owner, id, 'signed')).toMatchObject([
      {
        actor: 'Example Guest',
        detail: `In person, hosted by Example Sender (${owner.email})`,
      },
    ]);
  });

  it('has to consent before Finish', async () => {
    const guest = aGuest();
    const { id } = await sendDocument(owner, { recipients: [guest] });
    const signer = await openSigning(server, await appToken(owner, id, guest));

    expect((await signer.finish()).body.code).toBe('consent_required');
  });

  it('is mailed no signing link, only one to the sealed copy', async () => {
    const guest = aGuest();
    const { signer } = await readyInApp(owner, guest);

    await signer.finish();

    const firstMail = await server.inbox.next(guest.email);
    const copy = await openSigning(server, tokenIn(firstMail));
    expect(firstMail.subject).toBe('"Lease" is completed');
    expect((await copy.get(`${copy.path}/file`)).status).toBe(200);
  });

  it.each(['/me', '/documents', '/saved-signatures', '/notifications'])(
    "cannot read the host's %s",
    async path => {
      const { signer } = await readyInApp(owner, aGuest());

      expect((await signer.get(path)).status).toBe(403);
    },
  );

  it('cannot sign from an account of their own', async () => {
    expect(await askForToken(account, aGuest({ email: account.email }))).toBe(
      403,
    );
  });

  it('cannot be hosted before their turn', async () => {
    expect(await askForToken(owner, aGuest({ order: 2 }), [aGuest()])).toBe(
      409,
    );
  });

  it('has the host told when their turn comes', async () => {
    const tenant = aRecipient();
    await sendDocument(owner, {
      recipients: [tenant, aGuest({ order: 2 })],
      enforceOrder: true,
    });

    await signAs(server, tenant);

    const { subject } = await server.inbox.next(owner.email, /in person/);
    expect(subject).toBe(
      '"Lease" is ready for Example Guest to sign in person',
    );
  });
});

describe('once the sign-in has ended', () => {
  async function openThenSignOut() {
    const tenant = await signUp(server);
    const recipient = aRecipient({ email: tenant.email });
    const { id } = await sendDocument(owner, { recipients: [recipient] });
    const token = await appToken(tenant, id, recipient);
    const signer = await openSigning(server, token);
    await tenant.post('/auth/logout', { refreshToken: tenant.refreshToken });
    return { token, signer };
  }

  it('its signing token opens nothing', async () => {
    const { token } = await openThenSignOut();

    await expect(openSigning(server, token)).rejects.toThrow('link_invalid');
  });

  it('its signing session can do nothing', async () => {
    const { signer } = await openThenSignOut();

    expect((await signer.consent()).status).toBe(401);
  });
});
