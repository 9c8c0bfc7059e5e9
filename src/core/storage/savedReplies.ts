import { oneAtATime } from '../../utils/oneAtATime';
import { replyStorage } from './accountStorage';

// Counted apart, so that searching or reading never pushes the templates out.
const MAX_REPLIES_PER_ENDPOINT = 200;

export interface SavedQuery {
  endpointName: string;
  queryCacheKey: string;
}

/** The server's last answer to each query, for showing first and offline. */
export interface SavedReplies {
  read: (query: SavedQuery) => Promise<unknown>;
  write: (query: SavedQuery, reply: unknown) => Promise<void>;
  remove: (query: SavedQuery) => Promise<void>;
  clear: () => Promise<void>;
}

const inTurn = oneAtATime();

export function savedReplies(userId: string): SavedReplies {
  const storage = replyStorage(userId);

  async function write(
    { endpointName, queryCacheKey: key }: SavedQuery,
    reply: unknown,
  ): Promise<void> {
    const index = `newest-first/${endpointName}`;
    const earlier = (await storage.read<string[]>(index)) ?? [];
    const keys = [key, ...earlier.filter(other => other !== key)];

    await Promise.all(
      keys.splice(MAX_REPLIES_PER_ENDPOINT).map(storage.remove),
    );
    await storage.write(index, keys);
    await storage.write(key, reply);
  }

  return {
    read: query => storage.read(query.queryCacheKey),
    write: (query, reply) => inTurn(() => write(query, reply)),
    remove: query => inTurn(() => storage.remove(query.queryCacheKey)),
    clear: () => inTurn(storage.clear),
  };
}
