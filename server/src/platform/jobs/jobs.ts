import { fromKysely, PgBoss } from 'pg-boss';

import type { Config } from '../config';
import type { Db } from '../database/database';
import type { Log } from '../log';
import { defineQueue, type Queue } from './queue';

export interface JobAttempt {
  /** Counts from 1. */
  attempt: number;
  isLastAttempt: boolean;
  signal: AbortSignal;
}

type JobHandler<Payload> = (
  payload: Payload,
  attempt: JobAttempt,
) => Promise<unknown>;

interface AddOptions {
  startAfterSeconds?: number;
}

export interface Jobs {
  /** Given a transaction, the job exists only if that commits. */
  add<Payload extends object>(
    db: Db,
    queue: Queue<Payload>,
    payload: NoInfer<Payload>,
    options?: AddOptions,
  ): Promise<void>;
  addAll<Payload extends object>(
    db: Db,
    queue: Queue<Payload>,
    payloads: NoInfer<Payload>[],
    options?: AddOptions,
  ): Promise<void>;
  /** A handler that throws is retried. Any job may run twice. */
  work<Payload extends object>(
    queue: Queue<Payload>,
    handler: JobHandler<Payload>,
  ): Promise<void>;
  /** Runs on one of the servers at each time of a cron expression, in UTC. */
  repeat(
    name: string,
    cron: string,
    task: () => Promise<unknown>,
  ): Promise<void>;
  /** Lets running jobs finish, and hands back those that take too long. */
  close(): Promise<void>;
}

// With these, another server takes over a dead server's job in some 13 seconds.
const HEARTBEAT_SECONDS = 10;
const CHECK_SECONDS = 2;

const KEEP_FINISHED_SECONDS = 24 * 60 * 60;
const CLOSE_TIMEOUT_MS = 15_000;

export async function openJobs(config: Config, log: Log): Promise<Jobs> {
  const boss = new PgBoss({
    connectionString: config.databaseUrl,
    max: Math.ceil(config.databasePoolSize / 2),
    schedule: config.runsSchedule,
    useListenNotify: true,
    superviseIntervalSeconds: CHECK_SECONDS,
    monitorIntervalSeconds: CHECK_SECONDS,
  });
  boss.on('error', err => log.error({ err }, 'job queue failed'));
  await boss.start();

  const jobs: Jobs = {
    add: (db, queue, payload, options) =>
      jobs.addAll(db, queue, [payload], options),

    async addAll(db, queue, payloads, { startAfterSeconds: startAfter } = {}) {
      if (payloads.length > 0) {
        const inserts = payloads.map(data => ({ data, startAfter }));
        await boss.insert(queue.name, inserts, { db: fromKysely(db) });
      }
    },

    async work(queue, handler) {
      await declareQueue(boss, queue);
      await startWorkers(boss, log, queue, handler);
    },

    async repeat(name, cron, task) {
      // The next run is the retry.
      await jobs.work(defineQueue(name, { retryLimit: 0 }), task);
      await boss.schedule(name, cron);
    },

    close: () => boss.stop({ timeout: CLOSE_TIMEOUT_MS }),
  };
  return jobs;
}

async function declareQueue(boss: PgBoss, queue: Queue<object>): Promise<void> {
  const { name, concurrency, payload, ...retries } = queue;
  const options = {
    ...retries,
    retryBackoff: true,
    notify: true,
    heartbeatSeconds: HEARTBEAT_SECONDS,
    deleteAfterSeconds: KEEP_FINISHED_SECONDS,
  };
  await boss.createQueue(name, options);
  // Creating leaves an existing queue with the options that it had.
  await boss.updateQueue(name, options);
}

async function startWorkers<Payload extends object>(
  boss: PgBoss,
  log: Log,
  queue: Queue<Payload>,
  handler: JobHandler<Payload>,
): Promise<void> {
  const options = {
    includeMetadata: true,
    localConcurrency: queue.concurrency,
    notifyPollingIntervalSeconds: CHECK_SECONDS,
    burstWhenBatchFull: true,
  } as const;

  await boss.work<Payload, void, typeof options>(
    queue.name,
    options,
    async batch => {
      for (const { id, data, retryCount, retryLimit, signal } of batch) {
        const attempt = retryCount + 1;
        const isLastAttempt = retryCount >= retryLimit;
        try {
          await handler(data, { attempt, isLastAttempt, signal });
        } catch (err) {
          const level = isLastAttempt ? 'error' : 'warn';
          log[level](
            { err, queue: queue.name, jobId: id, attempt },
            'job failed',
          );
          // pg-boss stores what is thrown, and the error itself may quote a secret.
          throw new Error('The job failed. The log has the cause.');
        }
      }
    },
  );
}
