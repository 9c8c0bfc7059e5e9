import { TZDate } from '@date-fns/tz';
import type { DocumentQuery } from '@paraph/domain/schemas/lists';

type Days = Pick<DocumentQuery, 'from' | 'to' | 'lastDays' | 'timeZone'>;

export interface DateRange {
  start?: Date;
  /** The first moment that is outside the range. */
  end?: Date;
}

/** Calendar days in the user's time zone. "Last 7 days" is today and six more. */
export function dateRangeOf(
  { from, to, lastDays, timeZone }: Days,
  now: Date,
): DateRange {
  if (lastDays) {
    const today = new TZDate(now, timeZone).toISOString().slice(0, 10);
    return { start: startOfDay(today, timeZone, 1 - lastDays) };
  }
  return {
    start: from ? startOfDay(from, timeZone) : undefined,
    end: to ? startOfDay(to, timeZone, 1) : undefined,
  };
}

function startOfDay(day: string, timeZone: string, daysLater = 0): Date {
  const date = new Date(day);
  const start = new TZDate(
    date.getUTCFullYear(),
    date.getUTCMonth(),
    date.getUTCDate() + daysLater,
    timeZone,
  );
  return new Date(start.getTime());
}
