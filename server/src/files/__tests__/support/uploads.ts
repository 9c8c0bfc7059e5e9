import type { Account } from '../../../../../dev/accounts';
import { converted } from '../../../../../dev/uploads';

export function send(owner: Account, files: Uint8Array[], query = '') {
  return owner.upload(
    `/files${query}`,
    files.map(bytes => ({ name: 'lease.pdf', bytes })),
  );
}

/** The file of a reply, once it is ready or has failed. */
export async function settled(owner: Account, reply: Promise<{ body }>) {
  return converted(owner, (await reply).body);
}

export function upload(owner: Account, ...files: Uint8Array[]) {
  return settled(owner, send(owner, files));
}

export function merge(owner: Account, ...files: { id: string }[]) {
  return owner.post('/files/merge', { fileIds: files.map(({ id }) => id) });
}

export async function textOf(owner: Account, file: { id: string }, page = 1) {
  return (await owner.get(`/files/${file.id}/pages/${page}/text`)).body.text;
}
