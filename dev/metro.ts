import { type ChildProcess, spawn } from 'node:child_process';

import { repoPath } from '../server/src/platform/repoPath';

/** Serves the app's JavaScript to a simulator or a phone. Only its errors show. */
export function startMetro(port: number): ChildProcess {
  const cli = repoPath('node_modules/react-native/cli.js');
  return spawn(
    process.execPath,
    [cli, 'start', '--port', String(port), '--no-interactive'],
    {
      cwd: repoPath(),
      stdio: ['ignore', 'ignore', 'inherit'],
    },
  );
}
