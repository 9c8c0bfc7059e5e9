import { act, screen, waitFor } from '@testing-library/react-native';

import { createAccount } from '../../../../e2e/app/support/accounts';
import { fillIn, tap } from '../../../../e2e/app/support/actions';
import {
  createDraft,
  openMailedLink,
  recipient,
  sendDocument,
} from '../../../../e2e/app/support/documents';
import { launchApp } from '../../../../e2e/app/support/launchApp';
import { useServer } from '../../../../e2e/app/support/server';
import { expectRows } from '../../../../e2e/app/support/tracking';

const server = useServer();

const findButton = name => screen.findByRole('button', { name });

async function launchWithPin(name) {
  const owner = await createAccount(server);
  await owner.post('/pinned-filters', { name, query: { search: 'lease' } });
  await launchApp(server, { account: owner });
  return owner;
}

it('leads an unconfirmed account to its code', async () => {
  await launchApp(server, {
    account: await createAccount(server, { confirmed: false }),
  });

  await tap('Enter the code');

  expect(await screen.findByLabelText(/digit code/i)).toBeOnTheScreen();
});

it('opens exactly the documents that a tile counts', async () => {
  const owner = await createAccount(server);
  await sendDocument(server, owner, {
    title: 'Lease, urgent',
    expiresInDays: 2,
  });
  await sendDocument(server, owner, { title: 'Lease, calm' });
  await launchApp(server, { account: owner });

  await tap('Needs attention: 1');

  await expectRows(/^Lease/, ['Lease, urgent']);
});

it('offers the document that waits for me', async () => {
  const [owner, reviewer] = [
    await createAccount(server),
    await createAccount(server),
  ];
  await sendDocument(server, owner, {
    title: 'Budget',
    recipients: [
      recipient({ email: reviewer.email, role: 'reviewer' }),
      recipient(),
    ],
  });

  await launchApp(server, { account: reviewer });

  expect(await findButton('Review')).toBeEnabled();
  expect(screen.getByText('Budget')).toBeVisible();
});

it('counts a document as completed as soon as it is signed elsewhere', async () => {
  const owner = await createAccount(server);
  const tenant = recipient();
  await sendDocument(server, owner, { recipients: [tenant] });
  await launchApp(server, { account: owner });
  await findButton('Waiting for others: 1');

  await (await openMailedLink(server, tenant)).sign();

  expect(await findButton('Completed: 1')).toBeVisible();
});

it('shows the last counts after a restart with no network', async () => {
  const owner = await createAccount(server);
  await createDraft(server, owner);
  const phone = await launchApp(server, { account: owner });
  await findButton('Drafts: 1');

  await act(phone.network.goOffline);
  await phone.restart();

  expect(await findButton('Drafts: 1')).toBeVisible();
  expect(screen.getByText('Offline')).toBeVisible();
});

it('renames a pin', async () => {
  await launchWithPin('Leases');

  await tap('Edit');
  await tap('Rename Leases');
  await fillIn('Name', 'Flats');
  await tap('Save');
  await tap('Done');

  expect(await findButton('Flats')).toBeVisible();
});

it('removes a pin', async () => {
  const owner = await launchWithPin('Leases');

  await tap('Edit');
  await tap('Remove Leases');
  await tap('Remove pin');

  await waitFor(async () =>
    expect((await owner.get('/pinned-filters')).items).toEqual([]),
  );
});
