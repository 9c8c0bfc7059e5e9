import type { FileStore } from '../device/types';
import type { HttpClient } from '../http/httpClient';

const MEGABYTE = 1024 * 1024;
const MAX_CACHE_BYTES = 200 * MEGABYTE;
// Listing the folder is slow and a page is small, so not every page trims it.
const PAGES_BETWEEN_TRIMS = 20;

export interface RemoteFile {
  url: string;
  /** A signing session's token. Left out, the account's is used. */
  bearer?: string;
}

/**
 * Pages and sealed PDFs on disk. Picked files, which may be unsynced work,
 * live in another folder and are never evicted.
 */
export interface FileCache {
  /** The file's path, once it has been downloaded. */
  get: (userId: string | null, file: RemoteFile) => Promise<string>;
  /** For a file that may yet change. `get` never answers with this copy. */
  getFresh: (userId: string | null, file: RemoteFile) => Promise<string>;
  clear: () => Promise<void>;
}

export function createFileCache(
  files: FileStore,
  http: Pick<HttpClient, 'download'>,
  maxBytes: number = MAX_CACHE_BYTES,
): FileCache {
  const underWay = new Map<string, Promise<string>>();
  let downloads = 0;
  let timesCleared = 0;

  async function download(
    userId: string | null,
    file: RemoteFile,
    path: string,
  ): Promise<string> {
    const clearedBefore = timesCleared;
    const isPage = file.url.includes('/pages/');
    if (downloads++ % PAGES_BETWEEN_TRIMS === 0 || !isPage) {
      await evictOldest(files, folderOf(userId), maxBytes);
    }
    try {
      await http.download({ ...file, path });
    } finally {
      // A file that was on its way at sign-out must not stay behind.
      if (timesCleared !== clearedBefore) {
        await files.remove(path);
      }
    }
    return path;
  }

  function get(userId: string | null, file: RemoteFile): Promise<string> {
    const path = `${folderOf(userId)}/${nameOf(file)}`;
    const getting =
      underWay.get(path) ??
      files
        .exists(path)
        .then(exists => (exists ? path : download(userId, file, path)))
        .finally(() => underWay.delete(path));
    underWay.set(path, getting);
    return getting;
  }

  return {
    get,
    getFresh: (userId, file) =>
      download(userId, file, `${folderOf(userId)}/fresh-${nameOf(file)}`),
    clear: () => {
      timesCleared += 1;
      return files.remove('cache');
    },
  };
}

function folderOf(userId: string | null): string {
  return `cache/${userId ?? 'guest'}`;
}

function nameOf({ url }: RemoteFile): string {
  const name = url.slice(1).replace(/[^a-z0-9-]/gi, '_');
  // iOS decides how to show a file by its extension.
  const extension = url.includes('/image') ? 'webp' : 'pdf';
  return `${name}.${extension}`;
}

async function evictOldest(
  files: FileStore,
  folder: string,
  maxBytes: number,
): Promise<void> {
  const stored = await files.list(folder);
  const newestFirst = stored.sort((a, b) => b.modifiedAt - a.modifiedAt);

  let bytes = 0;
  for (const file of newestFirst) {
    bytes += file.size;
    if (bytes > maxBytes) {
      await files.remove(file.path);
    }
  }
}
