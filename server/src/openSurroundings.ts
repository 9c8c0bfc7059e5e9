import { readFile } from 'node:fs/promises';

import { type Settings, SettingsError } from './config';
import { loadSealKey, type SealKey } from './pdf/seal/sealKey';
import { systemClock } from './platform/clock';
import { withConnection } from './platform/database/withConnection';
import { resolveWithDns } from './platform/dns';
import { createLog } from './platform/log';
import { createSmtpMailer } from './platform/mail/smtpMailer';
import { createOffice } from './platform/office/office';
import { noPushVendor } from './platform/push';
import type { Surroundings } from './platform/services';
import { createHttpSmsGateway } from './platform/sms';
import { openDiskStorage } from './platform/storage/diskStorage';
import type { Storage } from './platform/storage/storage';

/** Builds the real things that the settings name. */
export async function openSurroundings(
  settings: Settings,
): Promise<Surroundings> {
  const { config } = settings;
  await blame(
    'DATABASE_URL',
    withConnection(config.databaseUrl, connection =>
      connection.query('select 1'),
    ),
  );

  const log = createLog(settings.logLevel);
  return {
    config,
    clock: systemClock,
    log,
    sealKey: await readSealKey(settings.seal),
    storage: await openStorage(settings.storage),
    mailer: createSmtpMailer(settings.smtp, log),
    sms: settings.sms && createHttpSmsGateway(settings.sms),
    push: noPushVendor,
    office: await createOffice(settings.libreOfficePath),
    resolveHost: resolveWithDns,
  };
}

async function readSealKey({
  path,
  password,
}: Settings['seal']): Promise<SealKey> {
  const p12 = await blame('SEAL_P12_PATH', readFile(path));
  const key = await blame(
    'SEAL_P12_PATH or SEAL_P12_PASSWORD',
    loadSealKey(p12, password),
  );

  const now = systemClock.now();
  if (now < key.validFrom || now > key.validTo) {
    throw new SettingsError(
      `SEAL_P12_PATH holds a certificate that is valid only from ${key.validFrom.toISOString()} to ${key.validTo.toISOString()}.`,
    );
  }
  return key;
}

async function openStorage(storage: Settings['storage']): Promise<Storage> {
  if ('directory' in storage) {
    return blame('STORAGE_DIR', openDiskStorage(storage.directory));
  }
  // Loaded only on need, because the S3 client is large.
  const { openS3Storage } = await import('./platform/storage/s3Storage');
  return blame('S3_BUCKET, S3_ENDPOINT or an S3 key', openS3Storage(storage));
}

/** Turns a failure into a message that names the setting behind it. */
async function blame<Result>(
  setting: string,
  work: Promise<Result>,
): Promise<Result> {
  try {
    return await work;
  } catch (cause) {
    throw new SettingsError(`${setting} does not work. ${String(cause)}`, {
      cause,
    });
  }
}
