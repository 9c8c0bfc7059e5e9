import { MAX_FILE_BYTES } from '@paraph/domain/limits';
import { fileNameSchema, MAX_PHOTOS } from '@paraph/domain/schemas/files';
import type { FastifyRequest } from 'fastify';
import { createHash } from 'node:crypto';
import { createWriteStream } from 'node:fs';
import { join } from 'node:path';
import { pipeline } from 'node:stream/promises';

import { readUpload } from '../platform/http/readUpload';
import { Refusal } from '../platform/refusal';

const MEGABYTE = 1024 * 1024;
// Room for the boundaries and headers around the files.
const MAX_REQUEST_BYTES = MAX_FILE_BYTES + MEGABYTE;

export interface ReceivedPart {
  name: string;
  path: string;
  size: number;
  sha256: string;
}

export function partPath(folder: string, index: number): string {
  return join(folder, `part-${index}`);
}

/** Streams a request's files into a folder, so that slow uploads hold no memory. */
export async function receiveParts(
  request: FastifyRequest,
  folder: string,
): Promise<ReceivedPart[]> {
  if (Number(request.headers['content-length']) > MAX_REQUEST_BYTES) {
    throw tooLarge();
  }
  return request.isMultipart()
    ? readUpload(request, () => saveParts(request, folder))
    : [];
}

async function saveParts(
  request: FastifyRequest,
  folder: string,
): Promise<ReceivedPart[]> {
  const received: ReceivedPart[] = [];
  let room = MAX_FILE_BYTES;
  // The parser cuts a file at its limit without a word, so ours must come first.
  const limits = { fileSize: MAX_REQUEST_BYTES, fieldSize: 1024 };

  for await (const { file, filename } of request.files({ limits })) {
    if (received.length === MAX_PHOTOS) {
      throw new Refusal(
        413,
        'too_many_photos',
        `A file can be made of at most ${MAX_PHOTOS} photos.`,
      );
    }
    const path = partPath(folder, received.length);
    const { size, sha256 } = await save(file, path, room);
    room -= size;
    // Browsers write a quotation mark in a file's name as %22.
    const name = fileNameSchema.parse(filename).replaceAll('%22', '"');
    received.push({ name, path, size, sha256 });
  }
  return received;
}

async function save(
  chunks: AsyncIterable<Buffer>,
  path: string,
  maxSize: number,
): Promise<Pick<ReceivedPart, 'size' | 'sha256'>> {
  const hash = createHash('sha256');
  let size = 0;

  async function* measured(): AsyncGenerator<Buffer> {
    for await (const chunk of chunks) {
      size += chunk.length;
      if (size > maxSize) {
        throw tooLarge();
      }
      hash.update(chunk);
      yield chunk;
    }
  }

  await pipeline(
    measured(),
    createWriteStream(path, { highWaterMark: MEGABYTE }),
  );
  return { size, sha256: hash.digest('hex') };
}

function tooLarge(): Refusal {
  return new Refusal(
    413,
    'file_too_large',
    `A file can be at most ${MAX_FILE_BYTES / MEGABYTE} MB, and this is larger.`,
  );
}
