import type {
  NotificationPreferences,
  User,
} from '@paraph/domain/schemas/accounts';

import { notSignedIn } from '../platform/auth/caller';
import type { Db, Tx } from '../platform/database/database';
import type { UserRow } from '../platform/database/tables/accounts';

// A mail for every view would bury the ones that matter.
const DEFAULT_PREFERENCES: NotificationPreferences = {
  viewed: { email: false, app: true },
  signed: { email: true, app: true },
  completed: { email: true, app: true },
  declined: { email: true, app: true },
  expiry: { email: true, app: true },
};

type NewUser = Pick<UserRow, 'name' | 'email' | 'passwordHash' | 'createdAt'>;

/** Undefined if the email already has an account. */
export function insertUser(
  db: Db,
  user: NewUser,
): Promise<UserRow | undefined> {
  return db
    .insertInto('users')
    .values({
      ...user,
      notificationPreferences: JSON.stringify(DEFAULT_PREFERENCES),
    })
    .onConflict(conflict => conflict.column('email').doNothing())
    .returningAll()
    .executeTakeFirst();
}

export function findUserByEmail(
  db: Db,
  email: string,
): Promise<UserRow | undefined> {
  return db
    .selectFrom('users')
    .selectAll()
    .where('email', '=', email)
    .executeTakeFirst();
}

export function readUser(db: Db, id: string): Promise<UserRow> {
  return db
    .selectFrom('users')
    .selectAll()
    .where('id', '=', id)
    .executeTakeFirstOrThrow(notSignedIn);
}

/** Makes changes to one account take turns. */
export function lockUser(tx: Tx, id: string): Promise<UserRow> {
  return tx
    .selectFrom('users')
    .selectAll()
    .where('id', '=', id)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow(notSignedIn);
}

type UserChange = Partial<Omit<UserRow, 'id' | 'email' | 'createdAt'>>;

export function updateUser(
  db: Db,
  id: string,
  change: UserChange,
): Promise<UserRow> {
  const { notificationPreferences: preferences } = change;
  return db
    .updateTable('users')
    .set({
      ...change,
      notificationPreferences: preferences && JSON.stringify(preferences),
    })
    .where('id', '=', id)
    .returningAll()
    .executeTakeFirstOrThrow(notSignedIn);
}

export function toUser(row: UserRow): User {
  return {
    id: row.id,
    email: row.email,
    name: row.name,
    teamId: row.teamId,
    role: row.role,
    emailConfirmed: row.emailConfirmedAt !== null,
    hasPassword: row.passwordHash !== null,
    notificationPreferences: row.notificationPreferences,
    createdAt: row.createdAt.toISOString(),
  };
}
