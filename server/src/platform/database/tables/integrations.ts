import type {
  DeliveryStatus,
  WebhookEvent,
} from '@paraph/domain/schemas/integrations';
import type { Generated, Selectable } from 'kysely';

interface ApiKeysTable {
  id: Generated<string>;
  userId: string;
  name: string;
  keyHash: string;
  lastFour: string;
  createdAt: Date;
  lastUsedAt: Date | null;
}
export type ApiKeyRow = Selectable<ApiKeysTable>;

interface WebhooksTable {
  id: Generated<string>;
  userId: string;
  url: string;
  events: WebhookEvent[];
  createdAt: Date;
}
export type WebhookRow = Selectable<WebhooksTable>;

interface WebhookDeliveriesTable {
  id: Generated<string>;
  /** Rises with each delivery, and orders the log. */
  position: Generated<number>;
  webhookId: string;
  event: WebhookEvent;
  documentId: string;
  /** Kept as text, so that every attempt sends the same bytes. */
  body: string;
  status: Generated<DeliveryStatus>;
  attempts: Generated<number>;
  responseStatus: number | null;
  error: string | null;
  createdAt: Date;
  lastAttemptAt: Date | null;
}
export type WebhookDeliveryRow = Selectable<WebhookDeliveriesTable>;

export interface IntegrationTables {
  apiKeys: ApiKeysTable;
  webhooks: WebhooksTable;
  webhookDeliveries: WebhookDeliveriesTable;
}
