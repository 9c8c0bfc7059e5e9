import {
  isAwaited,
  recipientsToInvite,
} from '@paraph/domain/rules/signingOrder';

import { nameAndEmail, PARAPH } from '../audit/actor';
import { recordEvent } from '../audit/recordEvent';
import { hasLink, tellRecipient } from '../notifications/tell';
import type { RecipientRow } from '../platform/database/tables/documents';
import { type DocumentChange, updateRecipient } from './change';
import { scheduleNextReminder } from './remindRecipients';

/** Invites everyone whose turn has come, and answers with them. */
export function inviteNext(change: DocumentChange): RecipientRow[] {
  const { document, recipients, now } = change;
  const startsNewStep = !recipients.some(isAwaited);
  const invited = recipientsToInvite(recipients, document.enforceOrder);

  for (const recipient of invited) {
    updateRecipient(change, recipient, { state: 'sent', sentAt: now });
    recordEvent(change, {
      actor: PARAPH,
      action: 'invited',
      recipientId: recipient.id,
      detail: `To ${nameAndEmail(recipient)}`,
    });
    if (hasLink(change, recipient)) {
      tellRecipient(change, recipient, {
        kind: 'invitation',
        role: recipient.role,
      });
    }
  }

  if (startsNewStep) {
    scheduleNextReminder(change);
  }
  return invited;
}
