import { beforeAll, describe, expect, it } from 'vitest';

import { type Account, bodyOf, signUp } from '../../../../dev/accounts';
import { useTestServer } from '../../__tests__/support/useTestServer';
import {
  aRecipient,
  saveDraft,
  sendDocument,
  untilCompleted,
} from '../../documents/__tests__/support/drafts';
import { finishDocument } from '../../sealing/__tests__/support/sealed';
import { listAll, titlesIn } from './support/lists';

const server = useTestServer();

function setCreatedAt(ids: string[], time: string) {
  const { db } = server.services;
  return db
    .updateTable('documents')
    .set({ createdAt: new Date(time) })
    .where('id', 'in', ids)
    .execute();
}

describe('my documents', () => {
  it('are those I own and those sent to me, each once', async () => {
    const [me, other] = [await signUp(server), await signUp(server)];
    const recipients = [aRecipient({ email: me.email })];
    await sendDocument(me, { title: 'To myself', recipients });
    await sendDocument(other, { title: 'To me', recipients });
    await sendDocument(other, { title: 'To somebody else' });

    expect(await titlesIn(me)).toEqual(['To me', 'To myself']);
  });

  it('leave out what I have not been invited to yet', async () => {
    const [me, other] = [await signUp(server), await signUp(server)];
    const recipients = [
      aRecipient(),
      aRecipient({ email: me.email, order: 2 }),
    ];
    await saveDraft(other, { recipients });
    await sendDocument(other, { recipients, enforceOrder: true });

    expect(await titlesIn(me)).toEqual([]);
  });

  it('leave out what was sent to an address that I have not confirmed', async () => {
    const me = await signUp(server, { confirmed: false });
    await sendDocument(await signUp(server), {
      recipients: [aRecipient({ email: me.email })],
    });

    expect(await titlesIn(me)).toEqual([]);
  });
});

describe('a list of three requests and a draft', () => {
  let owner: Account;

  beforeAll(async () => {
    owner = await signUp(server);
    const zoe = aRecipient({
      name: 'Zoë O’Łukasz',
      email: 'z.example@example.org',
    });
    const first = await sendDocument(owner, {
      title: 'Café lease',
      expiresInDays: 20,
    });
    await saveDraft(owner, { title: 'Οδός 100%' });
    await sendDocument(owner, {
      title: 'Straße',
      expiresInDays: 30,
      recipients: [zoe],
    });
    await sendDocument(await signUp(server, { name: 'Example Agent' }), {
      title: '賃貸契約',
      expiresInDays: 10,
      recipients: [aRecipient({ email: owner.email })],
    });
    await bodyOf(
      owner.post(`/documents/${first.id}/revoke`, { reason: 'Wrong flat' }),
    );
  });

  it.each([
    ['created', 'asc', ['Café lease', 'Οδός 100%', 'Straße', '賃貸契約']],
    ['created', 'desc', ['賃貸契約', 'Straße', 'Οδός 100%', 'Café lease']],
    ['updated', 'asc', ['Οδός 100%', 'Straße', '賃貸契約', 'Café lease']],
    ['updated', 'desc', ['Café lease', '賃貸契約', 'Straße', 'Οδός 100%']],
    ['expiry', 'asc', ['賃貸契約', 'Café lease', 'Straße', 'Οδός 100%']],
    ['expiry', 'desc', ['Straße', 'Café lease', '賃貸契約', 'Οδός 100%']],
  ])('sorts by %s, %s', async (sort, direction, titles) => {
    expect(await titlesIn(owner, { sort, direction })).toEqual(titles);
  });

  it.each([
    ['CAFE', ['Café lease']],
    ['lease café', ['Café lease']],
    ['ΟΔΟΣ', ['Οδός 100%']],
    ['%', ['Οδός 100%']],
    ['％', ['Οδός 100%']],
    ['_', []],
    ['\\', []],
    ['strasse', ['Straße']],
    ["zoe o'lukasz", ['Straße']],
    ['Z.Example@', ['Straße']],
    ['契約', ['賃貸契約']],
    ['agent', ['賃貸契約']],
    ['mortgage', []],
  ])('is searched for %s', async (search, titles) => {
    expect(await titlesIn(owner, { search })).toEqual(titles);
  });

  it.each([
    [{ statuses: 'revoked,draft' }, ['Café lease', 'Οδός 100%']],
    [{ recipient: 'zoe' }, ['Straße']],
    [{ recipient: 'agent' }, []],
    [{ sender: 'agent' }, ['賃貸契約']],
    [{ recipient: 'tenant', statuses: 'revoked' }, ['Café lease']],
  ])('is filtered by %o', async (filter, titles) => {
    expect(await titlesIn(owner, filter)).toEqual(titles);
  });

  it('gives each row its recipients', async () => {
    const [row] = await listAll(owner, { search: 'Straße' });

    expect(row.recipients).toMatchObject([
      { name: 'Zoë O’Łukasz', state: 'sent' },
    ]);
  });

  it('refuses a cursor that it did not give', async () => {
    const { status, body } = await owner.get('/documents?cursor=nonsense');

    expect([status, body.code]).toEqual([400, 'invalid_cursor']);
  });
});

