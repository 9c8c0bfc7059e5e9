import { MAX_API_KEYS } from '@paraph/domain/schemas/integrations';
import { randomUUID } from 'node:crypto';
import { expect, it } from 'vitest';

import { bodyOf, signUp } from '../../../../dev/accounts';
import { databaseText } from '../../__tests__/support/databaseText';
import { listen } from '../../__tests__/support/live';
import { refusal } from '../../__tests__/support/refusal';
import { useTestServer } from '../../__tests__/support/useTestServer';

const server = useTestServer();

async function accountWithKey() {
  const account = await signUp(server);
  const { id, key } = await bodyOf(account.post('/api-keys', { name: 'CRM' }));
  return { account, id, key, client: server.as(key) };
}

it('acts for the account that made it', async () => {
  const { account, client } = await accountWithKey();

  expect(await bodyOf(client.get('/me'))).toEqual(account.user);
});

it('is listed by its last four characters, with its last use', async () => {
  const { account, id, key, client } = await accountWithKey();
  await client.get('/usage');

  expect((await bodyOf(account.get('/api-keys'))).items).toEqual([
    {
      id,
      name: 'CRM',
      lastFour: key.slice(-4),
      createdAt: expect.any(String),
      lastUsedAt: expect.any(String),
    },
  ]);
});

it('cannot be read from the database or the log', async () => {
  const { key, client } = await accountWithKey();
  await client.get('/usage');

  expect((await databaseText(server)) + server.logLines.join('')).not.toContain(
    key,
  );
});

it('stops working once revoked', async () => {
  const { account, id, client } = await accountWithKey();

  await account.delete(`/api-keys/${id}`);

  expect((await client.get('/me')).status).toBe(401);
});

it('cannot be revoked by a stranger', async () => {
  const { id } = await accountWithKey();
  const stranger = await signUp(server);

  expect((await stranger.delete(`/api-keys/${id}`)).status).toBe(404);
});

it.each([
  ['POST', '/documents/:id/signing-token'],
  ['POST', '/documents/:id/sign'],
  ['GET', '/saved-signatures'],
  ['PATCH', '/me'],
  ['POST', '/me/password'],
  ['POST', '/me/delete'],
  ['POST', '/api-keys'],
  ['POST', '/webhooks'],
  ['POST', '/team/invites'],
])('is refused at %s %s', async (method, route) => {
  const { client } = await accountWithKey();

  expect(
    await client.request(method, route.replace(':id', randomUUID())),
  ).toMatchObject(refusal(403, 'wrong_login'));
});

it('opens no socket', async () => {
  const { key } = await accountWithKey();

  await expect(listen(server, key)).rejects.toThrow('unauthorized');
});

it('is not given to an unconfirmed account', async () => {
  const account = await signUp(server, { confirmed: false });

  expect(await account.post('/api-keys', { name: 'CRM' })).toMatchObject(
    refusal(403, 'email_unconfirmed'),
  );
});

it('keeps to the limit on keys under parallel requests', async () => {
  const account = await signUp(server);

  await Promise.all(
    Array.from({ length: MAX_API_KEYS + 3 }, () =>
      account.post('/api-keys', { name: 'CRM' }),
    ),
  );

  expect((await bodyOf(account.get('/api-keys'))).items).toHaveLength(
    MAX_API_KEYS,
  );
});
