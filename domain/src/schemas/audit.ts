import { z } from 'zod';

export const auditActionSchema = z.enum([
  'created',
  'sent',
  'viewed',
  'signed',
  'reviewed',
  'declined',
  'reminded',
  'revoked',
  'reassigned',
  'expired',
  'completed',
  'downloaded',
  'invited',
  'consented',
  'authenticated',
  'locked_out',
  'hosted',
  'extended',
  'expiry_alerted',
  'mail_refused',
]);
export type AuditAction = z.infer<typeof auditActionSchema>;

export const auditEventSchema = z.object({
  id: z.string(),
  actor: z.string(),
  /** Null where Paraph itself acted. */
  actorEmail: z.string().nullable(),
  action: auditActionSchema,
  recipientId: z.string().nullable(),
  // Both are null where the caller may not see them.
  ip: z.string().nullable(),
  device: z.string().nullable(),
  at: z.string(),
  detail: z.string(),
});
export type AuditEvent = z.infer<typeof auditEventSchema>;
