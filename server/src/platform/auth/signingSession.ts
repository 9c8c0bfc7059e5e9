import { z } from 'zod';

import type { TokenKind } from './tokens';

const claimsSchema = z.object({
  documentId: z.string(),
  recipientId: z.string(),
  linkVersion: z.number(),
  /** The account that opened the session, if it came from the app. */
  userId: z.string().nullable(),
});
export type SigningClaims = z.infer<typeof claimsSchema>;

/** Good for one recipient of one document. */
export const signingSessionToken: TokenKind<SigningClaims> = {
  purpose: 'signing-session',
  claims: claimsSchema,
  lifetime: { hours: 2 },
};
