import { CODE_DIGITS } from '@paraph/domain/limits';
import { randomBytes, randomInt } from 'node:crypto';

export function randomCode(): string {
  return String(randomInt(10 ** CODE_DIGITS)).padStart(CODE_DIGITS, '0');
}

export function randomToken(): string {
  return randomBytes(32).toString('base64url');
}
