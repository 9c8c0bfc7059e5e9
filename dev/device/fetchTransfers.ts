import type { Transfers } from '../../src/core/device/types';
import type { MemoryFiles } from './memoryFiles';

/** Moves real bytes to and from the server, with fetch in place of native code. */
export function createFetchTransfers(files: MemoryFiles): Transfers {
  return {
    upload: async ({ url, headers, signal, onProgress }, parts) => {
      const body = new FormData();
      for (const { path, name } of parts) {
        body.append('file', files.read(path), name);
      }
      const response = await fetch(url, {
        method: 'POST',
        headers,
        signal,
        body,
      });
      onProgress(1);
      return { status: response.status, body: await response.text() };
    },

    download: async ({ url, headers, signal, onProgress }, path) => {
      const response = await fetch(url, { headers, signal });
      if (!response.ok) {
        return { status: response.status, body: await response.text() };
      }
      files.write(path, await response.blob());
      onProgress(1);
      return { status: response.status, body: '' };
    },
  };
}
