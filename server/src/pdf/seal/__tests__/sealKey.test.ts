import forge from 'node-forge';
import { X509Certificate } from 'node:crypto';
import { expect, it } from 'vitest';

import { makeSealCertificate } from '../../../../../dev/standIns/sealCertificate';
import { loadSealKey } from '../sealKey';

const { p12, password, certificatePem } = makeSealCertificate();

it('reads the certificate of a P12 file', async () => {
  const key = await loadSealKey(p12, password);

  expect(key.subject).toBe('CN=Paraph Development Seal');
});

it('says so when the password is wrong', async () => {
  await expect(loadSealKey(p12, 'wrong')).rejects.toThrow(
    'The password does not open the seal certificate.',
  );
});

it('says so when the file is no P12', async () => {
  await expect(
    loadSealKey(Buffer.from(certificatePem), password),
  ).rejects.toThrow(/not a PKCS #12 file/);
});

it("finds the key's own certificate when another is listed first", async () => {
  const opened = forge.pkcs12.pkcs12FromAsn1(
    forge.asn1.fromDer(p12.toString('binary')),
    password,
  );
  const { key } = opened.safeContents
    .flatMap(({ safeBags }) => safeBags)
    .find(bag => bag.key)!;
  const certificates = [
    makeSealCertificate().certificatePem,
    certificatePem,
  ].map(pem => forge.pki.certificateFromPem(pem));
  const reordered = forge.asn1.toDer(
    forge.pkcs12.toPkcs12Asn1(key!, certificates, password),
  );

  const { certificate } = await loadSealKey(
    Buffer.from(reordered.getBytes(), 'binary'),
    password,
  );

  expect(certificate).toEqual(new X509Certificate(certificatePem).raw);
});
