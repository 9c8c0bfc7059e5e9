import { buildApp } from './app';
import { jobStarters } from './features';
import { createPdfPool } from './pdf/pool';
import { createDb, createPool } from './platform/database/database';
import { migrate } from './platform/database/migrate';
import { createRunPrepared } from './platform/database/prepared';
import { closeApp } from './platform/http/closeApp';
import { openJobs } from './platform/jobs/jobs';
import { createKeys } from './platform/keys';
import { createLive } from './platform/live/live';
import type { Services, Surroundings } from './platform/services';

export interface RunningServer {
  url: string;
  services: Services;
  /** Finishes the requests and jobs under way, then lets go of everything. */
  close(): Promise<void>;
}

/** Migrates the database, starts the jobs and listens. */
export async function startServer(
  surroundings: Surroundings,
): Promise<RunningServer> {
  const services = await openServices(surroundings);
  for (const startJobs of jobStarters) {
    await startJobs(services);
  }

  const app = await buildApp(services);
  const { host, port } = services.config;
  const url = await app.listen({ host, port });

  return {
    url,
    services,
    async close() {
      await closeApp(app);
      await closeServices(services);
    },
  };
}

async function openServices(surroundings: Surroundings): Promise<Services> {
  const { config, clock, log } = surroundings;
  const pool = createPool(config.databaseUrl, config.databasePoolSize, log);
  const db = createDb(pool);
  await migrate(db);

  return {
    ...surroundings,
    db,
    runPrepared: createRunPrepared(pool, db),
    pdf: createPdfPool(),
    keys: createKeys(config.appSecret),
    live: createLive(config, clock, log),
    jobs: await openJobs(config, log),
  };
}

async function closeServices(services: Services): Promise<void> {
  await services.jobs.close();
  services.mailer.close();
  await Promise.all([
    services.live.close(),
    services.pdf.close(),
    services.office?.close(),
  ]);
  await services.db.destroy();
}
