import type { Services } from '../platform/services';
import { INVITE_VALID_DAYS } from './invites';

export async function sendInviteMail(
  { db, mailer, config }: Services,
  inviteId: string,
): Promise<void> {
  const invite = await db
    .selectFrom('teamInvites as invite')
    .innerJoin('teams', 'teams.id', 'invite.teamId')
    .innerJoin('users as inviter', 'inviter.id', 'invite.inviterId')
    .select([
      'invite.email as to',
      'invite.role',
      'teams.name as teamName',
      'inviter.name',
      'inviter.email',
    ])
    .where('invite.id', '=', inviteId)
    .executeTakeFirst();
  if (!invite) {
    return;
  }

  const { to, role, teamName, ...inviter } = invite;
  await mailer.send({
    to,
    onBehalfOf: inviter,
    subject: `${inviter.name} invited you to ${teamName} on Paraph`,
    heading: `Join ${teamName}`,
    paragraphs: [
      `${inviter.name} (${inviter.email}) invited you to their team on Paraph. Its admins will see the documents that you send while you are a member, but never your drafts.`,
      `To accept, sign in to the Paraph app as ${to} and open Team in Settings.`,
    ],
    details: [
      { label: 'Your role', value: role === 'admin' ? 'Admin' : 'Member' },
    ],
    action: {
      label: 'See the invitation',
      url: `${config.publicUrl}/open/team`,
    },
    footnote: `The invitation is open for ${INVITE_VALID_DAYS} days. If you do not want to join, you can ignore it.`,
  });
}
