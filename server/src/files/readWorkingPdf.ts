import { LRUCache } from 'lru-cache';

import type { Storage } from '../platform/storage/storage';

// A reader asks for many pages at once. They share one copy, which soon goes.
const recent = new LRUCache<string, Buffer, Storage>({
  maxSize: 48 * 1024 * 1024,
  sizeCalculation: pdf => pdf.length,
  ttl: 20_000,
  ttlAutopurge: true,
  ignoreFetchAbort: true,
  fetchMethod: (key, _stale, { context: storage }) => storage.read(key),
});

/** The bytes are shared, so they must not be moved to a worker. */
export function readWorkingPdf(
  storage: Storage,
  workingKey: string,
): Promise<Buffer> {
  return recent.forceFetch(workingKey, { context: storage });
}
