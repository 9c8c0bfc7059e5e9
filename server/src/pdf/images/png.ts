import { type PDF, PdfDict, PDFImage, PdfName, PdfNumber } from '@libpdf/core';
import type { OutputInfo } from 'sharp';

const SIGNATURE_BYTES = 8;

/** The contents of a PNG's chunks of one type, joined. */
export function readChunks(png: Buffer, type: string): Buffer {
  const contents: Buffer[] = [];
  for (let start = SIGNATURE_BYTES; start < png.length;) {
    // Length, type, content and checksum. All but the content take four bytes.
    const end = start + 8 + png.readUInt32BE(start);
    if (png.toString('latin1', start + 4, start + 8) === type) {
      contents.push(png.subarray(start + 8, end));
    }
    start = end + 4;
  }
  return Buffer.concat(contents);
}

/** A PDF takes an RGB PNG's data as it is. libpdf would unpack and repack it. */
export function embedRgbPng(
  pdf: PDF,
  png: Buffer,
  { width, height }: OutputInfo,
): PDFImage {
  const ref = pdf.createStream(
    {
      Type: PdfName.of('XObject'),
      Subtype: PdfName.of('Image'),
      Width: PdfNumber.of(width),
      Height: PdfNumber.of(height),
      ColorSpace: PdfName.of('DeviceRGB'),
      BitsPerComponent: PdfNumber.of(8),
      Filter: PdfName.of('FlateDecode'),
      DecodeParms: PdfDict.of({
        Predictor: PdfNumber.of(15),
        Colors: PdfNumber.of(3),
        Columns: PdfNumber.of(width),
      }),
    },
    readChunks(png, 'IDAT'),
  );
  return new PDFImage(ref, width, height);
}
