import { readSettings, SettingsError } from './config';
import { openSurroundings } from './openSurroundings';
import { stopSignal } from './platform/stopSignal';
import { startServer } from './startServer';

// Under the 30 seconds after which most supervisors kill a process.
const STOP_TIMEOUT_MS = 25_000;

async function serveUntilStopped(): Promise<void> {
  const stopped = stopSignal();
  const surroundings = await openSurroundings(readSettings(process.env));
  const server = await startServer(surroundings);

  const { log, office, pdf, sealKey } = server.services;
  pdf
    .run('rehearse', sealKey)
    .catch((err: unknown) => log.warn({ err }, 'PDF thread did not warm up'));
  if (office) {
    office
      .warmUp()
      .catch((err: unknown) => log.warn({ err }, 'LibreOffice did not start'));
  } else {
    log.warn('LibreOffice was not found, so Word and Excel files are refused');
  }

  await stopped;
  log.info('stopping');
  setTimeout(() => process.exit(1), STOP_TIMEOUT_MS).unref();
  await server.close();
}

try {
  await serveUntilStopped();
} catch (error) {
  console.error(
    error instanceof SettingsError
      ? `Paraph cannot start.\n${error.message}`
      : error,
  );
  process.exit(1);
}
