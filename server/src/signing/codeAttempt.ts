import { CODE_MAX_ATTEMPTS } from '@paraph/domain/limits';

import type { Actor } from '../audit/actor';
import type { RecipientRow } from '../platform/database/tables/documents';
import { Refusal } from '../platform/refusal';

export interface CodeAttempt {
  recipient: RecipientRow;
  actor: Actor;
  /** Empty where none was given, which does not count as a guess. */
  code: string;
}

export function wrongCode(attemptsSoFar: number): Refusal {
  const left = CODE_MAX_ATTEMPTS - attemptsSoFar;
  const attempts = left === 1 ? '1 attempt' : `${left} attempts`;
  return new Refusal(
    403,
    'wrong_code',
    `That code is wrong. You have ${attempts} left.`,
  );
}
