import type { RecentRecipient } from '@paraph/domain/schemas/lists';
import { sql } from 'kysely';

import type { CallerUser } from '../platform/auth/caller';
import type { Db } from '../platform/database/database';
import { hasSearchText, hasWords } from './filters';

const DOCUMENTS_TO_LOOK_AT = 200;
const MAX_PEOPLE = 20;

/** People whom the user has sent to, latest first, as they were last written. */
export function listRecentRecipients(
  db: Db,
  user: CallerUser,
  search: string,
): Promise<RecentRecipient[]> {
  const latestDocuments = db
    .selectFrom('documents')
    .select(['id', 'sentAt'])
    .where('ownerId', '=', user.id)
    .where('status', '<>', 'draft')
    .$if(search !== '', query =>
      query.where(hasSearchText(hasWords([sql`recipients`], search))),
    )
    .orderBy('updatedAt', 'desc')
    .limit(DOCUMENTS_TO_LOOK_AT);

  const people = db
    .selectFrom(latestDocuments.as('latest'))
    .innerJoin('recipients', 'recipients.documentId', 'latest.id')
    .distinctOn('email')
    .select(['name', 'email', 'phone', 'latest.sentAt'])
    .where('email', '<>', user.email)
    .where(eb =>
      eb.and(hasWords([sql`searchable(name || ' ' || email)`], search)),
    )
    .orderBy('email')
    .orderBy('latest.sentAt', 'desc');

  return db
    .selectFrom(people.as('people'))
    .select(['name', 'email', 'phone'])
    .orderBy('sentAt', 'desc')
    .orderBy('email')
    .limit(MAX_PEOPLE)
    .execute();
}
