import { MAX_EXPIRY_DAYS } from '../limits';
import { earlier, hasPassed, type Instant, later } from './time';

export function expiryAfter(sentAt: Instant, expiresInDays: number): Date {
  return later(sentAt, { days: expiresInDays });
}

/** Null where no alert was asked for, or its time has already gone by. */
export function expiryAlertAt(
  expiresAt: Instant,
  alertDaysBefore: number,
  now: Date,
): Date | null {
  const alertAt = earlier(expiresAt, { days: alertDaysBefore });
  return alertDaysBefore === 0 || hasPassed(alertAt, now) ? null : alertAt;
}

/** Counted from the last mail, so reminders missed in downtime become one. */
export function automaticReminderAt(
  lastMailedAt: Instant,
  reminderEveryDays: number | null,
): Date | null {
  return reminderEveryDays === null
    ? null
    : later(lastMailedAt, { days: reminderEveryDays });
}

/** When a person may next press Remind, or null if they may now. */
export function remindBlockedUntil(
  lastRemindedAt: Instant | null,
  now: Date,
): Date | null {
  if (lastRemindedAt === null) {
    return null;
  }
  const allowedAt = later(lastRemindedAt, { hours: 1 });
  return hasPassed(allowedAt, now) ? null : allowedAt;
}

export function latestExpiry(now: Date): Date {
  return expiryAfter(now, MAX_EXPIRY_DAYS);
}

export function extensionProblem(
  currentExpiry: Instant,
  newExpiry: Instant,
  now: Date,
): string | null {
  if (new Date(newExpiry) <= new Date(currentExpiry)) {
    return 'Choose a date after the current expiry.';
  }
  if (new Date(newExpiry) > latestExpiry(now)) {
    return `The expiry can be at most ${MAX_EXPIRY_DAYS} days from now.`;
  }
  return null;
}
