import type { Entries } from '@paraph/domain/rules/walkthrough';
import type { SigningSession } from '@paraph/domain/schemas/signing';

/** What outlives a reload. It ends with the tab, as computers are shared. */
export interface Kept {
  session: SigningSession | null;
  /** Only a press sets this, so that no button changes under a finger. */
  hasAgreed: boolean;
  entries: Entries | null;
  /** A phone may reload the page while its owner fetches the code. */
  awaitsCode: boolean;
}

export const NOTHING_KEPT: Kept = {
  session: null,
  hasAgreed: false,
  entries: null,
  awaitsCode: false,
};

const keyOf = (token: string): string => `paraph.signing.v1.${token}`;

export function readKept(token: string): Kept {
  try {
    const json = sessionStorage.getItem(keyOf(token));
    return json ? (JSON.parse(json) as Kept) : NOTHING_KEPT;
  } catch {
    return NOTHING_KEPT;
  }
}

export function keep(
  token: string,
  { session, hasAgreed, entries, awaitsCode }: Kept,
): void {
  try {
    const json = JSON.stringify({ session, hasAgreed, entries, awaitsCode });
    sessionStorage.setItem(keyOf(token), json);
  } catch {
    // A browser that blocks storage can still sign, in one go.
  }
}
