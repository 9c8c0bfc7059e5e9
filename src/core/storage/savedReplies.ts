import { oneAtATime } from '../../utils/oneAtATime';
import { accountStorage } from './accountStorage';

const MAX_SAVED_REPLIES = 300;
const NEWEST_FIRST = 'reply-keys';

/** The server's last answer to each query, for showing first and offline. */
export interface SavedReplies {
  read: (queryKey: string) => Promise<unknown>;
  write: (queryKey: string, reply: unknown) => Promise<void>;
  remove: (queryKey: string) => Promise<void>;
}

const inTurn = oneAtATime();

export function savedReplies(userId: string): SavedReplies {
  const storage = accountStorage(userId);
  const keyOf = (queryKey: string): string => `reply/${queryKey}`;

  async function write(key: string, reply: unknown): Promise<void> {
    const earlier = (await storage.read<string[]>(NEWEST_FIRST)) ?? [];
    const keys = [key, ...earlier.filter(other => other !== key)];

    await Promise.all(keys.splice(MAX_SAVED_REPLIES).map(storage.remove));
    await storage.write(NEWEST_FIRST, keys);
    await storage.write(key, reply);
  }

  return {
    read: queryKey => storage.read(keyOf(queryKey)),
    write: (queryKey, reply) => inTurn(() => write(keyOf(queryKey), reply)),
    remove: queryKey => inTurn(() => storage.remove(keyOf(queryKey))),
  };
}

/** Sign-out waits for this, so that no reply lands after the clearing. */
export function repliesWritten(): Promise<void> {
  return inTurn(() => Promise.resolve());
}
