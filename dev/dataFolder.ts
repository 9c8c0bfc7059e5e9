import { existsSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';

import { repoPath } from '../server/src/platform/repoPath';

/** Where `npm run dev` keeps things. Deleting the folder starts afresh. */
export function dataPath(...segments: string[]): string {
  return repoPath('.data', ...segments);
}

/** Reads a file of the data folder, which the first run makes. */
export function keptFile(name: string, make: () => string | Buffer): Buffer {
  if (!existsSync(dataPath(name))) {
    mkdirSync(dataPath(), { recursive: true });
    writeFileSync(dataPath(name), make());
  }
  return readFileSync(dataPath(name));
}
