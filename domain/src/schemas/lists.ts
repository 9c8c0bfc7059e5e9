import { z } from 'zod';

import { MAX_EMAIL_LENGTH, MAX_TITLE_LENGTH } from '../limits';
import { usageSchema } from './accounts';
import { pagingSchema, typedLine } from './common';
import { documentStatusSchema, documentSummarySchema } from './documents';
import { timeZoneSchema } from './timeZone';

export const dashboardGroupSchema = z.enum([
  'waiting_for_me',
  'waiting_for_others',
  'needs_attention',
  'completed',
  'drafts',
]);
export type DashboardGroup = z.infer<typeof dashboardGroupSchema>;

const daySchema = z.iso.date('Give the date as YYYY-MM-DD.');

/** What a list shows. A pin stores exactly this. */
export const documentFilterSchema = z.object({
  scope: z.enum(['mine', 'team']).default('mine'),
  group: dashboardGroupSchema.optional(),
  statuses: z.array(documentStatusSchema).max(20).optional(),
  // Days on which a document was created, both included.
  from: daySchema.optional(),
  to: daySchema.optional(),
  /** A range that ends today and moves with the calendar. */
  lastDays: z.coerce.number().int().min(1).max(3650).optional(),
  recipient: typedLine('The recipient', MAX_EMAIL_LENGTH).optional(),
  sender: typedLine('The sender', MAX_EMAIL_LENGTH).optional(),
  search: typedLine('A search', MAX_TITLE_LENGTH).optional(),
  sort: z.enum(['created', 'updated', 'expiry']).default('updated'),
  direction: z.enum(['asc', 'desc']).default('desc'),
});
export type DocumentFilter = z.infer<typeof documentFilterSchema>;

export const documentQuerySchema = documentFilterSchema.extend({
  ...pagingSchema.shape,
  /** Separated by commas, as a query string carries them. */
  statuses: z
    .string()
    .transform((list): string[] => list.match(/[^,\s]+/g) ?? [])
    .pipe(documentFilterSchema.shape.statuses.unwrap())
    .optional(),
  /** Where the days of a date range begin and end. */
  timeZone: timeZoneSchema.default('UTC'),
});
export type DocumentQuery = z.infer<typeof documentQuerySchema>;

export const pinNameSchema = z.object({
  name: typedLine('A name', 60).min(1, 'Enter a name.'),
});

export const newPinnedFilterSchema = pinNameSchema.extend({
  query: documentFilterSchema,
});
export type NewPinnedFilter = z.infer<typeof newPinnedFilterSchema>;

export const pinnedFilterSchema = newPinnedFilterSchema.extend({
  id: z.string(),
});
export type PinnedFilter = z.infer<typeof pinnedFilterSchema>;

/** All that the Dashboard shows, in one request. */
export const dashboardSchema = z.object({
  counts: z.record(dashboardGroupSchema, z.number()),
  hasDocuments: z.boolean(),
  nextForMe: documentSummarySchema.nullable(),
  pinnedFilters: z.array(pinnedFilterSchema),
  usage: usageSchema,
  unreadNotifications: z.number(),
});
export type Dashboard = z.infer<typeof dashboardSchema>;

export const recentRecipientSchema = z.object({
  name: z.string(),
  email: z.string(),
  phone: z.string().nullable(),
});
export type RecentRecipient = z.infer<typeof recentRecipientSchema>;

export const recipientSearchSchema = z.object({
  search: typedLine('A search', MAX_EMAIL_LENGTH).default(''),
});
