import { type PDF, PdfName, PdfStream } from '@libpdf/core';

import { replaceEverywhere, resolverOf } from '../objects';

// libpdf reads names as UTF-8. This is what it leaves of Shift JIS or GBK.
const MISREAD_NAME = /[\u0080-\u00ff\ufffd]/;
const LINE_ENDS = Buffer.from('\r\n');

/** Whether libpdf took part of a file for something else, and would write that back. */
export function isMisread(pdf: PDF, file: Uint8Array): boolean {
  // Some programs put a space after "stream", which libpdf takes for data.
  const startsLine = ({ data }: PdfStream): boolean =>
    LINE_ENDS.includes(file[data.byteOffset - file.byteOffset - 1] ?? 0);

  let found = false;
  replaceEverywhere(pdf.getCatalog(), resolverOf(pdf), (value, target) => {
    found ||=
      (target instanceof PdfName && MISREAD_NAME.test(target.value)) ||
      (target instanceof PdfStream && !startsLine(target));
    return value;
  });
  return found;
}
