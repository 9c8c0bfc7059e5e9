import pLimit from 'p-limit';
import pTimeout from 'p-timeout';
import which from 'which';

import { type OfficeFormat, OfficeInstance } from './instance';

const DEFAULT_TIMEOUT_MS = 90_000;

export interface Office {
  toPdf(
    bytes: Uint8Array,
    format: OfficeFormat,
    timeoutMs?: number,
  ): Promise<Uint8Array>;
  /** Starts LibreOffice now, where the first conversion otherwise would. */
  warmUp(): Promise<void>;
  close(): Promise<void>;
}

/** Null if LibreOffice is not installed. `program` is a name on PATH or a path. */
export async function createOffice(
  program = 'soffice',
): Promise<Office | null> {
  const path = await which(program, { nothrow: true });
  return path ? new WarmOffice(path) : null;
}

/** Keeps one LibreOffice running, and replaces it after any failure. */
class WarmOffice implements Office {
  private readonly oneAtATime = pLimit(1);
  private instance: OfficeInstance | null = null;
  private isClosed = false;

  constructor(private readonly program: string) {}

  toPdf(
    bytes: Uint8Array,
    format: OfficeFormat,
    timeoutMs = DEFAULT_TIMEOUT_MS,
  ): Promise<Uint8Array> {
    return this.oneAtATime(async () => {
      const instance = await this.runningInstance();
      return supervise(instance, instance.convert(bytes, format), timeoutMs);
    });
  }

  async warmUp(): Promise<void> {
    await this.oneAtATime(() => this.runningInstance());
  }

  async close(): Promise<void> {
    this.isClosed = true;
    await this.instance?.stop();
    // A job that was under way may have been about to start another.
    await this.oneAtATime(() => this.instance?.stop());
  }

  private async runningInstance(): Promise<OfficeInstance> {
    if (this.isClosed) {
      throw new Error('LibreOffice was stopped.');
    }
    if (!this.instance?.isRunning) {
      await this.instance?.stop();
      this.instance = await OfficeInstance.create(this.program);
      await supervise(this.instance, this.instance.start(), DEFAULT_TIMEOUT_MS);
    }
    return this.instance;
  }
}

/** Stops the instance if its work fails or runs out of time. */
async function supervise<T>(
  instance: OfficeInstance,
  work: Promise<T>,
  milliseconds: number,
): Promise<T> {
  try {
    return await pTimeout(work, { milliseconds });
  } catch (error) {
    await instance.stop();
    throw error;
  }
}
