import { loadSealKey } from '../server/src/pdf/seal/sealKey';
import { systemClock } from '../server/src/platform/clock';
import type { Config } from '../server/src/platform/config';
import { resolveWithDns } from '../server/src/platform/dns';
import { createLog, type Log } from '../server/src/platform/log';
import { createSmtpMailer } from '../server/src/platform/mail/smtpMailer';
import { createOffice } from '../server/src/platform/office/office';
import { noPushVendor } from '../server/src/platform/push';
import { repoPath } from '../server/src/platform/repoPath';
import type { Surroundings } from '../server/src/platform/services';
import type { SmsGateway } from '../server/src/platform/sms';
import { openDiskStorage } from '../server/src/platform/storage/diskStorage';
import { SEAL_PASSWORD } from './standIns/sealCertificate';

interface LocalParts {
  config: Partial<Config> & Pick<Config, 'databaseUrl'>;
  storageDirectory: string;
  smtpUrl: string;
  sms: SmsGateway | null;
  sealP12: Uint8Array;
  log?: Log;
}

/** What a server needs to run on this machine alone, for development and tests. */
export async function localSurroundings(
  parts: LocalParts,
): Promise<Surroundings> {
  const { log = createLog(process.env.LOG_LEVEL ?? 'warn') } = parts;
  return {
    config: {
      host: '127.0.0.1',
      port: 0,
      publicUrl: 'http://127.0.0.1',
      appSecret: 'a secret for development and tests only',
      databasePoolSize: 4,
      trustedProxies: [],
      rateLimitScale: 1,
      runsSchedule: true,
      allowsPrivateWebhooks: false,
      tsaUrl: null,
      webDir: repoPath('web/dist'),
      iosAppId: null,
      androidCertFingerprints: [],
      ...parts.config,
    },
    clock: systemClock,
    log,
    storage: await openDiskStorage(parts.storageDirectory),
    mailer: createSmtpMailer(
      {
        url: parts.smtpUrl,
        from: { name: 'Paraph', address: 'paraph@example.com' },
      },
      log,
    ),
    sms: parts.sms,
    push: noPushVendor,
    office: await createOffice(process.env.LIBREOFFICE_PATH),
    resolveHost: resolveWithDns,
    sealKey: await loadSealKey(parts.sealP12, SEAL_PASSWORD),
  };
}
