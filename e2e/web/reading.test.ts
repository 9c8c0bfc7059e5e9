import { beforeAll, describe, expect, it } from 'vitest';

import { scriptBytesOf } from '../../bench/signingPage';
import { makeContractPdf } from '../../dev/samples/contractPdf';
import {
  actionsIn,
  aField,
  aRecipient,
  uploadPdf,
} from '../../server/src/documents/__tests__/support/drafts';
import { DESKTOP, PHONE, useSite } from './support/useSite';
import { PATIENCE } from './support/Visitor';

const site = useSite();

const imageOf = ({ page }, number) =>
  page.getByAltText(`Page ${number}`, { exact: true });
const widthOf = async locator => (await locator.boundingBox()).width;

describe('before consent', () => {
  it('page 1 shows without any script', async () => {
    const { link } = await site.send();
    const reader = await site.visit(link, {
      ...PHONE,
      javaScriptEnabled: false,
    });

    await reader.page.waitForLoadState('load');

    const pixels = await imageOf(reader, 1).evaluate(it => it.naturalWidth);
    expect(pixels).toBe(800);
  });

  it('the page loads at most 110 KB of script', async () => {
    const reader = await site.visit((await site.send()).link);
    await reader.sees('Agree and continue');

    const bytes = await scriptBytesOf(reader.page);

    expect(bytes).toBeGreaterThan(0);
    expect(bytes).toBeLessThan(110_000);
  });

  it('only a press counts as viewing', async () => {
    const { id, link } = await site.send();
    const actions = () => actionsIn(site.sender, id);
    const reader = await site.visit(link);
    await reader.sees('1. Purpose');
    expect(await actions()).not.toContain('viewed');

    await reader.reader.tap();

    await expect.poll(actions, PATIENCE).toContain('viewed');
  });

  it('the document can be downloaded', async () => {
    const reader = await site.visit((await site.send()).link);

    const { bytes } = await reader.download('Download document');

    expect(bytes.subarray(0, 5).toString()).toBe('%PDF-');
  });

  it('a tap on a field leads to the disclosure, not to the pad', async () => {
    const reader = await site.visit((await site.send()).link);

    await reader.tap('Signature: required');

    await reader.sees('Withdrawing your consent');
  });

  it('a pinch enlarges the pages and leaves the buttons alone', async () => {
    const reader = await site.visit((await site.send()).link);
    await reader.sees('Agree and continue');
    const fitted = await widthOf(imageOf(reader, 1));

    await reader.touch(
      [40, 60, 80].map(reach => [
        { x: 160 - reach, y: 200 },
        { x: 160 + reach, y: 200 },
      ]),
    );

    await expect
      .poll(() => widthOf(imageOf(reader, 1)), PATIENCE)
      .toBeCloseTo(2 * fitted, 0);
    expect(await reader.page.evaluate(() => visualViewport.scale)).toBe(1);
  });
});

it('shows markup in a title, a message and a name as text', async () => {
  const markup = place => `</script><b class="injected">${place} $&</b>`;
  const { link } = await site.send({
    title: markup('title'),
    message: markup('message'),
    recipients: [aRecipient({ name: markup('name') })],
  });

  const reader = await site.visit(link, DESKTOP);

  await reader.sees(markup('title'));
  await reader.sees(markup('message'));
  await reader.sees(markup('name'));
  expect(await reader.page.locator('.injected').count()).toBe(0);
});

describe('in 500 pages', () => {
  let fileId;
  beforeAll(async () => {
    fileId = await uploadPdf(
      site.sender,
      await makeContractPdf({ pages: 500 }),
    );
  });

  async function visit() {
    const tenant = aRecipient();
    const { link } = await site.send({
      fileId,
      recipients: [tenant],
      fields: [aField(tenant, { page: 360, x: 0.65 })],
    });
    return site.visit(link);
  }

  const captionOf = ({ page }, number) =>
    page.getByRole('heading', { name: `Page ${number} of 500` });

  it('only those near the view are loaded', async () => {
    const reader = await visit();

    await captionOf(reader, 250).scrollIntoViewIfNeeded();
    await imageOf(reader, 250).waitFor();

    expect(await reader.page.locator('img').count()).toBeLessThan(6);
  });

  it('the first field comes into view, at a size that can be read', async () => {
    const signer = await visit();

    await signer.tap('Agree and continue');

    await signer.hasInView(signer.button('Signature: required'));
    const pixelsPerPoint = (await widthOf(imageOf(signer, 360))) / 612;
    expect(pixelsPerPoint).toBeGreaterThan(1.3);
  });

  it('turning the phone keeps the place', async () => {
    const signer = await visit();
    await signer.tap('Agree and continue');
    await imageOf(signer, 360).waitFor();

    await signer.page.setViewportSize({ width: 640, height: 320 });

    await signer.hasInView(signer.button('Signature: required'));
  });

  it('a page that did not load can be tried again', async () => {
    const reader = await visit();
    await reader.page.route('**/pages/9/image*', route => route.abort(), {
      times: 1,
    });
    await captionOf(reader, 9).scrollIntoViewIfNeeded();

    await reader.tap('Try again');

    expect(await widthOf(imageOf(reader, 9))).toBeGreaterThan(0);
  });
});
