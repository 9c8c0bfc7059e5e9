import { defineQueue } from '../platform/jobs/queue';
import type { LinkAddress } from './signingLink';

export interface CodeJob extends LinkAddress {
  requestId: string;
}

// Someone is waiting for the code, and can ask again, so retries end early.
export const signingCodeQueue = defineQueue<CodeJob>('send-signing-code', {
  concurrency: 2,
  retryLimit: 5,
});
