import type { Plan } from '@paraph/domain/schemas/teams';

import type { Db } from '../platform/database/database';

/** Sets the plan of a member's team. Gives the team's name, if there is a team. */
export async function setPlan(
  db: Db,
  memberEmail: string,
  plan: Plan,
): Promise<string | undefined> {
  const team = await db
    .updateTable('teams')
    .from('users')
    .set({ plan })
    .whereRef('teams.id', '=', 'users.teamId')
    .where('users.email', '=', memberEmail)
    .returning('teams.name')
    .executeTakeFirst();
  return team?.name;
}
