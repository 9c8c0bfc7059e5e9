// A user who has any signatures of a kind has exactly one default of that kind.
// Changes lock the user's row, so that this holds under parallel requests.

import type {
  NewSavedSignature,
  SavedSignature,
} from '@paraph/domain/schemas/signatures';
import { randomUUID } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';

import { lockUser } from '../accounts/users';
import { type Db, inTransaction, type Tx } from '../platform/database/database';
import { notFound, Refusal } from '../platform/refusal';
import type { Services } from '../platform/services';

const MAX_SAVED_SIGNATURES = 20;

/** Newest first. */
export async function listSavedSignatures(
  db: Db,
  userId: string,
): Promise<SavedSignature[]> {
  const rows = await db
    .selectFrom('savedSignatures')
    .select(['id', 'kind', 'signature', 'isDefault', 'createdAt'])
    .where('userId', '=', userId)
    .orderBy('createdAt', 'desc')
    .orderBy('id')
    .execute();
  return rows.map(row => ({ ...row, createdAt: row.createdAt.toISOString() }));
}

/** Saving the same signature again gives back the one that is stored. */
export function saveSignature(
  { db, clock }: Services,
  userId: string,
  { kind, signature }: NewSavedSignature,
): Promise<SavedSignature> {
  return inTransaction(db, async tx => {
    const all = await lockSignatures(tx, userId);
    const ofKind = all.filter(saved => saved.kind === kind);
    const same = ofKind.find(saved =>
      isDeepStrictEqual(saved.signature, signature),
    );
    if (same) {
      return same;
    }
    if (all.length >= MAX_SAVED_SIGNATURES) {
      throw new Refusal(
        409,
        'too_many_signatures',
        `You can save at most ${MAX_SAVED_SIGNATURES} signatures and initials. Delete one first.`,
      );
    }

    const saved = {
      id: randomUUID(),
      kind,
      isDefault: ofKind.length === 0,
      createdAt: clock.now(),
    };
    await tx
      .insertInto('savedSignatures')
      .values({ ...saved, userId, signature: JSON.stringify(signature) })
      .execute();
    return { ...saved, signature, createdAt: saved.createdAt.toISOString() };
  });
}

export function setDefaultSignature(
  db: Db,
  userId: string,
  id: string,
): Promise<SavedSignature> {
  return inTransaction(db, async tx => {
    const chosen = pick(await lockSignatures(tx, userId), id);
    await makeDefault(tx, userId, chosen);
    return { ...chosen, isDefault: true };
  });
}

/** Signed documents hold their own copy of it, and stay as they are. */
export function deleteSavedSignature(
  db: Db,
  userId: string,
  id: string,
): Promise<void> {
  return inTransaction(db, async tx => {
    const all = await lockSignatures(tx, userId);
    const deleted = pick(all, id);
    await tx.deleteFrom('savedSignatures').where('id', '=', id).execute();

    const newest = all.find(
      saved => saved.kind === deleted.kind && saved !== deleted,
    );
    if (deleted.isDefault && newest) {
      await makeDefault(tx, userId, newest);
    }
  });
}

async function lockSignatures(
  tx: Tx,
  userId: string,
): Promise<SavedSignature[]> {
  await lockUser(tx, userId);
  return listSavedSignatures(tx, userId);
}

function pick(all: SavedSignature[], id: string): SavedSignature {
  const found = all.find(saved => saved.id === id);
  if (!found) {
    throw notFound('saved signature');
  }
  return found;
}

async function makeDefault(
  tx: Tx,
  userId: string,
  { id, kind }: SavedSignature,
): Promise<void> {
  await tx
    .updateTable('savedSignatures')
    .set({ isDefault: false })
    .where(eb => eb.and({ userId, kind, isDefault: true }))
    .execute();
  await tx
    .updateTable('savedSignatures')
    .set({ isDefault: true })
    .where('id', '=', id)
    .execute();
}
