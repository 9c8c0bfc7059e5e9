import type { WebhookEvent } from '@paraph/domain/schemas/integrations';

import type { Tx } from '../platform/database/database';
import type {
  AuditEventRow,
  DocumentRow,
} from '../platform/database/tables/documents';
import type { Services } from '../platform/services';
import { deliveryQueue } from './queues';

/** Queues the events that the webhooks of the document's owner listen for. */
export async function queueWebhooks(
  { jobs }: Pick<Services, 'jobs'>,
  tx: Tx,
  document: DocumentRow,
  auditEvents: AuditEventRow[],
): Promise<void> {
  const webhooks = await tx
    .selectFrom('webhooks')
    .select(['id', 'events'])
    .where('userId', '=', document.ownerId)
    // Otherwise deleting a webhook at this moment would fail a signature.
    .forKeyShare()
    .execute();

  const deliveries = auditEvents.flatMap(auditEvent =>
    webhooks.flatMap(webhook =>
      webhook.events
        .filter(event => event === `document.${auditEvent.action}`)
        .map(event => ({
          webhookId: webhook.id,
          event,
          documentId: document.id,
          body: toBody(event, document, auditEvent),
          createdAt: auditEvent.at,
        })),
    ),
  );
  if (deliveries.length === 0) {
    return;
  }

  const queued = await tx
    .insertInto('webhookDeliveries')
    .values(deliveries)
    .returning('id as deliveryId')
    .execute();
  await jobs.addAll(tx, deliveryQueue, queued);
}

// No link, field value or IP address: a receiver reads the rest with its API key.
function toBody(
  type: WebhookEvent,
  document: DocumentRow,
  event: AuditEventRow,
): string {
  return JSON.stringify({
    type,
    timestamp: event.at,
    data: {
      documentId: document.id,
      title: document.title,
      recipientId: event.recipientId,
      actor: { name: event.actor, email: event.actorEmail },
      detail: event.detail,
    },
  });
}
