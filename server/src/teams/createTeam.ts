import { assertConfirmed, type CallerUser } from '../platform/auth/caller';
import { inTransaction } from '../platform/database/database';
import type { Services } from '../platform/services';
import { joinTeam } from './membership';

export async function createTeam(
  { db, clock }: Services,
  user: CallerUser,
  name: string,
): Promise<void> {
  assertConfirmed(user);
  await inTransaction(db, async tx => {
    const team = await tx
      .insertInto('teams')
      .values({ name, createdAt: clock.now() })
      .returning('id')
      .executeTakeFirstOrThrow();
    await joinTeam(tx, user.id, { teamId: team.id, role: 'admin' });
  });
}
