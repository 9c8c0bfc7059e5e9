import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { act, screen, waitFor } from '@testing-library/react-native';

import { createAccount } from './support/accounts';
import { signInAs, tap } from './support/actions';
import { contractFile, openMailedLink } from './support/documents';
import { launchApp } from './support/launchApp';
import { useServer } from './support/server';
import {
  agreeSignAndFinish,
  openFromDashboard,
  sendToTenant,
} from './support/signing';
import { makeTeam } from './support/tracking';

const server = useServer();

const JSON_WEB_TOKEN = /eyJ[\w-]+\./;

async function rowsOf(name) {
  const database = createAsyncStorage(name);
  return database.getMany(await database.getAllKeys());
}

const consentButton = () =>
  screen.findByRole('button', { name: 'Agree and continue' });

/** A new password ends the account's sign-ins on all its other devices. */
async function signOutFromElsewhere(account) {
  await account.logIn();
  await account.post('/me/password', {
    currentPassword: account.password,
    password: 'a brand new password',
  });
}

describe('launched', () => {
  it('by a notification, the app opens its document', async () => {
    const { sender, document } = await sendToTenant(server);

    await launchApp(server, {
      account: sender,
      prepare: ({ script }) => script.pressNotification(document.id),
    });

    expect(
      await screen.findByRole('button', { name: 'Revoke' }),
    ).toBeOnTheScreen();
  });

  it('by a signing link, the app opens the request', async () => {
    const { tenant } = await sendToTenant(server);
    const { link } = await server.nextMail(tenant.email, /Lease/);

    await launchApp(server, { prepare: ({ script }) => script.openLink(link) });

    expect(await consentButton()).toBeOnTheScreen();
  });

  it('by a file, the app starts a draft of it', async () => {
    const { name, bytes } = await contractFile(server, { pages: 3 });

    await launchApp(server, {
      account: await createAccount(server),
      prepare: ({ script }) => script.openFile(new File([bytes], name)),
    });

    expect(await screen.findByText('3 pages')).toBeOnTheScreen();
  });
});

describe('live events', () => {
  it('raise a notification, and a tap on it opens the document', async () => {
    const { sender, tenant } = await sendToTenant(server);
    const { script } = await launchApp(server, { account: sender });
    await screen.findByText('Lease');
    await (await openMailedLink(server, tenant)).decline('The rent is wrong');
    await waitFor(() => expect(script.notifications).not.toHaveLength(0));

    await act(() =>
      script.pressNotification(script.notifications[0].documentId),
    );

    expect(
      await screen.findByText('Declined by Example Tenant'),
    ).toBeOnTheScreen();
  });

  it('take the Team tab from an admin who is removed', async () => {
    const { admin, member } = await makeTeam(server);
    await admin.patch(`/team/members/${member.user.id}`, { role: 'admin' });
    await launchApp(server, { account: member });
    await tap('Documents');
    await tap('Team');

    await admin.delete(`/team/members/${member.user.id}`);

    await waitFor(() => expect(screen.queryByText('Team')).toBeNull());
  });
});

describe('when the server ends the sign-in', () => {
  async function lapseWhileSigning() {
    const request = await sendToTenant(server);
    const phone = await openFromDashboard(server, request);
    await screen.findAllByTestId('pdf-page', { hidden: true });

    await signOutFromElsewhere(request.account);
    await screen.findByText('Your sign-in has ended');
    return { phone, userId: request.account.user.id };
  }

  it("the account's pages leave the phone", async () => {
    const { phone } = await lapseWhileSigning();

    expect(await phone.device.files.list('cache')).toEqual([]);
  });

  it("the account's lists leave the phone", async () => {
    const { userId } = await lapseWhileSigning();

    expect(await rowsOf(`replies-${userId}`)).toEqual({});
  });

  it('the next account starts at its own empty Home', async () => {
    await lapseWhileSigning();

    await signInAs(await createAccount(server));

    expect(
      await screen.findByText('Send your first document'),
    ).toBeOnTheScreen();
  });

  it('a signing link stays open, and closes to Sign-in', async () => {
    const { account, tenant } = await sendToTenant(server);
    const { link } = await server.nextMail(tenant.email, /Lease/);
    const { keychain } = await launchApp(server, {
      account,
      prepare: phone => {
        phone.keychain.set('refresh-token', 'no longer valid');
        phone.script.openLink(link);
      },
    });
    await waitFor(() => expect(keychain.size).toBe(0));
    await consentButton();

    await tap('Close');

    expect(await screen.findByText('Your sign-in has ended')).toBeOnTheScreen();
  });
});

it('puts no token into AsyncStorage while a document is signed', async () => {
  const request = await sendToTenant(server);
  const { keychain } = await openFromDashboard(server, request);
  await agreeSignAndFinish();

  const { id } = request.account.user;
  const stored = JSON.stringify(
    await Promise.all(['device', `account-${id}`, `replies-${id}`].map(rowsOf)),
  );

  expect(stored).toContain('Lease');
  expect(stored).not.toMatch(JSON_WEB_TOKEN);
  expect(stored).not.toContain(keychain.get('refresh-token'));
});

it.each([
  ['the sign-in', () => 'device'],
  ['the drafts', ({ user }) => `account-${user.id}`],
])('offers another try if %s cannot be read', async (_what, databaseOf) => {
  // React reports each error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementationOnce(() => undefined);
  const account = await createAccount(server);
  await launchApp(server, {
    account,
    prepare: () =>
      jest
        .spyOn(createAsyncStorage(databaseOf(account)), 'getItem')
        .mockRejectedValueOnce(new Error('The database is locked')),
  });

  await tap('Try again');

  expect(await screen.findByText('Send your first document')).toBeOnTheScreen();
});
