import { describe, expect, it } from 'vitest';

import { bodyOf, signUp } from '../../../../dev/accounts';
import { listen } from '../../__tests__/support/live';
import { refusal } from '../../__tests__/support/refusal';
import { useTestServer } from '../../__tests__/support/useTestServer';

const server = useTestServer();

const refresh = ({ refreshToken }) =>
  server.api.post('/auth/refresh', { refreshToken });
const logOut = ({ refreshToken }) =>
  server.api.post('/auth/logout', { refreshToken });
const secondDevice = ({ email, password }) =>
  bodyOf(server.api.post('/auth/login', { email, password }));
const isSignedIn = async ({ accessToken }) =>
  (await server.as(accessToken).get('/me')).status === 200;

describe('an access token', () => {
  it('lapses after 15 minutes', async () => {
    const account = await signUp(server);

    server.clock.advance({ minutes: 15 });

    expect(await isSignedIn(account)).toBe(false);
  });

  it('is refused without its signature', async () => {
    const { accessToken } = await signUp(server);

    expect(
      await isSignedIn({ accessToken: accessToken.replace(/[^.]+$/, '') }),
    ).toBe(false);
  });
});

describe('a refresh token', () => {
  it('is exchanged for new tokens', async () => {
    const account = await signUp(server);
    server.clock.advance({ days: 89 });

    const next = await bodyOf(refresh(account));

    expect(next.refreshToken).not.toBe(account.refreshToken);
    expect(await isSignedIn(next)).toBe(true);
  });

  it('still works days after its reply was lost', async () => {
    const account = await signUp(server);
    await refresh(account);
    server.clock.advance({ days: 3 });

    const retried = await bodyOf(refresh(account));

    expect((await refresh(retried)).status).toBe(200);
  });

  it('gives parallel requests the same successor', async () => {
    const account = await signUp(server);

    const [one, other] = await Promise.all([
      bodyOf(refresh(account)),
      bodyOf(refresh(account)),
    ]);

    expect(one.refreshToken).toBe(other.refreshToken);
  });

  it('ends the sign-in if it comes back after its successor was used', async () => {
    const first = await signUp(server);
    const second = await bodyOf(refresh(first));
    const third = await bodyOf(refresh(second));

    expect((await refresh(first)).status).toBe(401);
    expect(await isSignedIn(third)).toBe(false);
  });

  it('ends the sign-in if two holders each exchange it and go on', async () => {
    const shared = await signUp(server);
    const owner = await bodyOf(refresh(shared));
    server.clock.advance({ minutes: 5 });
    const copy = await bodyOf(refresh(shared));

    expect((await refresh(owner)).status).toBe(401);
    expect(await isSignedIn(copy)).toBe(false);
  });

  it('harms no sign-in if it was altered', async () => {
    const account = await signUp(server);
    const refreshToken = account.refreshToken.replace('.1.', '.7.');

    expect((await refresh({ refreshToken })).status).toBe(401);
    expect(await isSignedIn(account)).toBe(true);
  });

  it('lapses after a year, however often it is used', async () => {
    const account = await signUp(server);
    for (let week = 1; week <= 52; week++) {
      server.clock.advance({ days: 7 });
      await bodyOf(account.get('/me'));
    }

    server.clock.advance({ days: 1 });

    expect((await refresh(account)).status).toBe(401);
  });

  it('lapses after 90 days without use', async () => {
    const account = await signUp(server);

    server.clock.advance({ days: 90 });

    expect((await refresh(account)).status).toBe(401);
  });
});

describe('signing out', () => {
  it('stops both tokens at once', async () => {
    const account = await signUp(server);

    await logOut(account);

    expect(await isSignedIn(account)).toBe(false);
    expect((await refresh(account)).status).toBe(401);
  });

  it('leaves other devices signed in', async () => {
    const account = await signUp(server);

    await logOut(await secondDevice(account));

    expect(await isSignedIn(account)).toBe(true);
  });

  it('drops the open socket', async () => {
    const account = await signUp(server);
    const live = await listen(server, account.accessToken);

    await logOut(account);

    expect(await live.disconnected()).toBe(true);
  });
});

describe('changing the password', () => {
  const change = (account, currentPassword = account.password) =>
    account.post('/me/password', {
      currentPassword,
      password: 'a new password',
    });

  it('takes the current password', async () => {
    const account = await signUp(server);

    expect(await change(account, 'a guess')).toMatchObject(
      refusal(403, 'wrong_password'),
    );
    expect(
      await account.post('/me/password', { password: 'a new password' }),
    ).toMatchObject(refusal(403, 'wrong_password'));
  });

  it('makes the new one work', async () => {
    const account = await signUp(server);

    await change(account);

    expect(
      await isSignedIn(
        await secondDevice({
          email: account.email,
          password: 'a new password',
        }),
      ),
    ).toBe(true);
  });

  it('signs out the other devices only', async () => {
    const account = await signUp(server);
    const other = await secondDevice(account);

    await change(account);

    expect(await isSignedIn(other)).toBe(false);
    expect(await isSignedIn(account)).toBe(true);
  });

  it('tells the owner by mail', async () => {
    const account = await signUp(server);

    await change(account);

    expect((await server.inbox.next(account.email)).subject).toBe(
      'Your Paraph password was changed',
    );
  });
});

it('clears the sign-ins that have lapsed, and keeps the others', async () => {
  await signUp(server);
  server.clock.advance({ days: 91 });
  const active = await signUp(server);

  await server.runRecurringJobs();

  const sessions = await server.services.db
    .selectFrom('sessions')
    .select('userId')
    .execute();
  expect(sessions).toEqual([{ userId: active.user.id }]);
});
