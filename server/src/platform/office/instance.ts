import { MAX_PAGES } from '@paraph/domain/limits';
import { type ChildProcess, spawn } from 'node:child_process';
import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { setTimeout as delay } from 'node:timers/promises';
import { pathToFileURL } from 'node:url';

import { writeProfile } from './profile';

export type OfficeFormat = 'docx' | 'xlsx';

const POLL_MS = 25;

// Runs a command in a process group that is killed as soon as the command ends
// or our end of its stdin closes. The system closes it even if the server is
// killed outright, so no LibreOffice outlives the server.
const TETHER = '("$@"; kill -s KILL 0) & read -r _; kill -s KILL 0';

const FILTERS = {
  docx: { from: 'MS Word 2007 XML', to: 'writer_pdf_Export' },
  xlsx: { from: 'Calc MS Excel 2007 XML', to: 'calc_pdf_Export' },
};

const PDF_OPTIONS = JSON.stringify({
  // One page past the limit is enough to refuse the file.
  PageRange: { type: 'string', value: `1-${MAX_PAGES + 1}` },
  UseTaggedPDF: { type: 'boolean', value: 'true' },
});

/** One running LibreOffice, with a profile and a scratch folder of its own. */
export class OfficeInstance {
  private readonly running = new Set<ChildProcess>();
  private isStopped = false;

  private constructor(
    private readonly program: string,
    private readonly folder: string,
  ) {}

  static async create(program: string): Promise<OfficeInstance> {
    const folder = await mkdtemp(join(tmpdir(), 'paraph-office-'));
    await writeProfile(join(folder, 'profile'));
    await writeFile(join(folder, 'idle.txt'), 'Paraph');
    return new OfficeInstance(program, folder);
  }

  get isRunning(): boolean {
    return this.running.size > 0;
  }

  async start(): Promise<void> {
    // LibreOffice restarts itself once on a new profile. Get that over with.
    await this.run(['--terminate_after_init']);
    // With no document open, it would exit after the first conversion.
    this.spawn(['--view', 'idle.txt']);
    while (!existsSync(join(this.folder, 'profile', '.lock'))) {
      if (!this.isRunning) {
        throw new Error('LibreOffice stopped while it was starting.');
      }
      await delay(POLL_MS);
    }
  }

  /** A second command on the same profile hands its job to the running one. */
  async convert(bytes: Uint8Array, format: OfficeFormat): Promise<Uint8Array> {
    const job = await mkdtemp(join(this.folder, 'job-'));
    try {
      const input = join(job, `document.${format}`);
      await writeFile(input, bytes);
      const { from, to } = FILTERS[format];
      await this.run([
        `--infilter=${from}`,
        '--convert-to',
        `pdf:${to}:${PDF_OPTIONS}`,
        '--outdir',
        job,
        input,
      ]);
      return await readFile(join(job, 'document.pdf'));
    } finally {
      await rm(job, { recursive: true, force: true });
    }
  }

  async stop(): Promise<void> {
    this.isStopped = true;
    await Promise.all(
      [...this.running].map(child => {
        child.stdin?.destroy();
        return once(child, 'close');
      }),
    );
    await rm(this.folder, { recursive: true, force: true, maxRetries: 3 });
  }

  private async run(args: string[]): Promise<void> {
    await once(this.spawn(args), 'close');
  }

  private spawn(args: string[]): ChildProcess {
    if (this.isStopped) {
      throw new Error('LibreOffice was stopped.');
    }
    const profile = pathToFileURL(join(this.folder, 'profile')).href;
    const command = [
      this.program,
      `-env:UserInstallation=${profile}`,
      '--headless',
      '--norestore',
      ...args,
    ];
    const child = spawn('/bin/sh', ['-c', TETHER, 'sh', ...command], {
      cwd: this.folder,
      detached: true,
      stdio: ['pipe', 'ignore', 'ignore'],
      // None of the server's secrets.
      env: {
        PATH: process.env.PATH,
        HOME: this.folder,
        TMPDIR: this.folder,
        LANG: 'C.UTF-8',
      },
    });
    this.running.add(child);
    const forget = (): boolean => this.running.delete(child);
    return child.once('close', forget).once('error', forget);
  }
}
