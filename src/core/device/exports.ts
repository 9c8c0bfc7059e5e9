import Clipboard from '@react-native-clipboard/clipboard';
import { saveDocuments } from '@react-native-documents/picker';
import BlobUtil from 'react-native-blob-util';
import Share from 'react-native-share';

import { absolutePath, files, makeFolderFor, newScratchPath } from './files';
import type { Exports } from './types';
import { unlessCancelled } from './unlessCancelled';

const PDF = 'application/pdf';

export const deviceExports: Exports = {
  sharePdf: async (path, fileName) => {
    const url = await namedCopy(path, fileName);
    await Share.open({ url, type: PDF, failOnCancel: false });
  },

  savePdf: async (path, fileName) => {
    const sourceUris = [await namedCopy(path, fileName)];
    const [saved] = await unlessCancelled(
      saveDocuments({ sourceUris, fileName, mimeType: PDF, copy: true }),
    );
    if (saved?.error) {
      throw new Error(saved.error);
    }
    return saved ? 'saved' : 'cancelled';
  },

  copyText: text => Clipboard.setString(text),
};

/**
 * Other apps take the name from the file itself. The copy stays until the next
 * launch, because on Android they read it after the share sheet has closed.
 */
async function namedCopy(path: string, fileName: string): Promise<string> {
  const copy = `${newScratchPath()}/${fileName}`;
  await makeFolderFor(copy);
  await BlobUtil.fs.cp(absolutePath(path), absolutePath(copy));
  return files.uriOf(copy);
}
