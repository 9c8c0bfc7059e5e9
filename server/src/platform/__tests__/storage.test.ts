import { randomBytes } from 'node:crypto';
import { mkdir, mkdtemp, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import { beforeAll, describe, expect, it } from 'vitest';

import { startSeaweed, weedProgram } from '../../../../dev/standIns/seaweed';
import { repoPath } from '../repoPath';
import { openDiskStorage } from '../storage/diskStorage';
import { openS3Storage } from '../storage/s3Storage';

const lease = Buffer.from('A lease');
let storage;

function behavesAsStorage() {
  it('gives back what was written', async () => {
    await storage.write('files/a/lease.pdf', new Uint8Array(lease));

    expect(await storage.read('files/a/lease.pdf')).toEqual(lease);
  });

  it('streams a large file in and out', async () => {
    const scan = randomBytes(11 * 1024 * 1024);
    await storage.write('files/b/scan.pdf', Readable.from([scan]));

    const { stream, size } = await storage.open('files/b/scan.pdf');

    expect(size).toBe(scan.length);
    expect(scan.equals(await buffer(stream))).toBe(true);
  });

  it('copies in a file of this machine, and leaves it there', async () => {
    const source = repoPath('assets/fonts/Manrope-Bold.ttf');

    await storage.copyIn('files/g/upload-1', source);

    const stored = await storage.read('files/g/upload-1');
    expect(stored.equals(await readFile(source))).toBe(true);
  });

  it('keeps nothing of a stream that breaks', async () => {
    async function* breaking() {
      yield lease;
      throw new Error('The upload was cut');
    }

    await expect(
      storage.write('files/c/cut.pdf', Readable.from(breaking())),
    ).rejects.toThrow('The upload was cut');
    expect(await storage.has('files/c/cut.pdf')).toBe(false);
  });

  it('fails to open a missing file before any stream starts', async () => {
    await expect(storage.open('files/missing.pdf')).rejects.toThrow();
  });

  it('removes a file, and does not mind being asked twice', async () => {
    await storage.write('files/d/lease.pdf', lease);

    await storage.remove('files/d/lease.pdf');
    await storage.remove('files/d/lease.pdf');

    expect(await storage.has('files/d/lease.pdf')).toBe(false);
  });

  it('removes a folder, and not one whose name starts the same', async () => {
    await storage.write('files/e/pages/1.webp', lease);
    await storage.write('files/ee/lease.pdf', lease);

    await storage.removeFolder('files/e');

    expect(await storage.has('files/e/pages/1.webp')).toBe(false);
    expect(await storage.has('files/ee/lease.pdf')).toBe(true);
  });
}

describe('on disk', () => {
  beforeAll(async () => {
    const directory = await mkdtemp(path.join(tmpdir(), 'paraph-storage-'));
    storage = await openDiskStorage(path.join(directory, 'store'));
    return () => rm(directory, { recursive: true });
  });

  behavesAsStorage();

  it('writes nothing where its volume is no longer mounted', async ({
    onTestFinished,
  }) => {
    const mountPoint = await mkdtemp(path.join(tmpdir(), 'paraph-storage-'));
    onTestFinished(() => rm(mountPoint, { recursive: true }));
    const unmounted = await openDiskStorage(mountPoint);
    await rm(mountPoint, { recursive: true });
    await mkdir(mountPoint);

    await expect(unmounted.write('files/f/lease.pdf', lease)).rejects.toThrow(
      'ENOENT',
    );
  });

  it('refuses a key that leads outside its directory', async () => {
    await expect(storage.write('../beside.pdf', lease)).rejects.toThrow(
      'leads outside the store',
    );
  });
});

// In CI a missing SeaweedFS is a failure.
describe.runIf(weedProgram || process.env.CI)(
  "on S3 (skipped unless SeaweedFS's weed is on PATH, or at WEED_PATH)",
  () => {
    let seaweed;

    beforeAll(async () => {
      seaweed = await startSeaweed();
      storage = await openS3Storage(seaweed.settings);
      return seaweed.close;
    });

    behavesAsStorage();

    it('does not open with a wrong key', async () => {
      await expect(
        openS3Storage({ ...seaweed.settings, secretAccessKey: 'wrong' }),
      ).rejects.toThrow();
    });
  },
);
