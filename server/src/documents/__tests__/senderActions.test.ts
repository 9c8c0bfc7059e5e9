import { later } from '@paraph/domain/rules/time';
import { beforeAll, describe, expect, it } from 'vitest';

import { type Account, bodyOf, signUp } from '../../../../dev/accounts';
import { useTestServer } from '../../__tests__/support/useTestServer';
import {
  aRecipient,
  readDocument,
  saveDraft,
  sendDocument,
  untilCompleted,
} from './support/drafts';
import {
  invitationToken,
  readyToSign,
  signAs,
  tokenIn,
} from './support/signing';

const server = useTestServer();
let owner: Account;

beforeAll(async () => {
  owner = await signUp(server);
});

const inDays = days => later(server.clock.now(), { days }).toISOString();

async function countMails(recipients, subject) {
  await server.idle();
  return recipients.map(
    ({ email }) =>
      server.inbox.to(email).filter(mail => subject.test(mail.subject)).length,
  );
}

describe.each(['remind', 'revoke', 'extend', 'reassign'])('%s', action => {
  function perform(id, { id: recipientId, name, email }) {
    return owner.post(`/documents/${id}/${action}`, {
      recipientId,
      name,
      email,
      reason: 'Changed my mind',
      expiresAt: inDays(90),
    });
  }

  it('is a 409 on a draft', async () => {
    const { id, recipients } = await saveDraft(owner);

    expect((await perform(id, recipients[0])).status).toBe(409);
  });

  it('is a 409 once everyone has finished', async () => {
    const { id, recipients } = await sendDocument(owner);
    await signAs(server, recipients[0]);

    expect((await perform(id, recipients[0])).status).toBe(409);
  });
});

describe('a reminder', () => {
  it('goes only to those whose turn it is', async () => {
    const recipients = [1, 2, 3].map(order => aRecipient({ order }));
    const { id } = await sendDocument(owner, {
      recipients,
      enforceOrder: true,
    });
    await signAs(server, recipients[0]);

    await owner.post(`/documents/${id}/remind`);

    expect(await countMails(recipients, /^Reminder/)).toEqual([0, 1, 0]);
  });

  it('repeats the link of the invitation', async () => {
    const tenant = aRecipient();
    const { id } = await sendDocument(owner, { recipients: [tenant] });

    await owner.post(`/documents/${id}/remind`);

    const reminder = await server.inbox.next(tenant.email, /^Reminder/);
    expect(tokenIn(reminder)).toBe(await invitationToken(server, tenant));
  });

  it('can be sent once an hour', async () => {
    const { id } = await sendDocument(owner);
    const remindAfter = async minutes => {
      server.clock.advance({ minutes });
      return (await owner.post(`/documents/${id}/remind`)).status;
    };

    expect([
      await remindAfter(0),
      await remindAfter(55),
      await remindAfter(5),
    ]).toEqual([200, 429, 200]);
  });
});

describe('revoking', () => {
  const revoke = (id, reason = 'Wrong flat') =>
    owner.post(`/documents/${id}/revoke`, { reason });

  it('needs a reason', async () => {
    const { id } = await sendDocument(owner);

    expect((await revoke(id, '  ')).body.message).toBe('Give a reason.');
  });

  it('puts the reason into the history', async () => {
    const { id } = await sendDocument(owner);

    const { status, events } = await bodyOf(revoke(id));

    expect(status).toBe('revoked');
    expect(events.at(-1)).toMatchObject({
      action: 'revoked',
      detail: 'Wrong flat',
    });
  });

  it.each(['invitation', 'open', 'code'])(
    'makes /signing/%s say "Document revoked"',
    async route => {
      const { id, recipients } = await sendDocument(owner);
      const token = await invitationToken(server, recipients[0]);

      await revoke(id);

      expect(
        await server.api.post(`/signing/${route}`, { token }),
      ).toMatchObject({
        status: 410,
        body: { code: 'document_revoked', message: 'Document revoked' },
      });
    },
  );

  it('stops someone who is in the middle of signing', async () => {
    const { id, recipients } = await sendDocument(owner);
    const signer = await readyToSign(server, recipients[0]);
    const values = await signer.sampleValues();

    await revoke(id);

    expect(await signer.finish(values)).toMatchObject({
      status: 409,
      body: { message: 'Document revoked' },
    });
  });

  it('tells only those who had been invited', async () => {
    const recipients = [1, 2].map(order => aRecipient({ order }));
    const { id } = await sendDocument(owner, {
      recipients,
      enforceOrder: true,
    });

    await revoke(id);

    expect(await countMails(recipients, /revoked/)).toEqual([1, 0]);
  });
});

describe('extending', () => {
  const extend = (id, expiresAt) =>
    owner.post(`/documents/${id}/extend`, { expiresAt });

  it('moves the expiry and records it', async () => {
    const { id } = await sendDocument(owner);
    const expiresAt = inDays(90);

    const extended = await bodyOf(extend(id, expiresAt));

    expect(extended.expiresAt).toBe(expiresAt);
    expect(extended.events.at(-1).action).toBe('extended');
  });

  it.each([59, 181])('refuses to turn 60 days into %i', async days => {
    const { id } = await sendDocument(owner);

    expect((await extend(id, inDays(days))).body.code).toBe('invalid_expiry');
  });

  it('comes too late after expiry, even before the job has run', async () => {
    const { id } = await sendDocument(owner, { expiresInDays: 1 });
    server.clock.advance({ days: 1 });

    expect((await extend(id, inDays(5))).status).toBe(409);
  });
});

describe("deleting the sender's account", () => {
  const deleteAccount = sender =>
    bodyOf(sender.post('/me/delete', { password: sender.password }));

  it('revokes open requests', async () => {
    const sender = await signUp(server);
    const { id } = await sendDocument(sender, {
      recipients: [aRecipient({ email: owner.email })],
    });

    await deleteAccount(sender);

    expect((await readDocument(owner, id)).status).toBe('revoked');
  });

  it('removes drafts', async () => {
    const sender = await signUp(server);
    const { id } = await saveDraft(sender);

    await deleteAccount(sender);

    const rows = server.services.db
      .selectFrom('documents')
      .select('id')
      .where('id', '=', id);
    expect(await rows.execute()).toEqual([]);
  });

  it('leaves the other parties their completed copy', async () => {
    const sender = await signUp(server, { name: 'Example Leaver' });
    const { id, recipients } = await sendDocument(sender);
    const signer = await signAs(server, recipients[0]);
    await untilCompleted(sender, id);

    await deleteAccount(sender);

    expect((await readDocument(signer, id)).sender.name).toBe('Example Leaver');
    expect((await signer.get(`${signer.path}/file`)).status).toBe(200);
  });
});
