export interface QueueOptions {
  /** How many of its jobs one server runs at a time. */
  concurrency: number;
  retryLimit: number;
  /** Seconds before the first retry. The wait doubles from there. */
  retryDelay: number;
  retryDelayMax: number;
  /** A job that runs for longer is failed, and retried. */
  expireInSeconds: number;
}

export interface Queue<Payload extends object> extends QueueOptions {
  name: string;
  /** Never set: it ties the queue to the type of its jobs. */
  payload?: Payload;
}

// These retries span most of a day, which outlasts an ordinary outage.
const DEFAULT_OPTIONS: QueueOptions = {
  concurrency: 1,
  retryLimit: 30,
  retryDelay: 2,
  retryDelayMax: 3600,
  expireInSeconds: 900,
};

/** A payload is stored as plain JSON, so it holds ids and never a secret. */
export function defineQueue<Payload extends object>(
  name: string,
  options: Partial<QueueOptions> = {},
): Queue<Payload> {
  return { name, ...DEFAULT_OPTIONS, ...options };
}
