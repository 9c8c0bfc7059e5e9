import type { TeamOverview } from '@paraph/domain/schemas/teams';

import { inTransaction } from '../platform/database/database';
import type { Services } from '../platform/services';

/** Tells the open apps of everyone who was or is in the team, or invited to it. */
export async function announceTeamChange(
  { db, live }: Services,
  beforeAndAfter: TeamOverview[],
): Promise<void> {
  const emails = beforeAndAfter
    .flatMap(({ team }) => (team ? [...team.members, ...team.invites] : []))
    .map(({ email }) => email);
  if (emails.length === 0) {
    return;
  }

  await inTransaction(db, async tx => {
    const users = await tx
      .selectFrom('users')
      .select('id')
      .where('email', 'in', emails)
      .where('emailConfirmedAt', 'is not', null)
      .execute();
    live.emit(
      tx,
      users.map(({ id }) => id),
      'team:updated',
      {},
    );
  });
}
