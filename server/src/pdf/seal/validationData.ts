import { type PDF, PdfStream } from '@libpdf/core';
import { X509Certificate } from 'node:crypto';
import { Certificate, id_CRLDistributionPoints } from 'pkijs';

import { dictsOf, resolverOf } from '../objects';

const OCSP_SIGNING = '1.3.6.1.5.5.7.3.9';

/**
 * libpdf carries on when a certificate authority does not answer. A seal made
 * then would lack its long-term validation data for good, so it has to wait.
 */
export function assertValidationData(pdf: PDF): void {
  const responses = storedData(pdf, 'OCSPs');
  const revocationLists = storedData(pdf, 'CRLs');

  for (const der of storedData(pdf, 'Certs').filter(hasRevocationService)) {
    const { serialNumber, issuer } = Certificate.fromBER(der);
    const serial = Buffer.from(serialNumber.toBER());
    const issuerName = Buffer.from(issuer.valueBeforeDecode);
    if (
      !responses.some(response => response.includes(serial)) &&
      !revocationLists.some(list => list.includes(issuerName))
    ) {
      const { subject } = new X509Certificate(der);
      throw new Error(`No revocation service answered for ${subject}.`);
    }
  }
}

function hasRevocationService(der: Buffer<ArrayBuffer>): boolean {
  const certificate = new X509Certificate(der);
  const isRoot = certificate.subject === certificate.issuer;
  // Nobody asks about a root, or about the responder that gave an answer.
  if (isRoot || certificate.keyUsage?.includes(OCSP_SIGNING)) {
    return false;
  }
  const publishesList = Certificate.fromBER(der).extensions?.some(
    ({ extnID, extnValue }) =>
      extnID === id_CRLDistributionPoints &&
      Buffer.from(extnValue.getValue()).includes('http'),
  );
  return publishesList || /OCSP - URI:http/.test(certificate.infoAccess ?? '');
}

/** One list of the PDF's Document Security Store. */
function storedData(pdf: PDF, name: string): Buffer<ArrayBuffer>[] {
  const resolve = resolverOf(pdf);
  const store = pdf.getCatalog().getDict('DSS', resolve);

  return dictsOf(store?.get(name), resolve)
    .filter(entry => entry instanceof PdfStream)
    .map(stream => Buffer.from(stream.getDecodedData()));
}
