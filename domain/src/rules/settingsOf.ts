import type { RequestSettings } from '../schemas/drafts';

/** Just the request's settings, out of a draft, a document or a template. */
export function settingsOf(source: RequestSettings): RequestSettings {
  return {
    title: source.title,
    message: source.message,
    enforceOrder: source.enforceOrder,
    expiresInDays: source.expiresInDays,
    alertDaysBefore: source.alertDaysBefore,
    reminderEveryDays: source.reminderEveryDays,
  };
}
