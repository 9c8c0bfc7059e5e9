import { setTimeout } from 'node:timers/promises';

const TIMEOUT_MS = 50_000;
const POLL_MS = 20;

/** Like `vi.waitUntil`, for code that also runs outside Vitest. */
export async function waitUntil<Found>(
  what: string,
  find: () => Found | Promise<Found>,
): Promise<NonNullable<Found>> {
  const deadline = Date.now() + TIMEOUT_MS;
  while (Date.now() < deadline) {
    const found = await find();
    if (found) {
      return found;
    }
    await setTimeout(POLL_MS);
  }
  throw new Error(`Gave up waiting for ${what}.`);
}
