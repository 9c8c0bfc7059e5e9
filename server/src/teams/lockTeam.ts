import type { TeamMember } from '@paraph/domain/schemas/teams';

import type { CallerUser } from '../platform/auth/caller';
import { type Db, inTransaction, type Tx } from '../platform/database/database';
import { notFound, Refusal } from '../platform/refusal';
import { listMembers } from './readTeamOverview';

export interface LockedTeam {
  id: string;
  me: TeamMember;
  members: TeamMember[];
}

/** Makes changes to a team take turns, so that no race leaves it without an admin. */
export async function lockOwnTeam(
  tx: Tx,
  user: CallerUser,
): Promise<LockedTeam> {
  const id = await lockTeam(tx, user.teamId);
  const members = await listMembers(tx, id);
  const me = members.find(member => member.id === user.id);
  if (!me) {
    throw notFound('team');
  }
  return { id, me, members };
}

export async function lockTeam(tx: Tx, teamId: string | null): Promise<string> {
  const { id } = await tx
    .selectFrom('teams')
    .select('id')
    .where('id', '=', teamId)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow(() => notFound('team'));
  return id;
}

/** Runs a change that only an admin of the team may make. */
export async function asTeamAdmin(
  db: Db,
  user: CallerUser,
  change: (tx: Tx, team: LockedTeam) => Promise<unknown>,
): Promise<void> {
  await inTransaction(db, async tx => {
    const team = await lockOwnTeam(tx, user);
    if (team.me.role !== 'admin') {
      throw new Refusal(403, 'not_admin', 'Only a team admin can do this.');
    }
    await change(tx, team);
  });
}
