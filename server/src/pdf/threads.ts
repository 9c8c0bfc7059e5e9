import { availableParallelism } from 'node:os';
import { setTimeout as delay } from 'node:timers/promises';
import { Piscina } from 'piscina';
// sharp asks for this, so that a thread that ends does not unload its libraries.
import 'sharp';

import { withWatchdog } from './watchdog';

// Two at least, so that a hung task holds up no other. Three at most, because
// each thread has its own copy of the PDF libraries.
export const MAX_THREADS = availableParallelism() > 2 ? 3 : 2;
const SPARE_THREAD_IDLE_MS = 15_000;
const POLL_MS = 20;

/**
 * Node 24 aborts the whole process if a thread is ended while it loads its
 * modules. So a thread that is still loading is never stopped, and gets
 * no task, whose timeout would stop it.
 */
export class Threads {
  private readonly loadedIds = new Set<number>();
  private readonly tasks = new Set<Promise<unknown>>();

  private readonly piscina = new Piscina<unknown, unknown>({
    filename: new URL('./pdfWorker.js', import.meta.url).href,
    minThreads: 1,
    maxThreads: MAX_THREADS,
    idleTimeout: SPARE_THREAD_IDLE_MS,
    resourceLimits: {
      maxOldGenerationSizeMb: 512,
      // Node's --max-semi-space-size, which `npm start` passes, overrides this.
      maxYoungGenerationSizeMb: 12,
    },
    // A thread that blocks while it waits never collects its garbage.
    atomics: 'disabled',
    recordTiming: false,
    loadBalancer: (_task, all) =>
      all.find(
        ({ id, currentUsage }) => this.loadedIds.has(id) && currentUsage === 0,
      ) ?? null,
  }).on('message', (threadId: number) => this.loadedIds.add(threadId));

  private readonly firstHasLoaded = this.onceAllHaveLoaded(() => undefined);

  run(
    call: unknown,
    transferList: ArrayBuffer[],
    timeoutMs: number,
  ): Promise<unknown> {
    const task = this.firstHasLoaded.then(() =>
      withWatchdog(timeoutMs, signal =>
        this.piscina.run(call, { signal, transferList }),
      ),
    );
    this.tasks.add(task);
    return task.finally(() => this.tasks.delete(task));
  }

  async finishTasks(): Promise<void> {
    await Promise.allSettled(this.tasks);
  }

  /** Tasks that are under way fail. */
  async stop(): Promise<void> {
    await this.firstHasLoaded;
    await this.onceAllHaveLoaded(() => this.piscina.destroy());
  }

  /** Acts in the same turn as it checks, so that no thread can start between. */
  private async onceAllHaveLoaded(act: () => unknown): Promise<void> {
    const isLoading = ({ threadId }: { threadId: number }): boolean =>
      !this.loadedIds.has(threadId);
    while (this.piscina.threads.some(isLoading)) {
      await delay(POLL_MS);
    }
    await act();
  }
}
