import { type Duration, later } from '@paraph/domain/rules/time';
import { errors, jwtVerify, SignJWT } from 'jose';
import type { z } from 'zod';

import type { Services } from '../services';

type TokenServices = Pick<Services, 'clock' | 'keys'>;

/** A kind of short-lived token. Each kind is signed with a key of its own. */
export interface TokenKind<Claims> {
  purpose: string;
  claims: z.ZodType<Claims>;
  lifetime: Duration;
}

export async function issueToken<Claims>(
  { clock, keys }: TokenServices,
  kind: TokenKind<Claims>,
  claims: NoInfer<Claims>,
): Promise<string> {
  return new SignJWT({ claims })
    .setProtectedHeader({ alg: 'HS256' })
    .setExpirationTime(later(clock.now(), kind.lifetime))
    .sign(await keys.tokenKey(kind.purpose));
}

/** Null for a token that is forged, lapsed or of another kind. */
export async function readToken<Claims>(
  { clock, keys }: TokenServices,
  kind: TokenKind<Claims>,
  token: string,
): Promise<{ claims: Claims; expiresAt: Date } | null> {
  try {
    const { payload } = await jwtVerify<{ exp: number }>(
      token,
      await keys.tokenKey(kind.purpose),
      {
        algorithms: ['HS256'],
        requiredClaims: ['exp'],
        currentDate: clock.now(),
      },
    );
    return {
      claims: kind.claims.parse(payload.claims),
      expiresAt: new Date(payload.exp * 1000),
    };
  } catch (error) {
    if (error instanceof errors.JOSEError) {
      return null;
    }
    throw error;
  }
}
