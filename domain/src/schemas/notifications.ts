import { z } from 'zod';

export const notificationSchema = z.object({
  id: z.string(),
  documentId: z.string(),
  text: z.string(),
  read: z.boolean(),
  at: z.string(),
});
export type AppNotification = z.infer<typeof notificationSchema>;

/** What the server tells a signed-in app over socket.io. */
export interface LiveEvents {
  'document:updated': (event: { documentId: string }) => void;
  'notification:new': (notification: AppNotification) => void;
  /** The user's team, their place in it, or their invitations have changed. */
  'team:updated': (event: object) => void;
}
