import { randomBytes, X509Certificate } from 'node:crypto';

import { type RunningServer, startServer } from '../server/src/startServer';
import { createDatabaseIfMissing, devDatabaseUrl } from './database';
import { dataPath, keptFile } from './dataFolder';
import { localSurroundings } from './localSurroundings';
import { seed } from './seed/seed';
import { Inbox } from './standIns/inbox';
import { serveInboxPage } from './standIns/inboxPage';
import { MovableClock } from './standIns/movableClock';
import { makeSealCertificate } from './standIns/sealCertificate';
import { SmsLog } from './standIns/smsLog';

/** Gives the address of the dev database, which it creates if need be. */
export async function prepareDatabase(): Promise<string> {
  // The name is kept with the files, so that no clone meets another's documents.
  const name = keptFile(
    'database-name',
    () => `paraph_dev_${randomBytes(3).toString('hex')}`,
  );
  const url = devDatabaseUrl(String(name));
  try {
    await createDatabaseIfMissing(url);
    return url;
  } catch (cause) {
    throw new Error(
      `Cannot use PostgreSQL at ${new URL(url).host} (${String(cause)}). Start it, or set DATABASE_URL.`,
      { cause },
    );
  }
}

interface DevServerOptions {
  databaseUrl: string;
  port: number;
  inboxPort: number;
}

/** The real server with the stand-ins handed in, and seeded on its first run. */
export async function startDevServer({
  databaseUrl,
  port,
  inboxPort,
}: DevServerOptions): Promise<RunningServer & { inboxUrl: string }> {
  const inbox = new Inbox();
  const sms = new SmsLog();
  const clock = new MovableClock();
  const inboxUrl = await serveInboxPage(inbox, sms, inboxPort);

  const surroundings = await localSurroundings({
    config: {
      databaseUrl,
      port,
      host: process.env.HOST ?? '127.0.0.1',
      publicUrl: process.env.PUBLIC_URL ?? `http://127.0.0.1:${port}`,
      allowsPrivateWebhooks: process.env.ALLOW_PRIVATE_WEBHOOKS === 'true',
    },
    storageDirectory: dataPath('storage'),
    smtpUrl: await inbox.listen(),
    sms,
    sealP12: keptFile('seal.p12', () => makeSealCertificate().p12),
  });
  keptFile('seal.pem', () =>
    String(new X509Certificate(surroundings.sealKey.certificate)),
  );
  const server = await startServer({ ...surroundings, clock });

  const anyUser = await server.services.db
    .selectFrom('users')
    .select('id')
    .limit(1)
    .executeTakeFirst();
  if (!anyUser) {
    await seed({ url: server.url, inbox, clock });
  }
  return { ...server, inboxUrl };
}
