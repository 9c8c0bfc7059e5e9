import { spawn } from 'node:child_process';
import { createInterface } from 'node:readline';

const ENTRY = 'server/src/__tests__/support/serveForApp.ts';

/** Jest's global set-up: starts the process that gives each file its server. */
export default async function startServers() {
  const child = spawn(process.execPath, ['--import', 'tsx', ENTRY], {
    stdio: ['pipe', 'pipe', 'inherit'],
  });
  globalThis.serversProcess = child;

  process.env.TEST_SERVERS_URL = await new Promise((resolve, reject) => {
    createInterface(child.stdout).once('line', resolve);
    child.once('exit', () => reject(new Error(`${ENTRY} did not start.`)));
  });
}
