import { z } from 'zod';

import {
  MAX_ACCESS_CODE_LENGTH,
  MAX_NAME_LENGTH,
  MAX_PHONE_LENGTH,
  MIN_ACCESS_CODE_LENGTH,
} from '../limits';
import { idSchema, personSchema, typedEmailSchema, typedLine } from './common';

export const recipientRoleSchema = z.enum(['signer', 'reviewer', 'in_person']);
export type RecipientRole = z.infer<typeof recipientRoleSchema>;

export const authTypeSchema = z.enum([
  'none',
  'access_code',
  'email_otp',
  'sms_otp',
]);
export type AuthType = z.infer<typeof authTypeSchema>;

export const recipientStateSchema = z.enum([
  'pending',
  'sent',
  'viewed',
  'signed',
  'reviewed',
  'declined',
]);
export type RecipientState = z.infer<typeof recipientStateSchema>;

export const signingOrderSchema = z
  .int()
  .min(1, 'The signing order counts from 1.')
  .max(1000, 'The signing order goes up to 1000.');

const ACCESS_CODE_LENGTH = `An access code has ${MIN_ACCESS_CODE_LENGTH} to ${MAX_ACCESS_CODE_LENGTH} characters.`;

export const accessCodeSchema = z
  .string()
  .trim()
  .normalize()
  .min(MIN_ACCESS_CODE_LENGTH, ACCESS_CODE_LENGTH)
  .max(MAX_ACCESS_CODE_LENGTH, ACCESS_CODE_LENGTH);

/**
 * A phone as a draft holds it: tidied, but not yet known to be valid. "(0)" is
 * the trunk prefix of "+44 (0)20…", and address books add invisible marks.
 */
export const typedPhoneSchema = typedLine(
  'A phone number',
  MAX_PHONE_LENGTH,
).overwrite(phone =>
  phone
    .normalize('NFKC')
    .replace(/\(0\)|[\s()./\p{Pd}\p{Cf}]/gu, '')
    .replace(/^00/, '+'),
);

export const phoneSchema = typedPhoneSchema
  .startsWith('+', {
    error: 'Start the phone number with its country code, like +1.',
    abort: true,
  })
  .regex(/^\+[1-9]\d{6,14}$/, 'Enter a valid phone number.');

/** A draft may be unfinished, so the rules for sending are checked at Send. */
export const draftRecipientSchema = z.object({
  id: idSchema,
  name: typedLine('A name', MAX_NAME_LENGTH),
  email: typedEmailSchema,
  phone: typedPhoneSchema.nullable().default(null),
  role: recipientRoleSchema.default('signer'),
  order: signingOrderSchema.default(1),
  authType: authTypeSchema.default('none'),
  /** Left out, the stored code stays. No reply returns it. */
  accessCode: accessCodeSchema.nullish(),
  /** Left out, it is the recipient's place in the list. */
  colourIndex: z.int().min(0).max(1000).optional(),
});
export type DraftRecipient = z.infer<typeof draftRecipientSchema>;

export const recipientSchema = personSchema.extend({
  id: z.string(),
  /** Null where the caller may not see it. */
  phone: z.string().nullable(),
  role: recipientRoleSchema,
  order: z.number(),
  authType: authTypeSchema,
  hasAccessCode: z.boolean(),
  colourIndex: z.number(),
  state: recipientStateSchema,
  declineReason: z.string().nullable(),
  completedAt: z.string().nullable(),
  problem: z.enum(['mail_refused', 'sms_failed', 'locked_out']).nullable(),
});
export type Recipient = z.infer<typeof recipientSchema>;
