import { LRUCache } from 'lru-cache';

import type { Storage } from '../platform/storage/storage';

// A reader asks for many pages at once. They share one copy, which soon goes.
const recent = new LRUCache<string, Uint8Array, Storage>({
  maxSize: 48 * 1024 * 1024,
  sizeCalculation: pdf => pdf.length,
  ttl: 20_000,
  ttlAutopurge: true,
  ignoreFetchAbort: true,
  fetchMethod: async (key, _stale, { context: storage }) =>
    inSharedMemory(await storage.read(key)),
});

/** Ordinary bytes would be copied to a PDF thread again for every page. */
function inSharedMemory(bytes: Uint8Array): Uint8Array {
  const shared = new Uint8Array(new SharedArrayBuffer(bytes.length));
  shared.set(bytes);
  return shared;
}

/** The bytes are shared, so they must not be changed. */
export function readWorkingPdf(
  storage: Storage,
  workingKey: string,
): Promise<Uint8Array> {
  return recent.forceFetch(workingKey, { context: storage });
}
