import { signUp } from '../../accounts';
import { guests, logins } from '../../seed/people';
import { DESKTOP, SIDEWAYS } from '../album';
import type { PreviewPhone } from '../previewPhone';
import {
  contractFile,
  goOnToEditor,
  goOnToReview,
  startRecipient,
} from '../sendSteps';
import type { Studio } from '../studio';

const { tenant, flatmate } = guests;

/** A lease goes to two tenants in order, who sign on the web from their mail. */
export async function lease(studio: Studio): Promise<void> {
  const phone = await studio.openApp();
  await phone.signIn(await signUp(studio.server, logins.landlord));

  await chooseFileAndTenants(phone);
  await placeFields(phone);
  await goOnToReview(phone);
  await phone.fillIn(
    'Message',
    'Please sign by Friday. Then the keys are yours.',
  );
  await phone.picture('review');
  await phone.tap('Automatic reminders', 'switch');
  await phone.scrollTo('Expiry and reminders');
  await phone.picture('review-timing');
  await phone.tap('Send');
  await phone.see(`Waiting for ${tenant.name}`);

  await signAsFirstTenant(studio);
  await phone.see(`Waiting for ${flatmate.name}`);
  await phone.picture('detail-half-signed');
  await signAsSecondTenant(studio);
  await phone.see('Sealed on');
  await phone.picture('detail-completed');
  await phone.tap('Read document');
  await phone.tap('Go to page');
  await phone.picture('go-to-page');
  await phone.tap('Last page');
  await phone.untilLoaded();
  await phone.picture('reader');
}

async function chooseFileAndTenants(phone: PreviewPhone): Promise<void> {
  await phone.tap('New document');
  await phone.picture('new-document');
  await phone.pick(
    'Choose a file',
    await contractFile({
      title: 'Residential Lease, Flat 4B',
      pages: 6,
      parties: ['First tenant', 'Second tenant'],
    }),
  );
  await phone.see('6 pages');
  await phone.picture('file-chosen');
  await phone.tap('Next');
  await phone.picture('recipients-empty');
  await startRecipient(phone, tenant);
  await phone.picture('recipient-form');
  await phone.tap('Save');
  await startRecipient(phone, flatmate);
  await phone.tap('Save');
  await phone.tap('Enforce signing order', 'switch');
  await phone.picture('recipients');
}

async function placeFields(phone: PreviewPhone): Promise<void> {
  await goOnToEditor(phone);
  await phone.picture('editor-suggestions');
  await phone.tap('6 suggested fields');
  await phone.picture('editor-who-gets-which');
  await phone.tap('Add 6 fields');
  await phone.picture('editor-fields-added');
  // The page's gestures take a field's touches, so it looks covered.
  await phone
    .control(new RegExp(`Signature for ${tenant.name}`))
    .click({ force: true });
  await phone.picture('editor');
  await phone.pictureSheet('Edit', 'editor-properties');
  await phone.picture('editor-sideways', SIDEWAYS);
  await phone.tap('Initials');
  await phone.picture('editor-placing');
  await phone.tap('Cancel');
}

async function signAsFirstTenant({ server, openMail }: Studio): Promise<void> {
  const mail = await server.inbox.next(tenant.email);
  const phone = await openMail(mail);
  await phone.picture('mail-invitation');
  await phone.page.goto(mail.link);
  await phone.see('Agree and continue');
  await phone.picture('web-consent');
  await phone.picture('web-desktop', DESKTOP);
  await phone.pictureSheet('Details and options', 'web-details');
  await phone.tap('Agree and continue');
  await phone.see('Sign here');
  await phone.picture('web-first-field');
  await phone.tap('Sign here');
  await phone.drawSignature();
  await phone.picture('web-pad');
  await phone.tap('Adopt and sign');
  await phone.picture('web-ready-to-finish');
  await phone.tap('Finish');
  await phone.see('You have signed');
  await phone.picture('web-signed');
}

async function signAsSecondTenant(studio: Studio): Promise<void> {
  const { inbox } = studio.server;
  const phone = await studio.openWebPage(
    (await inbox.next(flatmate.email)).link,
  );
  await phone.tap('Agree and continue');
  await phone.tap('Sign here');
  await phone.tap('Type');
  await phone.picture('web-pad-typed');
  await phone.tap('Adopt and sign');
  const news = await phone.hold(/signing\/invitation/);
  await phone.tap('Finish');
  await phone.see('You have signed');
  await phone.picture('web-finalising');
  await news.release();
  await phone.see('Download sealed copy');
  await phone.picture('web-sealed');

  const mail = await studio.openMail(
    await inbox.next(flatmate.email, /completed/),
  );
  await mail.picture('mail-completed');
}
