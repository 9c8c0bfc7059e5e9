import { availableParallelism } from 'node:os';
import pLimit from 'p-limit';
import { Piscina } from 'piscina';
// sharp asks for this, so that a thread that ends does not unload its libraries.
import 'sharp';

import {
  movableBuffers,
  type TaskInput,
  type TaskName,
  type TaskOutcome,
  type TaskResult,
} from './messages';
import { PdfRefusal, tookTooLong } from './refusal';

// Two at least, so that a hung task holds up no other. Three at most, because
// each thread has its own copy of the PDF libraries.
const MAX_THREADS = availableParallelism() > 2 ? 3 : 2;
const SPARE_THREAD_IDLE_MS = 20_000;
const MAX_HEAP_MB = 512;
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
  const threads = new Piscina<unknown, unknown>({
    filename: new URL('./pdfWorker.js', import.meta.url).href,
    minThreads: 1,
    maxThreads: MAX_THREADS,
    idleTimeout: SPARE_THREAD_IDLE_MS,
    resourceLimits: { maxOldGenerationSizeMb: MAX_HEAP_MB },
    // A thread that blocks while it waits never collects its garbage.
    atomics: 'disabled',
    recordTiming: false,
  });
  // Tasks queue here, not in Piscina, so that waiting does not use up their time.
  const whenThreadIsFree = pLimit(MAX_THREADS);

  async function runNow<Name extends TaskName>(
    name: Name,
    input: TaskInput<Name>,
    { move = [], timeoutMs = DEFAULT_TIMEOUT_MS }: RunOptions = {},
  ): Promise<TaskResult<Name>> {
    const signal = AbortSignal.timeout(timeoutMs);
    const outcome = (await threads
      .run({ name, input }, { signal, transferList: movableBuffers(move) })
      .catch((error: unknown) => {
        throw signal.aborted ? tookTooLong() : error;
      })) as TaskOutcome<Name>;

    if ('refusal' in outcome) {
      throw new PdfRefusal(outcome.refusal);
    }
    return outcome.result;
  }

  return {
    run: (name, input, options) =>
      whenThreadIsFree(() => runNow(name, input, options)),
    close: () => threads.destroy(),
  };
}
