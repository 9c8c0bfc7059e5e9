import { logins, TEST_PASSWORD } from '../../seed/people';
import type { Inbox } from '../../standIns/inbox';
import type { PreviewPhone } from '../previewPhone';
import type { Studio } from '../studio';

const { name, email } = logins.newcomer;

/** A newcomer signs up, looks round the empty app, and tries each way back in. */
export async function account({ server, openApp }: Studio): Promise<void> {
  const phone = await openApp();
  await signUpAndConfirm(phone, server.inbox);

  for (const tab of ['Documents', 'Templates', 'Notifications']) {
    await phone.tap(tab, 'tab');
    await phone.untilLoaded();
    await phone.picture(`${tab.toLowerCase()}-empty`);
  }
  await phone.tap('Settings', 'tab');
  await phone.tap('Sign out');
  await phone.picture('sign-out');
  await phone.tap('Sign out of Paraph');

  await tryWaysBackIn(phone, server.inbox);
  await phone.openInApp(`${server.url}/open/sign-in/used-up`);
  await phone.see('already used');
  await phone.picture('sign-in-link-dead');
}

async function signUpAndConfirm(
  phone: PreviewPhone,
  inbox: Inbox,
): Promise<void> {
  await phone.see('Welcome');
  await phone.picture('sign-in');
  await phone.tap('Create an account');
  await phone.tap('Create account');
  await phone.picture('sign-up-errors');
  await phone.fillIn('Full name', name);
  await phone.fillIn('Email', email);
  await phone.fillIn('Password', TEST_PASSWORD);
  await phone.tap('Create account');
  await phone.see('Send your first document');
  await phone.picture('home-unconfirmed');

  await phone.tap('Enter the code');
  await phone.picture('confirm-email');
  await phone.fillIn('6-digit code', (await inbox.next(email)).code);
  await phone.see('Your email is confirmed');
  await phone.picture('home-empty');
}

async function tryWaysBackIn(phone: PreviewPhone, inbox: Inbox): Promise<void> {
  await phone.fillIn('Email', email);
  await phone.fillIn('Password', 'not the password');
  await phone.tap('Sign in');
  await phone.page.getByRole('alert').last().waitFor();
  await phone.picture('sign-in-refused');

  await phone.tap('Email me a sign-in link');
  await phone.picture('sign-in-link');
  await phone.tap('Send the link');
  await phone.see('6-digit code');
  await phone.picture('sign-in-link-sent');
  await phone.tap('Back');

  await phone.tap('Forgot password?');
  await phone.picture('reset');
  await phone.tap('Send the link');
  await phone.see('Choose a new password');
  await phone.picture('reset-by-code');
  await phone.tap('Back');
  await phone.openInApp((await inbox.next(email, /reset/)).link);
  await phone.see('Choose a new password');
  await phone.picture('reset-by-link');
}
