import type { CallerUser } from '../platform/auth/caller';
import type { Db } from '../platform/database/database';
import { asTeamAdmin } from './lockTeam';

export function renameTeam(
  db: Db,
  admin: CallerUser,
  name: string,
): Promise<void> {
  return asTeamAdmin(db, admin, (tx, team) =>
    tx.updateTable('teams').set({ name }).where('id', '=', team.id).execute(),
  );
}
