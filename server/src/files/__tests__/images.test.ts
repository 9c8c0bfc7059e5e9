import { readFile } from 'node:fs/promises';
import sharp from 'sharp';
import { beforeAll, expect, it } from 'vitest';

import { type Account, signUp } from '../../../../dev/accounts';
import { useTestServer } from '../../__tests__/support/useTestServer';
import { findReadyFile } from '../readyFile';
import { send, settled, upload } from './support/uploads';

const server = useTestServer();
let owner: Account;
beforeAll(async () => {
  owner = await signUp(server);
});

/** A landscape image on a clear ground, whose top left quarter is black. */
function marked() {
  const svg =
    '<svg width="80" height="40"><rect width="40" height="20"/></svg>';
  return sharp(Buffer.from(svg));
}

function photo() {
  return marked().flatten({ background: 'white' });
}

/** The shape of a page, and which of its quarters are dark. */
async function look(file, page = 1) {
  const { bytes } = await owner.get(
    `/files/${file.id}/pages/${page}/image?width=200`,
  );
  const greys = await sharp(bytes)
    .resize(2, 2, { fit: 'fill' })
    .greyscale()
    .raw()
    .toBuffer();
  const corners = ['top left', 'top right', 'bottom left', 'bottom right'];
  const { width, height } = file.pages[page - 1];
  return [
    width > height ? 'wide' : 'tall',
    ...corners.filter((_, index) => greys[index] < 128),
  ].join(', ');
}

it.each([
  ['a CMYK JPEG', photo().toColourspace('cmyk').jpeg()],
  ['a grey JPEG', photo().toColourspace('b-w').jpeg()],
  ['a PNG with a clear ground', marked().png()],
  ['a 16-bit grey PNG', marked().toColourspace('grey16').png()],
  ['a WebP', photo().webp()],
  ['a TIFF', photo().tiff()],
])('makes a page of %s', async (_, image) => {
  expect(await look(await upload(owner, await image.toBuffer()))).toBe(
    'wide, top left',
  );
});

it('makes a page of a HEIC', async () => {
  // sharp cannot write this format, so ImageMagick made the file.
  const heic = await readFile(new URL('support/marked.heic', import.meta.url));

  expect(await look(await upload(owner, heic))).toBe('wide, top left');
});

it('keeps a slow photo ahead of a quick one', async () => {
  const slow = await photo().resize(4000).jpeg().toBuffer();
  const quick = await photo().rotate(90).jpeg().toBuffer();

  const file = await settled(owner, send(owner, [slow, quick]));

  expect(await look(file, 1)).toBe('wide, top left');
});

it.each([
  [1, 'wide, top left'],
  [2, 'wide, top right'],
  [3, 'wide, bottom right'],
  [4, 'wide, bottom left'],
  [5, 'tall, top left'],
  [6, 'tall, top right'],
  [7, 'tall, bottom right'],
  [8, 'tall, bottom left'],
])('sets EXIF orientation %i upright', async (orientation, expected) => {
  const jpeg = await photo().withMetadata({ orientation }).jpeg().toBuffer();

  expect(await look(await upload(owner, jpeg))).toBe(expected);
});

it('turns each of several photos from the way that it is displayed', async () => {
  const plain = await photo().jpeg().toBuffer();
  const mirrored = await photo()
    .withMetadata({ orientation: 5 })
    .jpeg()
    .toBuffer();

  const file = await settled(
    owner,
    send(owner, [plain, plain, mirrored], '?turns=0,3,1'),
  );

  expect(await Promise.all([1, 2, 3].map(page => look(file, page)))).toEqual([
    'wide, top left',
    'tall, bottom left',
    'wide, top right',
  ]);
});

it('makes a page of each page of a TIFF', async () => {
  const pages = await Promise.all(
    [photo(), photo().flop()].map(page => page.png().toBuffer()),
  );
  const tiff = await sharp(pages, { join: { animated: true } })
    .tiff()
    .toBuffer();

  expect(await look(await upload(owner, tiff), 2)).toBe('wide, top right');
});

it('gives a fax with tall pixels its true shape', async () => {
  const fax = await photo().tiff({ xres: 8, yres: 4 }).toBuffer();

  const [{ width, height }] = (await upload(owner, fax)).pages;

  expect(height).toBe(width);
});

it('drops what a photo says of where it was taken', async () => {
  const jpeg = await photo()
    .withExif({ IFD3: { GPSMapDatum: 'Example Street' } })
    .jpeg()
    .toBuffer();

  const { id } = await upload(owner, jpeg);

  const { workingKey } = await findReadyFile(server.services.db, id);
  const working = await server.services.storage.read(workingKey);
  expect(
    [jpeg, working].map(bytes => bytes.includes('Example Street')),
  ).toEqual([true, false]);
});

it('fails an image that unpacks past the limit', async () => {
  const jpeg = await photo().jpeg().toBuffer();
  // The frame header gives the height and then the width.
  const size = jpeg.indexOf('ffc0', 0, 'hex') + 5;
  jpeg.writeUInt16BE(20_000, jpeg.writeUInt16BE(20_000, size));

  expect((await upload(owner, jpeg)).error).toContain(
    'more than 120 megapixels',
  );
});

it('fails an image that is cut short', async () => {
  const png = await photo().png().toBuffer();

  expect((await upload(owner, png.subarray(0, -40))).error).toContain(
    'image is damaged',
  );
});
