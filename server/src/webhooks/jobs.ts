import type { Services } from '../platform/services';
import { deliverWebhook } from './deliverWebhook';
import { clearOldDeliveries } from './deliveryLog';
import { deliveryQueue } from './queues';

export async function startWebhookJobs(services: Services): Promise<void> {
  const { jobs } = services;
  await jobs.work(deliveryQueue, ({ deliveryId }, attempt) =>
    deliverWebhook(services, deliveryId, attempt),
  );
  await jobs.repeat('clear-webhook-deliveries', '37 3 * * *', () =>
    clearOldDeliveries(services),
  );
}
