import { createHash } from 'node:crypto';
import { setImmediate as nextTurn } from 'node:timers/promises';

const SLICE_BYTES = 1024 * 1024;

/**
 * A file's hash in hex. Other requests are served between its slices, whereas
 * `subtle.digest` would hold them up while it copied the whole file.
 */
export async function sha256Of(file: Uint8Array): Promise<string> {
  const hash = createHash('sha256');
  for (let start = 0; start < file.length; start += SLICE_BYTES) {
    await nextTurn();
    hash.update(file.subarray(start, start + SLICE_BYTES));
  }
  return hash.digest('hex');
}
