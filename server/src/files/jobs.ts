import type { Services } from '../platform/services';
import { finishConversion } from './conversions';
import { conversionQueue } from './queues';
import { removeUnusedFiles } from './removeUnusedFiles';

export async function startFileJobs(services: Services): Promise<void> {
  const { jobs } = services;
  await jobs.work(conversionQueue, ({ fileId }) =>
    finishConversion(services, fileId),
  );
  await jobs.repeat('remove-unused-files', '30 3 * * *', () =>
    removeUnusedFiles(services),
  );
}
