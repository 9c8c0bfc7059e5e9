import type { List } from '@paraph/domain/schemas/common';
import type { AppNotification } from '@paraph/domain/schemas/notifications';

import type { Db } from '../platform/database/database';
import {
  type PositionPaging,
  toPositionList,
} from '../platform/http/positionPaging';
import { toNotification } from './toNotification';

export async function listNotifications(
  db: Db,
  userId: string,
  { limit, cursor }: PositionPaging,
): Promise<List<AppNotification>> {
  const rows = await db
    .selectFrom('notifications')
    .selectAll()
    .where('userId', '=', userId)
    .where('position', '<=', cursor)
    .orderBy('position', 'desc')
    .limit(limit + 1)
    .execute();
  return toPositionList(rows, limit, toNotification);
}
