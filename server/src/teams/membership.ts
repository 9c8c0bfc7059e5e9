import type { TeamRole } from '@paraph/domain/schemas/accounts';

import { lockUser, updateUser } from '../accounts/users';
import type { CallerUser } from '../platform/auth/caller';
import type { Db, Tx } from '../platform/database/database';
import { notFound, Refusal } from '../platform/refusal';
import { asTeamAdmin, type LockedTeam, lockOwnTeam } from './lockTeam';

export async function joinTeam(
  tx: Tx,
  userId: string,
  place: { teamId: string; role: TeamRole },
): Promise<void> {
  const user = await lockUser(tx, userId);
  if (user.teamId) {
    throw new Refusal(
      409,
      'already_in_team',
      'You are already in a team. Leave it first.',
    );
  }
  await updateUser(tx, userId, place);
}

export function changeRole(
  db: Db,
  admin: CallerUser,
  memberId: string,
  role: TeamRole,
): Promise<void> {
  return asTeamAdmin(db, admin, async (tx, team) => {
    assertMember(team, memberId);
    if (role === 'member') {
      await stepDown(tx, team, memberId);
    }
    await updateUser(tx, memberId, { role });
  });
}

export function removeMember(
  db: Db,
  admin: CallerUser,
  memberId: string,
): Promise<void> {
  return asTeamAdmin(db, admin, async (tx, team) => {
    assertMember(team, memberId);
    await endMembership(tx, team, memberId);
  });
}

export async function leaveTeam(tx: Tx, user: CallerUser): Promise<void> {
  await endMembership(tx, await lockOwnTeam(tx, user), user.id);
}

/** A team ends with its last member. */
async function endMembership(
  tx: Tx,
  team: LockedTeam,
  memberId: string,
): Promise<void> {
  await updateUser(tx, memberId, { teamId: null, role: 'member' });
  if (team.members.length === 1) {
    await tx.deleteFrom('teams').where('id', '=', team.id).execute();
  } else {
    await stepDown(tx, team, memberId);
  }
}

async function stepDown(
  tx: Tx,
  team: LockedTeam,
  memberId: string,
): Promise<void> {
  if (
    !team.members.some(({ id, role }) => id !== memberId && role === 'admin')
  ) {
    throw new Refusal(
      409,
      'last_admin',
      'You are the only admin of your team. Make another member an admin first.',
    );
  }
  // Otherwise a former admin could come back by an invitation of their own.
  await tx
    .deleteFrom('teamInvites')
    .where('inviterId', '=', memberId)
    .execute();
}

function assertMember(team: LockedTeam, memberId: string): void {
  if (!team.members.some(({ id }) => id === memberId)) {
    throw notFound('member');
  }
}
