export function isLater(time: string, other: string): boolean {
  return Date.parse(time) > Date.parse(other);
}

/** An edit is later than the version before it, even on a slow clock. */
export function stampAfter(previous: string, now: number): string {
  return new Date(Math.max(now, Date.parse(previous) + 1)).toISOString();
}
