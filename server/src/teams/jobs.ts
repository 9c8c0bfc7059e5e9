import type { Services } from '../platform/services';
import { inviteMailQueue } from './queues';
import { sendInviteMail } from './sendInviteMail';

export async function startTeamJobs(services: Services): Promise<void> {
  await services.jobs.work(inviteMailQueue, ({ inviteId }) =>
    sendInviteMail(services, inviteId),
  );
}
