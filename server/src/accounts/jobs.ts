import type { Services } from '../platform/services';
import { clearDeadTokens } from './clearDeadTokens';
import { passwordNoticeQueue, proofMailQueue } from './queues';
import { sendPasswordNotice } from './sendPasswordNotice';
import { sendProofMail } from './sendProofMail';

export async function startAccountJobs(services: Services): Promise<void> {
  const { jobs } = services;
  await jobs.work(proofMailQueue, ({ proofId }) =>
    sendProofMail(services, proofId),
  );
  await jobs.work(passwordNoticeQueue, ({ userId }) =>
    sendPasswordNotice(services, userId),
  );
  await jobs.repeat('clear-dead-tokens', '17 * * * *', () =>
    clearDeadTokens(services),
  );
}
