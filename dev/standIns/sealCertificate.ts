import { earlier, later } from '@paraph/domain/rules/time';
import forge from 'node-forge';
import { generateKeyPairSync, randomBytes } from 'node:crypto';

export interface SealCertificate {
  p12: Buffer;
  password: string;
  /** For a validator to trust. */
  certificatePem: string;
}

export const SEAL_PASSWORD = 'paraph-development';

// Long on both sides of today, because tests move the clock.
const VALIDITY = { days: 3650 };

/** A self-signed certificate, which no PDF reader trusts unless it is told to. */
export function makeSealCertificate(modulusLength = 2048): SealCertificate {
  const pems = generateKeyPairSync('rsa', {
    modulusLength,
    publicKeyEncoding: { type: 'spki', format: 'pem' },
    privateKeyEncoding: { type: 'pkcs8', format: 'pem' },
  });
  const privateKey = forge.pki.privateKeyFromPem(pems.privateKey);
  const name = [{ name: 'commonName', value: 'Paraph Development Seal' }];

  const certificate = forge.pki.createCertificate();
  certificate.publicKey = forge.pki.publicKeyFromPem(pems.publicKey);
  certificate.serialNumber = `01${randomBytes(15).toString('hex')}`;
  certificate.validity.notBefore = earlier(new Date(), VALIDITY);
  certificate.validity.notAfter = later(new Date(), VALIDITY);
  certificate.setSubject(name);
  certificate.setIssuer(name);
  certificate.setExtensions([
    { name: 'basicConstraints', cA: false },
    { name: 'keyUsage', digitalSignature: true, nonRepudiation: true },
    { name: 'subjectKeyIdentifier' },
  ]);
  certificate.sign(privateKey, forge.md.sha256.create());

  const p12 = forge.pkcs12.toPkcs12Asn1(
    privateKey,
    certificate,
    SEAL_PASSWORD,
    { algorithm: 'aes256' },
  );
  return {
    p12: Buffer.from(forge.asn1.toDer(p12).getBytes(), 'binary'),
    password: SEAL_PASSWORD,
    certificatePem: forge.pki.certificateToPem(certificate),
  };
}
