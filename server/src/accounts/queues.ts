import { defineQueue } from '../platform/jobs/queue';

// A code lapses in minutes, so its mail is tried often and not for long.
export const proofMailQueue = defineQueue<{ proofId: string }>('mail-proof', {
  concurrency: 2,
  retryDelayMax: 30,
});

export const passwordNoticeQueue = defineQueue<{ userId: string }>(
  'mail-password-notice',
);
