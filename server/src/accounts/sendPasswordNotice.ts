import type { Services } from '../platform/services';
import { passwordChangedMail } from './mails';

export async function sendPasswordNotice(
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
