import { expect, it } from 'vitest';

import { bodyOf, signUp } from '../../../../dev/accounts';
import { refusal } from '../../__tests__/support/refusal';
import { useTestServer } from '../../__tests__/support/useTestServer';
import { addMember, createTeam, invite } from './support';

const server = useTestServer();

async function invited(options = {}) {
  const admin = await createTeam(server);
  const guest = await signUp(server, options);
  const path = `/team/invites/${await invite(admin, guest.email)}`;
  return { admin, guest, path };
}

it('mails the invitation, with a link to the team screen', async () => {
  const { admin, guest } = await invited();

  expect(await server.inbox.next(guest.email, /invited/)).toMatchObject({
    subject: 'Example Admin invited you to Example Lettings on Paraph',
    replyTo: admin.email,
    link: `${server.url}/open/team`,
  });
});

it('shows the invitation to its addressee', async () => {
  const { guest } = await invited();

  expect(await bodyOf(guest.get('/team'))).toMatchObject({
    team: null,
    invites: [{ teamName: 'Example Lettings', invitedBy: 'Example Admin' }],
  });
});

it('hides the invitation until the address is confirmed', async () => {
  const { guest } = await invited({ confirmed: false });

  expect((await bodyOf(guest.get('/team'))).invites).toEqual([]);
});

it('does not let an unconfirmed account accept', async () => {
  const { guest, path } = await invited({ confirmed: false });

  expect(await guest.post(`${path}/accept`)).toMatchObject(
    refusal(403, 'email_unconfirmed'),
  );
});

it('gives the role of the latest invitation', async () => {
  const { admin, guest, path } = await invited();
  await invite(admin, guest.email, 'admin');

  await guest.post(`${path}/accept`);

  expect(await bodyOf(guest.get('/me'))).toMatchObject({
    teamId: admin.user.teamId,
    role: 'admin',
  });
});

it('lets nobody else accept or cancel', async () => {
  const { path } = await invited();
  const stranger = await createTeam(server);

  expect((await stranger.post(`${path}/accept`)).status).toBe(404);
  expect((await stranger.delete(path)).status).toBe(404);
});

it('cannot be accepted once cancelled', async () => {
  const { admin, guest, path } = await invited();

  await admin.delete(path);

  expect((await guest.post(`${path}/accept`)).status).toBe(404);
});

it('cannot be accepted after 14 days', async () => {
  const { guest, path } = await invited();

  server.clock.advance({ days: 14 });

  expect((await guest.post(`${path}/accept`)).status).toBe(404);
});

it('can be turned down', async () => {
  const { admin, guest, path } = await invited();

  await guest.delete(path);

  expect((await bodyOf(admin.get('/team'))).team.invites).toEqual([]);
});

it('stays open for someone who has to leave another team first', async () => {
  const { guest, path } = await invited();
  await guest.post('/team', { name: 'My own' });

  expect(await guest.post(`${path}/accept`)).toMatchObject(
    refusal(409, 'already_in_team'),
  );
  await guest.post('/team/leave');
  expect((await guest.post(`${path}/accept`)).status).toBe(200);
});

it('is void once the admin who sent it is removed', async () => {
  const { admin, guest, path } = await invited();
  const otherAdmin = await addMember(server, admin, 'admin');

  await otherAdmin.delete(`/team/members/${admin.user.id}`);

  expect((await guest.post(`${path}/accept`)).status).toBe(404);
});

it('is not listed for a plain member', async () => {
  const { admin } = await invited();
  const member = await addMember(server, admin);

  expect((await bodyOf(member.get('/team'))).team.invites).toEqual([]);
});

it('is refused for someone who is already a member, however it is typed', async () => {
  const admin = await createTeam(server);
  const email = ` ${admin.email.toUpperCase()} `;

  expect(await admin.post('/team/invites', { email })).toMatchObject(
    refusal(409, 'already_member'),
  );
});
