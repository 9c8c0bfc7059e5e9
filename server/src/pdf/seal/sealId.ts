// A sealed file names its seal in plain bytes, in three places. A change to one
// of them, or a program that saves the file anew, leaves another to know it by.

import { randomBytes } from 'node:crypto';

export function newSealId(): string {
  return randomBytes(16).toString('hex');
}

/** The signature's name, and its reason. The third place is the file's `/ID`. */
export function sealLabel(sealId: string): string {
  return `Paraph seal ${sealId}`;
}

const MENTION = /(?:Paraph seal |\/ID\s{0,4}\[\s{0,4}<)([0-9a-fA-F]{32})/g;
/** Whatever MENTION matches starts with one of these. */
const MENTION_STARTS = ['Paraph seal ', '/ID'];

/** No mention is longer, so chunks that overlap by this much miss none. */
export const LONGEST_MENTION = 64;

export function sealIdsIn(bytes: Buffer): string[] {
  // Nearly all of a file has no mention, and is not worth copying into text.
  if (!MENTION_STARTS.some(start => bytes.includes(start))) {
    return [];
  }
  return [...bytes.toString('latin1').matchAll(MENTION)].map(([, id = '']) =>
    id.toLowerCase(),
  );
}
