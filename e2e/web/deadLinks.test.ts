import { describe, it } from 'vitest';

import { bodyOf, uniqueEmail } from '../../dev/accounts';
import { aRecipient } from '../../server/src/documents/__tests__/support/drafts';
import {
  openSigning,
  readyToSign,
  tokenIn,
} from '../../server/src/documents/__tests__/support/signing';
import { SCREENS, useSite } from './support/useSite';

const site = useSite();

function act(documentId, action, details = {}) {
  const path = `/documents/${documentId}/${action}`;
  return bodyOf(site.sender.post(path, { reason: 'A mistake', ...details }));
}

describe.each(SCREENS)('on a %s, a link says', (_name, screen) => {
  async function expectToSay(link, text) {
    const visitor = await site.visit(link, screen);
    await visitor.sees(text);
  }

  it('that the document was revoked', async () => {
    const { id, link } = await site.send();

    await act(id, 'revoke');

    await expectToSay(link, 'Document revoked');
  });

  it('that the document has expired', async () => {
    const { link } = await site.send({ expiresInDays: 1 });

    site.server.clock.advance({ days: 2 });

    await expectToSay(link, 'Document expired');
  });

  it('that someone else declined', async () => {
    const other = aRecipient();
    const { link } = await site.send({ recipients: [aRecipient(), other] });

    await (await readyToSign(site.server, other)).decline();

    await expectToSay(link, 'Document declined');
  });

  it('that the request was reassigned', async () => {
    const { id, link, recipients } = await site.send();

    await act(id, 'reassign', {
      recipientId: recipients[0].id,
      name: 'Example Agent',
      email: uniqueEmail(),
    });

    await expectToSay(link, 'Request reassigned');
  });

  it('that it was already used to sign', async () => {
    const { link } = await site.send();
    const signer = await openSigning(site.server, tokenIn({ link }));

    await signer.consent();
    await signer.finish();

    await expectToSay(link, 'You have already signed');
  });

  it('that it is not valid when its end is cut off', async () => {
    const { link } = await site.send();

    await expectToSay(link.slice(0, -5), 'This link is not valid');
  });
});

describe('in the middle of signing', () => {
  it('a revoke shows when the signer comes back to the tab', async () => {
    const { id, link } = await site.send();
    const signer = await site.visit(link);
    await signer.agreeAndSign();

    await act(id, 'revoke');
    await signer.page.dispatchEvent('body', 'visibilitychange');

    await signer.sees('Document revoked');
  });

  it('an expiry shows at Finish', async () => {
    const { link } = await site.send({ expiresInDays: 1 });
    const signer = await site.visit(link);
    await signer.agreeAndSign();
    await signer.page.route('**/documents/*/sign', route => {
      site.server.clock.advance({ days: 2 });
      return route.continue();
    });

    await signer.tap('Finish');

    await signer.sees('Document expired');
  });
});
