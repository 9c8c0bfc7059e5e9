/** The server holds a Date where the phone holds an ISO string. */
export type Instant = Date | string;

export type Duration = Partial<
  Record<'days' | 'hours' | 'minutes' | 'seconds', number>
>;

export function millisecondsIn(duration: Duration): number {
  const { days = 0, hours = 0, minutes = 0, seconds = 0 } = duration;
  return (((days * 24 + hours) * 60 + minutes) * 60 + seconds) * 1000;
}

export function later(instant: Instant, duration: Duration): Date {
  return new Date(new Date(instant).getTime() + millisecondsIn(duration));
}

export function earlier(instant: Instant, duration: Duration): Date {
  return new Date(new Date(instant).getTime() - millisecondsIn(duration));
}

export function hasPassed(instant: Instant, now: Date): boolean {
  return new Date(instant) <= now;
}

/** Rounded up, so that someone who waits this long is never early. */
export function secondsBetween(from: Date, to: Date): number {
  return Math.ceil((to.getTime() - from.getTime()) / 1000);
}
