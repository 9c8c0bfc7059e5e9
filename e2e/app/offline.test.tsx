import { act, screen, waitFor } from '@testing-library/react-native';
import { randomUUID } from 'node:crypto';

import { createAccount } from './support/accounts';
import { tap } from './support/actions';
import { contractFile, createDraft, openMailedLink } from './support/documents';
import { launchApp } from './support/launchApp';
import { useServer } from './support/server';
import { sendToTenant } from './support/signing';

const server = useServer();

async function launchWithCompletedLease() {
  const { sender, tenant } = await sendToTenant(server);
  await (await openMailedLink(server, tenant)).sign();
  await server.idle();
  return launchApp(server, { account: sender });
}

async function restartOffline(phone) {
  await act(phone.network.goOffline);
  await phone.restart();
}

async function download({ exported }) {
  const count = exported.length;
  await tap('Download document');
  await tap('Save to phone');
  await waitFor(() => expect(exported).toHaveLength(count + 1));
  return exported[count].bytes;
}

const isSealed = bytes => bytes.includes('ETSI.CAdES.detached');

describe('started with no network, the app shows', () => {
  it('the last notifications', async () => {
    const phone = await launchWithCompletedLease();
    await tap(/^Notifications/);
    await screen.findByText(/complete/);

    await restartOffline(phone);
    await tap(/^Notifications/);

    expect(await screen.findByText(/complete/)).toBeOnTheScreen();
  });

  it('the last templates', async () => {
    const account = await createAccount(server);
    const { fileId } = await createDraft(server, account);
    await account.put(`/templates/${randomUUID()}`, {
      title: 'Standard lease',
      fileId,
      roles: [{ name: 'Tenant', role: 'signer', order: 1 }],
      fields: [],
    });
    const phone = await launchApp(server, { account });
    await tap('Templates');
    await screen.findByText('Standard lease');

    await restartOffline(phone);
    await tap('Templates');

    expect(await screen.findByText('Standard lease')).toBeOnTheScreen();
  });

  it('the last documents, in another time zone too', async () => {
    const phone = await launchWithCompletedLease();
    await screen.findByText('Lease');

    phone.device.config.timeZone = () => 'Asia/Tokyo';
    await restartOffline(phone);
    await tap('Documents');

    expect(await screen.findByText('Lease')).toBeOnTheScreen();
  });
});

describe('a completed document', () => {
  it('opens offline once it has been read', async () => {
    const phone = await launchWithCompletedLease();
    await tap('Lease');
    await tap('Read document');
    await screen.findAllByTestId('pdf-page', { hidden: true });

    await restartOffline(phone);
    await tap('Lease');
    await tap('Read document');

    expect(
      await screen.findAllByTestId('pdf-page', { hidden: true }),
    ).not.toHaveLength(0);
  });

  it('downloads offline once it has been downloaded', async () => {
    const phone = await launchWithCompletedLease();
    await tap('Lease');
    await download(phone);

    await restartOffline(phone);
    await tap('Lease');

    expect(isSealed(await download(phone))).toBe(true);
  });

  it('downloads sealed, though it was downloaded before it was signed', async () => {
    const { sender, tenant } = await sendToTenant(server);
    const phone = await launchApp(server, { account: sender });
    await tap('Lease');
    await download(phone);

    await (await openMailedLink(server, tenant)).sign();
    await screen.findAllByText('Completed');

    expect(isSealed(await download(phone))).toBe(true);
  });
});

describe('a draft that cannot be uploaded yet', () => {
  async function startDraft(cutOff) {
    const phone = await launchApp(server, {
      account: await createAccount(server),
    });
    phone.willPick(await contractFile(server));
    await tap('New document');
    await act(() => cutOff(phone));
    await tap('Choose a file');
    await tap('Next');
    await tap('Only me', 'switch');
    await tap('Next');
    await screen.findByText('The pages are not here yet');
    return phone;
  }

  it('gets its pages in the editor when the network returns', async () => {
    const phone = await startDraft(({ network }) => network.goOffline());

    await act(phone.network.restore);

    expect(await screen.findByTestId('page-1')).toBeOnTheScreen();
  });

  it('is tried again as soon as the app comes forward', async () => {
    const phone = await startDraft(({ device }) => {
      jest.spyOn(device.transfers, 'upload').mockRejectedValueOnce(new Error());
    });
    await screen.findByText('On this phone');

    await phone.comeForward();

    expect(screen.queryByText('On this phone')).toBeNull();
  });
});
