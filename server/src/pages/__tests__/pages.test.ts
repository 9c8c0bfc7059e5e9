import { PDF } from '@libpdf/core';
import sharp from 'sharp';
import { beforeAll, describe, expect, it, vi } from 'vitest';

import { type Account, signUp } from '../../../../dev/accounts';
import { makeContractPdf } from '../../../../dev/samples/contractPdf';
import { refusal } from '../../__tests__/support/refusal';
import { useTestServer } from '../../__tests__/support/useTestServer';
import {
  aRecipient,
  saveDraft,
  sendDocument,
  uploadPdf,
} from '../../documents/__tests__/support/drafts';
import { readyToSign } from '../../documents/__tests__/support/signing';
import { textOn } from '../../pdf/__tests__/support/looks';

const server = useTestServer();
let owner: Account;
let pages: string;
beforeAll(async () => {
  owner = await signUp(server);
  pages = `/files/${await uploadPdf(owner, await makeContractPdf())}/pages`;
});

describe('the pages of a file', () => {
  it.each([
    [1, 200],
    [801, 1200],
    [99_999, 2400],
  ])('rounds a width of %i to %i', async (asked, width) => {
    const { bytes } = await owner.get(`${pages}/1/image?width=${asked}`);

    expect(await sharp(bytes).metadata()).toMatchObject({
      format: 'webp',
      width,
    });
  });

  it('gives one page as a PDF of its own', async () => {
    const { bytes } = await owner.get(`${pages}/2/pdf`);

    expect((await PDF.load(bytes)).getPageCount()).toBe(1);
    expect(textOn(bytes)).toContain('Page 2 of 2');
  });

  it('has no page past the last', async () => {
    expect(await owner.get(`${pages}/3/image`)).toMatchObject(
      refusal(404, 'not_found'),
    );
  });

  it('draws a page only once', async () => {
    const run = vi.spyOn(server.services.pdf, 'run');

    await owner.get(`${pages}/2/image?width=390`);
    await owner.get(`${pages}/2/image?width=400`);

    expect(run).toHaveBeenCalledOnce();
  });
});

describe('the pages of a document', () => {
  async function sendToSigner() {
    const tenant = aRecipient();
    const { id } = await sendDocument(owner, { recipients: [tenant] });
    return {
      path: `/documents/${id}`,
      signer: await readyToSign(server, tenant),
    };
  }

  it('can be read in a signing session', async () => {
    const { path, signer } = await sendToSigner();

    expect((await signer.get(`${path}/pages/1/text`)).body.text).toContain(
      'Residential Lease',
    );
  });

  it('may be kept by the device that asked, and by no shared cache', async () => {
    const { path, signer } = await sendToSigner();

    const { headers } = await signer.get(`${path}/pages/1/pdf`);

    expect(headers.get('cache-control')).toMatch(/^private,.*immutable/);
  });

  it('may not be kept for a draft, whose file can change', async () => {
    const { id } = await saveDraft(owner);

    const { status, headers } = await owner.get(`/documents/${id}/pages/1/pdf`);

    expect([status, headers.get('cache-control')]).toEqual([200, 'no-store']);
  });

  it.each(['image', 'pdf', 'text'])(
    'hides the %s from a stranger, also once it is cached',
    async form => {
      const { id } = await sendDocument(owner);
      await owner.get(`/documents/${id}/pages/1/${form}`);
      const stranger = await signUp(server);

      expect(
        await stranger.get(`/documents/${id}/pages/1/${form}`),
      ).toMatchObject(refusal(404, 'not_found'));
    },
  );

  it('are closed to a signer once the document is revoked', async () => {
    const { path, signer } = await sendToSigner();
    await signer.get(`${path}/pages/1/text`);

    await owner.post(`${path}/revoke`, { reason: 'Wrong rent' });

    expect((await signer.get(`${path}/pages/1/text`)).body).not.toHaveProperty(
      'text',
    );
  });
});
