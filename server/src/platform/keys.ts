import {
  createHmac,
  hkdfSync,
  subtle,
  timingSafeEqual,
  type webcrypto,
} from 'node:crypto';

type Part = string | number;

/** Each purpose has a key of its own, so no secret can stand in for another. */
export interface Keys {
  /** A keyed hash in base64url. Without APP_SECRET it cannot be guessed. */
  digest(purpose: string, ...parts: Part[]): string;
  matches(digest: string, purpose: string, ...parts: Part[]): boolean;
  /** For signing and checking JWTs. */
  tokenKey(purpose: string): Promise<webcrypto.CryptoKey>;
}

const KEY_BYTES = 32;
const HS256 = { name: 'HMAC', hash: 'SHA-256' };

export function createKeys(appSecret: string): Keys {
  const derive = oncePerPurpose(
    purpose =>
      new Uint8Array(
        hkdfSync('sha256', appSecret, 'paraph', purpose, KEY_BYTES),
      ),
  );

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
    tokenKey: oncePerPurpose(purpose =>
      subtle.importKey('raw', derive(purpose), HS256, false, [
        'sign',
        'verify',
      ]),
    ),
  };
}

function oncePerPurpose<Key>(
  make: (purpose: string) => Key,
): (purpose: string) => Key {
  const made = new Map<string, Key>();
  return purpose => {
    const key = made.get(purpose) ?? make(purpose);
    made.set(purpose, key);
    return key;
  };
}
