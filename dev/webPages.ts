import { type ChildProcess, spawn } from 'node:child_process';
import { once } from 'node:events';

import { repoPath } from '../server/src/platform/repoPath';

// A process of its own, because Vite reads and sets NODE_ENV.
function runVite(...options: string[]): ChildProcess {
  const vite = repoPath('node_modules/vite/bin/vite.js');

  return spawn(
    process.execPath,
    [vite, 'build', '--logLevel', 'warn', ...options],
    {
      cwd: repoPath('web'),
      env: { ...process.env, NODE_ENV: 'production' },
      stdio: ['ignore', 'inherit', 'inherit'],
    },
  );
}

/** Builds the pages into web/dist, from where the server serves them. */
export async function buildWebPages(): Promise<void> {
  const vite = runVite();
  await once(vite, 'exit');
  if (vite.exitCode !== 0) {
    throw new Error('The web pages could not be built.');
  }
}

/** Builds the pages, and again whenever their source changes. */
export async function watchWebPages(): Promise<{ close: () => void }> {
  await buildWebPages();
  const vite = runVite('--watch', '--no-emptyOutDir');
  return { close: () => vite.kill() };
}
