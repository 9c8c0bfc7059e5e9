import { defineQueue } from '../platform/jobs/queue';

/** Everyone has signed by now, so no outage is long enough to give up. */
export const sealQueue = defineQueue<{ documentId: string }>('seal-document', {
  concurrency: 2,
  retryLimit: 1_000_000,
  retryDelayMax: 300,
});
