import { type PDF, PdfNumber } from '@libpdf/core';

import { replaceEverywhere, resolverOf } from '../objects';

/** libpdf rounds to five decimals, which stretches a font whose scale is 1/2048. */
class ExactNumber extends PdfNumber {
  override toBytes(writer: Parameters<PdfNumber['toBytes']>[0]): void {
    writer.writeAscii(this.value.toFixed(10));
  }
}

function wouldBeRounded(number: number): boolean {
  return Math.round(number * 1e5) / 1e5 !== number;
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
