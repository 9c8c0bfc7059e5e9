import { nameAndEmail } from '../audit/actor';
import { recipientById } from '../documents/access';
import { senderOf, type StoredDocument } from '../documents/storedDocument';
import type { SigningClaims } from '../platform/auth/signingSession';

/** How a recipient reached the document, as the trail tells it. */
export function wayIn(stored: StoredDocument, claims: SigningClaims): string {
  if (recipientById(stored, claims.recipientId).role === 'in_person') {
    return `In person, hosted by ${nameAndEmail(senderOf(stored.document))}`;
  }
  return claims.userId
    ? 'From their Paraph account'
    : 'By the link mailed to them';
}
