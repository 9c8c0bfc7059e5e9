import { describe, expect, it } from 'vitest';

import {
  aRecipient,
  sendDocument,
} from '../../server/src/documents/__tests__/support/drafts';
import { signAs } from '../../server/src/documents/__tests__/support/signing';
import { SCREENS, useSite } from './support/useSite';

const FIRST_CLAUSE = '1. Purpose';
const ACCESS_CODE = { authType: 'access_code', accessCode: 'open sesame' };

const site = useSite();

let phonesUsed = 10;
const bySms = () => ({
  authType: 'sms_otp',
  phone: `+120255501${phonesUsed++}`,
});

async function visitAs(authentication, screen?) {
  const recipient = aRecipient(authentication);
  const { link } = await site.send({ recipients: [recipient] });
  return { ...recipient, signer: await site.visit(link, screen) };
}

async function giveAccessCode(signer, code = ACCESS_CODE.accessCode) {
  await signer.type('Access code', code);
  await signer.tap('Open document');
}

describe.each(SCREENS)('on a %s', (_name, screen) => {
  it('an access code opens the document', async () => {
    const { signer } = await visitAs(ACCESS_CODE, screen);

    await giveAccessCode(signer);

    await signer.sees(FIRST_CLAUSE);
  });

  it('an emailed code opens the document', async () => {
    const { signer, email } = await visitAs({ authType: 'email_otp' }, screen);
    await signer.tap('Send the code');
    const { code } = await site.server.inbox.next(email, /code/);

    await signer.type('6-digit code', code);

    await signer.sees(FIRST_CLAUSE);
  });

  it('a texted code opens the document, even pasted with spaces', async () => {
    const { signer, phone } = await visitAs(bySms(), screen);
    await signer.tap('Send the code');
    const { code } = await site.server.sms.next(phone);

    await signer.type('6-digit code', code.replace(/.../, ' $& '));

    await signer.sees(FIRST_CLAUSE);
  });
});

it('says that an access code is wrong', async () => {
  const { signer } = await visitAs(ACCESS_CODE);

  await giveAccessCode(signer, 'open barley');

  await signer.sees('That code is wrong');
});

it('still takes the code after the phone has reloaded the page', async () => {
  const { signer, phone } = await visitAs(bySms());
  await signer.tap('Send the code');
  await signer.sees('Send a new code in');

  await signer.page.reload();
  await signer.type('6-digit code', (await site.server.sms.next(phone)).code);

  await signer.sees(FIRST_CLAUSE);
});

it('asks for no second code after a reload', async () => {
  const { signer } = await visitAs(ACCESS_CODE);
  await giveAccessCode(signer);
  await signer.sees('Agree and continue');

  await signer.page.reload();

  await signer.sees(FIRST_CLAUSE);
});

it('keeps the signature while a lapsed session is opened again', async () => {
  const { signer } = await visitAs(ACCESS_CODE);
  await giveAccessCode(signer);
  await signer.agreeAndSign();
  await signer.page.route(
    '**/documents/*/sign',
    route => {
      site.server.clock.advance({ days: 1 });
      return route.continue();
    },
    { times: 1 },
  );

  await signer.tap('Finish');
  await signer.sees('What you filled in is kept');
  await giveAccessCode(signer);
  await signer.tap('Finish');

  await signer.sees('You have signed');
});

it('renews a lapsed session by itself where no code is needed', async () => {
  const { signer } = await visitAs({});
  await signer.agreeAndSign();

  site.server.clock.advance({ days: 1 });
  await signer.tap('Finish');

  await signer.sees('You have signed');
});

it('asks for the code before it gives the sealed copy', async () => {
  const recipient = aRecipient(ACCESS_CODE);
  await sendDocument(site.sender, { recipients: [recipient] });
  await signAs(site.server, recipient);
  const mail = await site.server.inbox.next(recipient.email, /completed/i);
  const signer = await site.visit(new URL(mail.link).pathname);

  await giveAccessCode(signer);

  const { name } = await signer.download('Download sealed copy');
  expect(name).toBe('Lease.pdf');
});
