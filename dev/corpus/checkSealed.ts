import type { Box } from '@paraph/domain/schemas/fields';
import type { PageSize } from '@paraph/domain/schemas/files';
import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import sharp from 'sharp';

import { changedInk, overhang } from '../changedInk';
import { outputOf } from '../seals/programs';

/** Off centre, so that a turned or mirrored page cannot pass. */
export const FIELD: Box = { x: 0.55, y: 0.7, w: 0.35, h: 0.12 };

const PICTURE_PIXELS = 700;
const MAX_OVERHANG_POINTS = 2;

function pictureOf(file: string, page: number): Promise<Buffer> {
  const only = ['-f', String(page), '-l', String(page), '-singlefile'];
  return outputOf(
    'pdftoppm',
    ...only,
    '-cropbox',
    '-scale-to',
    String(PICTURE_PIXELS),
    '-gray',
    '-png',
    file,
  );
}

/** The border of a flattened form field can snap to the next pixel. */
function blurred(picture: Buffer): Promise<Buffer> {
  return sharp(picture).blur(2).toBuffer();
}

interface Versions {
  /** Null unless the upload was a PDF. */
  upload: string | null;
  unsigned: string;
  sealed: string;
}

/** Poppler must show ink in the field, and no change elsewhere. */
export async function checkPage(
  files: Versions,
  page: number,
  size: PageSize,
): Promise<void> {
  const unsigned = await pictureOf(files.unsigned, page);
  const { box } = await changedInk(
    unsigned,
    await pictureOf(files.sealed, page),
    0,
  );
  assert(box, `Page ${page} has no ink.`);
  // Allows for the size of a pixel.
  const tolerance =
    MAX_OVERHANG_POINTS + Math.max(size.width, size.height) / PICTURE_PIXELS;
  assert(
    overhang(box, FIELD, size) < tolerance,
    `Page ${page} changed outside the field.`,
  );

  if (files.upload) {
    const upload = await pictureOf(files.upload, page);
    const { share } = await changedInk(
      await blurred(upload),
      await blurred(unsigned),
    );
    assert.equal(share, 0, `Page ${page} looks different from the upload.`);
  }
}

export async function checkAttached(
  sealedFile: string,
  upload: Buffer,
): Promise<void> {
  const attachment = `${sealedFile}.attachment`;
  await outputOf('pdfdetach', '-save', '1', '-o', attachment, sealedFile);
  assert(
    upload.equals(await readFile(attachment)),
    'The signed original was changed.',
  );
}
