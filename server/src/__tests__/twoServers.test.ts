import { sql } from 'kysely';
import { beforeAll, describe, expect, it, onTestFinished, vi } from 'vitest';

import { signUp } from '../../../dev/accounts';
import { waitUntil } from '../../../dev/waitUntil';
import { inTransaction } from '../platform/database/database';
import { withConnection } from '../platform/database/withConnection';
import { defineQueue } from '../platform/jobs/queue';
import { waitForIdleJobs } from './support/jobControl';
import { listen } from './support/live';
import { createSite, serveSite } from './support/testServer';

let site, one, other;

// Both start at once on an empty database, so they also race to migrate it.
beforeAll(async () => {
  site = await createSite();
  const options = { config: { rateLimitScale: 1 } };
  [one, other] = await Promise.all([
    serveSite(site, options),
    serveSite(site, options),
  ]);
  return async () => {
    await Promise.all([one.close(), other.close()]);
    await site.remove();
  };
});

const newAccount = () => signUp({ url: one.url, inbox: site.inbox });

async function listenOnOther(account) {
  const live = await listen(other, account.accessToken);
  onTestFinished(live.close);
  return live;
}

function announce(accounts, documentId, { rollBack = false } = {}) {
  return inTransaction(one.services.db, async tx => {
    const userIds = accounts.map(({ user }) => user.id);
    one.services.live.emit(tx, userIds, 'document:updated', { documentId });
    if (rollBack) {
      throw new Error('Rolled back');
    }
  });
}

describe('sign-ins', () => {
  it('made on one server hold on the other', async () => {
    const { accessToken, user } = await newAccount();

    expect((await other.as(accessToken).get('/me')).body).toEqual(user);
  });

  it("ended on one server drop the other's socket", async () => {
    const account = await newAccount();
    const live = await listenOnOther(account);

    await one.api.post('/auth/logout', { refreshToken: account.refreshToken });

    expect(await live.disconnected()).toBe(true);
  });

  it('share one count of wrong passwords', async () => {
    const { email, password } = await newAccount();
    for (let round = 0; round < 5; round++) {
      await one.api.post('/auth/login', { email, password: 'a guess' });
      await other.api.post('/auth/login', { email, password: 'a guess' });
    }

    expect(
      (await one.api.post('/auth/login', { email, password })).status,
    ).toBe(429);
  });
});

describe('a live event', () => {
  it('reaches a socket on the other server', async () => {
    const account = await newAccount();
    const live = await listenOnOther(account);

    await announce([account], 'lease');

    expect(await live.next('document:updated')).toEqual({
      documentId: 'lease',
    });
  });

  it('reaches nobody but those it names', async () => {
    const account = await newAccount();
    const live = await listenOnOther(account);

    await announce([await newAccount()], "another's");
    await announce([], "nobody's");
    await announce([account], 'mine');

    expect(await live.next('document:updated')).toEqual({ documentId: 'mine' });
  });

  it('never leaves if its transaction rolls back', async () => {
    const account = await newAccount();
    const live = await listenOnOther(account);

    await expect(
      announce([account], 'undone', { rollBack: true }),
    ).rejects.toThrow();
    await announce([account], 'kept');

    expect(await live.next('document:updated')).toEqual({ documentId: 'kept' });
  });
});

describe('a socket', () => {
  it('is refused without a good token', async () => {
    await expect(listen(other, 'not a token')).rejects.toThrow('unauthorized');
  });

  it('ends when its token lapses', async () => {
    const account = await newAccount();
    const { exp } = JSON.parse(
      Buffer.from(account.accessToken.split('.')[1], 'base64url').toString(),
    );
    // The clock stands still, so that the token lasts however long connecting takes.
    const now = vi
      .spyOn(site.clock, 'now')
      .mockReturnValue(new Date((exp - 1) * 1000));
    onTestFinished(() => now.mockRestore());

    const live = await listenOnOther(account);

    expect(await live.disconnected()).toBe(true);
  });
});

describe('jobs', () => {
  async function workOnBoth(name) {
    const queue = defineQueue(name);
    const done = [];
    for (const { services } of [one, other]) {
      await services.jobs.work(queue, async ({ number }) => done.push(number));
    }
    return { queue, done };
  }

  it('run once each, on either server', async () => {
    const { queue, done } = await workOnBoth('count');
    const numbers = Array.from({ length: 100 }, (_, number) => number);

    await one.services.jobs.addAll(
      one.services.db,
      queue,
      numbers.map(number => ({ number })),
    );
    await waitForIdleJobs(one.services);

    expect(done.sort((a, b) => a - b)).toEqual(numbers);
  });

  it('never run if their transaction rolls back', async () => {
    const { queue, done } = await workOnBoth('roll-back');

    const failed = inTransaction(one.services.db, async tx => {
      await one.services.jobs.add(tx, queue, { number: 1 });
      await sql`select 1 / 0`.execute(tx);
    });

    await expect(failed).rejects.toThrow('division by zero');
    await waitForIdleJobs(one.services);
    expect(done).toEqual([]);
  });
});

it('carries on after the database has dropped every connection', async () => {
  await withConnection(site.databaseUrl, connection =>
    connection.query(`
      select pg_terminate_backend(pid, 10000) from pg_stat_activity
      where datname = current_database() and usename = current_user and pid <> pg_backend_pid()
    `),
  );

  const account = await newAccount();
  const live = await listenOnOther(account);
  const heard = await waitUntil(
    'the servers to hear each other again',
    async () => {
      await announce([account], 'lease');
      return live.unread[0];
    },
  );

  expect(heard.event).toEqual({ documentId: 'lease' });
});

it('has the database end the transactions of a server that falls silent', async () => {
  const { rows } = await sql`show idle_in_transaction_session_timeout`.execute(
    one.services.db,
  );

  expect(rows).toEqual([{ idleInTransactionSessionTimeout: '2min' }]);
});
