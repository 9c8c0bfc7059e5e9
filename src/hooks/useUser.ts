import type { User } from '@paraph/domain/schemas/accounts';

import { useAppSelector } from '../reducers/hooks';
import { selectUser } from '../reducers/sessionSlice';

/** The account, for screens that exist only while someone is signed in. */
export function useUser(): User {
  const user = useAppSelector(selectUser);
  if (!user) {
    throw new Error('useUser was called while nobody is signed in.');
  }
  return user;
}
