import BlobUtil from 'react-native-blob-util';

import { newId } from '../../utils/newId';
import type { FileStore } from './types';

const { fs } = BlobUtil;

const SCRATCH = 'cache/scratch';

export const files: FileStore = {
  uriOf: path =>
    `file://${absolutePath(path).split('/').map(encodeURIComponent).join('/')}`,

  exists: path => fs.exists(absolutePath(path)),

  list: async folder => {
    if (!(await files.exists(folder))) {
      return [];
    }
    const entries = await fs.lstat(absolutePath(folder));
    // The library's types promise numbers, but its native side sends strings.
    return entries
      .filter(entry => entry.type === 'file')
      .map(entry => ({
        path: `${folder}/${entry.filename}`,
        size: Number(entry.size),
        modifiedAt: Number(entry.lastModified),
      }));
  },

  remove: async path => {
    try {
      await fs.unlink(absolutePath(path));
    } catch (error) {
      if (await files.exists(path)) {
        throw error;
      }
    }
  },
};

/** The system may empty `cache/` when space runs out, and nothing else. */
export function absolutePath(path: string): string {
  const isCache = path.split('/')[0] === 'cache';
  return `${isCache ? fs.dirs.CacheDir : fs.dirs.DocumentDir}/${path}`;
}

export async function makeFolderFor(path: string): Promise<void> {
  const folder = path.slice(0, path.lastIndexOf('/'));
  try {
    await fs.mkdir(absolutePath(folder));
  } catch (error) {
    if (!(await files.exists(folder))) {
      throw error;
    }
  }
}

/** A path for something that is not needed after this run of the app. */
export function newScratchPath(): string {
  return `${SCRATCH}/${newId()}`;
}

export function clearScratch(): Promise<void> {
  return files.remove(SCRATCH);
}
