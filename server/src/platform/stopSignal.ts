/**
 * Resolves at the first request to stop. Later ones are ignored, because npm
 * passes on a signal that the process has also got directly.
 */
export function stopSignal(): Promise<void> {
  return new Promise(resolve => {
    for (const signal of ['SIGTERM', 'SIGINT', 'SIGHUP']) {
      process.on(signal, () => resolve());
    }
  });
}
