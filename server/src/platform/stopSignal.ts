/**
 * Resolves at the first SIGTERM or Ctrl-C. Later ones are ignored, because npm
 * passes on a signal that the process has also got directly.
 */
export function stopSignal(): Promise<void> {
  return new Promise(resolve => {
    process.on('SIGTERM', () => resolve());
    process.on('SIGINT', () => resolve());
  });
}
