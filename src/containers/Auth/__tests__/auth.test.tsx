import { act, screen, waitFor } from '@testing-library/react-native';
import { randomUUID } from 'node:crypto';

import { createAccount } from '../../../../e2e/app/support/accounts';
import { fillIn, signInAs, tap } from '../../../../e2e/app/support/actions';
import { launchApp } from '../../../../e2e/app/support/launchApp';
import { useServer } from '../../../../e2e/app/support/server';

const server = useServer();

const newEmail = () => `landlord-${randomUUID()}@example.com`;
const dashboard = () => screen.findByText('Send your first document');

async function signUpAs(email) {
  const phone = await launchApp(server);
  await tap('Create an account');
  await fillIn('Full name', 'Example Landlord');
  await fillIn('Email', email);
  await fillIn('Password', 'a long enough password');
  await tap('Create account');
  await dashboard();
  return phone;
}

async function askForMail(button, email) {
  await tap(button);
  await fillIn('Email', email);
  await tap('Send the link');
  await screen.findByLabelText('6-digit code');
  return server.nextMail(email);
}

describe('with a password', () => {
  it('signs in, however the email was typed', async () => {
    const { email, password } = await createAccount(server);
    await launchApp(server);

    await fillIn('Email', ` ${email.toUpperCase()} `);
    await fillIn('Password', password);
    await tap('Sign in');

    expect(await dashboard()).toBeOnTheScreen();
  });

  it("shows the server's refusal and keeps what was typed", async () => {
    const { email } = await createAccount(server);
    await launchApp(server);

    await fillIn('Email', email);
    await fillIn('Password', 'not the password');
    await tap('Sign in');

    expect(await screen.findByText(/email or password/i)).toBeOnTheScreen();
    expect(screen.getByLabelText('Email')).toHaveDisplayValue(email);
  });

  it('says so if the keychain will not keep the sign-in', async () => {
    const { device } = await launchApp(server);
    device.keychain.set = () => Promise.reject(new Error('Keystore is busy'));

    await signInAs(await createAccount(server));

    expect(await screen.findByText(/Something went wrong/)).toBeOnTheScreen();
  });

  it('points out an invalid email beside its field', async () => {
    await launchApp(server);

    await fillIn('Email', 'landlord.example.com');
    await tap('Sign in');

    expect(
      await screen.findByText('Enter a valid email address.'),
    ).toBeOnTheScreen();
  });

  it('resets a forgotten password by the mailed code', async () => {
    const { email } = await createAccount(server);
    await launchApp(server);
    const { code } = await askForMail('Forgot password?', email);

    await fillIn('6-digit code', code);
    await fillIn('New password', 'a brand new password');
    await tap('Save and sign in');

    expect(await dashboard()).toBeOnTheScreen();
  });
});

describe('by magic link', () => {
  it('signs in as soon as the code is complete', async () => {
    await launchApp(server);
    const { code } = await askForMail('Email me a sign-in link', newEmail());

    await fillIn('6-digit code', code);

    expect(await dashboard()).toBeOnTheScreen();
  });

  it('signs in when the link opens the app', async () => {
    const phone = await launchApp(server);
    const { link } = await askForMail('Email me a sign-in link', newEmail());

    await act(() => phone.script.openLink(link));

    expect(await dashboard()).toBeOnTheScreen();
  });

  it('offers a new link in place of a dead one', async () => {
    const phone = await launchApp(server);

    await act(() => phone.script.openLink('paraph://open/sign-in/spent'));

    expect(
      await screen.findByRole('button', { name: 'Send the link' }),
    ).toBeOnTheScreen();
    expect(screen.queryByText('Try again')).toBeNull();
  });
});

describe('confirming the email', () => {
  it('takes the mailed code', async () => {
    const email = newEmail();
    await signUpAs(email);
    const { code } = await server.nextMail(email);

    await tap(/confirm|enter the code/i);
    await fillIn('6-digit code', code);

    expect(
      await screen.findByText('Your email is confirmed'),
    ).toBeOnTheScreen();
  });

  it('takes the mailed link', async () => {
    const email = newEmail();
    const phone = await signUpAs(email);
    const { link } = await server.nextMail(email);

    await act(() => phone.script.openLink(link));

    expect(
      await screen.findByText('Your email is confirmed'),
    ).toBeOnTheScreen();
  });

  it('holds the link until its owner has signed in', async () => {
    const { email, password } = await createAccount(server, {
      confirmed: false,
    });
    const { link } = await server.nextMail(email);
    const phone = await launchApp(server);
    await act(() => phone.script.openLink(link));

    await signInAs({ email, password });

    expect(
      await screen.findByText('Your email is confirmed'),
    ).toBeOnTheScreen();
  });
});

describe('staying signed in', () => {
  it('starts with no network and shows the last Dashboard', async () => {
    const phone = await launchApp(server, {
      account: await createAccount(server),
    });
    await dashboard();

    await act(() => phone.network.goOffline());
    await phone.restart();

    expect(await dashboard()).toBeOnTheScreen();
    expect(screen.getByText(/^Offline/)).toBeOnTheScreen();
  });

  it('treats a server that does not answer as offline', async () => {
    const phone = await launchApp(server, {
      account: await createAccount(server),
    });
    await dashboard();

    await act(() => phone.network.loseServer());
    await phone.restart();

    expect(await screen.findByText(/^Offline/)).toBeOnTheScreen();
  });

  it('drops the Offline banner when the network returns', async () => {
    const phone = await launchApp(server, {
      account: await createAccount(server),
    });
    await dashboard();
    await act(() => phone.network.goOffline());
    await screen.findByText(/^Offline/);

    await act(() => phone.network.restore());

    await waitFor(() => expect(screen.queryByText(/^Offline/)).toBeNull());
  });

  it('returns to Sign-in once the server refuses the refresh token', async () => {
    const phone = await launchApp(server, {
      account: await createAccount(server),
    });
    await dashboard();

    phone.keychain.set('refresh-token', 'no longer valid');
    await phone.restart();

    expect(await screen.findByText('Your sign-in has ended')).toBeOnTheScreen();
  });
});
