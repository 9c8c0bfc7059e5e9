import { defineQueue } from '../platform/jobs/queue';

// These retries span some two days, so a receiver can be down over a weekend.
export const deliveryQueue = defineQueue<{ deliveryId: string }>(
  'deliver-webhook',
  {
    concurrency: 4,
    retryLimit: 20,
    retryDelay: 5,
    retryDelayMax: 6 * 60 * 60,
  },
);
