import { signUp } from '../../accounts';
import { logins } from '../../seed/people';
import { SIDEWAYS } from '../album';
import type { PreviewPhone } from '../previewPhone';
import { contractFile, goOnToReview } from '../sendSteps';
import type { Studio } from '../studio';

/** The sender starts a document while offline, and signs it alone. */
export async function selfSign({ server, openApp }: Studio): Promise<void> {
  const phone = await openApp();
  await phone.signIn(await signUp(server, logins.landlord));
  await phone.see('Send your first document');
  await startOffline(phone);

  await phone.tap('Add all');
  await goOnToReview(phone);
  await phone.picture('review');
  await phone.tap('Sign now');
  await phone.tap('Agree and continue');
  await phone.tap('Sign here');
  await phone.picture('pad-sideways', SIDEWAYS);
  await phone.tap('Type', 'tab');
  await phone.tap('Save for reuse', 'switch');
  await phone.picture('pad-typed');
  await phone.picture('pad-typed-sideways', SIDEWAYS);
  await phone.tap('Adopt and sign');
  await phone.tap('Finish');
  await phone.control('Share').waitFor();
  await phone.picture('sealed');
}

async function startOffline(phone: PreviewPhone): Promise<void> {
  await phone.setOffline(true);
  await phone.tap('New document');
  await phone.pick(
    'Choose a file',
    await contractFile({
      title: 'Deposit Receipt',
      pages: 2,
      parties: ['Landlord'],
    }),
  );
  await phone.tap('Next');
  await phone.tap('Only me', 'switch');
  await phone.picture('only-me-offline');
  await phone.tap('Next');
  await phone.picture('editor-without-pages');
  await phone.setOffline(false);
}
