import BlobUtil from 'react-native-blob-util';

import { oneAtATime } from '../../utils/oneAtATime';
import { absolutePath, files, makeFolderFor, newScratchPath } from './files';
import type { LocalFile, Transfer, TransferReply, Transfers } from './types';

const { fs } = BlobUtil;

const inTurn = oneAtATime();

export const transfers: Transfers = {
  upload: (transfer, parts) =>
    withScratchFile(async reply =>
      readReply(await send(transfer, reply, parts), reply),
    ),

  download: (transfer, path) =>
    withScratchFile(async reply => {
      const status = await send(transfer, reply);
      if (status !== 200) {
        return readReply(status, reply);
      }
      await inTurn(() => replaceFile(path, reply));
      return { status, body: '' };
    }),
};

/**
 * Writes the reply's body to `replyPath`, and gives its status. An upload's
 * reply goes to a file too: on Android, one kept in memory can lack its status.
 */
async function send(
  { url, headers, signal, onProgress }: Transfer,
  replyPath: string,
  parts?: LocalFile[],
): Promise<number> {
  const path = absolutePath(replyPath);
  const task = BlobUtil.config({ path }).fetch(
    parts ? 'POST' : 'GET',
    url,
    headers,
    parts?.map(part => ({
      name: 'file',
      filename: fitForHeader(part.name),
      data: BlobUtil.wrap(absolutePath(part.path)),
    })),
  );
  let bytesReceived = 0;

  signal.addEventListener('abort', () => void task.cancel());
  void task.uploadProgress((sent, total) => onProgress(sent / total));
  void task.progress((received, total) => {
    bytesReceived = received;
    if (!parts) {
      // The total is -1 where the server does not say it.
      onProgress(total > 0 ? received / total : 0);
    }
  });

  const { status } = (await task).info();
  // On iOS the library does not notice a write that fails.
  if ((await fs.stat(path)).size < bytesReceived) {
    throw new Error('The phone has no room for the reply.');
  }
  return status;
}

/** The library puts a name between quotes as it is. */
function fitForHeader(fileName: string): string {
  return fileName.replace(/[\r\n\\/]/g, ' ').replace(/"/g, '\\"');
}

async function withScratchFile(
  work: (path: string) => Promise<TransferReply>,
): Promise<TransferReply> {
  const path = newScratchPath();
  try {
    return await work(path);
  } finally {
    await files.remove(path);
  }
}

async function readReply(status: number, path: string): Promise<TransferReply> {
  return {
    status,
    body: String(await fs.readFile(absolutePath(path), 'utf8')),
  };
}

async function replaceFile(path: string, newer: string): Promise<void> {
  await makeFolderFor(path);
  // iOS refuses to move a file onto another.
  await files.remove(path);
  await fs.mv(absolutePath(newer), absolutePath(path));
}
