import type { Verdict } from '@paraph/domain/schemas/signing';
import { createHash } from 'node:crypto';

import { LONGEST_MENTION, sealIdsIn } from '../pdf/seal/sealId';
import type { Db } from '../platform/database/database';

const MAX_SEAL_IDS = 100;

export interface Scan {
  sha256: string;
  sealIds: string[];
}

/**
 * Authentic is byte for byte what this server sealed. Altered is anything else
 * that names one of its seals.
 */
export async function verifyFile(
  db: Db,
  { sha256, sealIds }: Scan,
): Promise<Verdict> {
  if (sealIds.length === 0) {
    return { result: 'unknown' };
  }
  const seals = await db
    .selectFrom('seals')
    .select('sha256')
    .where('id', 'in', sealIds)
    .execute();

  if (seals.some(seal => seal.sha256 === sha256)) {
    return { result: 'authentic' };
  }
  return { result: seals.length > 0 ? 'altered' : 'unknown' };
}

/** The file streams past, and is never parsed or kept. */
export async function scanFile(file: AsyncIterable<Buffer>): Promise<Scan> {
  const hash = createHash('sha256');
  let sealIds: string[] = [];
  let tail: Buffer = Buffer.alloc(0);

  for await (const chunk of file) {
    hash.update(chunk);
    const seam = Buffer.concat([tail, chunk.subarray(0, LONGEST_MENTION)]);
    const found = [...sealIdsIn(seam), ...sealIdsIn(chunk)];
    // A seal is at the end of its file, so the last ones matter.
    sealIds = [...new Set([...sealIds, ...found])].slice(-MAX_SEAL_IDS);
    tail = (chunk.length > LONGEST_MENTION ? chunk : seam).subarray(
      -LONGEST_MENTION,
    );
  }
  return { sha256: hash.digest('hex'), sealIds };
}
