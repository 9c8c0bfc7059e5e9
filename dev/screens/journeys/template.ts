import { signUp } from '../../accounts';
import { guests, logins } from '../../seed/people';
import type { PreviewPhone } from '../previewPhone';
import { contractFile, goOnToEditor, goOnToReview } from '../sendSteps';
import type { Studio } from '../studio';

const TITLE = 'Mutual Non-Disclosure Agreement';
const ROLES = ['Owner', 'Contractor'];

/** An NDA is set up as a template, and then sent from it. */
export async function template({ server, openApp }: Studio): Promise<void> {
  const phone = await openApp();
  await phone.signIn(await signUp(server, logins.landlord));
  await phone.tap('Templates', 'tab');
  await makeTemplate(phone);

  await phone.control('Use').waitFor();
  await phone.picture('templates');
  await phone.tap(TITLE);
  await phone.picture('template-menu');
  await phone.tap('Use template');
  await phone.page
    .getByRole('button', { name: 'Me', exact: true })
    .first()
    .click();
  await phone.fillIn('Name of Contractor', guests.contractor.name);
  await phone.fillIn('Email of Contractor', guests.contractor.email);
  await phone.picture('use-template');
  await goOnToReview(phone);
  await phone.pictureSheet('Save as template', 'save-as-template');
  await phone.tap('Send');
  await phone.see('It is your turn to sign');
  await phone.picture('detail-my-turn');
}

async function makeTemplate(phone: PreviewPhone): Promise<void> {
  await phone.tap('New template');
  await phone.pick(
    'Choose a file',
    await contractFile({ title: TITLE, pages: 2, parties: ROLES }),
  );
  await phone.tap('Next');
  await phone.picture('roles-empty');
  for (const role of ROLES) {
    await phone.tap('Add role');
    await phone.fillIn('Name of the role', role);
    await phone.tap('Save');
  }
  await phone.picture('roles');
  await phone.pictureSheet('Contractor', 'role-form');
  await goOnToEditor(phone);
  await phone.tap('Add all');
  await phone.picture('editor');
  await goOnToReview(phone);
  await phone.picture('template-details');
  await phone.tap('Save template');
}
