import { beforeAll, expect, it } from 'vitest';

import { type Account, signUp, uniqueEmail } from '../../../../dev/accounts';
import { useTestServer } from '../../__tests__/support/useTestServer';
import { meetDeadlines } from '../meetDeadlines';
import {
  actionsIn,
  aRecipient,
  eventsIn,
  readDocument,
  saveDraft,
  sendDocument,
  untilCompleted,
} from './support/drafts';
import { race } from './support/race';
import { readyToSign } from './support/signing';
import { sentCountOf, setSentCount } from './support/usage';

// Every contender in a race holds a connection while it waits.
const server = useTestServer({ config: { databasePoolSize: 10 } });
let owner: Account;

beforeAll(async () => {
  // Mid-year, so that the yearly count does not start again in mid-test.
  server.clock.set('2027-06-01T12:00:00Z');
  owner = await signUp(server);
});

const statusesOf = replies => replies.map(({ status }) => status);

/** Opens and consents, and answers with the Finish that is left to press. */
async function finishOf(recipient) {
  const signer = await readyToSign(server, recipient);
  const values = await signer.sampleValues();
  return () => signer.finish(values);
}

async function oneStepFromDone() {
  const { id, recipients } = await sendDocument(owner);
  const finish = await finishOf(recipients[0]);
  const revoke = () =>
    owner.post(`/documents/${id}/revoke`, { reason: 'Too late' });
  return { id, recipient: recipients[0], finish, revoke };
}

async function oneHourFromExpiry() {
  const { id, recipients } = await sendDocument(owner, { expiresInDays: 1 });
  server.clock.advance({ hours: 23 });
  return { id, finish: await finishOf(recipients[0]) };
}

it('completes once, with every signature, when five people finish at once', async () => {
  const recipients = Array.from({ length: 5 }, () => aRecipient());
  const { id } = await sendDocument(owner, { recipients });
  const finishes = await Promise.all(recipients.map(finishOf));

  const replies = await race(server, id, finishes);

  const { fields } = await untilCompleted(owner, id);
  expect(statusesOf(replies)).toEqual([200, 200, 200, 200, 200]);
  expect(fields.filter(({ value }) => value)).toHaveLength(5);
  expect(await eventsIn(owner, id, 'completed')).toHaveLength(1);
});

it('invites the next step once when a whole step finishes at once', async () => {
  const recipients = [1, 1, 2].map(order => aRecipient({ order }));
  const { id } = await sendDocument(owner, { recipients, enforceOrder: true });

  await race(
    server,
    id,
    await Promise.all(recipients.slice(0, 2).map(finishOf)),
  );
  await server.idle();

  expect(server.inbox.to(recipients[2].email)).toHaveLength(1);
});

it('signs once on a double Finish', async () => {
  const { id, finish } = await oneStepFromDone();

  const replies = await race(server, id, [finish, finish]);

  expect(statusesOf(replies)).toEqual([200, 200]);
  expect(await eventsIn(owner, id, 'signed')).toHaveLength(1);
});

it('refuses a revoke that comes just behind the last Finish', async () => {
  const { id, finish, revoke } = await oneStepFromDone();

  const replies = await race(server, id, [finish, revoke]);

  expect(statusesOf(replies)).toEqual([200, 409]);
  await untilCompleted(owner, id);
});

it('refuses a Finish that comes just behind a revoke', async () => {
  const { id, finish, revoke } = await oneStepFromDone();

  const replies = await race(server, id, [revoke, finish]);

  expect(statusesOf(replies)).toEqual([200, 409]);
  expect(await readDocument(owner, id)).toMatchObject({
    status: 'revoked',
    fields: [{ value: null }],
  });
});

it('refuses a Finish that comes just behind a reassignment', async () => {
  const { id, recipient, finish } = await oneStepFromDone();
  const successor = {
    recipientId: recipient.id,
    name: 'Example Successor',
    email: uniqueEmail(),
    reason: 'Moved out',
  };

  const replies = await race(server, id, [
    () => owner.post(`/documents/${id}/reassign`, successor),
    finish,
  ]);

  expect(statusesOf(replies)).toEqual([200, 409]);
  expect(await actionsIn(owner, id)).not.toContain('signed');
});

it('does not expire a document that was finished while the job waited', async () => {
  const { id, finish } = await oneHourFromExpiry();
  const now = () => new Date(server.clock.now().getTime() + 3_600_000);
  const expireAnHourOn = () =>
    meetDeadlines({ ...server.services, clock: { now } });

  await race(server, id, [finish, expireAnHourOn]);

  await untilCompleted(owner, id);
  expect(await actionsIn(owner, id)).not.toContain('expired');
});

it('refuses a Finish that comes just behind expiry', async () => {
  const { id, finish } = await oneHourFromExpiry();
  server.clock.advance({ hours: 1 });

  const [, finished] = await race(server, id, [
    () => meetDeadlines(server.services),
    finish,
  ]);

  expect(finished.status).toBe(409);
  expect((await readDocument(owner, id)).status).toBe('expired');
});

it('sends and counts once on a double Send', async () => {
  const { id } = await saveDraft(owner);
  const before = await sentCountOf(owner);
  const send = () => owner.post(`/documents/${id}/send`);

  await race(server, id, [send, send]);

  expect(await actionsIn(owner, id)).toEqual(['created', 'sent', 'invited']);
  expect(await sentCountOf(owner)).toBe(before + 1);
});

it('sends to someone whose account is being deleted at that moment', async () => {
  const { user, email } = await signUp(server);
  const { id } = await saveDraft(owner, {
    recipients: [aRecipient({ email })],
  });

  const { status } = await server.services.db
    .transaction()
    .execute(async tx => {
      await tx.deleteFrom('users').where('id', '=', user.id).execute();
      return owner.post(`/documents/${id}/send`);
    });

  expect(status).toBe(200);
});

it('lets one of five parallel sends through at 299', async () => {
  const sender = await signUp(server);
  await setSentCount(server, sender, 299);
  const drafts = await Promise.all(
    Array.from({ length: 5 }, () => saveDraft(sender)),
  );

  const replies = await Promise.all(
    drafts.map(({ id }) => sender.post(`/documents/${id}/send`)),
  );

  expect(statusesOf(replies).sort()).toEqual([200, 402, 402, 402, 402]);
  expect(await sentCountOf(sender)).toBe(300);
});
