import { S3 } from '@aws-sdk/client-s3';
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import which from 'which';

import type { S3Settings } from '../../server/src/platform/storage/s3Storage';
import { findFreePorts } from '../listen';
import { waitUntil } from '../waitUntil';

/** SeaweedFS's program, or null if it is not installed. */
export const weedProgram = which.sync(process.env.WEED_PATH ?? 'weed', {
  nothrow: true,
});

const PORT_FLAGS = ['s3', 'master', 'volume', 'filer'].flatMap(part => [
  `-${part}.port`,
  `-${part}.port.grpc`,
]);
const credentials = {
  accessKeyId: 'paraph',
  secretAccessKey: 'paraph-test-secret',
};

/** An S3-compatible store on loopback, with one empty bucket. */
export async function startSeaweed(): Promise<{
  settings: S3Settings;
  close: () => Promise<void>;
}> {
  if (!weedProgram) {
    throw new Error(
      'SeaweedFS was not found. Put weed on PATH, or set WEED_PATH.',
    );
  }
  const directory = await mkdtemp(path.join(tmpdir(), 'paraph-seaweed-'));
  const ports = await findFreePorts(PORT_FLAGS.length);

  const weed = spawn(
    weedProgram,
    [
      '-logtostderr',
      'server',
      '-s3',
      '-ip=127.0.0.1',
      `-dir=${directory}`,
      '-master.peers=none',
      '-master.volumeSizeLimitMB=100',
      '-volume.max=100',
      '-s3.port.iceberg=0',
      ...PORT_FLAGS.map((flag, index) => `${flag}=${ports[index]}`),
    ],
    {
      cwd: directory,
      stdio: 'ignore',
      env: {
        AWS_ACCESS_KEY_ID: credentials.accessKeyId,
        AWS_SECRET_ACCESS_KEY: credentials.secretAccessKey,
      },
    },
  );
  const exited = once(weed, 'exit');

  async function close(): Promise<void> {
    weed.kill('SIGKILL');
    await exited;
    await rm(directory, { recursive: true, force: true });
  }

  const settings = {
    endpoint: `http://127.0.0.1:${ports[0]}`,
    region: 'us-east-1',
    bucket: 'paraph',
    ...credentials,
  };
  try {
    await createBucket(settings);
  } catch (error) {
    await close();
    throw error;
  }
  return { settings, close };
}

async function createBucket({
  endpoint,
  region,
  bucket,
}: S3Settings): Promise<void> {
  const client = new S3({
    endpoint,
    region,
    credentials,
    forcePathStyle: true,
    defaultsMode: 'standard',
  });
  await waitUntil('SeaweedFS to start', () =>
    client.createBucket({ Bucket: bucket }).catch(() => null),
  );
  client.destroy();
}
