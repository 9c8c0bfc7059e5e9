import type { AppNotification } from '@paraph/domain/schemas/notifications';

type StoredNotification = Omit<AppNotification, 'at'> & { at: Date };

export function toNotification(row: StoredNotification): AppNotification {
  const { id, documentId, text, read, at } = row;
  return { id, documentId, text, read, at: at.toISOString() };
}
