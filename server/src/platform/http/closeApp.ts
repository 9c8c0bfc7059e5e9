import type { App } from './App';

const SWEEP_MS = 50;
const PATIENCE_MS = 9000;

/** Stops listening, and waits a while for the requests under way. */
export async function closeApp(app: App): Promise<void> {
  // Node closes idle connections only once, so it would wait for a proxy to
  // hang up on a connection that was busy at that moment.
  const sweep = setInterval(() => app.server.closeIdleConnections(), SWEEP_MS);
  const cut = setTimeout(() => app.server.closeAllConnections(), PATIENCE_MS);
  await app.close();
  clearInterval(sweep);
  clearTimeout(cut);
}
