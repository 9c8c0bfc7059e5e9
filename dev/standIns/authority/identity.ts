import { earlier, later } from '@paraph/domain/rules/time';
import * as x509 from '@peculiar/x509';

export interface Identity {
  certificate: x509.X509Certificate;
  keys: CryptoKeyPair;
}

export const RSA: RsaHashedKeyGenParams = {
  name: 'RSASSA-PKCS1-v1_5',
  hash: 'SHA-256',
  modulusLength: 2048,
  publicExponent: new Uint8Array([1, 0, 1]),
};
export const EC = { name: 'ECDSA', hash: 'SHA-256', namedCurve: 'P-256' };
export type KeyKind = typeof RSA | typeof EC;

interface NewIdentity {
  name: string;
  extensions: x509.Extension[];
  keyKind?: KeyKind;
  /** Left out, the certificate signs itself. */
  issuer?: Identity;
}

const VALIDITY = { days: 365 };

export async function makeIdentity({
  name,
  extensions,
  keyKind = EC,
  issuer,
}: NewIdentity): Promise<Identity> {
  const keys = await crypto.subtle.generateKey(keyKind, true, [
    'sign',
    'verify',
  ]);
  const issuerKeys = issuer?.keys ?? keys;
  const certificate = await x509.X509CertificateGenerator.create({
    subject: `CN=${name}`,
    issuer: issuer?.certificate.subject ?? `CN=${name}`,
    notBefore: earlier(new Date(), VALIDITY),
    notAfter: later(new Date(), VALIDITY),
    publicKey: keys.publicKey,
    signingKey: issuerKeys.privateKey,
    extensions: [
      ...extensions,
      await x509.SubjectKeyIdentifierExtension.create(keys.publicKey),
      await x509.AuthorityKeyIdentifierExtension.create(issuerKeys.publicKey),
    ],
  });
  return { certificate, keys };
}

export async function emptyRevocationList({
  certificate,
  keys,
}: Identity): Promise<ArrayBuffer> {
  const list = await x509.X509CrlGenerator.create({
    issuer: certificate.subject,
    thisUpdate: earlier(new Date(), { minutes: 1 }),
    nextUpdate: later(new Date(), { days: 7 }),
    signingAlgorithm: EC,
    signingKey: keys.privateKey,
  });
  return list.rawData;
}
