import { bodyOf } from '../accounts';
import type { ApiClient } from '../apiClient';
import { waitUntil } from '../waitUntil';

const PATIENCE_MS = 5 * 60_000;
const PAUSE_MS = 250;

/** Waits as a person would: long enough for a dead server's jobs to be retried. */
export function patiently<Found>(
  what: string,
  find: () => Found | Promise<Found>,
): Promise<NonNullable<Found>> {
  return waitUntil(what, find, PAUSE_MS, PATIENCE_MS);
}

/** Takes the servers in turn, and asks again after no reply or a 5xx. */
export class Balancer {
  repeats = 0;
  private turn = 0;

  constructor(private readonly urls: string[]) {}

  /** A refusal is a fault of the server's, because every request is a fair one. */
  ask<Body>(client: ApiClient, route: string, body?: unknown): Promise<Body> {
    const [method = '', path = ''] = route.split(' ');
    const reply = patiently(route, async () => {
      const url = this.urls[this.turn++ % this.urls.length];
      const answer = await client
        .request<Body>(method, `${url}${path}`, body)
        .catch(() => null);
      // A 401 is left over when the refresh of a lapsed token met a fault.
      if (answer && answer.status < 500 && answer.status !== 401) {
        return answer;
      }
      this.repeats += 1;
      return null;
    });
    return bodyOf(reply);
  }
}
