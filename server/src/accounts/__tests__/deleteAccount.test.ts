import { expect, it } from 'vitest';

import { bodyOf, signUp } from '../../../../dev/accounts';
import { databaseText } from '../../__tests__/support/databaseText';
import { refusal } from '../../__tests__/support/refusal';
import { useTestServer } from '../../__tests__/support/useTestServer';
import {
  aRecipient,
  saveDraft,
  sendDocument,
} from '../../documents/__tests__/support/drafts';
import { invitationToken } from '../../documents/__tests__/support/signing';
import { addMember, createTeam } from '../../teams/__tests__/support';

const server = useTestServer();

const deleteAccount = (account, password = account.password) =>
  account.post('/me/delete', { password });

it('takes the password', async () => {
  const account = await signUp(server);

  expect(await deleteAccount(account, 'a guess')).toMatchObject(
    refusal(403, 'wrong_password'),
  );
});

it('ends its sign-ins and API keys at once', async () => {
  const account = await signUp(server);
  const { key } = await bodyOf(account.post('/api-keys', { name: 'CRM' }));

  await deleteAccount(account);

  expect((await account.get('/me')).status).toBe(401);
  expect((await server.as(key).get('/me')).status).toBe(401);
});

it('leaves nothing in the database of someone who never sent', async () => {
  const name = 'Example Leaver';
  const account = await signUp(server, { name });
  await saveDraft(account);
  await bodyOf(
    account.post('/saved-signatures', {
      kind: 'signature',
      signature: { kind: 'typed', text: name },
    }),
  );

  await deleteAccount(account);

  expect(await databaseText(server)).not.toMatch(
    new RegExp(`${name}|${account.email}`),
  );
});

it("revokes the open requests of a team's only member", async () => {
  const admin = await createTeam(server);
  const tenant = aRecipient();
  await sendDocument(admin, { recipients: [tenant] });
  const token = await invitationToken(server, tenant);

  await bodyOf(deleteAccount(admin));

  expect(await server.api.post('/signing/open', { token })).toMatchObject(
    refusal(410, 'document_revoked'),
  );
});

it('is refused for the last admin of a team, who loses nothing', async () => {
  const admin = await createTeam(server);
  await addMember(server, admin);
  const draft = await saveDraft(admin);

  expect(await deleteAccount(admin)).toMatchObject(refusal(409, 'last_admin'));
  expect((await admin.get(`/documents/${draft.id}`)).status).toBe(200);
});
