import { createHmac, hkdfSync, timingSafeEqual } from 'node:crypto';

type Part = string | number;

/** Each purpose has a key of its own, so no secret can stand in for another. */
export interface Keys {
  /** A keyed hash in base64url. Without APP_SECRET it cannot be guessed. */
  digest(purpose: string, ...parts: Part[]): string;
  matches(digest: string, purpose: string, ...parts: Part[]): boolean;
  /** For signing and checking JWTs. */
  tokenKey(purpose: string): Buffer;
}

const KEY_BYTES = 32;

export function createKeys(appSecret: string): Keys {
  const derived = new Map<string, Buffer>();

  function derive(purpose: string): Buffer {
    const key =
      derived.get(purpose) ??
      Buffer.from(hkdfSync('sha256', appSecret, 'paraph', purpose, KEY_BYTES));
    derived.set(purpose, key);
    return key;
  }

  function digest(purpose: string, ...parts: Part[]): string {
    return createHmac('sha256', derive(purpose))
      .update(JSON.stringify(parts.map(String)))
      .digest('base64url');
  }

  return {
    digest,
    matches(candidate, purpose, ...parts) {
      const given = Buffer.from(candidate);
      const expected = Buffer.from(digest(purpose, ...parts));
      return (
        given.length === expected.length && timingSafeEqual(given, expected)
      );
    },
    tokenKey: derive,
  };
}
