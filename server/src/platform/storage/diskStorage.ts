import { randomUUID } from 'node:crypto';
import { createWriteStream } from 'node:fs';
import fs from 'node:fs/promises';
import path from 'node:path';
import { Readable } from 'node:stream';
import { pipeline } from 'node:stream/promises';

import { readWhole } from '../readWhole';
import type { Storage } from './storage';

// Without this file, the directory is only the place where a volume was mounted.
const MARKER = '.paraph-store';
const OWNER_ONLY = 0o600;
// In Node's own 64 KB, a large download takes half as long again.
const CHUNK_BYTES = 512 * 1024;

/** Writes a new file, and syncs it. */
type Fill = (file: string) => Promise<void>;

export async function openDiskStorage(directory: string): Promise<Storage> {
  const root = path.resolve(directory);
  await fs.mkdir(root, { recursive: true, mode: 0o700 });
  await fs.writeFile(pathOf(MARKER), '');

  function pathOf(key: string): string {
    const resolved = path.resolve(root, key);
    if (!resolved.startsWith(root + path.sep)) {
      throw new Error(`The storage key "${key}" leads outside the store.`);
    }
    return resolved;
  }

  async function store(key: string, fill: Fill): Promise<void> {
    await fs.access(pathOf(MARKER));
    await writeDurably(pathOf(key), fill);
    // The volume may have gone in between.
    await fs.access(pathOf(MARKER));
  }

  return {
    write: (key, content) =>
      store(key, file =>
        // fs.writeFile would come back to the event loop for every half megabyte.
        pipeline(
          content instanceof Readable ? content : Readable.from([content]),
          createWriteStream(file, { mode: OWNER_ONLY, flush: true }),
        ),
      ),
    copyIn: (key, source) =>
      store(key, async file => {
        await fs.copyFile(source, file);
        await fs.chmod(file, OWNER_ONLY);
        await sync(file);
      }),
    read: async key => readWhole(pathOf(key)),
    async open(key) {
      const file = await fs.open(pathOf(key));
      const { size } = await file.stat();
      return {
        stream: file.createReadStream({ highWaterMark: CHUNK_BYTES }),
        size,
      };
    },
    has: async key =>
      fs.access(pathOf(key)).then(
        () => true,
        () => false,
      ),
    remove: async key => fs.rm(pathOf(key), { force: true }),
    removeFolder: async folder =>
      fs.rm(pathOf(folder), { recursive: true, force: true }),
  };
}

async function writeDurably(target: string, fill: Fill): Promise<void> {
  const folder = path.dirname(target);
  const partial = `${target}.${randomUUID()}.partial`;

  const firstNewFolder = await fs.mkdir(folder, {
    recursive: true,
    mode: 0o700,
  });
  try {
    await fill(partial);
    await fs.rename(partial, target);
  } catch (error) {
    await fs.rm(partial, { force: true });
    throw error;
  }

  // A new name survives a power cut only once the folder that lists it is synced.
  await Promise.all([
    sync(folder),
    firstNewFolder && sync(path.dirname(firstNewFolder)),
  ]);
}

async function sync(fileOrFolder: string): Promise<void> {
  const handle = await fs.open(fileOrFolder);
  try {
    await handle.sync();
  } finally {
    await handle.close();
  }
}
