import { fileTypeFromFile } from 'file-type';
import { createReadStream } from 'node:fs';
import { readFile } from 'node:fs/promises';
import { buffer } from 'node:stream/consumers';

import { unsupportedFile } from '../pdf/refusal';
import type { UploadKind } from '../platform/database/tables/files';
import { Refusal } from '../platform/refusal';
import type { ReceivedPart } from './receiveParts';

// PDF readers look this far for the header.
const HEADER_BYTES = 1024;
const IMAGE_TYPES = [
  'jpg',
  'png',
  'apng',
  'webp',
  'heic',
  'avif',
  'tif',
  'gif',
];

/** Goes by the bytes alone: a name or a media type may be anything. */
export async function detectKind(parts: ReceivedPart[]): Promise<UploadKind> {
  const [kind, ...others] = await Promise.all(parts.map(kindOfPart));
  if (!kind) {
    throw new Refusal(
      400,
      'no_file',
      'Send a file, as the multipart part "file".',
    );
  }
  if (others.some(other => other !== 'images' || kind !== 'images')) {
    throw new Refusal(
      400,
      'not_all_photos',
      'Only photos can be uploaded together. Upload other files one at a time, then merge them.',
    );
  }
  return kind;
}

async function kindOfPart({ path, size }: ReceivedPart): Promise<UploadKind> {
  if (size === 0) {
    throw new Refusal(422, 'empty_file', 'This file is empty.');
  }
  const header = await buffer(createReadStream(path, { end: HEADER_BYTES }));
  // Word and Excel files are ZIP archives. Unpacking one is a worker's job.
  if (header.indexOf('PK\x03\x04') === 0) {
    return 'office';
  }
  const type = (await fileTypeFromFile(path))?.ext ?? '';
  if (IMAGE_TYPES.includes(type)) {
    return 'images';
  }
  if (header.includes('%PDF-')) {
    return 'pdf';
  }
  throw type === 'cfb'
    ? await refusalOfOldOfficeFormat(path)
    : unsupportedFile();
}

/** Office keeps its old format for DOC and XLS, and for any file with a password. */
async function refusalOfOldOfficeFormat(path: string): Promise<Refusal> {
  const bytes = await readFile(path);
  return bytes.includes('EncryptedPackage', 0, 'utf16le')
    ? new Refusal(
        422,
        'password_protected',
        'This file needs a password. Save a copy without one and upload that.',
      )
    : new Refusal(
        422,
        'unsupported_file',
        'This is an old Office format. Save it as DOCX, XLSX or PDF and upload that.',
      );
}
