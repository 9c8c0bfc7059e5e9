import assert from 'node:assert';
import { open } from 'node:fs/promises';

/**
 * A file's bytes. `readFile` comes back to the event loop for every half
 * megabyte, which adds up to a long wait on a server that has other work.
 */
export async function readWhole(path: string): Promise<Buffer> {
  const file = await open(path);
  try {
    const bytes = Buffer.alloc((await file.stat()).size);
    for (let filled = 0; filled < bytes.length;) {
      const { bytesRead } = await file.read(bytes.subarray(filled));
      assert(bytesRead > 0, 'The file became shorter while it was read.');
      filled += bytesRead;
    }
    return bytes;
  } finally {
    await file.close();
  }
}
