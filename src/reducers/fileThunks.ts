import type { RemoteFile } from '../core/storage/fileCache';
import { selectUserId } from './sessionSlice';
import type { AppThunk } from './types';

/** The path on the phone of a server file that never changes. */
export function cacheFile(file: RemoteFile): AppThunk<Promise<string>> {
  return (_dispatch, getState, { fileCache }) =>
    fileCache.get(selectUserId(getState()), file);
}

/** The path on the phone of a server file that may have changed. */
export function downloadFile(file: RemoteFile): AppThunk<Promise<string>> {
  return (_dispatch, getState, { fileCache }) =>
    fileCache.getFresh(selectUserId(getState()), file);
}
