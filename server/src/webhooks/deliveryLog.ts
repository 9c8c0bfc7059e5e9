import { earlier } from '@paraph/domain/rules/time';
import type { List } from '@paraph/domain/schemas/common';
import type { WebhookDelivery } from '@paraph/domain/schemas/integrations';

import type { CallerUser } from '../platform/auth/caller';
import type { Db } from '../platform/database/database';
import type { WebhookDeliveryRow } from '../platform/database/tables/integrations';
import {
  type PositionPaging,
  toPositionList,
} from '../platform/http/positionPaging';
import { notFound } from '../platform/refusal';
import type { Services } from '../platform/services';

const KEPT_FOR = { days: 30 };

export async function listDeliveries(
  db: Db,
  user: CallerUser,
  webhookId: string,
  { limit, cursor }: PositionPaging,
): Promise<List<WebhookDelivery>> {
  await db
    .selectFrom('webhooks')
    .select('id')
    .where('id', '=', webhookId)
    .where('userId', '=', user.id)
    .executeTakeFirstOrThrow(() => notFound('webhook'));

  const rows = await db
    .selectFrom('webhookDeliveries')
    .selectAll()
    .where('webhookId', '=', webhookId)
    .where('position', '<=', cursor)
    .orderBy('position', 'desc')
    .limit(limit + 1)
    .execute();
  return toPositionList(rows, limit, toDelivery);
}

export async function clearOldDeliveries({
  db,
  clock,
}: Services): Promise<void> {
  await db
    .deleteFrom('webhookDeliveries')
    .where('createdAt', '<', earlier(clock.now(), KEPT_FOR))
    .execute();
}

function toDelivery(row: WebhookDeliveryRow): WebhookDelivery {
  return {
    id: row.id,
    event: row.event,
    documentId: row.documentId,
    status: row.status,
    attempts: row.attempts,
    responseStatus: row.responseStatus,
    error: row.error,
    createdAt: row.createdAt.toISOString(),
    lastAttemptAt: row.lastAttemptAt?.toISOString() ?? null,
  };
}
