import { defineQueue } from '../platform/jobs/queue';

export const conversionQueue = defineQueue<{ fileId: string }>('convert-file', {
  concurrency: 2,
});
