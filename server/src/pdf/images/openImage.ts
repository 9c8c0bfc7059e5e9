import type heicDecode from 'heic-decode';
import { createRequire } from 'node:module';
import sharp, { type Metadata, type Sharp } from 'sharp';

import { PdfRefusal } from '../refusal';

const MAX_MEGAPIXELS = 120;
// The others are read a strip at a time, but HEIC is unpacked whole.
const MAX_HEIC_MEGAPIXELS = 52;
const HEIC_BYTES_A_PIXEL = 8;
const SMALL_MEGAPIXELS = 16;

export interface OpenImage {
  pageCount: number;
  /** Two like it fit in memory. A TIFF's later pages may be of any size. */
  isSmall: boolean;
  /** It came from a format that has already lost detail. */
  isLossy: boolean;
  /** Upright. Pages count from 0. */
  readPage(index: number): Promise<Sharp>;
}

export async function openImage(bytes: Uint8Array): Promise<OpenImage> {
  const first = await open(bytes, 0).metadata();
  const { format, compression, pages = 1 } = first;
  const isHeic = format === 'heif' && compression === 'hevc';
  // The further frames of other formats are an animation or a depth map.
  const pageCount = format === 'tiff' ? pages : 1;

  return {
    pageCount,
    isSmall: pageCount === 1 && megapixelsOf(first) <= SMALL_MEGAPIXELS,
    isLossy: ['jpeg', 'heif', 'webp'].includes(format),
    async readPage(index) {
      const image = open(bytes, index);
      const limit = isHeic ? MAX_HEIC_MEGAPIXELS : MAX_MEGAPIXELS;
      assertPixelLimit(await image.metadata(), limit);
      return isHeic ? decodeHeic(bytes) : image;
    },
  };
}

function open(bytes: Uint8Array, page: number): Sharp {
  return sharp(bytes, {
    page,
    autoOrient: true,
    // Many cameras and scanners write files that raise a warning.
    failOn: 'error',
    // We check this ourselves, to say what the limit is.
    limitInputPixels: false,
  });
}

let mostHeicPixels = 0;

/** About what the decoder has grown to. It does not say, and never shrinks. */
export function heicDecoderBytes(): number {
  return mostHeicPixels * HEIC_BYTES_A_PIXEL;
}

/** sharp's own builds read a HEIC's header, but not its pixels. */
async function decodeHeic(buffer: Uint8Array): Promise<Sharp> {
  // Loaded on need. Unlike `import()`, `require` is safe if the thread is stopped.
  const decode = createRequire(import.meta.url)(
    'heic-decode',
  ) as typeof heicDecode;
  const { data, width, height } = await decode({ buffer });
  mostHeicPixels = Math.max(mostHeicPixels, width * height);
  return sharp(data, { raw: { width, height, channels: 4 } });
}

function megapixelsOf({ width, height }: Metadata): number {
  return (width * height) / 1_000_000;
}

function assertPixelLimit(image: Metadata, limit: number): void {
  if (megapixelsOf(image) > limit) {
    throw new PdfRefusal({
      code: 'unpacks_too_large',
      message: `This image has more than ${limit} megapixels. Upload a smaller copy.`,
    });
  }
}
