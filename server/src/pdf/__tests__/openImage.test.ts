import sharp from 'sharp';
import { describe, expect, it } from 'vitest';

import { openImage } from '../images/openImage';

function blank(width: number, height: number) {
  return sharp({ create: { width, height, channels: 3, background: 'white' } })
    .jpeg()
    .toBuffer();
}

describe('an image that may be unpacked beside another', () => {
  it("is a phone's usual photo", async () => {
    expect((await openImage(await blank(4032, 3024))).isSmall).toBe(true);
  });

  it('is not one of 24 megapixels', async () => {
    expect((await openImage(await blank(6000, 4000))).isSmall).toBe(false);
  });

  it('is not a TIFF of several pages, however small its first', async () => {
    const page = await blank(20, 20);
    const tiff = sharp([page, page], { join: { animated: true } }).tiff();

    expect((await openImage(await tiff.toBuffer())).isSmall).toBe(false);
  });
});
