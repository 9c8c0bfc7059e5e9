import { z } from 'zod';

import { typedLine } from './common';

export const MAX_API_KEYS = 20;
export const MAX_WEBHOOKS = 10;

export const newApiKeySchema = z.object({
  name: typedLine('A name', 60).min(1, 'Enter a name.'),
});
export type NewApiKey = z.infer<typeof newApiKeySchema>;

export const apiKeySchema = z.object({
  id: z.string(),
  name: z.string(),
  /** The end of the key, to tell it from the others. */
  lastFour: z.string(),
  createdAt: z.string(),
  lastUsedAt: z.string().nullable(),
});
export type ApiKey = z.infer<typeof apiKeySchema>;

/** The only reply that holds the key itself. */
export const createdApiKeySchema = apiKeySchema.extend({ key: z.string() });
export type CreatedApiKey = z.infer<typeof createdApiKeySchema>;

export const webhookEventSchema = z.enum([
  'document.sent',
  'document.viewed',
  'document.signed',
  'document.reviewed',
  'document.declined',
  'document.reassigned',
  'document.revoked',
  'document.expired',
  'document.completed',
]);
export type WebhookEvent = z.infer<typeof webhookEventSchema>;

export const newWebhookSchema = z.object({
  url: typedLine('An address', 2000).regex(
    /^https?:\/\/[^\s/]\S*$/i,
    'Enter a full address, like https://example.com/hooks.',
  ),
  /** Left out, the webhook gets every event. */
  events: z
    .array(webhookEventSchema)
    .min(1, 'Choose at least one event.')
    .max(webhookEventSchema.options.length, 'Name each event once.')
    .default(webhookEventSchema.options),
});
export type NewWebhook = z.infer<typeof newWebhookSchema>;

export const webhookSchema = z.object({
  id: z.string(),
  url: z.string(),
  events: z.array(webhookEventSchema),
  createdAt: z.string(),
});
export type Webhook = z.infer<typeof webhookSchema>;

/** The only reply that holds the secret with which deliveries are signed. */
export const createdWebhookSchema = webhookSchema.extend({
  secret: z.string(),
});
export type CreatedWebhook = z.infer<typeof createdWebhookSchema>;

/** A delivery is pending for as long as it will be tried again. */
export const deliveryStatusSchema = z.enum(['pending', 'delivered', 'failed']);
export type DeliveryStatus = z.infer<typeof deliveryStatusSchema>;

export const webhookDeliverySchema = z.object({
  id: z.string(),
  event: webhookEventSchema,
  documentId: z.string(),
  status: deliveryStatusSchema,
  attempts: z.number(),
  /** The HTTP status of the last attempt, if it got an answer. */
  responseStatus: z.number().nullable(),
  /** Why the last attempt failed, fit to show. */
  error: z.string().nullable(),
  createdAt: z.string(),
  lastAttemptAt: z.string().nullable(),
});
export type WebhookDelivery = z.infer<typeof webhookDeliverySchema>;
