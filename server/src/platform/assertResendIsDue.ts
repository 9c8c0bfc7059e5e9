import { CODE_RESEND_SECONDS } from '@paraph/domain/limits';
import { hasPassed, later, secondsBetween } from '@paraph/domain/rules/time';

import { Refusal } from './refusal';

export function assertResendIsDue(lastRequestedAt: Date, now: Date): void {
  const dueAt = later(lastRequestedAt, { seconds: CODE_RESEND_SECONDS });
  if (!hasPassed(dueAt, now)) {
    throw new Refusal(
      429,
      'resend_too_soon',
      `A code was just sent. You can ask for one every ${CODE_RESEND_SECONDS} seconds.`,
      { retryAfterSeconds: secondsBetween(now, dueAt) },
    );
  }
}
