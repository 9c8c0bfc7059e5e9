import { CODE_MAX_ATTEMPTS } from '@paraph/domain/limits';
import { hasPassed, later, secondsBetween } from '@paraph/domain/rules/time';
import { accessCodeSchema } from '@paraph/domain/schemas/recipients';

import { type Actor, PARAPH } from '../audit/actor';
import { recordEvent } from '../audit/recordEvent';
import { type DocumentChange, updateRecipient } from '../documents/change';
import { tellSender } from '../notifications/tell';
import type { RecipientRow } from '../platform/database/tables/documents';
import type { Keys } from '../platform/keys';
import { Refusal } from '../platform/refusal';
import { type CodeAttempt, wrongCode } from './codeAttempt';

export const LOCK_OUT_MINUTES = 15;

const PURPOSE = 'access-code';

/**
 * Leaves the document out, so that the code still works in a clone. Takes the
 * sender in, so that nobody else can have guesses hashed by saving a draft.
 */
export function hashAccessCode(
  keys: Keys,
  senderEmail: string,
  recipientId: string,
  code: string,
): string {
  return keys.digest(PURPOSE, senderEmail, recipientId, code);
}

function isRight(
  keys: Keys,
  senderEmail: string,
  recipient: RecipientRow,
  typed: string,
): boolean {
  const { id, accessCodeHash } = recipient;
  const code = accessCodeSchema.safeParse(typed).data;
  return (
    code !== undefined &&
    accessCodeHash !== null &&
    keys.matches(accessCodeHash, PURPOSE, senderEmail, id, code)
  );
}

export function checkAccessCode(
  keys: Keys,
  change: DocumentChange,
  { recipient, actor, code }: CodeAttempt,
): Refusal | null {
  const { lockedUntil } = recipient;
  if (lockedUntil && !hasPassed(lockedUntil, change.now)) {
    return lockedOut(change.now, lockedUntil);
  }
  if (!code) {
    return new Refusal(
      403,
      'code_required',
      'Enter the access code that the sender gave you.',
    );
  }
  if (isRight(keys, change.document.senderEmail, recipient, code)) {
    updateRecipient(change, recipient, { wrongAccessCodes: 0 });
    return null;
  }

  const wrongAccessCodes = recipient.wrongAccessCodes + 1;
  if (wrongAccessCodes >= CODE_MAX_ATTEMPTS) {
    return lockOut(change, recipient, actor);
  }
  updateRecipient(change, recipient, { wrongAccessCodes });
  return wrongCode(wrongAccessCodes);
}

function lockOut(
  change: DocumentChange,
  recipient: RecipientRow,
  actor: Actor,
): Refusal {
  const lockedUntil = later(change.now, { minutes: LOCK_OUT_MINUTES });
  updateRecipient(change, recipient, {
    wrongAccessCodes: 0,
    lockedUntil,
    problem: 'locked_out',
  });
  recordEvent(change, {
    actor,
    action: 'locked_out',
    recipientId: recipient.id,
    detail: `After ${CODE_MAX_ATTEMPTS} wrong access codes`,
  });
  tellSender(change, { kind: 'locked_out', name: recipient.name }, PARAPH);
  return lockedOut(change.now, lockedUntil);
}

function lockedOut(now: Date, lockedUntil: Date): Refusal {
  const retryAfterSeconds = secondsBetween(now, lockedUntil);
  const minutes = Math.ceil(retryAfterSeconds / 60);
  const wait = minutes === 1 ? 'a minute' : `${minutes} minutes`;
  return new Refusal(
    429,
    'locked_out',
    `Too many wrong codes. Try again in ${wait}.`,
    {
      retryAfterSeconds,
    },
  );
}
