import type { Size } from '@paraph/domain/rules/ink';
import type { OutputInfo, Sharp } from 'sharp';

import { normalisePages } from '../clean/normalisePages';
import { emptyPdf, pageSizesOf, type WorkingPdf } from '../clean/workingPdf';
import { assertPageLimit, damaged, PdfRefusal } from '../refusal';
import { type OpenImage, openImage } from './openImage';
import { embedRgbPng, readChunks } from './png';

// A page has the shape of its image and the area of A4, at 300 dpi at most.
const PAGE_AREA_POINTS = 595.28 * 841.89;
const MAX_PIXELS = 2480 * 3508;
const MAX_LOSSLESS_BYTES = 1024 * 1024;
const JPEG_QUALITY = 82;

export interface Photo {
  bytes: Uint8Array;
  /** Clockwise, from the way that the image is displayed. */
  quarterTurns: number;
}

interface Page {
  source: Photo & OpenImage;
  index: number;
}

interface Encoded {
  data: Buffer;
  info: OutputInfo;
}

/** One page for each image. Only pixels are kept, so location data is not. */
export async function imagesToPdf(photos: Photo[]): Promise<WorkingPdf> {
  const images = await encodePages(photos).catch((error: unknown) => {
    throw error instanceof PdfRefusal ? error : damaged('image');
  });

  const pdf = emptyPdf();
  for (const { data, info } of images) {
    const image =
      info.format === 'png'
        ? embedRgbPng(pdf, data, info)
        : pdf.embedJpeg(data);
    const size = withArea(image, PAGE_AREA_POINTS);
    pdf.addPage(size).drawImage(image, { x: 0, y: 0, ...size });
  }
  normalisePages(pdf);
  return { pdf: await pdf.save(), pages: pageSizesOf(pdf), formFields: [] };
}

async function encodePages(photos: Photo[]): Promise<Encoded[]> {
  const sources = await Promise.all(
    photos.map(async photo => ({
      ...photo,
      ...(await openImage(photo.bytes)),
    })),
  );
  const pages = sources.flatMap(source =>
    Array.from({ length: source.pageCount }, (_, index) => ({ source, index })),
  );
  assertPageLimit(pages.length);

  const atOnce = sources.every(source => source.isSmall) ? 2 : 1;
  const encoded: Encoded[] = [];
  for (let start = 0; start < pages.length; start += atOnce) {
    const underWay = pages.slice(start, start + atOnce).map(encodePage);
    // If one fails, the other must not go on in a thread that counts as free.
    await Promise.allSettled(underWay);
    encoded.push(...(await Promise.all(underWay)));
  }
  return encoded;
}

async function encodePage({ source, index }: Page): Promise<Encoded> {
  const image = await prepare(
    await source.readPage(index),
    source.quarterTurns,
  );
  return encode(image, source.isLossy);
}

async function prepare(image: Sharp, quarterTurns: number): Promise<Sharp> {
  const shape = await shapeOf(image);
  const { width, height } = withArea(
    shape,
    Math.min(shape.width * shape.height, MAX_PIXELS),
  );
  const turned =
    quarterTurns % 2 ? { width: height, height: width } : { width, height };
  return image
    .rotate(quarterTurns * 90)
    .resize({ ...turned, fit: 'fill' })
    .flatten({ background: 'white' })
    .toColourspace('srgb');
}

/** A fax's pixels can be twice as tall as they are wide. */
async function shapeOf(image: Sharp): Promise<Size> {
  const { format, autoOrient: size } = await image.metadata();
  if (format !== 'tiff') {
    return size;
  }
  // sharp reports only the resolution across, but writes both into a PNG.
  const corner = { left: 0, top: 0, width: 1, height: 1 };
  const png = await image.clone().extract(corner).png().toBuffer();
  const resolution = readChunks(png, 'pHYs');
  const stretch = resolution.readUInt32BE(0) / resolution.readUInt32BE(4);
  const isPlausible = stretch > 1 / 4 && stretch < 4;
  return isPlausible ? { ...size, height: size.height * stretch } : size;
}

/** Scans and screenshots keep every pixel, unless that makes them large. */
async function encode(image: Sharp, isLossy: boolean): Promise<Encoded> {
  const withInfo = { resolveWithObject: true } as const;
  if (!isLossy) {
    const png = await image.clone().png().toBuffer(withInfo);
    if (png.data.length <= MAX_LOSSLESS_BYTES) {
      return png;
    }
  }
  return image.jpeg({ quality: JPEG_QUALITY }).toBuffer(withInfo);
}

function withArea({ width, height }: Size, area: number): Size {
  const scale = Math.sqrt(area / (width * height));
  return {
    width: Math.max(1, Math.round(width * scale)),
    height: Math.max(1, Math.round(height * scale)),
  };
}
