import { expect, it } from 'vitest';

import { bodyOf, signUp, uniqueEmail } from '../../../../dev/accounts';
import { refusal } from '../../__tests__/support/refusal';
import { useTestServer } from '../../__tests__/support/useTestServer';

// The tests play the proxy, so that they can come from several addresses.
const server = useTestServer({
  config: { rateLimitScale: 1, trustedProxies: ['127.0.0.1'] },
});

const from = ip => server.api.withHeaders({ 'x-forwarded-for': ip });
const logInFrom = (ip, { email, password }) =>
  from(ip).post('/auth/login', { email, password });

async function guessFrom(ip, { email }, times) {
  for (let guess = 0; guess < times; guess++) {
    await logInFrom(ip, { email, password: 'a guess' });
  }
}

it('stops a network after ten wrong passwords, and says for how long', async () => {
  const account = await signUp(server);
  await guessFrom('192.0.2.1', account, 10);

  const reply = await logInFrom('192.0.2.1', account);

  expect(reply).toMatchObject(refusal(429, 'too_many_requests'));
  expect(reply.headers.get('retry-after')).toBe(
    String(reply.body.retryAfterSeconds),
  );
});

it('lets that network try again after 15 minutes', async () => {
  const account = await signUp(server);
  await guessFrom('192.0.2.2', account, 11);

  server.clock.advance({ minutes: 15 });

  expect((await logInFrom('192.0.2.2', account)).status).toBe(200);
});

it("does not lock the owner out for a stranger's guesses", async () => {
  const account = await signUp(server);

  await guessFrom('192.0.2.3', account, 11);

  expect((await logInFrom('192.0.2.4', account)).status).toBe(200);
});

it('forgets wrong passwords after the right one', async () => {
  const account = await signUp(server);
  await guessFrom('192.0.2.5', account, 9);

  await logInFrom('192.0.2.5', account);

  expect((await logInFrom('192.0.2.5', account)).status).toBe(200);
});

it('counts the addresses of one IPv6 subscriber together', async () => {
  const account = await signUp(server);

  await guessFrom('2001:db8::1', account, 10);

  expect((await logInFrom('2001:db8::2', account)).status).toBe(429);
});

it('believes only the address that the proxy itself added', async () => {
  const account = await signUp(server);

  await guessFrom('192.0.2.6', account, 10);

  expect((await logInFrom('198.51.100.1, 192.0.2.6', account)).status).toBe(
    429,
  );
});

const askFrom = (ip, email) => from(ip).post('/auth/magic-link', { email });

async function getTenCodesFrom(ip, email) {
  for (let sent = 0; sent < 10; sent++) {
    await bodyOf(askFrom(ip, email));
    server.clock.advance({ minutes: 1 });
  }
}

it('sends an address at most 20 codes a day', async () => {
  const email = uniqueEmail();
  await getTenCodesFrom('192.0.2.7', email);
  await getTenCodesFrom('192.0.2.8', email);

  expect(await askFrom('192.0.2.9', email)).toMatchObject(
    refusal(429, 'too_many_requests'),
  );
});

it("does not let one stranger use up an address's codes", async () => {
  const email = uniqueEmail();
  await getTenCodesFrom('192.0.2.7', email);

  expect((await askFrom('192.0.2.7', email)).status).toBe(429);
  expect((await askFrom('192.0.2.8', email)).status).toBe(200);
});

it('sends one code for requests that come at the same moment', async () => {
  const email = uniqueEmail();

  const replies = await Promise.all(
    [1, 2, 3, 4].map(() => askFrom('192.0.2.7', email)),
  );

  expect(replies.map(({ status }) => status).sort()).toEqual([
    200, 429, 429, 429,
  ]);
});

it('gives no more codes for deleting the account and signing up again', async () => {
  const details = { email: uniqueEmail(), confirmed: false };
  for (let sent = 0; sent < 10; sent++) {
    const account = await signUp(server, details);
    await account.post('/me/delete', { password: account.password });
  }

  await expect(signUp(server, details)).rejects.toThrow('too_many_requests');
});
