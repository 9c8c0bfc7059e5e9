import { sql } from 'kysely';
import { Webhook } from 'standardwebhooks';
import { describe, expect, it, onTestFinished } from 'vitest';

import { bodyOf, signUp } from '../../../../dev/accounts';
import { databaseText } from '../../__tests__/support/databaseText';
import { startReceiver } from '../../__tests__/support/receiver';
import { refusal } from '../../__tests__/support/refusal';
import { useTestServer } from '../../__tests__/support/useTestServer';
import {
  aRecipient,
  sendDocument,
} from '../../documents/__tests__/support/drafts';
import { signAs } from '../../documents/__tests__/support/signing';

// Every name leads to the test's own receiver on loopback.
const server = useTestServer({
  config: { allowsPrivateWebhooks: true },
  surroundings: { resolveHost: async () => ['127.0.0.1'] },
});

async function subscribe(events?: string[]) {
  const owner = await signUp(server);
  const receiver = await startReceiver();
  const url = `http://receiver.invalid:${receiver.port}/paraph`;
  const { id, secret } = await bodyOf(owner.post('/webhooks', { url, events }));
  const path = `/webhooks/${id}`;
  // Its retries must not outlive the receiver.
  onTestFinished(async () => void (await owner.delete(path)));

  return {
    ...receiver,
    owner,
    url,
    path,
    secret,
    async send(draft = {}) {
      const document = await sendDocument(owner, draft);
      await server.idle();
      return document;
    },
    log: async () => (await bodyOf(owner.get(`${path}/deliveries`))).items,
    types: () => receiver.requests.map(({ body }) => JSON.parse(body).type),
  };
}

function refusePrivateAddresses() {
  const { config } = server.services;
  config.allowsPrivateWebhooks = false;
  onTestFinished(() => {
    config.allowsPrivateWebhooks = true;
  });
}

async function sendAndSign(hook) {
  const tenant = aRecipient();
  await hook.send({ recipients: [tenant] });
  await signAs(server, tenant);
  await server.idle();
}

describe('a delivery', () => {
  it('is verified by the Standard Webhooks library', async () => {
    const hook = await subscribe();

    const document = await hook.send({ title: 'Bail à Zürich' });

    const [{ body, headers }] = hook.requests;
    expect(new Webhook(hook.secret).verify(body, headers)).toEqual({
      type: 'document.sent',
      timestamp: document.sentAt,
      data: {
        documentId: document.id,
        title: 'Bail à Zürich',
        recipientId: null,
        actor: { name: hook.owner.user.name, email: hook.owner.email },
        detail: '',
      },
    });
  });

  it('is made for each step of a document', async () => {
    const hook = await subscribe();

    await sendAndSign(hook);

    expect(hook.types().sort()).toEqual([
      'document.completed',
      'document.sent',
      'document.signed',
      'document.viewed',
    ]);
  });

  it('is made only for the chosen events', async () => {
    const hook = await subscribe(['document.completed']);

    await sendAndSign(hook);

    expect(hook.types()).toEqual(['document.completed']);
  });

  it('is not made for a document that the account only receives', async () => {
    const hook = await subscribe();

    await sendDocument(await signUp(server), {
      recipients: [aRecipient({ email: hook.owner.email })],
    });

    expect(await hook.log()).toEqual([]);
  });

  it('is tried again under the same id until it is taken', async () => {
    const hook = await subscribe();
    hook.answer.status = 503;
    await hook.send();

    hook.answer.status = 204;
    await server.retryJobs();

    const [delivery] = await hook.log();
    expect(delivery).toMatchObject({
      status: 'delivered',
      attempts: hook.requests.length,
      error: null,
    });
    expect(
      new Set(hook.requests.map(({ headers }) => headers['webhook-id'])),
    ).toEqual(new Set([delivery.id]));
  });

  it('has failed once its retries run out', async () => {
    const hook = await subscribe();
    hook.answer.status = 500;
    await hook.send();

    await sql`update pgboss.job set retry_count = retry_limit - 1 where name = 'deliver-webhook'`.execute(
      server.services.db,
    );
    await server.retryJobs();

    expect(await hook.log()).toMatchObject([
      { status: 'failed', error: 'The receiver answered 500.' },
    ]);
  });

  it('is given up when the receiver says that it is gone', async () => {
    const hook = await subscribe();
    hook.answer.status = 410;

    await hook.send();

    expect(await hook.log()).toMatchObject([{ status: 'failed', attempts: 1 }]);
  });

  it('follows no redirect', async () => {
    const hook = await subscribe();
    Object.assign(hook.answer, {
      status: 307,
      headers: { location: '/elsewhere' },
    });

    await hook.send();

    expect(await hook.log()).toMatchObject([
      { status: 'pending', responseStatus: 307 },
    ]);
    expect(hook.requests.map(({ path }) => path)).not.toContain('/elsewhere');
  });

  it('checks the address again', async () => {
    const hook = await subscribe();
    refusePrivateAddresses();

    await hook.send();

    expect(hook.requests).toEqual([]);
    expect(await hook.log()).toMatchObject([
      { error: 'A webhook address must be on the public internet.' },
    ]);
  });
});

describe('a webhook', () => {
  it('is refused for a name that leads to loopback', async () => {
    const { owner, url } = await subscribe();
    refusePrivateAddresses();

    expect(await owner.post('/webhooks', { url })).toMatchObject(
      refusal(400, 'webhook_address_refused'),
    );
  });

  it('keeps its secret out of the list and the database', async () => {
    const { owner, url, secret } = await subscribe();

    const listed = String((await owner.get('/webhooks')).bytes);

    expect(listed).toContain(url);
    expect(listed + (await databaseText(server))).not.toContain(
      secret.replace('whsec_', ''),
    );
  });

  it('gets nothing once deleted', async () => {
    const hook = await subscribe();

    await hook.owner.delete(hook.path);
    await hook.send();

    expect(hook.requests).toEqual([]);
  });

  it("is out of a stranger's reach", async () => {
    const { path } = await subscribe();
    const stranger = await signUp(server);

    expect((await stranger.get(`${path}/deliveries`)).status).toBe(404);
    expect((await stranger.delete(path)).status).toBe(404);
  });

  it('pages its log from the newest delivery', async () => {
    const hook = await subscribe();
    const [older, newer] = [await hook.send(), await hook.send()];

    const first = await bodyOf(
      hook.owner.get(`${hook.path}/deliveries?limit=1`),
    );
    const second = await bodyOf(
      hook.owner.get(
        `${hook.path}/deliveries?limit=1&cursor=${first.nextCursor}`,
      ),
    );

    expect(first.items).toMatchObject([{ documentId: newer.id }]);
    expect(second).toMatchObject({
      items: [{ documentId: older.id }],
      nextCursor: null,
    });
  });

  it('keeps its log for 30 days', async () => {
    const hook = await subscribe();
    await hook.send();
    server.clock.advance({ days: 31 });
    onTestFinished(() => server.clock.set(new Date()));

    await server.runRecurringJobs();

    expect(await hook.log()).toEqual([]);
  });
});
