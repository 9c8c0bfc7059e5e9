import { screen, waitFor } from '@testing-library/react-native';

import { createAccount } from '../../../../e2e/app/support/accounts';
import { tap } from '../../../../e2e/app/support/actions';
import { recipient, sendDocument } from '../../../../e2e/app/support/documents';
import { launchApp } from '../../../../e2e/app/support/launchApp';
import { useServer } from '../../../../e2e/app/support/server';

const server = useServer();

async function openAfterRequests(...titles) {
  const [owner, signer] = [
    await createAccount(server),
    await createAccount(server),
  ];
  const send = title =>
    sendDocument(server, owner, {
      title,
      recipients: [recipient({ email: signer.email })],
    });
  for (const title of titles) {
    await send(title);
  }
  await launchApp(server, { account: signer });
  await tap(/^Notifications/);

  const unread = async () =>
    (await signer.get('/notifications')).items
      .filter(({ read }) => !read)
      .map(({ text }) => text);
  return { send, unread };
}

it('shows news as it arrives', async () => {
  const { send } = await openAfterRequests();
  await screen.findByText('No notifications yet');

  await send('Lease');

  expect(await screen.findByRole('button', { name: /Lease/ })).toBeVisible();
});

it('opens the document that a notification is about', async () => {
  await openAfterRequests('Lease', 'Contract');

  await tap(/Lease/);

  expect(await screen.findByRole('heading', { name: 'Lease' })).toBeVisible();
});

it('marks only the opened notification as read', async () => {
  const { unread } = await openAfterRequests('Lease', 'Contract');

  await tap(/Lease/);

  await waitFor(async () =>
    expect(await unread()).toEqual([expect.stringContaining('Contract')]),
  );
});

it('clears the tab’s badge when all are marked read', async () => {
  await openAfterRequests('Lease', 'Contract');
  await screen.findByRole('button', { name: /2 unread/ });

  await tap('Mark all read');

  expect(
    await screen.findByRole('button', { name: 'Notifications' }),
  ).toBeVisible();
});
