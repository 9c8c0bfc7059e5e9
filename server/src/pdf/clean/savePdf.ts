import { type PDF, PdfName, PdfNumber } from '@libpdf/core';

import { replaceEverywhere, resolverOf } from '../objects';

// What is left of a name that was in an encoding such as Shift JIS or GBK.
const MISREAD = /[\u0080-\u00ff\ufffd]/;

/** libpdf rounds to five decimals, which stretches a font whose scale is 1/2048. */
class ExactNumber extends PdfNumber {
  override toBytes(writer: Parameters<PdfNumber['toBytes']>[0]): void {
    writer.writeAscii(this.value.toFixed(10));
  }
}

function wouldBeRounded(number: number): boolean {
  return Math.round(number * 1e5) / 1e5 !== number;
}

/** libpdf reads names as UTF-8 and would write others back changed. */
export function hasMisreadNames(pdf: PDF): boolean {
  let found = false;
  replaceEverywhere(pdf.getCatalog(), resolverOf(pdf), value => {
    found ||= value instanceof PdfName && MISREAD.test(value.value);
    return value;
  });
  return found;
}

/** Writes every object anew, and leaves out those that nothing refers to. */
export function savePdf(pdf: PDF): Promise<Uint8Array> {
  replaceEverywhere(pdf.getCatalog(), resolverOf(pdf), value =>
    value instanceof PdfNumber && wouldBeRounded(value.value)
      ? new ExactNumber(value.value)
      : value,
  );
  return pdf.save({ compressStreams: false });
}
