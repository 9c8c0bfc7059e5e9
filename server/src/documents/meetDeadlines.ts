import { recipientsToRemind } from '@paraph/domain/rules/parties';
import { hasPassed } from '@paraph/domain/rules/time';
import { sql } from 'kysely';

import { PARAPH } from '../audit/actor';
import { recordEvent } from '../audit/recordEvent';
import { tellEveryone, tellRecipient, tellSender } from '../notifications/tell';
import type { Services } from '../platform/services';
import { type DocumentChange, setStatus, updateDocument } from './change';
import { changeDocument } from './changeDocument';
import { scheduleNextReminder, sendReminder } from './remindRecipients';
import { partiesOf } from './storedDocument';

/**
 * Does whatever has fallen due, however long ago. Each deadline is cleared in
 * the transaction that meets it, so a second run finds nothing to repeat.
 */
export async function meetDeadlines(services: Services): Promise<void> {
  const nextDeadline = sql`least(expires_at, next_reminder_at, expiry_alert_at)`;
  const due = await services.db
    .selectFrom('documents')
    .select('id')
    .where('status', '=', 'in_progress')
    .where('finalising', '=', false)
    .where(nextDeadline, '<=', services.clock.now())
    .orderBy(nextDeadline)
    .execute();

  for (const { id } of due) {
    try {
      await changeDocument(services, id, meetDeadline);
    } catch (err) {
      // The next run tries this one again, and the others need not wait.
      services.log.error({ err, documentId: id }, 'deadline failed');
    }
  }
}

/** Where several have fallen due, the gravest speaks for the others. */
function meetDeadline(change: DocumentChange): void {
  const { document, now } = change;
  const isDue = (time: Date | null): boolean =>
    time !== null && hasPassed(time, now);

  if (document.status !== 'in_progress' || document.finalising) {
    return;
  }
  if (isDue(document.expiresAt)) {
    expire(change);
  } else if (isDue(document.expiryAlertAt)) {
    sendExpiryAlert(change);
  } else if (isDue(document.nextReminderAt)) {
    sendReminder(change, PARAPH);
  }
}

function expire(change: DocumentChange): void {
  setStatus(change, 'expired');
  recordEvent(change, { actor: PARAPH, action: 'expired' });
  tellEveryone(change, { kind: 'expired' }, PARAPH);
}

function sendExpiryAlert(change: DocumentChange): void {
  updateDocument(change, { expiryAlertAt: null });
  scheduleNextReminder(change);
  recordEvent(change, { actor: PARAPH, action: 'expiry_alerted' });
  for (const recipient of recipientsToRemind(partiesOf(change))) {
    tellRecipient(change, recipient, { kind: 'expiring' });
  }
  tellSender(change, { kind: 'expiring' }, PARAPH);
}