it.each([
  ['a plain', {}],
  ['a filtered', { group: 'completed' }],
])('says in %s list what the document itself says', async (_kind, query) => {
  const { owner, id } = await finishDocument(server);
  const document = await untilCompleted(owner, id);

  const [row] = await listAll(owner, query);

  expect(document).toMatchObject(row);
});

it('still lists once a newer server has added a column', async () => {
  const owner = await signUp(server);
  await saveDraft(owner, { title: 'Lease' });
  await titlesIn(owner);

  await server.services.db.schema
    .alterTable('documents')
    .addColumn('addedLater', 'text')
    .execute();

  expect(await titlesIn(owner)).toEqual(['Lease']);
});

it('pages through documents of the same moment without repeating or missing one', async () => {
  const owner = await signUp(server);
  const drafts = await Promise.all(
    Array.from({ length: 5 }, () => saveDraft(owner)),
  );
  const ids = drafts.map(({ id }) => id);
  await setCreatedAt(ids, '2027-01-01T00:00:00Z');

  const listed = await listAll(owner, { sort: 'created', direction: 'asc' });

  expect(listed.map(({ id }) => id)).toEqual(ids.sort());
});

it("takes the days of a date range in the user's time zone", async () => {
  const owner = await signUp(server);
  await setCreatedAt([(await saveDraft(owner)).id], '2026-03-09T23:30:00Z');
  const day = { from: '2026-03-10', to: '2026-03-10' };

  expect(await titlesIn(owner, { ...day, timeZone: 'Europe/Paris' })).toEqual([
    'Lease',
  ]);
  expect(await titlesIn(owner, { ...day, timeZone: 'UTC' })).toEqual([]);
});

it('finds a document by the person it was reassigned to, and no longer by the first', async () => {
  const owner = await signUp(server);
  const { id, recipients } = await sendDocument(owner);
  const change = {
    name: 'Example Heir',
    email: 'heir@example.com',
    reason: 'Moved',
  };
  await bodyOf(
    owner.post(`/documents/${id}/reassign`, {
      ...change,
      recipientId: recipients[0].id,
    }),
  );

  expect(await titlesIn(owner, { search: 'heir' })).toEqual(['Lease']);
  expect(await titlesIn(owner, { search: 'tenant' })).toEqual([]);
});

describe('the team list', () => {
  let admin: Account;
  let member: Account;

  beforeAll(async () => {
    [admin, member] = [await signUp(server), await signUp(server)];
    await sendDocument(member, { title: 'Before joining' });
    await bodyOf(admin.post('/team', { name: 'Example Lettings' }));
    const { team } = await bodyOf(
      admin.post('/team/invites', { email: member.email }),
    );
    await bodyOf(member.post(`/team/invites/${team.invites[0].id}/accept`));
    await saveDraft(member, { title: 'Draft' });
    await sendDocument(member, { title: 'As a member' });
  });

  it('shows an admin what was sent during membership, and no drafts', async () => {
    expect(await titlesIn(admin, { scope: 'team' })).toEqual(['As a member']);
  });

  it("is no part of the admin's own documents", async () => {
    expect(await titlesIn(admin)).toEqual([]);
  });

  it('is closed to a member', async () => {
    expect((await member.get('/documents?scope=team')).status).toBe(404);
  });
});

describe('recent recipients', () => {
  let owner: Account;
  const namesFor = async (search: string) =>
    (await bodyOf(owner.get(`/recent-recipients?search=${search}`))).items.map(
      ({ name }: { name: string }) => name,
    );

  beforeAll(async () => {
    owner = await signUp(server);
    for (const [name, email] of [
      ['Zoe Misspelt', 'zoe@example.com'],
      ['Example Buyer', 'buyer@example.com'],
      ['Zoë Example', 'zoe@example.com'],
      ['Myself', owner.email],
    ]) {
      await sendDocument(owner, { recipients: [aRecipient({ name, email })] });
    }
    await saveDraft(owner);
  });

  it('are the others whom I sent to, latest first, as I last wrote them', async () => {
    expect(await namesFor('')).toEqual(['Zoë Example', 'Example Buyer']);
  });

  it('can be searched', async () => {
    expect(await namesFor('BUY')).toEqual(['Example Buyer']);
  });
});
