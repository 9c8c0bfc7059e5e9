import {
  idSchema,
  type List,
  timestampSchema,
} from '@paraph/domain/schemas/common';
import { type Expression, sql, type SqlBool } from 'kysely';
import { z } from 'zod';

import { Refusal } from '../platform/refusal';

/** A row's place in a list: its sort time, and its id to settle a tie. */
type Place = [time: Date, id: string];

const cursorSchema = z.tuple([timestampSchema, idSchema]);

/** Rows past a cursor. Unlike an offset, it holds while rows come and go. */
export function isPastCursor(
  cursor: string | undefined,
  columns: [time: Expression<unknown>, id: Expression<unknown>],
  direction: 'asc' | 'desc',
): Expression<SqlBool> {
  if (!cursor) {
    return sql.lit(true);
  }
  const place = cursorSchema.safeParse(
    Buffer.from(cursor, 'base64url').toString().split(' '),
  );
  if (!place.success) {
    throw new Refusal(
      400,
      'invalid_cursor',
      'This cursor is not valid. Load the list from its start.',
    );
  }
  const [time, id] = place.data;
  const isPast = direction === 'asc' ? sql`>` : sql`<`;
  return sql`(${sql.join(columns)}) ${isPast} (${new Date(time)}, ${id})`;
}

/** Takes one row more than the limit, which shows that the list goes on. */
export function toPage<Row>(
  rows: Row[],
  limit: number,
  placeOf: (row: Row) => Place,
): List<Row> {
  const last = rows.length > limit ? rows[limit - 1] : undefined;
  return {
    items: rows.slice(0, limit),
    nextCursor: last ? toCursor(placeOf(last)) : null,
  };
}

function toCursor([time, id]: Place): string {
  return Buffer.from(`${time.toISOString()} ${id}`).toString('base64url');
}
