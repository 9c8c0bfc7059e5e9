import { later } from '@paraph/domain/rules/time';
import { beforeEach, describe, expect, it } from 'vitest';

import { type Account, signUp } from '../../../../dev/accounts';
import { useTestServer } from '../../__tests__/support/useTestServer';
import { meetDeadlines } from '../meetDeadlines';
import {
  actionsIn,
  aRecipient,
  eventsIn,
  readDocument,
  sendDocument,
} from './support/drafts';
import { invitationToken, readyToSign } from './support/signing';

const server = useTestServer();
let owner: Account;

beforeEach(async () => {
  owner = await signUp(server);
});

async function pass(days) {
  server.clock.advance({ days });
  await meetDeadlines(server.services);
}

async function send(settings) {
  const tenant = aRecipient();
  const { id } = await sendDocument(owner, {
    recipients: [tenant],
    ...settings,
  });
  return { id, tenant };
}

const count = async (id, action) => (await eventsIn(owner, id, action)).length;

describe('expiry', () => {
  it('is the work of a recurring job', async () => {
    const { id } = await send({ expiresInDays: 1 });

    server.clock.advance({ days: 1 });
    await server.runRecurringJobs();

    expect((await readDocument(owner, id)).status).toBe('expired');
  });

  it('does not come early', async () => {
    const { id } = await send({ expiresInDays: 2 });

    await pass(1.99);

    expect((await readDocument(owner, id)).status).toBe('in_progress');
  });

  it('is recorded once when two servers run the job together', async () => {
    const { id } = await send({ expiresInDays: 1 });

    await Promise.all([pass(1), pass(0)]);

    expect(await count(id, 'expired')).toBe(1);
  });

  it('is told to the sender and the recipient', async () => {
    const { tenant } = await send({ expiresInDays: 1 });

    await pass(1);

    for (const { email } of [owner, tenant]) {
      expect((await server.inbox.next(email, /expired/)).subject).toBe(
        '"Lease" has expired',
      );
    }
  });

  it('refuses a Finish even before the job has run', async () => {
    const { tenant } = await send({ expiresInDays: 1 });
    server.clock.advance({ hours: 23 });
    const signer = await readyToSign(server, tenant);
    const values = await signer.sampleValues();

    server.clock.advance({ hours: 1 });

    expect(await signer.finish(values)).toMatchObject({
      status: 409,
      body: { message: 'Document expired' },
    });
  });

  it('is what the link gives as its reason', async () => {
    const { tenant } = await send({ expiresInDays: 1 });
    const token = await invitationToken(server, tenant);

    await pass(1);

    expect(
      (await server.api.post('/signing/invitation', { token })).body.code,
    ).toBe('document_expired');
  });

  it('leaves the sender Clone and the audit trail, but not the file', async () => {
    const { id } = await send({ expiresInDays: 1 });

    await pass(1);

    expect((await owner.post(`/documents/${id}/clone`)).status).toBe(200);
    expect((await owner.get(`/documents/${id}/audit`)).status).toBe(200);
    expect((await owner.get(`/documents/${id}/file`)).status).toBe(409);
  });

  it('needs attention from three days before', async () => {
    const { id } = await send({ expiresInDays: 4 });
    expect((await readDocument(owner, id)).attention).toEqual([]);

    await pass(1);

    expect((await readDocument(owner, id)).attention).toEqual(['expiring']);
  });
});

describe('the expiry alert', () => {
  const settings = { expiresInDays: 10, alertDaysBefore: 3 };

  it('goes out once, on its day', async () => {
    const { id } = await send(settings);
    const alertsAfter = async days => {
      await pass(days);
      return count(id, 'expiry_alerted');
    };

    expect([
      await alertsAfter(6),
      await alertsAfter(1),
      await alertsAfter(1),
    ]).toEqual([0, 1, 1]);
  });

  it('leads the recipient to sign, and the sender to the app', async () => {
    const { id, tenant } = await send(settings);

    await pass(7);

    expect(
      (await server.inbox.next(tenant.email, /expires soon/)).link,
    ).toContain('/sign/');
    expect(
      (await server.inbox.next(owner.email, /expires soon/)).link,
    ).toContain(`/open/documents/${id}`);
  });

  it('comes again before an extended expiry', async () => {
    const { id } = await send(settings);
    await pass(7);

    await owner.post(`/documents/${id}/extend`, {
      expiresAt: later(server.clock.now(), { days: 5 }),
    });
    await pass(2);

    expect(await count(id, 'expiry_alerted')).toBe(2);
  });
});

describe('automatic reminders', () => {
  it('repeat at their interval', async () => {
    const { id } = await send({ reminderEveryDays: 2, expiresInDays: 5 });
    const counts = [];

    for (let day = 1; day <= 4; day++) {
      await pass(1);
      counts.push(await count(id, 'reminded'));
    }

    expect(counts).toEqual([0, 1, 1, 2]);
  });

  it("do not use up the sender's own reminder", async () => {
    const { id } = await send({ reminderEveryDays: 1, expiresInDays: 2 });

    await pass(1);

    expect((await owner.post(`/documents/${id}/remind`)).status).toBe(200);
  });
});

describe('after downtime', () => {
  it('the reminders that were missed become one', async () => {
    const { id } = await send({ reminderEveryDays: 1, expiresInDays: 10 });

    await pass(5);
    await pass(0);

    expect(await count(id, 'reminded')).toBe(1);
  });

  it('a document past its expiry just expires', async () => {
    const { id } = await send({
      reminderEveryDays: 1,
      alertDaysBefore: 1,
      expiresInDays: 3,
    });

    await pass(5);
    await pass(0);

    expect(await actionsIn(owner, id)).toEqual([
      'created',
      'sent',
      'invited',
      'expired',
    ]);
  });
});
