import type { UploadedFile } from '@paraph/domain/schemas/files';
import assert from 'node:assert/strict';

import { type Account, bodyOf } from './accounts';
import type { UploadPart } from './apiClient';
import { waitUntil } from './waitUntil';

/** The file once it is ready, or has failed. */
export async function converted(
  owner: Account,
  file: UploadedFile,
): Promise<UploadedFile> {
  if (file.status !== 'processing') {
    return file;
  }
  return waitUntil(`${file.name} to be converted`, async () => {
    const latest = await bodyOf(owner.get<UploadedFile>(`/files/${file.id}`));
    return latest.status === 'processing' ? null : latest;
  });
}

/** For an upload that has to succeed. Gives the file once it is ready. */
export async function uploadFile(
  owner: Account,
  parts: UploadPart[],
): Promise<UploadedFile> {
  const received = await bodyOf(owner.upload<UploadedFile>('/files', parts));
  const file = await converted(owner, received);
  assert.equal(file.status, 'ready', `${file.name} failed: ${file.error}`);
  return file;
}
