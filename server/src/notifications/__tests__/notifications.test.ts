import { beforeEach, describe, expect, it, onTestFinished } from 'vitest';

import { type Account, bodyOf, signUp } from '../../../../dev/accounts';
import { waitUntil } from '../../../../dev/waitUntil';
import { listen } from '../../__tests__/support/live';
import { useTestServer } from '../../__tests__/support/useTestServer';
import {
  aRecipient,
  saveDraft,
  sendDocument,
  untilCompleted,
} from '../../documents/__tests__/support/drafts';
import { readyToSign, signAs } from '../../documents/__tests__/support/signing';
import { addMember, createTeam } from '../../teams/__tests__/support';

const server = useTestServer();
let owner: Account;

beforeEach(async () => {
  owner = await signUp(server);
});

const listFor = (account, query = '') =>
  bodyOf(account.get(`/notifications${query}`));
const textsFor = async account =>
  (await listFor(account)).items.map(({ text }) => text);

async function accountInvitedTo(...titles) {
  const account = await signUp(server);
  for (const title of titles) {
    await sendDocument(owner, {
      title,
      recipients: [aRecipient({ email: account.email })],
    });
  }
  return account;
}

describe('the list', () => {
  it('tells the sender of each step, newest first', async () => {
    const recipients = [
      aRecipient({ name: 'Example Agent', role: 'reviewer' }),
      aRecipient(),
    ];
    const { id } = await sendDocument(owner, { recipients });

    await signAs(server, recipients[0]);
    await signAs(server, recipients[1]);
    await untilCompleted(owner, id);

    expect(await textsFor(owner)).toEqual([
      '"Lease" is completed',
      'Example Tenant viewed "Lease"',
      'Example Agent approved "Lease"',
      'Example Agent viewed "Lease"',
    ]);
  });

  it("tells a recipient's account of an invitation", async () => {
    expect(await textsFor(await accountInvitedTo('Lease'))).toEqual([
      'Example Sender asks you to sign "Lease"',
    ]);
  });

  it('comes in pages that miss and repeat nothing', async () => {
    const account = await accountInvitedTo('A', 'B', 'C');

    const first = await listFor(account, '?limit=2');
    const second = await listFor(
      account,
      `?limit=2&cursor=${first.nextCursor}`,
    );

    expect([...first.items, ...second.items]).toEqual(
      (await listFor(account)).items,
    );
    expect(second.nextCursor).toBeNull();
  });
});

describe('marking as read', () => {
  const readFlags = async account =>
    (await listFor(account)).items.map(({ read }) => read);

  it('works for one', async () => {
    const account = await accountInvitedTo('A', 'B');
    const { items } = await listFor(account);

    await account.post(`/notifications/${items[1].id}/read`);

    expect(await readFlags(account)).toEqual([false, true]);
  });

  it('works for all', async () => {
    const account = await accountInvitedTo('A', 'B');

    await account.post('/notifications/read-all');

    expect(await readFlags(account)).toEqual([true, true]);
  });

  it("does not reach another account's", async () => {
    const account = await accountInvitedTo('A');
    const { items } = await listFor(account);

    await owner.post('/notifications/read-all');
    const { status } = await owner.post(`/notifications/${items[0].id}/read`);

    expect([status, await readFlags(account)]).toEqual([404, [false]]);
  });
});

it.each([
  { email: true, app: false },
  { email: false, app: true },
])('tells of a decline as the preference %o asks', async declined => {
  await bodyOf(
    owner.patch('/me', {
      notificationPreferences: {
        ...owner.user.notificationPreferences,
        declined,
      },
    }),
  );
  const { recipients } = await sendDocument(owner);

  await (await readyToSign(server, recipients[0])).decline();
  await server.idle();

  const text = 'Example Tenant declined "Lease"';
  expect({
    email: server.inbox.to(owner.email).some(({ subject }) => subject === text),
    app: (await textsFor(owner)).includes(text),
  }).toEqual(declined);
});

describe('live events', () => {
  /** What an account's open app hears while a document is sent. */
  async function heardBy(account, sender, overrides = {}) {
    const { id } = await saveDraft(sender, overrides);
    const live = await listen(server, account.accessToken);
    onTestFinished(() => void live.close());

    await bodyOf(sender.post(`/documents/${id}/send`));

    // Events keep their order, so once this one is here nothing else is coming.
    const marker = await saveDraft(account, { fileId: null });
    await waitUntil('the marker', () =>
      live.unread.some(({ event }) => event.documentId === marker.id),
    );
    return live.unread
      .filter(({ event }) => event.documentId === id)
      .map(({ name }) => name);
  }

  it('reach the sender', async () => {
    expect(await heardBy(owner, owner)).toEqual(['document:updated']);
  });

  it('reach an invited recipient, with their notification', async () => {
    const account = await signUp(server);
    const recipients = [aRecipient({ email: account.email })];

    expect(await heardBy(account, owner, { recipients })).toEqual([
      'document:updated',
      'notification:new',
    ]);
  });

  it('do not reach a recipient before their turn', async () => {
    const account = await signUp(server);
    const recipients = [
      aRecipient(),
      aRecipient({ email: account.email, order: 2 }),
    ];

    expect(
      await heardBy(account, owner, { recipients, enforceOrder: true }),
    ).toEqual([]);
  });

  it('do not reach an account that has not confirmed its email', async () => {
    const account = await signUp(server, { confirmed: false });
    const recipients = [aRecipient({ email: account.email })];

    expect(await heardBy(account, owner, { recipients })).toEqual([]);
  });

  it("reach a team's admins, and not its other members", async () => {
    const admin = await createTeam(server);
    const member = await addMember(server, admin);

    expect(await heardBy(admin, member)).toEqual(['document:updated']);
    expect(await heardBy(member, admin)).toEqual([]);
  });
});
