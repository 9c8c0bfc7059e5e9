import { type Account, bodyOf, signUp } from '../../../../dev/accounts';
import type { TestServer } from '../../__tests__/support/testServer';

/** Gives the admin of a new team. */
export async function createTeam(server: TestServer) {
  const admin = await signUp(server, { name: 'Example Admin' });
  await bodyOf(admin.post('/team', { name: 'Example Lettings' }));
  admin.user = await bodyOf(admin.get('/me'));
  return admin;
}

/** Gives the invitation's id. */
export async function invite(admin: Account, email: string, role = 'member') {
  const { team } = await bodyOf(admin.post('/team/invites', { email, role }));
  return team.invites.find(sent => sent.email === email).id;
}

export async function addMember(
  server: TestServer,
  admin: Account,
  role = 'member',
) {
  const member = await signUp(server, { name: 'Example Member' });
  const inviteId = await invite(admin, member.email, role);
  await bodyOf(member.post(`/team/invites/${inviteId}/accept`));
  member.user = await bodyOf(member.get('/me'));
  return member;
}
