import { act, screen } from '@testing-library/react-native';

import { createAccount } from '../../../../e2e/app/support/accounts';
import { tap } from '../../../../e2e/app/support/actions';
import { recipient, sendDocument } from '../../../../e2e/app/support/documents';
import { launchApp } from '../../../../e2e/app/support/launchApp';
import { useServer } from '../../../../e2e/app/support/server';
import { makeTeam, offeredActions } from '../../../../e2e/app/support/tracking';
import { openLease, sendAndOpen } from './support';

const server = useServer();

describe('the actions on offer', () => {
  it('are all of the sender’s while the request is open', async () => {
    await sendAndOpen(server);

    expect(offeredActions()).toEqual([
      'Read document',
      'Extend expiry',
      'Reassign',
      'Download document',
      'Download audit trail',
      'Clone',
      'Revoke',
      'Remind',
    ]);
  });

  it('let a recipient read, download and sign', async () => {
    const [owner, signer] = [
      await createAccount(server),
      await createAccount(server),
    ];
    await sendDocument(server, owner, {
      recipients: [recipient({ email: signer.email })],
    });

    await openLease(server, signer);

    expect(offeredActions()).toEqual([
      'Read document',
      'Download document',
      'Sign',
    ]);
  });

  it('let a team admin only read and remind', async () => {
    const { admin, member } = await makeTeam(server);
    await sendDocument(server, member);
    await launchApp(server, { account: admin });

    await tap('Documents');
    await tap('Team');
    await tap('Lease');

    await screen.findByText('Details');
    expect(offeredActions()).toEqual(['Read document', 'Remind']);
  });

  it('are disabled offline, and say why', async () => {
    const { phone } = await sendAndOpen(server);

    await act(phone.network.goOffline);

    const revoke = screen.getByRole('button', { name: 'Revoke' });
    expect(revoke).toBeDisabled();
    expect(revoke).toHaveTextContent(/Needs a connection/);
  });
});

it('shows "Finalising", with no way to revoke, until the seal is made', async () => {
  const owner = await createAccount(server);
  const { id } = await sendDocument(server, owner);
  await server.sql('update documents set finalising = true where id = $1', [
    id,
  ]);

  await openLease(server, owner);

  expect(screen.getByText('Finalising')).toBeVisible();
  expect(offeredActions()).toEqual([
    'Read document',
    'Download audit trail',
    'Clone',
  ]);
});

it('asks a host which of two guests is signing', async () => {
  const guest = name => recipient({ name, role: 'in_person' });
  await sendAndOpen(server, {
    recipients: [guest('Example Tenant'), guest('Example Witness')],
  });

  await tap('Host signing');
  await tap('Example Witness');

  expect(
    await screen.findByText('Hand the phone to Example Witness'),
  ).toBeVisible();
});

it('asks a recipient for their access code before any page', async () => {
  const [owner, signer] = [
    await createAccount(server),
    await createAccount(server),
  ];
  await sendDocument(server, owner, {
    recipients: [
      recipient({
        email: signer.email,
        authType: 'access_code',
        accessCode: 'harbour',
      }),
    ],
  });
  await openLease(server, signer);
  expect(
    screen.queryByRole('button', { name: 'Open the first page' }),
  ).toBeNull();

  await tap('Read document');

  expect(await screen.findByLabelText('Access code')).toBeVisible();
});
