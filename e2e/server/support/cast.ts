import { type Account, signUp } from '../../../dev/accounts';
import type { TestServer } from '../../../server/src/__tests__/support/testServer';
import {
  addMember,
  createTeam,
} from '../../../server/src/teams/__tests__/support';
import { setPlan } from '../../../server/src/teams/setPlan';

/** Everyone who might ask, by what they send as Bearer. */
export const CALLERS = {
  accounts: [
    'owner',
    'recipient',
    'recipientWithCode',
    'notYetInvited',
    'reassigned',
    'teamAdmin',
    'teammate',
    'removedAdmin',
    // Has signed up with the address of an invited recipient.
    'unconfirmed',
    'stranger',
  ],
  keys: ['ownersKey', 'strangersKey'],
  sessions: ['session', 'guestSession', 'reassignedSession', 'foreignSession'],
  // The second sends a signing token that was never opened with its code.
  noLogin: ['nobody', 'unopenedToken'],
} as const;

export type CallerKind = keyof typeof CALLERS;
export type CallerName = (typeof CALLERS)[CallerKind][number];
export type People = Record<(typeof CALLERS.accounts)[number], Account> & {
  /** An admin who never calls, so that nobody else is the last admin. */
  founder: Account;
};

const TEAM_ROLES = { owner: 'member', teammate: 'member', teamAdmin: 'admin' };

export function accountFor(
  server: TestServer,
  founder: Account,
  name: CallerName,
) {
  return name in TEAM_ROLES
    ? addMember(server, founder, TEAM_ROLES[name])
    : signUp(server, { confirmed: name !== 'unconfirmed' });
}

/** The admin who is to be removed is still in the team. */
export async function gatherPeople(server: TestServer): Promise<People> {
  const founder = await createTeam(server);
  // A wide run of bad input sends more than the free plan allows.
  await setPlan(server.services.db, founder.email, 'paid');
  const accounts = await Promise.all(
    CALLERS.accounts.map(async name => [
      name,
      await accountFor(
        server,
        founder,
        name === 'removedAdmin' ? 'teamAdmin' : name,
      ),
    ]),
  );
  return { founder, ...Object.fromEntries(accounts) };
}
