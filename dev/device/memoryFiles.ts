import type { FileStore, LocalFile } from '../../src/core/device/types';

/** Stands in for the phone's disk. */
export interface MemoryFiles extends FileStore {
  read: (path: string) => Blob;
  write: (path: string, content: Blob) => void;
  /** Copies a file in, as the phone's pickers do. */
  pick: (file: File) => LocalFile;
}

interface Entry {
  content: Blob;
  uri: string;
  modifiedAt: number;
}

export function createMemoryFiles(): MemoryFiles {
  const entries = new Map<string, Entry>();
  let writes = 0;

  function write(path: string, content: Blob): void {
    const uri = URL.createObjectURL(content);
    entries.set(path, { content, uri, modifiedAt: ++writes });
  }

  return {
    write,
    read: path => {
      const entry = entries.get(path);
      if (!entry) {
        throw new Error(`There is no file at ${path}.`);
      }
      return entry.content;
    },
    pick: file => {
      const path = `picked/${crypto.randomUUID()}`;
      write(path, file);
      return { path, name: file.name, size: file.size };
    },
    uriOf: path => entries.get(path)?.uri ?? path,
    exists: path => Promise.resolve(entries.has(path)),
    list: folder =>
      Promise.resolve(
        [...entries]
          .filter(([path]) => path.startsWith(`${folder}/`))
          .map(([path, { content, modifiedAt }]) => ({
            path,
            size: content.size,
            modifiedAt,
          })),
      ),
    remove: target => {
      for (const path of entries.keys()) {
        if (path === target || path.startsWith(`${target}/`)) {
          entries.delete(path);
        }
      }
      return Promise.resolve();
    },
  };
}
