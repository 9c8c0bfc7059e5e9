import type { Services } from '../platform/services';
import { deliverCode } from './deliverCode';
import { signingCodeQueue } from './queues';

export function startSigningJobs(services: Services): Promise<void> {
  return services.jobs.work(signingCodeQueue, (job, attempt) =>
    deliverCode(services, job, attempt),
  );
}
