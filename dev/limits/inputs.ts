import { randomBytes } from 'node:crypto';
import { deflateSync } from 'node:zlib';
import sharp from 'sharp';

import {
  docx,
  wordPages,
} from '../../server/src/files/__tests__/support/officeFiles';
import {
  edited,
  rawPdf,
  stream,
} from '../../server/src/pdf/__tests__/support/rawPdf';

export const MEGABYTE = 1024 * 1024;

/** A page with a picture of noise, which stays this large all the way to its seal. */
export function scanOfSize(size: number): Uint8Array {
  const withNoise = (bytes: number): Buffer =>
    rawPdf({
      content: '612 0 0 792 0 0 cm /Scan Do',
      resources: '/XObject<</Scan 5 0 R>>',
      objects: [
        stream(
          randomBytes(bytes).toString('latin1'),
          '/Subtype/Image/Width 5000/Height 5000/ColorSpace/DeviceGray/BitsPerComponent 8',
        ),
      ],
    });
  return withNoise(size - (withNoise(size).length - size));
}

/** A small file whose one page repeats these operators up to a size. */
export function pdfThatUnpacksTo(size: number, operators = ' '): Uint8Array {
  const packed = deflateSync(Buffer.alloc(size, operators)).toString('latin1');
  const pdf = rawPdf({ objects: [stream(packed, '/Filter/FlateDecode')] });
  return edited(pdf, '/Contents 4 0 R', '/Contents 5 0 R');
}

export function image(
  width: number,
  height: number,
  format: 'png' | 'jpeg',
): Promise<Buffer> {
  return sharp({ create: { width, height, channels: 3, background: 'ivory' } })
    .toFormat(format)
    .toBuffer();
}

export function wordOfPages(pages: number): Uint8Array {
  return docx(wordPages(...Array<string>(pages).fill('Lease')));
}

/** A page of text, with further parts beside the four that it needs. */
export function wordWithParts(count: number, sizeOfEach: number): Uint8Array {
  const parts = Array.from({ length: count }, (_, index): [string, string] => [
    `word/media/part${index}.bin`,
    ' '.repeat(sizeOfEach),
  ]);
  return docx(wordPages('Lease'), { parts: Object.fromEntries(parts) });
}

/** In pieces, because sending it in one would stall the process that keeps the time. */
export function blobOfSize(size: number): Blob {
  const piece = new Blob([new Uint8Array(MEGABYTE)]);
  const pieces = Array<Blob>(Math.floor(size / MEGABYTE)).fill(piece);
  return new Blob([...pieces, piece.slice(0, size % MEGABYTE)]);
}
