import BlobUtil from 'react-native-blob-util';

import { newId } from '../../utils/newId';
import { absolutePath, files, makeFolderFor } from './files';
import type { LocalFile } from './types';

const { fs } = BlobUtil;

const FILE_SCHEME = 'file://';

/** Another app's file by a `content:` address, or a temporary copy by `file:`. */
export interface LentFile {
  uri: string;
  name: string;
}

/** Copies a file into `picked/`, because the system soon takes it back. */
export async function keepFile({ uri, name }: LentFile): Promise<LocalFile> {
  // On iOS, `<Image>` cannot find a file that has no extension.
  const extension = /\.[a-z\d]{1,5}$/i.exec(name)?.[0] ?? '';
  const path = `picked/${newId()}${extension}`;
  const temporaryCopy = uri.startsWith(FILE_SCHEME)
    ? decodeURIComponent(uri.slice(FILE_SCHEME.length))
    : null;

  try {
    await makeFolderFor(path);
    await fs.cp(temporaryCopy ?? uri, absolutePath(path));
    if (temporaryCopy) {
      // A leftover is no reason to refuse the file.
      await fs.unlink(temporaryCopy).catch(() => undefined);
    }
    const { size } = await fs.stat(absolutePath(path));
    return { path, name, size };
  } catch (error) {
    await files.remove(path);
    throw error;
  }
}

/** Keeps all of them, or none. */
export async function keepFiles(lent: LentFile[]): Promise<LocalFile[]> {
  const kept: LocalFile[] = [];
  try {
    for (const file of lent) {
      kept.push(await keepFile(file));
    }
    return kept;
  } catch (error) {
    await Promise.all(kept.map(({ path }) => files.remove(path)));
    throw error;
  }
}
