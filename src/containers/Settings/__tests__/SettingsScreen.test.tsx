import { act, screen, waitFor } from '@testing-library/react-native';

import { createAccount } from '../../../../e2e/app/support/accounts';
import { fillIn, tap } from '../../../../e2e/app/support/actions';
import { createDraft } from '../../../../e2e/app/support/documents';
import { launchApp } from '../../../../e2e/app/support/launchApp';
import { useServer } from '../../../../e2e/app/support/server';

const server = useServer();

async function openSetting(name) {
  const account = await createAccount(server);
  const phone = await launchApp(server, { account });
  await tap('Settings');
  await tap(name);
  return { account, phone };
}

const logIn = (account, password) =>
  account.post('/auth/login', { email: account.email, password });

const findSignIn = () => screen.findByRole('button', { name: 'Sign in' });

describe('Profile', () => {
  it('shows a new name in Settings', async () => {
    await openSetting('Profile');

    await fillIn('Full name', '  Example   Renamed ');
    await tap('Save');

    expect(await screen.findByText('Example Renamed')).toBeVisible();
  });

  it('asks before it drops an unsaved name', async () => {
    await openSetting('Profile');
    await fillIn('Full name', 'Example Renamed');

    await tap('Back');
    await tap('Discard');

    await screen.findByRole('button', { name: 'Profile' });
    expect(screen.queryByText('Example Renamed')).toBeNull();
  });
});

describe('Change password', () => {
  it('makes the new password the one that signs in', async () => {
    const { account } = await openSetting('Change password');

    await fillIn('Current password', account.password);
    await fillIn('New password', 'a much longer phrase');
    await tap('Save password');

    await screen.findByText('Password saved');
    await expect(
      logIn(account, 'a much longer phrase'),
    ).resolves.toHaveProperty('accessToken');
  });

  it('shows the refusal of a wrong current password', async () => {
    await openSetting('Change password');

    await fillIn('Current password', 'not my password');
    await fillIn('New password', 'a much longer phrase');
    await tap('Save password');

    expect(await screen.findByRole('alert')).toHaveTextContent(/password/);
  });
});

it('saves every one of several quick changes to notifications', async () => {
  const { account } = await openSetting('Notification preferences');

  await tap('By email: It is completed', 'switch');
  await tap('In the app: Someone declines', 'switch');

  await waitFor(async () =>
    expect((await account.get('/me')).notificationPreferences).toMatchObject({
      completed: { email: false, app: true },
      declined: { email: true, app: false },
    }),
  );
});

it('keeps the chosen theme through a restart', async () => {
  const { phone } = await openSetting('Theme');
  await tap('Dark', 'radio');

  await phone.restart();

  await tap('Settings');
  expect(
    await screen.findByRole('button', { name: 'Theme' }),
  ).toHaveTextContent(/Dark/);
});

describe('Sign out', () => {
  it('returns to Sign-in', async () => {
    await openSetting('Sign out');

    await tap('Sign out of Paraph');

    expect(await findSignIn()).toBeVisible();
  });

  it('warns of a draft that has not synced', async () => {
    const account = await createAccount(server);
    await createDraft(server, account);
    const phone = await launchApp(server, { account });
    await tap('Lease');
    await tap('Continue editing');
    await screen.findByRole('switch', { name: 'Only me' });
    await act(phone.network.goOffline);
    await tap('Add me');
    await phone.restart();

    await tap('Settings');
    await tap('Sign out');

    expect(
      await screen.findByText(
        /^1 draft has changes that are only on this phone/,
      ),
    ).toBeOnTheScreen();
  });
});

it('deletes the account after its password and a second question', async () => {
  const { account } = await openSetting('Delete account');

  await fillIn('Your password', account.password);
  await tap('Delete my account');
  await tap('Delete for good');

  await findSignIn();
  await expect(logIn(account, account.password)).rejects.toThrow('401');
});
