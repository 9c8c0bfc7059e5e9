import { documentFilterSchema } from '@paraph/domain/schemas/lists';

import { createAccount } from '../../../../e2e/app/support/accounts';
import {
  createDraft,
  openMailedLink,
  recipient,
  sendDocument,
} from '../../../../e2e/app/support/documents';
import { useServer } from '../../../../e2e/app/support/server';
import { findOnPhone } from '../findOnPhone';

const server = useServer();
const { timeZone } = new Intl.DateTimeFormat().resolvedOptions();
let user;

beforeAll(async () => {
  user = await createAccount(server);
  const agent = await createAccount(server, { name: 'Example Agent' });
  const tenant = recipient({ name: 'Exémple Locataire' });

  const old = await sendDocument(server, user, {
    title: 'Old',
    recipients: [tenant],
  });
  await (await openMailedLink(server, tenant)).sign();
  await server.idle();
  await server.sql('update documents set created_at = $1 where id = $2', [
    new Date(2026, 2, 10, 23, 30),
    old.id,
  ]);
  await sendDocument(server, user, { title: 'Urgent', expiresInDays: 2 });
  await sendDocument(server, user, {
    title: 'To host',
    recipients: [recipient({ role: 'in_person' })],
  });
  await sendDocument(server, agent, {
    title: 'To sign',
    recipients: [recipient({ email: user.email })],
  });
  await createDraft(server, user, { title: 'Unsent' });
});

async function askServer(filter) {
  const query = new URLSearchParams({ ...filter, timeZone });
  return (await user.get(`/documents?${query}`)).items;
}

const titlesOf = rows => rows.map(({ title }) => title);

it.each([
  { group: 'waiting_for_me' },
  { group: 'waiting_for_others' },
  { group: 'needs_attention' },
  { group: 'completed' },
  { group: 'drafts' },
  { statuses: ['draft', 'completed'] },
  { lastDays: 7 },
  { from: '2026-03-10', to: '2026-03-10' },
  { recipient: 'EXEMPLE' },
  { sender: 'agent' },
  { sort: 'created', direction: 'asc' },
  { sort: 'expiry', direction: 'asc' },
  { sort: 'expiry', direction: 'desc' },
])('finds what the server finds for %j', async filter => {
  const onPhone = await askServer({});

  const found = findOnPhone(
    onPhone,
    documentFilterSchema.parse(filter),
    new Date(),
  );

  expect(found).not.toEqual([]);
  expect(titlesOf(found)).toEqual(titlesOf(await askServer(filter)));
});
