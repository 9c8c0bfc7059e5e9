import { earlier } from '@paraph/domain/rules/time';

import type { Services } from '../platform/services';
import { SESSION_IDLE_LIMIT } from './sessions';

/** Only tidies: each of these is already refused once it has lapsed. */
export async function clearDeadTokens({ db, clock }: Services): Promise<void> {
  const now = clock.now();
  await db
    .deleteFrom('sessions')
    .where('refreshedAt', '<', earlier(now, SESSION_IDLE_LIMIT))
    .execute();
  await db.deleteFrom('mailProofs').where('expiresAt', '<', now).execute();
  await db.deleteFrom('teamInvites').where('expiresAt', '<', now).execute();
  await db.deleteFrom('throttles').where('resetsAt', '<', now).execute();
}
