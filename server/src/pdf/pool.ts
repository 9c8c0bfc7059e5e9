import { availableParallelism } from 'node:os';
import pLimit from 'p-limit';
import { Piscina } from 'piscina';
// sharp asks for this, so that a thread that ends does not unload its libraries.
import 'sharp';

import {
  movableBuffers,
  type TaskCall,
  type TaskInput,
  type TaskName,
  type TaskOutcome,
  type TaskResult,
} from './messages';
import { PdfRefusal } from './refusal';
import { withWatchdog } from './watchdog';

// Two at least, so that a hung task holds up no other. Three at most, because
// each thread has its own copy of the PDF libraries.
export const MAX_THREADS = availableParallelism() > 2 ? 3 : 2;
const SPARE_THREAD_IDLE_MS = 15_000;
// WebAssembly memory is given back only when its thread ends.
const MAX_KEPT_WASM_BYTES = 140 * 1024 * 1024;
const DEFAULT_TIMEOUT_MS = 60_000;
const LONGER_THAN_ANY_TASK_MS = 600_000;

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
  private threads = startThreads();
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

  close(): Promise<void> {
    this.isClosed = true;
    return this.threads.destroy();
  }

  private async runNow<Name extends TaskName>(
    call: TaskCall<Name>,
    { move = [], timeoutMs = DEFAULT_TIMEOUT_MS }: RunOptions,
  ): Promise<TaskOutcome<Name>> {
    if (this.isClosed) {
      throw new Error('The PDF pool is closed.');
    }
    try {
      const outcome = (await withWatchdog(timeoutMs, signal =>
        this.threads.run(call, { signal, transferList: movableBuffers(move) }),
      )) as TaskOutcome<Name>;
      if (outcome.wasmBytes > MAX_KEPT_WASM_BYTES) {
        this.replaceThreads();
      }
      return outcome;
    } catch (error) {
      // A crash inside PDFium leaves its memory in no state for the next task.
      if (!(error instanceof PdfRefusal)) {
        this.replaceThreads();
      }
      throw error;
    }
  }

  /** The old threads still finish their tasks. */
  private replaceThreads(): void {
    if (!this.isClosed) {
      void this.threads.close();
      this.threads = startThreads();
    }
  }
}

function startThreads(): Piscina<unknown, unknown> {
  const ready = new Set<number>();
  const threads = new Piscina<unknown, unknown>({
    filename: new URL('./pdfWorker.js', import.meta.url).href,
    minThreads: 1,
    maxThreads: MAX_THREADS,
    idleTimeout: SPARE_THREAD_IDLE_MS,
    closeTimeout: LONGER_THAN_ANY_TASK_MS,
    resourceLimits: {
      maxOldGenerationSizeMb: 512,
      maxYoungGenerationSizeMb: 24,
    },
    // A thread that blocks while it waits never collects its garbage.
    atomics: 'disabled',
    recordTiming: false,
    // Piscina's own would leave a task with a thread that is still loading.
    loadBalancer: (_task, all) =>
      all.find(({ id, currentUsage }) => ready.has(id) && currentUsage === 0) ??
      null,
  });
  return threads.on('workerCreate', ({ id }: { id: number }) => ready.add(id));
}
