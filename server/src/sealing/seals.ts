import { newSealId } from '../pdf/seal/sealId';
import type { Seal } from '../pdf/seal/signAndLock';
import type { SealRow } from '../platform/database/tables/library';
import { Refusal } from '../platform/refusal';
import type { Services } from '../platform/services';
import { sha256Of } from '../platform/sha256';

export function newSeal({ clock, config, sealKey }: Services): Seal {
  const time = clock.now();
  // Readers would reject the seal for good, so it waits for a new certificate.
  if (time > sealKey.validTo) {
    throw new Refusal(
      503,
      'seal_expired',
      "The server's seal certificate has expired. Its operator has to renew it.",
    );
  }
  return { id: newSealId(), time, key: sealKey, tsaUrl: config.tsaUrl };
}

/** What lets the file be verified later, whichever certificate is in use then. */
export async function toSealRow(
  { id, time }: Seal,
  sealed: Uint8Array,
): Promise<SealRow> {
  return { id, sha256: await sha256Of(sealed), sealedAt: time };
}
