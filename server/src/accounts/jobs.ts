import type { Services } from '../platform/services';
import { clearDeadTokens } from './clearDeadTokens';
import { passwordChangedMail } from './mails';
import { passwordNoticeQueue, proofMailQueue } from './queues';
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

async function sendPasswordNotice(
  { db, mailer }: Services,
  userId: string,
): Promise<void> {
  const user = await db
    .selectFrom('users')
    .select('email')
    .where('id', '=', userId)
    .executeTakeFirst();
  if (user) {
    await mailer.send({ to: user.email, ...passwordChangedMail });
  }
}
