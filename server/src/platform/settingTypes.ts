// The kinds of value that a setting can have. Each message follows its name.
import addressparser from 'nodemailer/lib/addressparser';
import { z } from 'zod';

import { isLoopback } from './loopback';

export const databaseUrl = z
  .string()
  .regex(/^postgres(ql)?:\/\//, 'must start with postgres://');

export const smtpUrl = z.url({
  protocol: /^smtps?$/,
  hostname: /./,
  error: 'must be an address that starts with smtp:// or smtps://',
});

export const httpUrl = z.url({
  protocol: /^https?$/,
  error: 'must be an address that starts with https://',
  abort: true,
});

export const secureUrl = httpUrl.refine(
  url => new URL(url).protocol === 'https:' || isLoopback(url),
  'must use https, except on loopback',
);

export const secureOrigin = secureUrl
  .refine(url => new URL(url).pathname === '/', 'cannot have a path')
  .transform(url => new URL(url).origin);

export const mailbox = z
  .string()
  .transform(text => {
    const [first] = addressparser(text, { flatten: true });
    return { name: first?.name || 'Paraph', address: first?.address ?? '' };
  })
  .refine(
    ({ address }) => /^\S+@\S+$/.test(address),
    'must be an email address, like "Paraph <sign@example.com>"',
  );

export const ipRange = z
  .string()
  .refine(
    range =>
      z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()]).safeParse(range)
        .success,
    'must list IP addresses or ranges, like 10.0.0.0/8',
  );

export const iosAppId = z
  .string()
  .regex(
    /^[A-Z0-9]{10}\.[\w.-]+$/,
    'must be a team id, a dot and the bundle id',
  );

export const sha256Fingerprint = z
  .string()
  .toUpperCase()
  .regex(
    /^[\dA-F]{2}(:[\dA-F]{2}){31}$/,
    'must list fingerprints of 32 hex pairs joined by colons',
  );

export const onOrOff = z.stringbool('must be true or false');

export const positiveNumber = z.coerce
  .number('must be a number above 0')
  .positive();

export function wholeNumber(min: number, max: number): z.ZodCoercedNumber {
  return z.coerce
    .number(`must be a whole number from ${min} to ${max}`)
    .int()
    .min(min)
    .max(max);
}

export function oneOf(...values: string[]): z.ZodType<string> {
  return z.enum(values, `must be one of ${values.join(', ')}`);
}

/** Separated by commas, and empty if not set. */
export function listOf(item: z.ZodType<string, string>): z.ZodType<string[]> {
  return z
    .string()
    .transform(text => text.split(/[\s,]+/).filter(Boolean))
    .pipe(z.array(item))
    .default([]);
}
