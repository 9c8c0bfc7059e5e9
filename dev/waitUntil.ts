import { setTimeout } from 'node:timers/promises';

const TIMEOUT_MS = 50_000;
const POLL_MS = 20;

/** Like `vi.waitUntil`, for code that also runs outside Vitest. */
export async function waitUntil<Found>(
  what: string,
  find: () => Found | Promise<Found>,
  pollMs = POLL_MS,
  timeoutMs = TIMEOUT_MS,
): Promise<NonNullable<Found>> {
  const deadline = Date.now() + timeoutMs;
  while (Date.now() < deadline) {
    const found = await find();
    if (found) {
      return found;
    }
    await setTimeout(pollMs);
  }
  throw new Error(`Gave up waiting for ${what}.`);
}
