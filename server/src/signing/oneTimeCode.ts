import { CODE_DIGITS, CODE_MAX_ATTEMPTS } from '@paraph/domain/limits';
import { hasPassed } from '@paraph/domain/rules/time';
import { oneTimeCodeSchema } from '@paraph/domain/schemas/accounts';

import type { DocumentChange } from '../documents/change';
import type { Tx } from '../platform/database/database';
import type {
  RecipientRow,
  SigningCodeRow,
} from '../platform/database/tables/documents';
import type { Keys } from '../platform/keys';
import { Refusal } from '../platform/refusal';
import { type CodeAttempt, wrongCode } from './codeAttempt';

const PURPOSE = 'signing-code';

export function hashOneTimeCode(
  keys: Keys,
  requestId: string,
  code: string,
): string {
  return keys.digest(PURPOSE, requestId, code);
}

export function findOneTimeCode(
  tx: Tx,
  recipient: RecipientRow,
): Promise<SigningCodeRow | undefined> {
  return tx
    .selectFrom('signingCodes')
    .selectAll()
    .where('documentId', '=', recipient.documentId)
    .where('recipientId', '=', recipient.id)
    .forUpdate()
    .executeTakeFirst();
}

export async function storeOneTimeCode(
  tx: Tx,
  row: SigningCodeRow,
): Promise<void> {
  await tx
    .insertInto('signingCodes')
    .values(row)
    .onConflict(conflict =>
      conflict.columns(['documentId', 'recipientId']).doUpdateSet(row),
    )
    .execute();
}

export async function voidOneTimeCode(
  tx: Tx,
  recipient: RecipientRow,
): Promise<void> {
  await tx
    .deleteFrom('signingCodes')
    .where('documentId', '=', recipient.documentId)
    .where('recipientId', '=', recipient.id)
    .execute();
}

function isRight(keys: Keys, stored: SigningCodeRow, typed: string): boolean {
  const code = oneTimeCodeSchema.safeParse(typed).data;
  return (
    code !== undefined &&
    stored.codeHash !== null &&
    keys.matches(stored.codeHash, PURPOSE, stored.requestId, code)
  );
}

function invalidated(): Refusal {
  return new Refusal(
    403,
    'code_invalidated',
    'Too many wrong attempts, so this code no longer works. Ask for a new code.',
  );
}

export async function checkOneTimeCode(
  keys: Keys,
  { tx, now }: DocumentChange,
  { recipient, code }: CodeAttempt,
): Promise<Refusal | null> {
  const stored = await findOneTimeCode(tx, recipient);
  if (!stored || !code) {
    return new Refusal(
      403,
      'code_required',
      `Ask for your ${CODE_DIGITS}-digit code, and enter it.`,
    );
  }
  if (stored.attempts >= CODE_MAX_ATTEMPTS) {
    return invalidated();
  }
  if (hasPassed(stored.expiresAt, now)) {
    return new Refusal(
      403,
      'code_expired',
      'This code has expired. Ask for a new code.',
    );
  }
  if (isRight(keys, stored, code)) {
    // The row stays, because it also holds the limits on resending.
    await storeOneTimeCode(tx, { ...stored, codeHash: null, expiresAt: now });
    return null;
  }

  const attempts = stored.attempts + 1;
  await storeOneTimeCode(tx, { ...stored, attempts });
  return attempts < CODE_MAX_ATTEMPTS ? wrongCode(attempts) : invalidated();
}
