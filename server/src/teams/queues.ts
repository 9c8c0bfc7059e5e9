import { defineQueue } from '../platform/jobs/queue';

export const inviteMailQueue = defineQueue<{ inviteId: string }>(
  'mail-team-invite',
);
