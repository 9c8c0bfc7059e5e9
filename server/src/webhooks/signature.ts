// As https://www.standardwebhooks.com describes, so its libraries can verify.
import { createHmac } from 'node:crypto';

import type { WebhookDeliveryRow } from '../platform/database/tables/integrations';
import type { Keys } from '../platform/keys';

// Derived, so that the database holds no secret.
function signingKey(keys: Keys, webhookId: string): Buffer {
  return Buffer.from(keys.digest('webhook-secret', webhookId), 'base64url');
}

export function webhookSecret(keys: Keys, webhookId: string): string {
  return `whsec_${signingKey(keys, webhookId).toString('base64')}`;
}

export function signatureHeaders(
  keys: Keys,
  { id, webhookId, body }: WebhookDeliveryRow,
  now: Date,
): Record<string, string> {
  const timestamp = String(Math.floor(now.getTime() / 1000));
  const signature = createHmac('sha256', signingKey(keys, webhookId))
    .update(`${id}.${timestamp}.${body}`)
    .digest('base64');
  return {
    'webhook-id': id,
    'webhook-timestamp': timestamp,
    'webhook-signature': `v1,${signature}`,
  };
}
