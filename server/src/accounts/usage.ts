import { FREE_PLAN_YEARLY_SENDS } from '@paraph/domain/limits';
import type { Usage } from '@paraph/domain/schemas/accounts';

import type { CallerUser } from '../platform/auth/caller';
import type { Db, Tx } from '../platform/database/database';
import { Refusal } from '../platform/refusal';

type Sender = Pick<CallerUser, 'id' | 'teamId'>;

export async function readUsage(
  db: Db,
  user: Sender,
  now: Date,
): Promise<Usage> {
  const year = now.getUTCFullYear();
  const usage = await db
    .selectFrom('usage')
    .select('sentCount')
    .where('userId', '=', user.id)
    .where('year', '=', year)
    .executeTakeFirst();
  return {
    year,
    sentCount: usage?.sentCount ?? 0,
    limit: await yearlyLimit(db, user),
  };
}

/** Parallel sends wait on the usage row, and a refusal rolls its count back. */
export async function countSend(
  tx: Tx,
  user: Sender,
  now: Date,
): Promise<void> {
  const { sentCount } = await tx
    .insertInto('usage')
    .values({ userId: user.id, year: now.getUTCFullYear(), sentCount: 1 })
    .onConflict(conflict =>
      conflict
        .columns(['userId', 'year'])
        .doUpdateSet(row => ({ sentCount: row('usage.sentCount', '+', 1) })),
    )
    .returning('sentCount')
    .executeTakeFirstOrThrow();

  const limit = await yearlyLimit(tx, user);
  if (limit !== null && sentCount > limit) {
    throw new Refusal(402, 'quota_reached', 'Free plan limit reached');
  }
}

async function yearlyLimit(db: Db, { teamId }: Sender): Promise<number | null> {
  if (!teamId) {
    return FREE_PLAN_YEARLY_SENDS;
  }
  const team = await db
    .selectFrom('teams')
    .select('plan')
    .where('id', '=', teamId)
    .executeTakeFirst();
  return team?.plan === 'paid' ? null : FREE_PLAN_YEARLY_SENDS;
}
