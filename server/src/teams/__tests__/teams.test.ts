import { describe, expect, it } from 'vitest';

import { bodyOf, signUp } from '../../../../dev/accounts';
import { refusal } from '../../__tests__/support/refusal';
import { useTestServer } from '../../__tests__/support/useTestServer';
import { setPlan } from '../setPlan';
import { addMember, createTeam } from './support';

const server = useTestServer();

const teamOf = async account => (await bodyOf(account.get('/team'))).team;
const setRole = (by, member, role) =>
  by.patch(`/team/members/${member.user.id}`, { role });

async function teamOfTwo(role = 'member') {
  const admin = await createTeam(server);
  return { admin, member: await addMember(server, admin, role) };
}

describe('a team', () => {
  it('starts on the free plan, with its founder as admin', async () => {
    const admin = await createTeam(server);

    expect(await teamOf(admin)).toMatchObject({
      plan: 'free',
      members: [{ email: admin.email, role: 'admin' }],
    });
  });

  it('cannot be founded from an unconfirmed account', async () => {
    const account = await signUp(server, { confirmed: false });

    expect(await account.post('/team', { name: 'Example' })).toMatchObject(
      refusal(403, 'email_unconfirmed'),
    );
  });

  it('cannot be founded by a member of another', async () => {
    const admin = await createTeam(server);

    expect(await admin.post('/team', { name: 'Second' })).toMatchObject(
      refusal(409, 'already_in_team'),
    );
  });

  it('is renamed by an admin', async () => {
    const { admin, member } = await teamOfTwo();

    await admin.patch('/team', { name: 'Example Homes' });

    expect((await teamOf(member)).name).toBe('Example Homes');
  });

  it('ends when its last member leaves', async () => {
    const admin = await createTeam(server);

    await admin.post('/team/leave');

    const teams = await server.services.db
      .selectFrom('teams')
      .select('id')
      .execute();
    expect(teams).not.toContainEqual({ id: admin.user.teamId });
  });
});

describe('a member', () => {
  it.each([
    [
      'rename the team',
      ({ member }) => member.patch('/team', { name: 'Mine' }),
    ],
    [
      'invite',
      ({ member }) =>
        member.post('/team/invites', { email: 'new@example.com' }),
    ],
    ['promote themselves', ({ member }) => setRole(member, member, 'admin')],
    [
      'remove anyone',
      ({ admin, member }) => member.delete(`/team/members/${admin.user.id}`),
    ],
  ])('cannot %s', async (_what, attempt) => {
    expect(await attempt(await teamOfTwo())).toMatchObject(
      refusal(403, 'not_admin'),
    );
  });

  it('can leave', async () => {
    const { admin, member } = await teamOfTwo();

    await member.post('/team/leave');

    expect((await teamOf(admin)).members).toHaveLength(1);
  });

  it('is out at once when removed, with the token that they hold', async () => {
    const { admin, member } = await teamOfTwo('admin');

    await admin.delete(`/team/members/${member.user.id}`);

    expect(await bodyOf(member.get('/me'))).toMatchObject({
      teamId: null,
      role: 'member',
    });
  });

  it("is out of reach of another team's admin", async () => {
    const { member } = await teamOfTwo();
    const stranger = await createTeam(server);

    expect(await setRole(stranger, member, 'admin')).toMatchObject(
      refusal(404, 'not_found'),
    );
  });
});

describe('the last admin', () => {
  it('cannot leave members behind', async () => {
    const { admin } = await teamOfTwo();

    expect(await admin.post('/team/leave')).toMatchObject(
      refusal(409, 'last_admin'),
    );
  });

  it('cannot step down', async () => {
    const { admin } = await teamOfTwo();

    expect(await setRole(admin, admin, 'member')).toMatchObject(
      refusal(409, 'last_admin'),
    );
  });

  it('can leave after promoting a member', async () => {
    const { admin, member } = await teamOfTwo();
    await setRole(admin, member, 'admin');

    expect((await bodyOf(admin.post('/team/leave'))).team).toBeNull();
  });

  it('remains when two admins demote each other at once', async () => {
    const { admin, member } = await teamOfTwo('admin');

    await Promise.all([
      setRole(admin, member, 'member'),
      setRole(member, admin, 'member'),
    ]);

    const { members } = await teamOf(admin);
    expect(members.map(({ role }) => role).sort()).toEqual(['admin', 'member']);
  });
});

describe('the plan', () => {
  it('lifts the yearly limit of every member once it is paid', async () => {
    const { admin, member } = await teamOfTwo();

    await setPlan(server.services.db, admin.email, 'paid');

    expect((await bodyOf(member.get('/usage'))).limit).toBeNull();
  });

  it('changes for no team if the person named is in none', async () => {
    const { email } = await signUp(server);

    expect(await setPlan(server.services.db, email, 'paid')).toBeUndefined();
  });
});
