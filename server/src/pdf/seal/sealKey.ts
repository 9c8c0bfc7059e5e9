import { P12Signer, type Signer } from '@libpdf/core';
import { verify, X509Certificate } from 'node:crypto';

/** The operator's certificate and key as plain data, which can cross to a worker. */
export interface SealKey {
  p12: Uint8Array;
  password: string;
  /** The key's own certificate, in DER. */
  certificate: Uint8Array;
  /** Its issuers, nearest first. */
  chain: Uint8Array[];
  subject: string;
  /** SHA-256 of the certificate, in hex. */
  fingerprint: string;
  validFrom: Date;
  validTo: Date;
}

/** Reads a PKCS #12 file. Its errors are fit to show to the operator. */
export async function loadSealKey(
  p12: Uint8Array,
  password: string,
): Promise<SealKey> {
  const signer = await openP12(p12, password);
  const certificates = [signer.certificate, ...signer.certificateChain].map(
    der => new X509Certificate(der),
  );
  const own = await findOwnCertificate(signer, certificates);

  return {
    p12,
    password,
    certificate: own.raw,
    chain: issuersOf(own, certificates).map(issuer => issuer.raw),
    subject: own.subject.replaceAll('\n', ', '),
    fingerprint: own.fingerprint256.replaceAll(':', '').toLowerCase(),
    validFrom: new Date(own.validFrom),
    validTo: new Date(own.validTo),
  };
}

// Opening a P12 is slow by design, so each worker does it once.
const openedKeys = new Map<string, P12Signer>();

export async function signerFor(key: SealKey): Promise<Signer> {
  const opened =
    openedKeys.get(key.fingerprint) ?? (await openP12(key.p12, key.password));
  openedKeys.set(key.fingerprint, opened);

  return {
    certificate: key.certificate,
    certificateChain: key.chain,
    keyType: opened.keyType,
    signatureAlgorithm: opened.signatureAlgorithm,
    sign: (data, digest) => opened.sign(data, digest),
  };
}

async function openP12(p12: Uint8Array, password: string): Promise<P12Signer> {
  try {
    return await P12Signer.create(p12, password);
  } catch (cause) {
    // The password keys the file's integrity check, so that is what fails.
    const isWrongPassword = /password|integrity/i.test(String(cause));
    throw new Error(
      isWrongPassword
        ? 'The password does not open the seal certificate.'
        : 'The seal certificate is not a PKCS #12 file with an RSA or EC key.',
      { cause },
    );
  }
}

/** Exporters list a chain in any order, so ask which certificate fits the key. */
async function findOwnCertificate(
  signer: Signer,
  certificates: X509Certificate[],
): Promise<X509Certificate> {
  const probe = Buffer.from('Paraph');
  const signature = await signer.sign(probe, 'SHA-256');
  const own = certificates.find(
    ({ publicKey }) =>
      publicKey.asymmetricKeyType === signer.keyType.toLowerCase() &&
      verify('sha256', probe, publicKey, signature),
  );
  if (!own) {
    throw new Error('The seal certificate does not belong to its private key.');
  }
  return own;
}

function issuersOf(
  certificate: X509Certificate,
  candidates: X509Certificate[],
): X509Certificate[] {
  const others = candidates.filter(other => !other.raw.equals(certificate.raw));
  const issuer = others.find(other => certificate.checkIssued(other));
  return issuer ? [issuer, ...issuersOf(issuer, others)] : [];
}
