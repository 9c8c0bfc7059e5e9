import type {
  NotificationPreferences,
  TeamRole,
} from '@paraph/domain/schemas/accounts';
import type { Plan } from '@paraph/domain/schemas/teams';
import type { Generated, JSONColumnType, Selectable } from 'kysely';

interface TeamsTable {
  id: Generated<string>;
  name: string;
  plan: Generated<Plan>;
  createdAt: Date;
}

interface UsersTable {
  id: Generated<string>;
  email: string;
  name: string;
  /** Null for an account that has only ever used sign-in links. */
  passwordHash: string | null;
  emailConfirmedAt: Date | null;
  teamId: string | null;
  role: Generated<TeamRole>;
  notificationPreferences: JSONColumnType<NotificationPreferences>;
  createdAt: Date;
}
export type UserRow = Selectable<UsersTable>;

/** One sign-in on one device. */
interface SessionsTable {
  id: Generated<string>;
  userId: string;
  /** The number of the newest refresh token. */
  generation: Generated<number>;
  /** The number of the token that was exchanged for it. */
  spentGeneration: number | null;
  startedAt: Date;
  refreshedAt: Date;
}
export type SessionRow = Selectable<SessionsTable>;

export type ProofPurpose = 'confirm-email' | 'sign-in' | 'reset-password';

/** A mailed code and link, which prove that somebody reads an address. */
interface MailProofsTable {
  id: string;
  email: string;
  purpose: ProofPurpose;
  // Both are null until the job that sends the mail has made them.
  codeHash: string | null;
  tokenHash: string | null;
  attempts: number;
  requestedAt: Date;
  expiresAt: Date;
}

interface TeamInvitesTable {
  id: Generated<string>;
  teamId: string;
  email: string;
  role: TeamRole;
  inviterId: string;
  expiresAt: Date;
}

interface UsageTable {
  userId: string;
  year: number;
  sentCount: number;
}

export interface AccountTables {
  teams: TeamsTable;
  users: UsersTable;
  sessions: SessionsTable;
  mailProofs: MailProofsTable;
  teamInvites: TeamInvitesTable;
  usage: UsageTable;
}
