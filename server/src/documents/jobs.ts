import type { Services } from '../platform/services';
import { meetDeadlines } from './meetDeadlines';

const EVERY_MINUTE = '* * * * *';

export function startDocumentJobs(services: Services): Promise<void> {
  return services.jobs.repeat('meet-deadlines', EVERY_MINUTE, () =>
    meetDeadlines(services),
  );
}
