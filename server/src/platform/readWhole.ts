import { open } from 'node:fs/promises';

/**
 * A file's bytes. `readFile` comes back to the event loop for every half
 * megabyte, which adds up to a long wait on a server that has other work.
 */
export async function readWhole(path: string): Promise<Buffer> {
  const file = await open(path);
  try {
    const { size } = await file.stat();
    const { buffer, bytesRead } = await file.read(Buffer.alloc(size));
    if (bytesRead !== size) {
      throw new Error(`Only ${bytesRead} of ${size} bytes could be read.`);
    }
    return buffer;
  } finally {
    await file.close();
  }
}
