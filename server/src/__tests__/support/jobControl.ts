import { sql } from 'kysely';

import { waitUntil } from '../../../../dev/waitUntil';
import { defineQueue } from '../../platform/jobs/queue';
import type { Services } from '../../platform/services';

/** Waits until no job runs or is due. One that waits for a retry is not due. */
export async function waitForIdleJobs({ db }: Services) {
  await waitUntil('the jobs to finish', async () => {
    const { rows } = await sql`
      select 1 from pgboss.job
      where state = 'active' or (state < 'active' and start_after <= now())
      limit 1
    `.execute(db);
    return rows.length === 0;
  });
}

export async function runRecurringJobs(services: Services) {
  const { db, jobs } = services;
  const { rows } = await sql<{
    name: string;
  }>`select name from pgboss.schedule`.execute(db);
  for (const { name } of rows) {
    await jobs.add(db, defineQueue(name), {});
  }
  await waitForIdleJobs(services);
}

/** Runs the jobs that wait for a retry, or for a later start, now. */
export async function retryJobs(services: Services) {
  await waitForIdleJobs(services);
  await sql`update pgboss.job set start_after = now() where state < 'active'`.execute(
    services.db,
  );
  await waitForIdleJobs(services);
}
