import { signsByLink } from '@paraph/domain/rules/parties';
import { hasFinished, isInvited } from '@paraph/domain/rules/signingOrder';

import type { Actor } from '../audit/actor';
import type { DocumentChange } from '../documents/change';
import { partiesOf } from '../documents/storedDocument';
import type { RecipientRow } from '../platform/database/tables/documents';
import type { News } from './news';

export function tellRecipient(
  change: DocumentChange,
  { id, email, linkVersion }: RecipientRow,
  news: News,
): void {
  change.notices.push({ email, link: { recipientId: id, linkVersion }, news });
}

/** Senders hear nothing of their own doing, and nothing a second time. */
export function tellSender(
  change: DocumentChange,
  news: News,
  actor: Actor,
): void {
  const { ownerId, senderEmail: email } = change.document;
  const wasToldAsRecipient = change.notices.some(
    notice => notice.email === email && notice.news.kind === news.kind,
  );
  if (ownerId !== null && actor.email !== email && !wasToldAsRecipient) {
    change.notices.push({ email, link: null, news });
  }
}

/** The sender and each recipient who knows of the document, bar the actor. */
export function tellEveryone(
  change: DocumentChange,
  news: News,
  actor: Actor,
): void {
  for (const recipient of change.recipients) {
    const knowsOfIt = hasFinished(recipient) || hasLink(change, recipient);
    if (knowsOfIt && recipient.email !== actor.email) {
      tellRecipient(change, recipient, news);
    }
  }
  tellSender(change, news, actor);
}

export function hasLink(
  change: DocumentChange,
  recipient: RecipientRow,
): boolean {
  return isInvited(recipient) && signsByLink(partiesOf(change), recipient);
}
