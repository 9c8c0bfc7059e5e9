import { createHmac, hkdfSync, timingSafeEqual } from 'node:crypto';

type Part = string | number;

/** Each purpose has a key of its own, so no secret can stand in for another. */
export interface Keys {
  derive(purpose: string): Uint8Array;
  /** A keyed hash in base64url. Without APP_SECRET it cannot be guessed. */
  digest(purpose: string, ...parts: Part[]): string;
  matches(digest: string, purpose: string, ...parts: Part[]): boolean;
}

const KEY_BYTES = 32;

export function createKeys(appSecret: string): Keys {
  const derived = new Map<string, Uint8Array>();

  function derive(purpose: string): Uint8Array {
    const key =
      derived.get(purpose) ??
      new Uint8Array(
        hkdfSync('sha256', appSecret, 'paraph', purpose, KEY_BYTES),
      );
    derived.set(purpose, key);
    return key;
  }

  function digest(purpose: string, ...parts: Part[]): string {
    return createHmac('sha256', derive(purpose))
      .update(JSON.stringify(parts.map(String)))
      .digest('base64url');
  }

  return {
    derive,
    digest,
    matches(candidate, purpose, ...parts) {
      const given = Buffer.from(candidate);
      const expected = Buffer.from(digest(purpose, ...parts));
      return (
        given.length === expected.length && timingSafeEqual(given, expected)
      );
    },
  };
}
