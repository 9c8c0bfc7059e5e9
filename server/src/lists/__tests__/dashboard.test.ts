import { isAllowed } from '@paraph/domain/rules/allowedActions';
import { beforeAll, describe, expect, it } from 'vitest';

import { type Account, bodyOf, signUp } from '../../../../dev/accounts';
import { useTestServer } from '../../__tests__/support/useTestServer';
import {
  aRecipient,
  saveDraft,
  sendDocument,
} from '../../documents/__tests__/support/drafts';
import { signAs } from '../../documents/__tests__/support/signing';
import { sealDocumentWith } from '../../sealing/__tests__/support/sealed';
import { listAll, titlesIn } from './support/lists';

const server = useTestServer();
const dashboardOf = (account: Account) => bodyOf(account.get('/dashboard'));

it('starts a new account with nothing', async () => {
  expect(await dashboardOf(await signUp(server))).toMatchObject({
    counts: {
      waiting_for_me: 0,
      waiting_for_others: 0,
      needs_attention: 0,
      completed: 0,
      drafts: 0,
    },
    hasDocuments: false,
    nextForMe: null,
    pinnedFilters: [],
    usage: { sentCount: 0, limit: 300 },
    unreadNotifications: 0,
  });
});

describe('with a document in every situation', () => {
  let me: Account;

  beforeAll(async () => {
    me = await signUp(server);
    const other = await signUp(server);
    const myself = aRecipient({ email: me.email });
    const unreachable = aRecipient();
    server.inbox.refuse(unreachable.email);

    await sendDocument(other, {
      title: 'I have signed',
      recipients: [myself, unreachable],
    });
    await signAs(server, myself);
    await sendDocument(other, {
      title: 'To sign soon',
      recipients: [myself],
      expiresInDays: 4,
    });
    await sendDocument(other, {
      title: 'Lapsed',
      recipients: [myself],
      expiresInDays: 1,
    });
    await sendDocument(me, {
      title: 'To host',
      recipients: [aRecipient({ role: 'in_person' })],
    });
    await sendDocument(me, { title: 'Sent' });
    await sendDocument(me, { title: 'Bounced', recipients: [unreachable] });
    await saveDraft(me, { title: 'Draft' });
    await sealDocumentWith(server, { title: 'Done' }, me);
    await server.idle();
    server.clock.advance({ days: 2 });
  });

  it.each([
    ['waiting_for_me', ['To host', 'To sign soon']],
    ['waiting_for_others', ['Bounced', 'I have signed', 'Sent']],
    ['needs_attention', ['Bounced', 'To sign soon']],
    ['completed', ['Done']],
    ['drafts', ['Draft']],
  ])('counts for %s exactly what its list holds', async (group, titles) => {
    expect((await titlesIn(me, { group })).sort()).toEqual(titles);
    expect((await dashboardOf(me)).counts[group]).toBe(titles.length);
  });

  it('waits for me where the rules let me sign or host', async () => {
    const now = server.clock.now();
    const mine = (await listAll(me)).filter(
      row => isAllowed('sign', row, now) || isAllowed('host', row, now),
    );

    expect(await listAll(me, { group: 'waiting_for_me' })).toEqual(mine);
  });

  it('needs attention where a row says why', async () => {
    const flagged = (await listAll(me)).filter(
      ({ attention }) => attention.length > 0,
    );

    expect(await listAll(me, { group: 'needs_attention' })).toEqual(flagged);
  });

  it('offers next what expires first', async () => {
    expect((await dashboardOf(me)).nextForMe.title).toBe('To sign soon');
  });

  it('lists a lapsed request as expired before the job has run', async () => {
    expect(await titlesIn(me, { statuses: 'expired' })).toEqual(['Lapsed']);
  });
});

describe('pinned filters', () => {
  const THIS_WEEK = {
    name: 'This week',
    query: { group: 'waiting_for_others', lastDays: 7 },
  };
  const pinsOf = async (account: Account) =>
    (await bodyOf(account.get('/pinned-filters'))).items;

  async function pinThisWeek() {
    const owner = await signUp(server);
    const { id } = await bodyOf(owner.post('/pinned-filters', THIS_WEEK));
    return { owner, path: `/pinned-filters/${id}` };
  }

  it('appear on the dashboard with their query', async () => {
    const { owner } = await pinThisWeek();

    expect((await dashboardOf(owner)).pinnedFilters).toMatchObject([THIS_WEEK]);
  });

  it('are not doubled by a repeated request', async () => {
    const { owner } = await pinThisWeek();

    await bodyOf(owner.post('/pinned-filters', THIS_WEEK));

    expect(await pinsOf(owner)).toHaveLength(1);
  });

  it('stop at six, also when asked for all at once', async () => {
    const owner = await signUp(server);

    const replies = await Promise.all(
      [...'abcdefghi'].map(name =>
        owner.post('/pinned-filters', { name, query: {} }),
      ),
    );

    expect(
      replies.filter(({ body }) => body.code === 'too_many_pins'),
    ).toHaveLength(3);
    expect(await pinsOf(owner)).toHaveLength(6);
  });

  it('can be renamed', async () => {
    const { owner, path } = await pinThisWeek();

    await owner.patch(path, { name: 'Chase' });

    expect(await pinsOf(owner)).toMatchObject([
      { ...THIS_WEEK, name: 'Chase' },
    ]);
  });

  it('can be removed', async () => {
    const { owner, path } = await pinThisWeek();

    await owner.delete(path);

    expect(await pinsOf(owner)).toEqual([]);
  });

  it('cannot be changed by anyone else', async () => {
    const { path } = await pinThisWeek();
    const other = await signUp(server);

    const replies = [
      await other.patch(path, { name: 'Mine' }),
      await other.delete(path),
    ];

    expect(replies.map(({ status }) => status)).toEqual([404, 404]);
  });
});
