import { z } from 'zod';

import type { Config } from './platform/config';
import type { SmtpSettings } from './platform/mail/smtpMailer';
import { repoPath } from './platform/repoPath';
import * as setting from './platform/settingTypes';
import type { SmsGatewaySettings } from './platform/sms';
import type { S3Settings } from './platform/storage/s3Storage';

export interface Settings {
  config: Config;
  logLevel: string;
  smtp: SmtpSettings;
  sms: SmsGatewaySettings | null;
  seal: { path: string; password: string };
  storage: { directory: string } | S3Settings;
  libreOfficePath: string;
}

/** Its message names each setting at fault, and never shows a value. */
export class SettingsError extends Error {}

const environmentSchema = z.object({
  DATABASE_URL: setting.databaseUrl,
  DATABASE_POOL_SIZE: setting.wholeNumber(2, 500).default(10),
  HOST: z.string().default('127.0.0.1'),
  PORT: setting.wholeNumber(0, 65_535).default(3000),
  PUBLIC_URL: setting.secureOrigin,
  APP_SECRET: z.string().min(32, 'must have at least 32 characters'),
  SMTP_URL: setting.smtpUrl,
  MAIL_FROM: setting.mailbox,
  SEAL_P12_PATH: z.string(),
  SEAL_P12_PASSWORD: z.string(),
  TSA_URL: setting.httpUrl.nullable().default(null),
  RATE_LIMIT_SCALE: setting.positiveNumber.default(1),
  TRUSTED_PROXIES: setting.listOf(setting.ipRange),
  RUN_SCHEDULE: setting.onOrOff.default(true),
  ALLOW_PRIVATE_WEBHOOKS: setting.onOrOff.default(false),
  LIBREOFFICE_PATH: z.string().default('soffice'),
  LOG_LEVEL: setting
    .oneOf('debug', 'info', 'warn', 'error', 'silent')
    .default('info'),
  IOS_APP_ID: setting.iosAppId.nullable().default(null),
  ANDROID_CERT_SHA256: setting.listOf(setting.sha256Fingerprint),
});

const smsSchema = z
  .object({ SMS_GATEWAY_URL: setting.secureUrl, SMS_GATEWAY_TOKEN: z.string() })
  .transform(env => ({
    url: env.SMS_GATEWAY_URL,
    token: env.SMS_GATEWAY_TOKEN,
  }));

const diskSchema = z
  .object({ STORAGE_DIR: z.string() })
  .transform(env => ({ directory: env.STORAGE_DIR }));

const s3Schema = z
  .object({
    S3_ENDPOINT: setting.httpUrl,
    S3_REGION: z.string(),
    S3_BUCKET: z.string(),
    S3_ACCESS_KEY_ID: z.string(),
    S3_SECRET_ACCESS_KEY: z.string(),
    STORAGE_DIR: z
      .never('cannot be set along with the S3_ settings')
      .optional(),
  })
  .transform(env => ({
    endpoint: env.S3_ENDPOINT,
    region: env.S3_REGION,
    bucket: env.S3_BUCKET,
    accessKeyId: env.S3_ACCESS_KEY_ID,
    secretAccessKey: env.S3_SECRET_ACCESS_KEY,
  }));

export function readSettings(environment: NodeJS.ProcessEnv): Settings {
  const { env, sms, storage } = parse(withoutBlanks(environment));
  return {
    config: {
      host: env.HOST,
      port: env.PORT,
      publicUrl: env.PUBLIC_URL,
      appSecret: env.APP_SECRET,
      databaseUrl: env.DATABASE_URL,
      databasePoolSize: env.DATABASE_POOL_SIZE,
      trustedProxies: env.TRUSTED_PROXIES,
      rateLimitScale: env.RATE_LIMIT_SCALE,
      runsSchedule: env.RUN_SCHEDULE,
      allowsPrivateWebhooks: env.ALLOW_PRIVATE_WEBHOOKS,
      tsaUrl: env.TSA_URL,
      webDir: repoPath('web/dist'),
      iosAppId: env.IOS_APP_ID,
      androidCertFingerprints: env.ANDROID_CERT_SHA256,
    },
    logLevel: env.LOG_LEVEL,
    smtp: { url: env.SMTP_URL, from: env.MAIL_FROM },
    sms,
    seal: { path: env.SEAL_P12_PATH, password: env.SEAL_P12_PASSWORD },
    storage,
    libreOfficePath: env.LIBREOFFICE_PATH,
  };
}

// A template of settings leaves the unused ones blank. A P12's password really can be.
function withoutBlanks(environment: NodeJS.ProcessEnv): NodeJS.ProcessEnv {
  return Object.fromEntries(
    Object.entries(environment).filter(
      ([name, value]) => value || name === 'SEAL_P12_PASSWORD',
    ),
  );
}

interface Parsed extends Pick<Settings, 'sms' | 'storage'> {
  env: z.infer<typeof environmentSchema>;
}

function parse(given: NodeJS.ProcessEnv): Parsed {
  const uses = (prefix: string): boolean =>
    Object.keys(given).some(name => name.startsWith(prefix));

  // One pass over all the groups, so that every problem is reported at once.
  const result = z
    .object({
      env: environmentSchema,
      sms: smsSchema.nullable(),
      storage: uses('S3_') ? s3Schema : diskSchema,
    })
    .safeParse({
      env: given,
      sms: uses('SMS_GATEWAY_') ? given : null,
      storage: given,
    });
  if (result.success) {
    return result.data;
  }

  const problems = result.error.issues.map(({ path, message }) => {
    const name = String(path[1]);
    return `${name} ${given[name] === undefined ? 'is not set' : message}.`;
  });
  throw new SettingsError(problems.join('\n'));
}
