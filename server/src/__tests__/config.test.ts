import { expect, it } from 'vitest';

import { readSettings } from '../config';

const REQUIRED = {
  DATABASE_URL: 'postgres://paraph@db.example.com/paraph',
  PUBLIC_URL: 'https://sign.example.com',
  APP_SECRET: 'a'.repeat(32),
  SMTP_URL: 'smtps://user:secret@mail.example.com',
  MAIL_FROM: 'sign@example.com',
  SEAL_P12_PATH: '/etc/paraph/seal.p12',
  SEAL_P12_PASSWORD: 'secret',
  STORAGE_DIR: '/var/lib/paraph',
};

const S3 = {
  S3_ENDPOINT: 'https://s3.example.com',
  S3_REGION: 'eu-west-1',
  S3_BUCKET: 'paraph',
  S3_ACCESS_KEY_ID: 'id',
  S3_SECRET_ACCESS_KEY: 'secret',
};

const read = changes => readSettings({ ...REQUIRED, ...changes });

it('names every missing setting at once', () => {
  const lines = Object.keys(REQUIRED).map(name => `${name} is not set.`);

  expect(() => readSettings({})).toThrow(lines.join('\n'));
});

it.each([
  [{ APP_SECRET: 'short' }, 'APP_SECRET must have at least 32 characters.'],
  [{ APP_SECRET: '' }, 'APP_SECRET is not set.'],
  [{ DATABASE_URL: 'mysql://db' }, 'DATABASE_URL must start with postgres://.'],
  [{ PORT: 'eighty' }, 'PORT must be a whole number from 0 to 65535.'],
  [{ PORT: '70000' }, 'PORT must be a whole number from 0 to 65535.'],
  [{ PUBLIC_URL: 'sign.example.com' }, 'PUBLIC_URL must be an address'],
  [{ PUBLIC_URL: 'http://sign.example.com' }, 'PUBLIC_URL must use https'],
  [{ PUBLIC_URL: 'http://localhost.example.com' }, 'PUBLIC_URL must use https'],
  [
    { PUBLIC_URL: 'https://example.com/sign' },
    'PUBLIC_URL cannot have a path.',
  ],
  [{ SMTP_URL: 'mail.example.com:587' }, 'SMTP_URL must be an address'],
  [{ MAIL_FROM: 'Paraph' }, 'MAIL_FROM must be an email address'],
  [{ RATE_LIMIT_SCALE: '0' }, 'RATE_LIMIT_SCALE must be a number above 0.'],
  [{ TRUSTED_PROXIES: 'true' }, 'TRUSTED_PROXIES must list IP addresses'],
  [{ RUN_SCHEDULE: 'maybe' }, 'RUN_SCHEDULE must be true or false.'],
  [
    { SMS_GATEWAY_URL: 'https://sms.example.com' },
    'SMS_GATEWAY_TOKEN is not set.',
  ],
  [{ ...S3, STORAGE_DIR: '', S3_REGION: '' }, 'S3_REGION is not set.'],
  [S3, 'STORAGE_DIR cannot be set along with the S3_ settings.'],
])('refuses %j', (changes, message) => {
  expect(() => read(changes)).toThrow(message);
});

it('trusts no proxy and refuses private webhooks by default', () => {
  expect(read({}).config).toMatchObject({
    trustedProxies: [],
    allowsPrivateWebhooks: false,
  });
});

it('takes a blank optional setting as not set', () => {
  expect(read({ SMS_GATEWAY_URL: '', S3_BUCKET: '', TSA_URL: '' })).toEqual(
    read({}),
  );
});

it('drops the slash at the end of PUBLIC_URL', () => {
  expect(read({ PUBLIC_URL: 'http://localhost:3000/' }).config.publicUrl).toBe(
    'http://localhost:3000',
  );
});

it("reads a sender's name from MAIL_FROM", () => {
  expect(
    read({ MAIL_FROM: 'Example Sign <sign@example.com>' }).smtp.from,
  ).toEqual({
    name: 'Example Sign',
    address: 'sign@example.com',
  });
});

it('reads a list of proxies', () => {
  expect(
    read({ TRUSTED_PROXIES: '10.0.0.0/8, ::1' }).config.trustedProxies,
  ).toEqual(['10.0.0.0/8', '::1']);
});

it('takes S3 in place of a directory', () => {
  expect(read({ ...S3, STORAGE_DIR: '' }).storage).toMatchObject({
    bucket: 'paraph',
  });
});
