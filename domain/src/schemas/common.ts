import { z } from 'zod';

import {
  DEFAULT_LIST_SIZE,
  MAX_EMAIL_LENGTH,
  MAX_LIST_SIZE,
  MAX_NAME_LENGTH,
  MAX_REASON_LENGTH,
} from '../limits';

export const idSchema = z.uuid('This is not a valid id.').toLowerCase();
export const idParamsSchema = z.object({ id: idSchema });

export const timestampSchema = z.iso.datetime({
  offset: true,
  error: 'Give the time in ISO 8601 form, like 2027-01-07T10:00:00Z.',
});

// PostgreSQL can store neither a NUL nor half of a surrogate pair.
const UNSTORABLE = /[\0\p{Surrogate}]/gu;

// Such as a zero-width space, which would pass for a name or a signature.
const ALL_INVISIBLE = /^[\s\p{Cc}\p{Default_Ignorable_Code_Point}\u2800]*$/u;

/** Anything that a person types, cleaned of what they cannot see. */
export function typedText(subject: string, maxLength: number): z.ZodString {
  return z
    .string(`${subject} is missing.`)
    .overwrite(text =>
      text
        .replace(UNSTORABLE, '')
        .replace(ALL_INVISIBLE, '')
        .normalize()
        .trim(),
    )
    .max(maxLength, `${subject} can have at most ${maxLength} characters.`);
}

/** Typed text that stays on one line, so that it is safe in a header. */
export function typedLine(subject: string, maxLength: number): z.ZodString {
  return typedText(subject, maxLength).overwrite(text =>
    text.replace(/[\s\p{Cc}]+/gu, ' ').trim(),
  );
}

export const nameSchema = typedLine('A name', MAX_NAME_LENGTH).min(
  1,
  'Enter a name.',
);

/** An email as a draft holds it: tidied, but not yet known to be valid. */
export const typedEmailSchema = typedLine(
  'An email address',
  MAX_EMAIL_LENGTH,
).toLowerCase();

export const emailSchema = typedEmailSchema.check(
  z.email('Enter a valid email address.'),
);

export const reasonSchema = typedText('A reason', MAX_REASON_LENGTH).min(
  1,
  'Give a reason.',
);
export const reasonRequestSchema = z.object({ reason: reasonSchema });
export type ReasonRequest = z.infer<typeof reasonRequestSchema>;

export const errorReplySchema = z.object({
  code: z.string(),
  message: z.string(),
  // These say where the problem is, so that a screen can lead there.
  recipientId: z.string().optional(),
  fieldId: z.string().optional(),
  retryAfterSeconds: z.number().optional(),
});
export type ErrorReply = z.infer<typeof errorReplySchema>;

export const pagingSchema = z.object({
  limit: z.coerce
    .number()
    .int()
    .min(1)
    .max(MAX_LIST_SIZE)
    .default(DEFAULT_LIST_SIZE),
  cursor: z.string().max(200).optional(),
});
export type Paging = z.infer<typeof pagingSchema>;

export interface List<Item> {
  items: Item[];
  nextCursor: string | null;
}

export function listOf<Item extends z.ZodType>(
  item: Item,
): z.ZodObject<{
  items: z.ZodArray<Item>;
  nextCursor: z.ZodNullable<z.ZodString>;
}> {
  return z.object({ items: z.array(item), nextCursor: z.string().nullable() });
}

export const personSchema = z.object({ name: z.string(), email: z.string() });
export type Person = z.infer<typeof personSchema>;
