import { type Duration, millisecondsIn } from '@paraph/domain/rules/time';
import { createSigner, createVerifier, TokenError } from 'fast-jwt';
import type { z } from 'zod';

import type { Services } from '../services';

type TokenServices = Pick<Services, 'clock' | 'keys'>;

/** A kind of short-lived token. Each kind is signed with a key of its own. */
export interface TokenKind<Claims> {
  purpose: string;
  claims: z.ZodType<Claims>;
  lifetime: Duration;
}

export function issueToken<Claims>(
  { clock, keys }: TokenServices,
  kind: TokenKind<Claims>,
  claims: NoInfer<Claims>,
): string {
  const sign = createSigner({
    key: keys.tokenKey(kind.purpose),
    algorithm: 'HS256',
    clockTimestamp: clock.now().getTime(),
    expiresIn: millisecondsIn(kind.lifetime),
  });
  return sign({ claims });
}

/** Null for a token that is forged, lapsed or of another kind. */
export function readToken<Claims>(
  { clock, keys }: TokenServices,
  kind: TokenKind<Claims>,
  token: string,
): { claims: Claims; expiresAt: Date } | null {
  const verify = createVerifier({
    key: keys.tokenKey(kind.purpose),
    algorithms: ['HS256'],
    requiredClaims: ['exp'],
    clockTimestamp: clock.now().getTime(),
  });
  try {
    const { claims, exp } = verify(token) as { claims: unknown; exp: number };
    return {
      claims: kind.claims.parse(claims),
      expiresAt: new Date(exp * 1000),
    };
  } catch (error) {
    if (error instanceof TokenError) {
      return null;
    }
    throw error;
  }
}
