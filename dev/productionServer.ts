import { type ChildProcess, spawn } from 'node:child_process';
import { once } from 'node:events';
import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { createInterface } from 'node:readline';

import manifest from '../package.json';
import type { Site } from '../server/src/__tests__/support/testServer';
import { repoPath } from '../server/src/platform/repoPath';
import type { S3Settings } from '../server/src/platform/storage/s3Storage';
import { findFreePorts } from './listen';
import { waitUntil } from './waitUntil';

/** What `npm start` gives to Node. */
const START_OPTIONS = manifest.scripts.start.match(/--\S+/g) ?? [];

/** The settings that a server cannot do without, and a free port. */
export async function requiredSettings(site: Site): Promise<NodeJS.ProcessEnv> {
  const [port] = await findFreePorts(1);
  const sealPath = path.join(site.storageDirectory, 'seal.p12');
  await writeFile(sealPath, site.certificate.p12);
  return {
    PORT: String(port),
    PUBLIC_URL: `http://127.0.0.1:${port}`,
    DATABASE_URL: site.databaseUrl,
    PGPASSWORD: process.env.PGPASSWORD,
    APP_SECRET: 'a secret of 32 characters or more',
    SMTP_URL: site.smtpUrl,
    MAIL_FROM: 'sign@example.com',
    SEAL_P12_PATH: sealPath,
    SEAL_P12_PASSWORD: site.certificate.password,
    STORAGE_DIR: site.storageDirectory,
  };
}

/** What `npm start` runs, as a process of its own with nothing but its settings. */
export class ProductionServer {
  readonly url: string;
  /** Of every run, from both stdout and stderr. */
  readonly logLines: string[] = [];
  private child?: ChildProcess;

  constructor(
    private readonly settings: NodeJS.ProcessEnv,
    private readonly nodeArguments = [repoPath('server/dist/main.js')],
  ) {
    this.url = `http://127.0.0.1:${settings.PORT}`;
  }

  get pid(): number | undefined {
    return this.child?.pid;
  }

  get isRunning(): boolean {
    return this.child?.exitCode === null && this.child.signalCode === null;
  }

  async start(): Promise<void> {
    const firstLine = this.logLines.length;
    const child = spawn(
      process.execPath,
      [...START_OPTIONS, ...this.nodeArguments],
      {
        env: this.settings,
      },
    );
    this.child = child;
    for (const input of [child.stdout, child.stderr]) {
      createInterface({ input }).on('line', line => this.logLines.push(line));
    }

    await waitUntil('the server to listen', () => {
      const output = this.logLines.slice(firstLine).join('\n');
      if (!this.isRunning) {
        throw new Error(`The server did not start.\n${output}`);
      }
      return output.includes('listening');
    });
  }

  /** Gives the exit code, which is null if the signal ended the process. */
  async stop(
    signal: 'SIGTERM' | 'SIGKILL' = 'SIGTERM',
  ): Promise<number | null> {
    if (this.child && this.isRunning) {
      this.child.kill(signal);
      await once(this.child, 'exit');
    }
    return this.child?.exitCode ?? null;
  }
}

/** Settings that put a bucket in place of the directory. */
export function storeIn(s3: S3Settings): NodeJS.ProcessEnv {
  return {
    STORAGE_DIR: '',
    S3_ENDPOINT: s3.endpoint,
    S3_REGION: s3.region,
    S3_BUCKET: s3.bucket,
    S3_ACCESS_KEY_ID: s3.accessKeyId,
    S3_SECRET_ACCESS_KEY: s3.secretAccessKey,
  };
}
