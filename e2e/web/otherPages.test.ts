import { beforeAll, describe, expect, it } from 'vitest';

import { uniqueEmail } from '../../dev/accounts';
import { makeContractPdf } from '../../dev/samples/contractPdf';
import {
  sendDocument,
  untilCompleted,
} from '../../server/src/documents/__tests__/support/drafts';
import { signAs } from '../../server/src/documents/__tests__/support/signing';
import { useSite } from './support/useSite';

const site = useSite();

describe('the verify page', () => {
  let sealed;
  beforeAll(async () => {
    const { id, recipients } = await sendDocument(site.sender);
    await signAs(site.server, recipients[0]);
    await untilCompleted(site.sender, id);
    sealed = (await site.sender.get(`/documents/${id}/file`)).bytes;
  });

  function choose({ page }, bytes) {
    return page.getByLabel('Choose a PDF').setInputFiles({
      name: 'lease.pdf',
      mimeType: 'application/pdf',
      buffer: Buffer.from(bytes),
    });
  }

  it.each([
    ['a sealed file', 'Authentic', () => sealed],
    [
      'one with an addition',
      'Altered',
      () => [...sealed, ...Buffer.from('%x')],
    ],
    ['any other PDF', 'Unknown', () => makeContractPdf()],
  ])('calls %s "%s"', async (_file, verdict, makeFile) => {
    const visitor = await site.visit('/verify');

    await choose(visitor, await makeFile());

    await visitor.sees(verdict);
  });

  it('gives no verdict without a connection', async () => {
    const visitor = await site.visit('/verify');
    await visitor.page.context().setOffline(true);

    await choose(visitor, sealed);

    await visitor.sees('Check your connection');
  });
});

describe('a sign-in link', () => {
  async function visitLink() {
    const email = uniqueEmail();
    await site.server.api.post('/auth/magic-link', { email });
    const { pathname } = new URL((await site.server.inbox.next(email)).link);
    const visitor = await site.visit(pathname);
    await visitor.sees('Sign in to Paraph');
    return { visitor, token: pathname.split('/').at(-1) };
  }

  it('offers to open the app', async () => {
    const { visitor, token } = await visitLink();

    const link = visitor.page.getByRole('link', { name: 'Open the app' });

    expect(await link.getAttribute('href')).toBe(
      `paraph://open/sign-in/${token}`,
    );
  });

  it('is not spent by opening its page', async () => {
    const { token } = await visitLink();

    const reply = await site.server.api.post('/auth/magic-link/redeem', {
      token,
    });

    expect(reply.status).toBe(200);
  });
});
