import { v4 } from 'uuid';

/** The phone makes its own ids, so that a draft can be born offline. */
export function newId(): string {
  return v4();
}
