import type { NotificationTopic } from '@paraph/domain/schemas/accounts';
import type { RecipientRole } from '@paraph/domain/schemas/recipients';

import type { DocumentRow } from '../platform/database/tables/documents';

/** Something to tell a person about a document, by mail and in the app. */
export type News =
  | { kind: 'invitation' | 'reminder'; role: RecipientRole }
  | { kind: 'expiring' | 'expired' | 'completed' | 'seal_failing' }
  | { kind: 'revoked' | 'reassigned'; reason: string }
  | { kind: 'declined'; name: string; reason: string }
  | { kind: 'mail_refused'; name: string; email: string }
  | {
      kind:
        | 'viewed'
        | 'signed'
        | 'reviewed'
        | 'locked_out'
        | 'sms_failed'
        | 'guest_ready';
      name: string;
    };

export interface Notice {
  email: string;
  /** What a recipient's link is derived from. Null for the sender. */
  link: { recipientId: string; linkVersion: number } | null;
  news: News;
}

/** News without a topic asks for action, and cannot be turned off. */
export const TOPICS: Partial<Record<News['kind'], NotificationTopic>> = {
  viewed: 'viewed',
  signed: 'signed',
  reviewed: 'signed',
  completed: 'completed',
  declined: 'declined',
  expiring: 'expiry',
  expired: 'expiry',
};

/** Such news is of use only while the request is open. */
export function urgesToFinish({ kind }: News): boolean {
  return kind === 'invitation' || kind === 'reminder' || kind === 'expiring';
}

export function verbFor(role: RecipientRole): string {
  return role === 'reviewer' ? 'review' : 'sign';
}

/** The text of the notification, and the subject of the mail. */
export function headline(
  news: News,
  document: Pick<DocumentRow, 'title' | 'senderName'>,
): string {
  const title = `"${document.title}"`;
  const sender = document.senderName;

  switch (news.kind) {
    case 'invitation':
      return `${sender} asks you to ${verbFor(news.role)} ${title}`;
    case 'reminder':
      return `Reminder: ${sender} asks you to ${verbFor(news.role)} ${title}`;
    case 'expiring':
      return `${title} expires soon`;
    case 'expired':
      return `${title} has expired`;
    case 'completed':
      return `${title} is completed`;
    case 'seal_failing':
      return `${title} is taking longer than usual to finalise`;
    case 'revoked':
      return `${sender} revoked ${title}`;
    case 'reassigned':
      return `${sender} reassigned ${title} to someone else`;
    case 'declined':
      return `${news.name} declined ${title}`;
    case 'viewed':
      return `${news.name} viewed ${title}`;
    case 'signed':
      return `${news.name} signed ${title}`;
    case 'reviewed':
      return `${news.name} approved ${title}`;
    case 'locked_out':
      return `${news.name} is locked out of ${title}`;
    case 'mail_refused':
      return `${title} could not be delivered to ${news.name}`;
    case 'sms_failed':
      return `An SMS code for ${title} could not be sent to ${news.name}`;
    case 'guest_ready':
      return `${title} is ready for ${news.name} to sign in person`;
  }
}
