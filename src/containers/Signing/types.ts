import type { Entries } from '@paraph/domain/rules/walkthrough';
import type { SigningSession } from '@paraph/domain/schemas/signing';

import type { Act } from './hooks/useSigningSession';

/** Only someone in their own account has saved signatures to use. */
export type Signer = 'account' | 'link' | 'guest';

/** One recipient's time with an open document. */
export interface Visit {
  session: SigningSession;
  signer: Signer;
  entries: Entries | undefined;
  onEntries: (entries: Entries) => void;
  act: Act;
  onLeave: () => void;
}
