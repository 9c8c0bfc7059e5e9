import { subtle } from 'node:crypto';

import { newSealId } from '../pdf/seal/sealId';
import type { Seal } from '../pdf/seal/signAndLock';
import type { SealRow } from '../platform/database/tables/library';
import type { Services } from '../platform/services';

export function newSeal({ clock, config, sealKey }: Services): Seal {
  return {
    id: newSealId(),
    time: clock.now(),
    key: sealKey,
    tsaUrl: config.tsaUrl,
  };
}

/** What lets the file be verified later, whichever certificate is in use then. */
export async function toSealRow(
  { id, time }: Seal,
  sealed: Uint8Array,
): Promise<SealRow> {
  // Unlike createHash, this leaves the event loop free.
  const digest = await subtle.digest('SHA-256', sealed);
  return { id, sha256: Buffer.from(digest).toString('hex'), sealedAt: time };
}
