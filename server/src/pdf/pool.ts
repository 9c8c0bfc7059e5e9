import pLimit from 'p-limit';

import {
  movableBuffers,
  type TaskCall,
  type TaskInput,
  type TaskName,
  type TaskOutcome,
  type TaskResult,
} from './messages';
import { PdfRefusal } from './refusal';
import { MAX_THREADS, Threads } from './threads';

// WebAssembly memory is given back only when its thread ends.
const MAX_KEPT_WASM_BYTES = 96 * 1024 * 1024;
const DEFAULT_TIMEOUT_MS = 60_000;

export interface RunOptions {
  /** Bytes of the input to move, not copy. They are empty afterwards. */
  move?: Uint8Array[];
  timeoutMs?: number;
}

export interface PdfPool {
  /** Rejects with a PdfRefusal if the task refuses or runs out of time. */
  run<Name extends TaskName>(
    name: Name,
    input: TaskInput<Name>,
    options?: RunOptions,
  ): Promise<TaskResult<Name>>;
  close(): Promise<void>;
}

export function createPdfPool(): PdfPool {
  return new ThreadPool();
}

class ThreadPool implements PdfPool {
  private threads = new Threads();
  private readonly retiring = new Set<Threads>();
  private isClosed = false;
  // Tasks queue here, not in Piscina, so that waiting does not use up their time.
  private readonly whenThreadIsFree = pLimit(MAX_THREADS);

  async run<Name extends TaskName>(
    name: Name,
    input: TaskInput<Name>,
    options: RunOptions = {},
  ): Promise<TaskResult<Name>> {
    const outcome = await this.whenThreadIsFree(() =>
      this.runNow({ name, input }, options),
    );
    if ('refusal' in outcome) {
      throw new PdfRefusal(outcome.refusal);
    }
    return outcome.result;
  }

  async close(): Promise<void> {
    this.isClosed = true;
    await Promise.all([this.threads, ...this.retiring].map(it => it.stop()));
  }

  private async runNow<Name extends TaskName>(
    call: TaskCall<Name>,
    { move = [], timeoutMs = DEFAULT_TIMEOUT_MS }: RunOptions,
  ): Promise<TaskOutcome<Name>> {
    if (this.isClosed) {
      throw new Error('The PDF pool is closed.');
    }
    const { threads } = this;
    try {
      const outcome = (await threads.run(
        call,
        movableBuffers(move),
        timeoutMs,
      )) as TaskOutcome<Name>;
      if (outcome.wasmBytes > MAX_KEPT_WASM_BYTES) {
        void this.retire(threads);
      }
      return outcome;
    } catch (error) {
      // A crash inside PDFium leaves its memory in no state for the next task.
      if (!(error instanceof PdfRefusal)) {
        void this.retire(threads);
      }
      throw error;
    }
  }

  /** New threads take over at once, and the old ones finish their tasks. */
  private async retire(old: Threads): Promise<void> {
    if (this.isClosed || old !== this.threads) {
      return;
    }
    this.threads = new Threads();
    this.retiring.add(old);
    await old.finishTasks();
    await old.stop();
    this.retiring.delete(old);
  }
}
