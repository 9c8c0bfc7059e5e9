import { randomBytes } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { multistream } from 'pino';

import { ApiClient } from '../../../../dev/apiClient';
import {
  createDatabaseIfMissing,
  devDatabaseUrl,
  dropDatabase,
  siblingDatabaseUrl,
} from '../../../../dev/database';
import { localSurroundings } from '../../../../dev/localSurroundings';
import { Inbox } from '../../../../dev/standIns/inbox';
import { MovableClock } from '../../../../dev/standIns/movableClock';
import { makeSealCertificate } from '../../../../dev/standIns/sealCertificate';
import { SmsLog } from '../../../../dev/standIns/smsLog';
import type { Config } from '../../platform/config';
import { createLog } from '../../platform/log';
import type { Surroundings } from '../../platform/services';
import { startServer } from '../../startServer';
import { retryJobs, runRecurringJobs, waitForIdleJobs } from './jobControl';

export interface TestServerOptions {
  config?: Partial<Config>;
  /** False for a server without LibreOffice. */
  office?: boolean;
  /** False for a server without an SMS gateway. */
  sms?: boolean;
  /** Anything else to hand in, such as another seal key. */
  surroundings?: Partial<Surroundings>;
}

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;

/** The real server, with a database, a store and an inbox of its own. */
export async function startTestServer(options: TestServerOptions = {}) {
  const site = await createSite();
  const server = await serveSite(site, options).catch(async error => {
    await site.remove();
    throw error;
  });

  return {
    ...server,
    inbox: site.inbox,
    sms: site.sms,
    clock: site.clock,
    logLines: site.logLines,
    sealCertificatePem: site.certificate.certificatePem,
    idle: () => waitForIdleJobs(server.services),
    runRecurringJobs: () => runRecurringJobs(server.services),
    retryJobs: () => retryJobs(server.services),
    /** Another server on the same database and store. Close it before this one. */
    startTwin: (twinOptions = options) => serveSite(site, twinOptions),
    async close() {
      await server.close();
      await site.remove();
    },
  };
}

export type Site = Awaited<ReturnType<typeof createSite>>;

/** What the servers of one installation share. */
export async function createSite() {
  const databaseName = `paraph_test_${randomBytes(6).toString('hex')}`;
  const databaseUrl = siblingDatabaseUrl(devDatabaseUrl(), databaseName);
  await createDatabaseIfMissing(databaseUrl);
  const storageDirectory = await mkdtemp(path.join(tmpdir(), 'paraph-test-'));
  const inbox = new Inbox();

  return {
    databaseUrl,
    storageDirectory,
    inbox,
    smtpUrl: await inbox.listen(),
    sms: new SmsLog(),
    clock: new MovableClock(),
    certificate: makeSealCertificate(),
    logLines: new Array<string>(),
    async remove() {
      await inbox.close();
      await rm(storageDirectory, { recursive: true, force: true });
      await dropDatabase(databaseUrl);
    },
  };
}

export async function serveSite(site: Site, options: TestServerOptions = {}) {
  const local = await localSurroundings({
    ...site,
    sms: options.sms === false ? null : site.sms,
    sealP12: site.certificate.p12,
    log: createTestLog(site.logLines),
    config: {
      databaseUrl: site.databaseUrl,
      // Every test comes from one address, and runs the recurring jobs itself.
      rateLimitScale: 1000,
      runsSchedule: false,
      ...options.config,
    },
  });
  const server = await startServer({
    ...local,
    clock: site.clock,
    office: options.office === false ? null : local.office,
    resolveHost: () => Promise.reject(new Error('Tests ask no DNS server.')),
    ...options.surroundings,
  });
  // The port is known only now.
  local.config.publicUrl = options.config?.publicUrl ?? server.url;

  return {
    ...server,
    api: new ApiClient(server.url),
    as: (bearer: string) => new ApiClient(server.url, bearer),
  };
}

/** Keeps every line, and prints errors, or the level that TEST_LOG names. */
function createTestLog(lines: string[]) {
  return createLog(
    'info',
    multistream([
      { level: 'info', stream: { write: line => void lines.push(line) } },
      { level: process.env.TEST_LOG ?? 'error', stream: process.stderr },
    ]),
  );
}
