import type { ProfileChange, User } from '@paraph/domain/schemas/accounts';

import type { AccountCaller } from '../platform/auth/caller';
import type { Services } from '../platform/services';
import { readUser, toUser, updateUser } from './users';

export async function changeProfile(
  { db }: Services,
  { user }: AccountCaller,
  change: ProfileChange,
): Promise<User> {
  const isEmpty = Object.keys(change).length === 0;
  return toUser(
    await (isEmpty ? readUser(db, user.id) : updateUser(db, user.id, change)),
  );
}
