import { z } from 'zod';

import {
  MAX_DROPDOWN_OPTIONS,
  MAX_FIELD_TEXT_LENGTH,
  MAX_FIELDS,
  MAX_LABEL_LENGTH,
} from '../limits';
import { idSchema, typedLine, typedText } from './common';

export const fieldTypeSchema = z.enum([
  'signature',
  'initials',
  'date',
  'text',
  'checkbox',
  'dropdown',
  'name',
]);
export type FieldType = z.infer<typeof fieldTypeSchema>;

const OFF_THE_PAGE = 'A field is off the page. Move it onto the page.';
const offsetSchema = z.number().min(0, OFF_THE_PAGE).max(1, OFF_THE_PAGE);
const extentSchema = z
  .number()
  .positive('A field needs a width and a height.')
  .max(1, OFF_THE_PAGE);

/** Fractions of the displayed page, from its top left. */
export const boxSchema = z.object({
  x: offsetSchema,
  y: offsetSchema,
  w: extentSchema,
  h: extentSchema,
});
export type Box = z.infer<typeof boxSchema>;

// Leaves room for rounding: 0.7 + 0.3 need not add up to exactly 1.
const PAGE_EDGE = 1.000001;

export const staysOnPage = z.refine<Box>(
  ({ x, y, w, h }) => x + w <= PAGE_EDGE && y + h <= PAGE_EDGE,
  OFF_THE_PAGE,
);

/** What a field is, apart from whose it is. Templates share this shape. */
export const placedFieldSchema = boxSchema.extend({
  id: idSchema,
  type: fieldTypeSchema,
  page: z.int().min(1, 'Pages count from 1.'),
  required: z.boolean().default(true),
  label: typedLine('A label', MAX_LABEL_LENGTH).default(''),
  options: z
    .array(typedLine('An option', MAX_LABEL_LENGTH))
    .max(
      MAX_DROPDOWN_OPTIONS,
      `A dropdown can have at most ${MAX_DROPDOWN_OPTIONS} options.`,
    )
    .default([]),
  /** The sender's own text. A recipient's field has none until it is signed. */
  value: typedText('A field', MAX_FIELD_TEXT_LENGTH).nullable().default(null),
});

export const draftFieldSchema = placedFieldSchema
  .extend({
    /** Null for text that the sender fills in. */
    recipientId: idSchema.nullable(),
  })
  .check(staysOnPage);
export type DraftField = z.infer<typeof draftFieldSchema>;

export const TOO_MANY_FIELDS = `A document can have at most ${MAX_FIELDS} fields.`;
