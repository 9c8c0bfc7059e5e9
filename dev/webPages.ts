import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { watch } from 'node:fs';

import { repoPath } from '../server/src/platform/repoPath';

// The old files stay meanwhile, for a server that is already serving them.
const OPTIONS = ['--no-emptyOutDir', '--logLevel', 'warn'];
// An editor's save comes as several changes.
const QUIET_MS = 200;

/** Builds the pages into web/dist, from where the server serves them. */
export async function buildWebPages(): Promise<void> {
  // A process of its own, because Vite reads and sets NODE_ENV.
  const vite = spawn(
    process.execPath,
    [repoPath('node_modules/vite/bin/vite.js'), 'build', ...OPTIONS],
    {
      cwd: repoPath('web'),
      env: { ...process.env, NODE_ENV: 'production' },
      stdio: ['ignore', 'inherit', 'inherit'],
    },
  );
  await once(vite, 'exit');
  if (vite.exitCode !== 0) {
    throw new Error('The web pages could not be built.');
  }
}

/**
 * Builds the pages, and again after each change to web/src. Vite allows one
 * build at a time, so its own watch mode would shut out `npm test`.
 */
export async function watchWebPages(): Promise<{ close: () => void }> {
  let building = buildWebPages();
  await building;

  let timer: NodeJS.Timeout | undefined;
  const watcher = watch(repoPath('web/src'), { recursive: true }, () => {
    clearTimeout(timer);
    timer = setTimeout(() => {
      building = building.then(buildWebPages).catch(console.error);
    }, QUIET_MS);
  });
  return { close: () => watcher.close() };
}
