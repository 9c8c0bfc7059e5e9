import { signUp } from '../../accounts';
import { guests, logins } from '../../seed/people';
import { SIDEWAYS } from '../album';
import type { PreviewPhone } from '../previewPhone';
import {
  contractFile,
  goOnToEditor,
  goOnToReview,
  startRecipient,
} from '../sendSteps';
import type { Studio } from '../studio';

/** A visitor signs a waiver on the sender's phone. */
export async function waiver({ server, openApp }: Studio): Promise<void> {
  const phone = await openApp();
  await phone.signIn(await signUp(server, logins.landlord));
  await sendWaiver(phone);

  await phone.tap('Host signing');
  await phone.see('Lock and hand over');
  await phone.picture('hand-over');
  await phone.tap('Lock and hand over');
  await signAsGuest(phone);
  await phone.picture('hand-back');
  await phone.tap('Unlock');
  await phone.see('Sealed on');
}

async function sendWaiver(phone: PreviewPhone): Promise<void> {
  await phone.tap('New document');
  await phone.pick(
    'Choose a file',
    await contractFile({
      title: 'Site Visit Waiver',
      pages: 1,
      parties: ['Visitor'],
    }),
  );
  await phone.tap('Next');
  await startRecipient(phone, guests.visitor);
  await phone.tap('In person', 'tab');
  await phone.tap('Save');
  await goOnToEditor(phone);
  await phone.tap('Add all');
  await goOnToReview(phone);
  await phone.tap('Send');
}

async function signAsGuest(phone: PreviewPhone): Promise<void> {
  await phone.see('Agree and continue');
  await phone.untilLoaded();
  await phone.picture('consent');
  await phone.tap('Agree and continue');
  await phone.see('Sign here');
  await phone.picture('first-field');
  await phone.tap('Sign here');
  await phone.picture('pad-empty');
  await phone.drawSignature();
  await phone.picture('pad');
  await phone.picture('pad-sideways', SIDEWAYS);
  await phone.tap('Adopt and sign');
  await phone.picture('signing');
  await phone.tap('Finish');
  await phone.see('All done');
  await phone.picture('signed');
  await phone.tap('Done');
}
