import {
  HttpTimestampAuthority,
  type PDF,
  PdfArray,
  PdfName,
  PdfNumber,
  PdfString,
} from '@libpdf/core';

import { resolverOf } from '../objects';
import { sealLabel } from './sealId';
import { type SealKey, signerFor } from './sealKey';
import { assertValidationData } from './validationData';

export interface Seal {
  id: string;
  time: Date;
  key: SealKey;
  /** An RFC 3161 time-stamp service. */
  tsaUrl: string | null;
}

const TSA_TIMEOUT_MS = 10_000;
const SIGNATURE_BYTES = 3 * 1024;
const TIME_STAMP_BYTES = 16 * 1024;
const NO_CHANGES_ALLOWED = 1;
const SIGNED_AND_APPEND_ONLY = 3;

/** Adds the one PAdES signature: B-LT with a time-stamp service, else B-B. */
export async function signAndLock(
  pdf: PDF,
  { id, time, key, tsaUrl }: Seal,
): Promise<Uint8Array> {
  const label = sealLabel(id);
  const fileId = PdfString.fromHex(id);
  pdf.context.info.trailer.set('ID', PdfArray.of(fileId, fileId));
  addLockingField(pdf, label);

  const certificates = Buffer.concat([key.certificate, ...key.chain]);
  const { bytes } = await pdf.sign({
    signer: await signerFor(key),
    fieldName: label,
    reason: label,
    signingTime: time,
    estimatedSize:
      certificates.length + SIGNATURE_BYTES + (tsaUrl ? TIME_STAMP_BYTES : 0),
    level: tsaUrl ? 'B-LT' : 'B-B',
    timestampAuthority: tsaUrl
      ? new HttpTimestampAuthority(tsaUrl, { timeout: TSA_TIMEOUT_MS })
      : undefined,
  });
  if (tsaUrl) {
    assertValidationData(pdf);
  }
  return bytes;
}

/** The file's only form field: its own were flattened when it was uploaded. */
function addLockingField(pdf: PDF, name: string): void {
  const field = pdf.createDict({
    FT: PdfName.of('Sig'),
    T: PdfString.fromString(name),
    Lock: pdf.createDict({
      Type: PdfName.of('SigFieldLock'),
      Action: PdfName.of('All'),
      P: PdfNumber.of(NO_CHANGES_ALLOWED),
    }),
  });
  pdf.getCatalog().set(
    'AcroForm',
    pdf.createDict({
      Fields: PdfArray.of(field),
      SigFlags: PdfNumber.of(SIGNED_AND_APPEND_ONLY),
    }),
  );

  const firstPage = pdf.getPage(0)?.dict;
  const links = firstPage?.getArray('Annots', resolverOf(pdf)) ?? [];
  firstPage?.set('Annots', new PdfArray([...links, field]));
}
