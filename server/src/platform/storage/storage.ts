import type { Readable } from 'node:stream';

export interface StoredFile {
  stream: Readable;
  size: number;
}

/** Files by key, like `files/<id>/working.pdf`. */
export interface Storage {
  /** Once this resolves the file is whole and durable. Before, it is absent. */
  write(key: string, content: Uint8Array | Readable): Promise<void>;
  /** The same for a file on this machine, which stays where it is. */
  copyIn(key: string, path: string): Promise<void>;
  read(key: string): Promise<Buffer>;
  open(key: string): Promise<StoredFile>;
  has(key: string): Promise<boolean>;
  remove(key: string): Promise<void>;
  /** Removes every file whose key starts with the folder and a slash. */
  removeFolder(folder: string): Promise<void>;
}
