// Paging, newest first, through rows that have a rising `position`.
import { type List, pagingSchema } from '@paraph/domain/schemas/common';
import { z } from 'zod';

export const positionPagingSchema = pagingSchema.extend({
  /** The position of the first row to give. */
  cursor: z
    .string()
    .regex(/^\d{1,15}$/, 'This cursor is not valid.')
    .optional()
    .transform(cursor => Number(cursor ?? Number.MAX_SAFE_INTEGER)),
});
export type PositionPaging = z.infer<typeof positionPagingSchema>;

/** Takes one row more than the limit, which is where the next page starts. */
export function toPositionList<Row extends { position: number }, Item>(
  rows: Row[],
  limit: number,
  toItem: (row: Row) => Item,
): List<Item> {
  return {
    items: rows.slice(0, limit).map(toItem),
    nextCursor: rows[limit]?.position.toString() ?? null,
  };
}
