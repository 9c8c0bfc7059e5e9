import type { Services } from '../platform/services';
import { newsMailQueue } from './queues';
import { sendNewsMail } from './sendNewsMail';

export function startMailJobs(services: Services): Promise<void> {
  return services.jobs.work(newsMailQueue, (job, attempt) =>
    sendNewsMail(services, job, attempt),
  );
}
