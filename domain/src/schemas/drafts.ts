import { z } from 'zod';

import {
  DEFAULT_EXPIRY_DAYS,
  MAX_EXPIRY_DAYS,
  MAX_FIELDS,
  MAX_MESSAGE_LENGTH,
  MAX_RECIPIENTS,
  MAX_TITLE_LENGTH,
  MIN_EXPIRY_DAYS,
} from '../limits';
import { idSchema, timestampSchema, typedLine, typedText } from './common';
import { draftFieldSchema, TOO_MANY_FIELDS } from './fields';
import { draftRecipientSchema } from './recipients';

function dayCount(subject: string, min: number): z.ZodInt {
  const message = `${subject} is ${min} to ${MAX_EXPIRY_DAYS} days.`;
  return z.int(message).min(min, message).max(MAX_EXPIRY_DAYS, message);
}

/** What Review & send asks for. Templates keep the same settings. */
export const requestSettingsSchema = z.object({
  title: typedLine('The title', MAX_TITLE_LENGTH),
  message: typedText('The message', MAX_MESSAGE_LENGTH).default(''),
  enforceOrder: z.boolean().default(false),
  expiresInDays: dayCount('The expiry', MIN_EXPIRY_DAYS).default(
    DEFAULT_EXPIRY_DAYS,
  ),
  /** Zero means no alert. */
  alertDaysBefore: dayCount('The expiry alert', 0).default(0),
  reminderEveryDays: dayCount('The time between reminders', 1)
    .nullable()
    .default(null),
});
export type RequestSettings = z.infer<typeof requestSettingsSchema>;

export const TOO_MANY_RECIPIENTS = `A document can have at most ${MAX_RECIPIENTS} recipients.`;

function haveDistinctIds(items: { id: string }[]): boolean {
  return new Set(items.map(({ id }) => id)).size === items.length;
}

export const draftSchema = requestSettingsSchema.extend({
  /** Null while the file of a draft made offline has yet to be uploaded. */
  fileId: idSchema.nullable(),
  templateId: idSchema.nullable().default(null),
  updatedAt: timestampSchema,
  /** The version that this edit was made from. */
  baseUpdatedAt: timestampSchema.nullish(),
  /** Tells a device's own lost reply apart from another device's edit. */
  deviceId: idSchema.optional(),
  recipients: z
    .array(draftRecipientSchema)
    .max(MAX_RECIPIENTS, TOO_MANY_RECIPIENTS)
    .refine(haveDistinctIds, 'Two recipients have the same id.'),
  fields: z
    .array(draftFieldSchema)
    .max(MAX_FIELDS, TOO_MANY_FIELDS)
    .refine(haveDistinctIds, 'Two fields have the same id.'),
});
export type Draft = z.infer<typeof draftSchema>;
export type DraftInput = z.input<typeof draftSchema>;
