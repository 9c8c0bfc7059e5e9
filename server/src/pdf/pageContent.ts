import { type PdfDict, PdfStream } from '@libpdf/core';
import { constants, inflateSync } from 'node:zlib';

import { dictsOf, listOf, type Resolve } from './objects';
import { PdfRefusal } from './refusal';

const MAX_CONTENT_MEGABYTES = 100;
const NEW_LINE = Buffer.from('\n');

export function contentStreamsOf(page: PdfDict, resolve: Resolve): PdfStream[] {
  return dictsOf(page.get('Contents'), resolve).filter(
    part => part instanceof PdfStream,
  );
}

/** The operators that draw a page, unpacked. */
export function unpackContent(streams: PdfStream[]): Buffer {
  let room = MAX_CONTENT_MEGABYTES * 1024 * 1024;
  const parts = streams.flatMap(stream => {
    const part = unpack(stream, room);
    room -= part.length;
    return [part, NEW_LINE];
  });
  return Buffer.concat(parts);
}

/** Node's zlib is several times faster than libpdf's, and can be told to stop. */
function unpack(stream: PdfStream, maxOutputLength: number): Uint8Array {
  if (!isPlainlyDeflated(stream)) {
    return stream.getDecodedData();
  }
  try {
    return inflateSync(stream.data, {
      maxOutputLength,
      finishFlush: constants.Z_SYNC_FLUSH,
    });
  } catch (error) {
    if (error instanceof RangeError) {
      throw new PdfRefusal({
        code: 'unpacks_too_large',
        message: `A page of this PDF unpacks to more than ${MAX_CONTENT_MEGABYTES} MB.`,
      });
    }
    // libpdf salvages what it can of a damaged stream, as viewers do.
    return stream.getDecodedData();
  }
}

function isPlainlyDeflated(stream: PdfStream): boolean {
  const [filter, ...others] = listOf(stream.get('Filter'), () => null);
  return (
    filter?.type === 'name' &&
    filter.value === 'FlateDecode' &&
    others.length === 0 &&
    !stream.has('DecodeParms')
  );
}
