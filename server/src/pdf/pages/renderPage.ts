import sharp from 'sharp';

import { pdfium, wasm, withDocument, withMemory, withPage } from '../pdfium';
import { offerFallbackFonts } from './fallbackFonts';

const BGRX_FORMAT = 3;
const RGB_BYTE_ORDER = 0x10;
const WHITE = 0xffffffff;
const CHANNELS = 4;

// A very long page, such as a till receipt, is drawn narrower than was asked.
const MAX_PIXELS = 10_000_000;
const MAX_WEBP_SIDE = 16_383;

// Lossless WebP is the smaller for text, and many times larger for a photo.
const PHOTO_SHARE_OF_CHANGING_PIXELS = 0.25;

const SHADE_STEP = 17;

offerFallbackFonts();

interface Bitmap {
  pixels: Uint8Array;
  width: number;
  height: number;
}

export interface PageInput {
  pdf: Uint8Array;
  /** Counts from 1. */
  page: number;
}

/** A page as WebP, `width` pixels wide. */
export async function renderPage(
  input: PageInput & { width: number },
): Promise<Uint8Array> {
  const { pixels, width, height } = withDocument(input.pdf, document =>
    withPage(document, input.page, page => draw(page, input.width)),
  );
  const lossless = !looksLikePhoto(pixels);
  if (lossless) {
    coarsenEdges(pixels);
  }
  const { data } = await sharp(pixels, {
    raw: { width, height, channels: CHANNELS },
  })
    .removeAlpha()
    .webp({ lossless, quality: 75, effort: 1 })
    .toUint8Array();
  return data;
}

function draw(page: number, wantedWidth: number): Bitmap {
  const tallness =
    pdfium.FPDF_GetPageHeightF(page) / pdfium.FPDF_GetPageWidthF(page);
  const exactWidth = Math.min(
    wantedWidth,
    Math.sqrt(MAX_PIXELS / tallness),
    MAX_WEBP_SIDE / tallness,
  );
  const width = Math.max(1, Math.round(exactWidth));
  const height = Math.max(1, Math.round(exactWidth * tallness));
  const stride = width * CHANNELS;

  return withMemory(stride * height, pointer => {
    const bitmap = pdfium.FPDFBitmap_CreateEx(
      width,
      height,
      BGRX_FORMAT,
      pointer,
      stride,
    );
    pdfium.FPDFBitmap_FillRect(bitmap, 0, 0, width, height, WHITE);
    pdfium.FPDF_RenderPageBitmap(
      bitmap,
      page,
      0,
      0,
      width,
      height,
      0,
      RGB_BYTE_ORDER,
    );
    pdfium.FPDFBitmap_Destroy(bitmap);
    const pixels = wasm.HEAPU8.slice(pointer, pointer + stride * height);
    return { pixels, width, height };
  });
}

function looksLikePhoto(pixels: Uint8Array): boolean {
  const colours = new Uint32Array(pixels.buffer);
  let changes = 0;
  for (let index = 1; index < colours.length; index++) {
    if (colours[index] !== colours[index - 1]) {
      changes += 1;
    }
  }
  return changes / colours.length > PHOTO_SHARE_OF_CHANGING_PIXELS;
}

/** Sixteen shades smooth a letter's edge as well as 256, in a quarter fewer bytes. */
function coarsenEdges(pixels: Uint8Array): void {
  const colours = new Uint32Array(pixels.buffer);
  for (let index = 1; index < colours.length - 1; index++) {
    const colour = colours[index];
    if (colour !== colours[index - 1] && colour !== colours[index + 1]) {
      for (let at = index * CHANNELS; at < (index + 1) * CHANNELS; at++) {
        pixels[at] = Math.round((pixels[at] ?? 0) / SHADE_STEP) * SHADE_STEP;
      }
    }
  }
}
