import { LRUCache } from 'lru-cache';
import pLimit, { type LimitFunction } from 'p-limit';

import { MAX_THREADS } from '../pdf/threads';

const lanes = new LRUCache<string, LimitFunction>({
  max: 500,
  memoMethod: () => pLimit(MAX_THREADS - 1),
});

/** However many slow files one account has, a thread is left for everyone else. */
export function inOwnersLane<Result>(
  { ownerId }: { ownerId: string | null },
  work: () => Promise<Result>,
): Promise<Result> {
  return lanes.memo(ownerId ?? 'deleted accounts')(work);
}
