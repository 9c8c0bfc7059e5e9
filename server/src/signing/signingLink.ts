import type { SigningClaims } from '../platform/auth/signingSession';
import type { Keys } from '../platform/keys';
import type { Services } from '../platform/services';

export type LinkAddress = Omit<SigningClaims, 'userId' | 'signInId'>;

const PURPOSE = 'signing-link';

// Two ids of 16 bytes and a version of 4, then their keyed hash, in base64url.
const TOKEN = /^(?<address>[\w-]{48})(?<digest>[\w-]{43})$/;

function toUuid(hex: string): string {
  return hex.replace(/^(.{8})(.{4})(.{4})(.{4})/, '$1-$2-$3-$4-');
}

/** Derived, and never stored, so that the database holds no link to steal. */
export function signingLink(
  { config, keys }: Services,
  { documentId, recipientId, linkVersion }: LinkAddress,
): string {
  const version = linkVersion.toString(16).padStart(8, '0');
  const hex = `${documentId}${recipientId}${version}`.replaceAll('-', '');
  const address = Buffer.from(hex, 'hex').toString('base64url');
  return `${config.publicUrl}/sign/${address}${keys.digest(PURPOSE, address)}`;
}

export function readLinkToken(keys: Keys, token: string): LinkAddress | null {
  const { address, digest } = TOKEN.exec(token)?.groups ?? {};
  if (!address || !digest || !keys.matches(digest, PURPOSE, address)) {
    return null;
  }
  const hex = Buffer.from(address, 'base64url').toString('hex');
  return {
    documentId: toUuid(hex.slice(0, 32)),
    recipientId: toUuid(hex.slice(32, 64)),
    linkVersion: parseInt(hex.slice(64), 16),
  };
}
