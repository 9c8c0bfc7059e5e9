const format = new Intl.DateTimeFormat('en-US', {
  dateStyle: 'long',
  timeStyle: 'short',
  hourCycle: 'h23',
  timeZone: 'UTC',
});

/** Like "March 8, 2027 at 10:00 UTC". A reader's time zone is not known. */
export function formatExpiry(expiresAt: Date): string {
  return `${format.format(expiresAt)} UTC`;
}
