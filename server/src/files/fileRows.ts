import type { UploadedFile } from '@paraph/domain/schemas/files';

import type { Db } from '../platform/database/database';
import type { FileRow } from '../platform/database/tables/files';
import { notFound, Refusal } from '../platform/refusal';
import type { Services } from '../platform/services';
import type { FileSource } from './makeWorkingPdf';

export const REPLY_COLUMNS = [
  'id',
  'name',
  'status',
  'error',
  'warnings',
  'pages',
] as const;

export async function insertFile(
  { db, clock }: Services,
  file: FileSource,
): Promise<void> {
  const now = clock.now();
  await db
    .insertInto('files')
    .values({
      ...file,
      status: 'processing',
      uploads: JSON.stringify(file.uploads),
      warnings: JSON.stringify(file.warnings),
      createdAt: now,
      unusedSince: now,
    })
    .execute();
}

export function readFileReply(db: Db, fileId: string): Promise<UploadedFile> {
  return db
    .selectFrom('files')
    .select(REPLY_COLUMNS)
    .where('id', '=', fileId)
    .executeTakeFirstOrThrow();
}

export function ownFile(
  db: Db,
  ownerId: string,
  fileId: string,
): Promise<FileRow> {
  return db
    .selectFrom('files')
    .selectAll()
    .where('id', '=', fileId)
    .where('ownerId', '=', ownerId)
    .executeTakeFirstOrThrow(() => notFound('file'));
}

export async function ownReadyFile(
  db: Db,
  ownerId: string,
  fileId: string,
): Promise<FileRow & { workingKey: string }> {
  const { workingKey, ...file } = await ownFile(db, ownerId, fileId);
  if (workingKey === null) {
    const state = file.status === 'failed' ? 'could not be' : 'is still being';
    throw new Refusal(
      409,
      'file_not_ready',
      `“${file.name}” ${state} converted.`,
    );
  }
  return { ...file, workingKey };
}
