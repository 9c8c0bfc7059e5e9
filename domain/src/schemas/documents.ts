import { z } from 'zod';

import { auditEventSchema } from './audit';
import {
  emailSchema,
  idSchema,
  nameSchema,
  personSchema,
  reasonSchema,
  timestampSchema,
} from './common';
import { boxSchema, fieldTypeSchema } from './fields';
import { pageSizeSchema } from './files';
import { accessCodeSchema, phoneSchema, recipientSchema } from './recipients';
import { signatureSchema } from './signatures';

export const documentStatusSchema = z.enum([
  'draft',
  'in_progress',
  'completed',
  'declined',
  'revoked',
  'expired',
]);
export type DocumentStatus = z.infer<typeof documentStatusSchema>;

export const attentionSchema = z.enum([
  'expiring',
  'mail_refused',
  'sms_failed',
  'locked_out',
  'seal_failing',
]);
export type Attention = z.infer<typeof attentionSchema>;

export const fieldValueSchema = z.union([z.string(), signatureSchema]);
export type FieldValue = z.infer<typeof fieldValueSchema>;

export const fieldSchema = boxSchema.extend({
  id: z.string(),
  /** Null for text that the sender filled in. */
  recipientId: z.string().nullable(),
  type: fieldTypeSchema,
  page: z.number(),
  required: z.boolean(),
  label: z.string(),
  options: z.array(z.string()),
  value: fieldValueSchema.nullable(),
});
export type Field = z.infer<typeof fieldSchema>;

/** How the caller stands to a document. The rules take it from here. */
export const viewerSchema = z.object({
  isOwner: z.boolean(),
  isTeamAdmin: z.boolean(),
  /** Set once the caller has been invited as a recipient. */
  recipientId: z.string().nullable(),
});
export type Viewer = z.infer<typeof viewerSchema>;

/** A row of a list. */
export const documentSummarySchema = z.object({
  id: z.string(),
  ownerId: z.string().nullable(),
  teamId: z.string().nullable(),
  sender: personSchema,
  viewer: viewerSchema,
  title: z.string(),
  status: documentStatusSchema,
  /** Everyone has finished, and the sealed file is being made. */
  finalising: z.boolean(),
  attention: z.array(attentionSchema),
  enforceOrder: z.boolean(),
  pageCount: z.number(),
  recipients: z.array(recipientSchema),
  createdAt: z.string(),
  updatedAt: z.string(),
  sentAt: z.string().nullable(),
  expiresAt: z.string().nullable(),
  completedAt: z.string().nullable(),
});
export type DocumentSummary = z.infer<typeof documentSummarySchema>;

export const documentDetailSchema = documentSummarySchema.extend({
  message: z.string(),
  /** Shown to the owner only. */
  fileId: z.string().nullable(),
  templateId: z.string().nullable(),
  expiresInDays: z.number(),
  alertDaysBefore: z.number(),
  reminderEveryDays: z.number().nullable(),
  /** The last reminder that a person sent. */
  lastRemindedAt: z.string().nullable(),
  pages: z.array(pageSizeSchema),
  fields: z.array(fieldSchema),
  events: z.array(auditEventSchema),
});
export type DocumentDetail = z.infer<typeof documentDetailSchema>;

export const savedDraftSchema = documentDetailSchema.extend({
  /** Where the losing edit was kept, when two devices had edited apart. */
  conflictCopyId: z.string().nullable(),
});
export type SavedDraft = z.infer<typeof savedDraftSchema>;

export const reassignSchema = z.object({
  recipientId: idSchema,
  name: nameSchema,
  email: emailSchema,
  reason: reasonSchema,
  phone: phoneSchema.nullish(),
  accessCode: accessCodeSchema.nullish(),
});
export type Reassign = z.infer<typeof reassignSchema>;

export const extendSchema = z.object({ expiresAt: timestampSchema });
export type Extend = z.infer<typeof extendSchema>;
