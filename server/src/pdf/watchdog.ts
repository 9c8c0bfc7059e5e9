import { PdfRefusal, tookTooLong } from './refusal';

// A thread's own limit covers neither its buffers nor its WebAssembly memory.
const MAX_GROWTH_BYTES = 1024 * 1024 * 1024;
const CHECK_MS = 200;

/** Aborts work that runs too long or swells the process. The reason is a refusal. */
export async function withWatchdog<T>(
  timeoutMs: number,
  work: (signal: AbortSignal) => Promise<T>,
): Promise<T> {
  const controller = new AbortController();
  const ceiling = process.memoryUsage.rss() + MAX_GROWTH_BYTES;
  const timer = setTimeout(() => controller.abort(tookTooLong()), timeoutMs);
  const gauge = setInterval(() => {
    if (process.memoryUsage.rss() > ceiling) {
      controller.abort(needsTooMuchMemory());
    }
  }, CHECK_MS);

  try {
    return await work(controller.signal);
  } catch (error) {
    controller.signal.throwIfAborted();
    throw error;
  } finally {
    clearTimeout(timer);
    clearInterval(gauge);
  }
}

function needsTooMuchMemory(): PdfRefusal {
  return new PdfRefusal({
    code: 'unpacks_too_large',
    message: 'This file needs more than 1 GB of memory to open.',
  });
}
