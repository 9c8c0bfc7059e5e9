import type { Account } from '../../../../../dev/accounts';
import type { TestServer } from '../../../__tests__/support/testServer';

/** For an account that has sent nothing this year. */
export async function setSentCount(
  server: TestServer,
  owner: Account,
  sentCount: number,
) {
  const year = server.clock.now().getUTCFullYear();
  await server.services.db
    .insertInto('usage')
    .values({ userId: owner.user.id, year, sentCount })
    .execute();
}

export async function sentCountOf(owner: Account) {
  return (await owner.get('/usage')).body.sentCount;
}
