import { PDF } from '@libpdf/core';
import type { Field } from '@paraph/domain/schemas/documents';

import { appendPages } from './appendPages';
import { attachOriginals, type SignedOriginal } from './attachOriginals';
import type { Certificate } from './certificate/certificate';
import { drawCertificate } from './certificate/drawCertificate';
import { drawFields } from './drawFields';
import { type Seal, signAndLock } from './signAndLock';
import { FontSet } from './text/fontSet';

export interface StampInput {
  /** The working PDF. */
  pdf: Uint8Array;
  fields: Field[];
}

export interface AuditTrailInput {
  certificate: Certificate;
  seal: Seal;
}

export interface SealInput extends StampInput, AuditTrailInput {
  signedOriginals: SignedOriginal[];
}

/** The result starts with the working PDF, byte for byte. The rest is appended. */
export async function sealPdf(input: SealInput): Promise<Uint8Array> {
  const { certificate, signedOriginals, seal } = input;
  const pdf = await PDF.load(input.pdf);
  const fonts = new FontSet(pdf);

  drawFields(pdf, fonts, input.fields);
  appendPages(pdf, drawCertificate(fonts, certificate), certificate.paper);
  fonts.embed();
  attachOriginals(pdf, signedOriginals);

  return signAndLock(pdf, seal);
}

/** The document with the values so far, and neither certificate nor signature. */
export async function stampPdf(input: StampInput): Promise<Uint8Array> {
  const pdf = await PDF.load(input.pdf);
  const fonts = new FontSet(pdf);

  drawFields(pdf, fonts, input.fields);
  fonts.embed();

  return pdf.save({ incremental: true });
}

export async function sealAuditTrail({
  certificate,
  seal,
}: AuditTrailInput): Promise<Uint8Array> {
  const pdf = PDF.create();
  const fonts = new FontSet(pdf);

  appendPages(pdf, drawCertificate(fonts, certificate), certificate.paper);
  fonts.embed();
  pdf.setMetadata({
    title: `${certificate.heading}: ${certificate.title}`,
    author: 'Paraph',
    creator: 'Paraph',
    creationDate: seal.time,
    modificationDate: seal.time,
    language: 'en',
  });

  // Only a reload shows libpdf the pages, and it signs no PDF without one.
  return signAndLock(await PDF.load(await pdf.save()), seal);
}
