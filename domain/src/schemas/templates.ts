import { z } from 'zod';

import { MAX_FIELDS, MAX_RECIPIENTS } from '../limits';
import { idSchema, nameSchema } from './common';
import { requestSettingsSchema, TOO_MANY_RECIPIENTS } from './drafts';
import { placedFieldSchema, staysOnPage, TOO_MANY_FIELDS } from './fields';
import { pageSizeSchema } from './files';
import { recipientRoleSchema, signingOrderSchema } from './recipients';

/** A placeholder for a person, such as "Tenant". */
export const templateRoleSchema = z.object({
  name: nameSchema,
  role: recipientRoleSchema,
  order: signingOrderSchema,
});
export type TemplateRole = z.infer<typeof templateRoleSchema>;

export const templateFieldSchema = placedFieldSchema
  .extend({
    /** An index into `roles`, or null for text that the sender fills in. */
    roleIndex: z.int().min(0).nullable(),
  })
  .check(staysOnPage);
export type TemplateField = z.infer<typeof templateFieldSchema>;

export const templateContentSchema = requestSettingsSchema.extend({
  title: requestSettingsSchema.shape.title.min(1, 'Enter a title.'),
  fileId: idSchema,
  roles: z
    .array(templateRoleSchema)
    .min(1, 'Add at least one role.')
    .max(MAX_RECIPIENTS, TOO_MANY_RECIPIENTS),
  fields: z.array(templateFieldSchema).max(MAX_FIELDS, TOO_MANY_FIELDS),
});
export type TemplateContent = z.infer<typeof templateContentSchema>;

export const templateSummarySchema = z.object({
  id: z.string(),
  title: z.string(),
  fileId: z.string(),
  roles: z.array(templateRoleSchema),
  pageCount: z.number(),
  updatedAt: z.string(),
});
export type TemplateSummary = z.infer<typeof templateSummarySchema>;

export const templateSchema = templateContentSchema.extend({
  ...templateSummarySchema.shape,
  pages: z.array(pageSizeSchema),
});
export type Template = z.infer<typeof templateSchema>;
