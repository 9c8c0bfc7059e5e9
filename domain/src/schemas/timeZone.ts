import { z } from 'zod';

function isTimeZone(timeZone: string): boolean {
  try {
    new Intl.DateTimeFormat('en', { timeZone });
    return true;
  } catch {
    return false;
  }
}

const NOT_A_TIME_ZONE = 'Give the time zone by its name, like Europe/Paris.';

export const timeZoneSchema = z
  .string(NOT_A_TIME_ZONE)
  .trim()
  // Offsets are refused: PostgreSQL and JavaScript read their signs differently.
  .regex(/^[a-z][\w/+-]{1,63}$/i, { error: NOT_A_TIME_ZONE, abort: true })
  .refine(isTimeZone, NOT_A_TIME_ZONE);
