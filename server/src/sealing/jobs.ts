import { markSealFailing } from '../documents/completeDocument';
import type { Services } from '../platform/services';
import { sealQueue } from './queues';
import { sealDocument } from './sealDocument';

export async function startSealingJobs(services: Services): Promise<void> {
  await services.jobs.work(sealQueue, async ({ documentId }) => {
    try {
      await sealDocument(services, documentId);
    } catch (error) {
      await markSealFailing(services, documentId);
      throw error;
    }
  });
}
