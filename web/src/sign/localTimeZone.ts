export function localTimeZone(): string {
  const { timeZone } = Intl.DateTimeFormat().resolvedOptions();

  // What Chromium says on a machine whose zone it cannot tell.
  return timeZone === 'Etc/Unknown' ? 'UTC' : timeZone;
}
