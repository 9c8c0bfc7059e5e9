import { once } from 'node:events';

/** Jest's global teardown. */
export default async function stopServers() {
  const child = globalThis.serversProcess;
  if (child.exitCode === null) {
    child.stdin.end();
    await once(child, 'exit');
  }
}
