import {
  type PDF,
  PdfArray,
  PdfName,
  PdfNumber,
  type PdfObject,
  type PdfRef,
} from '@libpdf/core';
import { constants, deflateSync } from 'node:zlib';

export function numberArray(values: number[]): PdfArray {
  return new PdfArray(values.map(value => PdfNumber.of(value)));
}

/** Compresses with Node's zlib, which is several times faster than libpdf's. */
export function addStream(
  pdf: PDF,
  data: string | Uint8Array,
  entries: Record<string, PdfObject> = {},
): PdfRef {
  return pdf.createStream(
    { ...entries, Filter: PdfName.of('FlateDecode') },
    deflateSync(data, { level: constants.Z_BEST_SPEED }),
  );
}

/** Operands of a content stream, which takes no exponents. */
export function operands(...values: number[]): string {
  return values.map(value => Math.round(value * 1000) / 1000).join(' ');
}

export function utf16Hex(text: string): string {
  return Buffer.from(text, 'utf16le').swap16().toString('hex');
}
