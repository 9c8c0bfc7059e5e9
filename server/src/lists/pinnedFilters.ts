import { MAX_PINNED_FILTERS } from '@paraph/domain/limits';
import type {
  NewPinnedFilter,
  PinnedFilter,
} from '@paraph/domain/schemas/lists';
import { randomUUID } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';

import { lockUser } from '../accounts/users';
import { type Db, inTransaction } from '../platform/database/database';
import { notFound, Refusal } from '../platform/refusal';

const COLUMNS = ['id', 'name', 'query'] as const;

export function listPinnedFilters(
  db: Db,
  userId: string,
): Promise<PinnedFilter[]> {
  return db
    .selectFrom('pinnedFilters')
    .select(COLUMNS)
    .where('userId', '=', userId)
    .orderBy('position')
    .execute();
}

export function pinFilter(
  db: Db,
  userId: string,
  { name, query }: NewPinnedFilter,
): Promise<PinnedFilter> {
  return inTransaction(db, async tx => {
    // Parallel requests take turns here, so that they cannot pass the cap together.
    await lockUser(tx, userId);
    const pins = await listPinnedFilters(tx, userId);

    // The app sends a request again when its reply was lost.
    const same = pins.find(
      pin => pin.name === name && isDeepStrictEqual(pin.query, query),
    );
    if (same) {
      return same;
    }
    if (pins.length >= MAX_PINNED_FILTERS) {
      throw new Refusal(
        409,
        'too_many_pins',
        `You can pin at most ${MAX_PINNED_FILTERS} filters. Remove one first.`,
      );
    }
    return tx
      .insertInto('pinnedFilters')
      .values({ id: randomUUID(), userId, name, query: JSON.stringify(query) })
      .returning(COLUMNS)
      .executeTakeFirstOrThrow();
  });
}

export function renamePin(
  db: Db,
  userId: string,
  id: string,
  name: string,
): Promise<PinnedFilter> {
  return db
    .updateTable('pinnedFilters')
    .set({ name })
    .where(eb => eb.and({ id, userId }))
    .returning(COLUMNS)
    .executeTakeFirstOrThrow(() => notFound('pinned filter'));
}

export async function removePin(
  db: Db,
  userId: string,
  id: string,
): Promise<void> {
  await db
    .deleteFrom('pinnedFilters')
    .where(eb => eb.and({ id, userId }))
    .returning('id')
    .executeTakeFirstOrThrow(() => notFound('pinned filter'));
}
