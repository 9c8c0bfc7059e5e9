import { NotFound, paginateListObjectsV2, S3 } from '@aws-sdk/client-s3';
import { Upload } from '@aws-sdk/lib-storage';
import { createReadStream } from 'node:fs';
import { Readable } from 'node:stream';

import type { Storage, StoredFile } from './storage';

const COPY_CHUNK_BYTES = 1024 * 1024;

export interface S3Settings {
  endpoint: string;
  region: string;
  bucket: string;
  accessKeyId: string;
  secretAccessKey: string;
}

export async function openS3Storage(settings: S3Settings): Promise<Storage> {
  const { endpoint, region, bucket: Bucket, ...credentials } = settings;
  const client = new S3({
    // With all of these given, the client asks no other host for anything.
    endpoint,
    region,
    credentials,
    defaultsMode: 'standard',
    // Not every S3-compatible store has bucket host names or Amazon's checksums.
    forcePathStyle: true,
    requestChecksumCalculation: 'WHEN_REQUIRED',
    responseChecksumValidation: 'WHEN_REQUIRED',
    requestHandler: { connectionTimeout: 10_000, socketTimeout: 60_000 },
  });
  await client.headBucket({ Bucket });

  async function open(Key: string): Promise<StoredFile> {
    const { Body, ContentLength } = await client.getObject({ Bucket, Key });
    if (!(Body instanceof Readable) || ContentLength === undefined) {
      throw new Error(`The store gave no content for "${Key}".`);
    }
    return { stream: Body, size: ContentLength };
  }

  async function write(
    Key: string,
    Body: Uint8Array | Readable,
  ): Promise<void> {
    await new Upload({ client, params: { Bucket, Key, Body } }).done();
  }

  return {
    open,
    // `buffer` of stream/consumers would copy the file several times.
    read: async key => Buffer.concat(await (await open(key)).stream.toArray()),
    write,
    copyIn: (key, path) =>
      write(key, createReadStream(path, { highWaterMark: COPY_CHUNK_BYTES })),
    async has(Key) {
      try {
        await client.headObject({ Bucket, Key });
        return true;
      } catch (error) {
        if (error instanceof NotFound) {
          return false;
        }
        throw error;
      }
    },
    async remove(Key) {
      await client.deleteObject({ Bucket, Key });
    },
    async removeFolder(folder) {
      const pages = paginateListObjectsV2(
        { client },
        { Bucket, Prefix: `${folder}/` },
      );
      for await (const { Contents = [] } of pages) {
        for (const { Key } of Contents) {
          await client.deleteObject({ Bucket, Key });
        }
      }
    },
  };
}
