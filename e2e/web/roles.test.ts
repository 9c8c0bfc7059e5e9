import { describe, expect, it } from 'vitest';

import {
  aRecipient,
  readDocument,
} from '../../server/src/documents/__tests__/support/drafts';
import {
  appToken,
  signAs,
} from '../../server/src/documents/__tests__/support/signing';
import { SCREENS, useSite } from './support/useSite';

const site = useSite();

describe.each(SCREENS)('on a %s', (_name, screen) => {
  it('a signer finishes one field with four taps and a stroke', async () => {
    const { id, link } = await site.send();
    const signer = await site.visit(link, screen);

    await signer.tap('Agree and continue');
    await signer.sees('Sign here');
    await signer.tap('Signature: required');
    await signer.draw();
    await signer.tap('Adopt and sign', 'Finish');

    await signer.sees('You have signed');
    const { fields } = await readDocument(site.sender, id);
    expect(fields[0].value.kind).toBe('drawn');
    expect(signer.taps).toBe(4);
  });

  it('the last signer is offered the sealed copy', async () => {
    const signer = await site.visit((await site.send()).link, screen);
    await signer.agreeAndSign();
    await signer.tap('Finish');

    const copy = await signer.download('Download sealed copy');

    const { body } = await site.server.api.upload('/verify', [copy]);
    expect(body).toEqual({ result: 'authentic' });
  });

  it('a reviewer approves without signing', async () => {
    const recipients = [aRecipient({ role: 'reviewer' }), aRecipient()];
    const { id, link } = await site.send({ recipients });
    const reviewer = await site.visit(link, screen);

    await reviewer.tap('e-signature disclosure', 'Agree and continue');
    await reviewer.tap('Approve', 'Approve document');

    await reviewer.sees('Others still have to finish');
    const document = await readDocument(site.sender, id);
    expect(document.recipients[0].state).toBe('reviewed');
  });

  it('an in-person signer signs with the token that the host gets', async () => {
    const guest = aRecipient({ role: 'in_person' });
    const { id } = await site.send({ recipients: [aRecipient(), guest] });
    const token = await appToken(site.sender, id, guest);
    const signer = await site.visit(`/sign/${token}`, screen);

    await signer.agreeAndSign();
    await signer.tap('Finish');

    await signer.sees('You have signed');
  });

  it('a recipient declines, once they have given a reason', async () => {
    const { id, link } = await site.send();
    const signer = await site.visit(link, screen);
    await signer.tap('Decline', 'Decline document');
    await signer.sees('Give a reason.');

    await signer.type('Reason', 'The rent is wrong');
    await signer.tap('Decline document');

    await signer.sees('You declined');
    expect(await readDocument(site.sender, id)).toMatchObject({
      status: 'declined',
      recipients: [{ declineReason: 'The rent is wrong' }],
    });
  });
});

it('offers an early signer the sealed copy once the others finish', async () => {
  const other = aRecipient();
  const { link } = await site.send({ recipients: [aRecipient(), other] });
  const signer = await site.visit(link);
  await signer.agreeAndSign();
  await signer.tap('Finish');
  await signer.sees('Others still have to finish');

  await signAs(site.server, other);
  await signer.page.dispatchEvent('body', 'visibilitychange');

  await signer.sees('Download sealed copy');
});
