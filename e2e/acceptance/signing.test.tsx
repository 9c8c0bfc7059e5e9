import { screen, waitFor } from '@testing-library/react-native';

import { placeField } from '../../src/containers/FieldEditor/__tests__/support/placeField';
import { createAccount } from '../app/support/accounts';
import { fillIn, tap } from '../app/support/actions';
import { contractFile, createDraft, recipient } from '../app/support/documents';
import { launchApp } from '../app/support/launchApp';
import { useServer } from '../app/support/server';
import {
  agreeSignAndFinish,
  openFromDashboard,
  sendToTenant,
} from '../app/support/signing';

const server = useServer();

async function requestsMailedTo({ email }) {
  await server.idle();
  return (await server.mails(email)).filter(({ link }) =>
    link?.includes('/sign/'),
  );
}

it('Self-sign: one field and Sign now give a signed PDF and an audit trail', async () => {
  const phone = await launchApp(server, {
    account: await createAccount(server),
  });
  phone.willPick(await contractFile(server, { pages: 2 }));
  await tap('New document');
  await tap('Choose a file');
  await tap('Next');
  await tap('Only me', 'switch');
  await tap('Next');
  await placeField('Signature', { x: 0.5, y: 0.5 });
  await tap('Next');

  await tap('Sign now');
  await agreeSignAndFinish();
  await tap('Done');

  await screen.findAllByText('Completed');
  await tap('Download document');
  await tap('Save to phone');
  await waitFor(() => expect(phone.exported).toHaveLength(1));
  await tap('Download audit trail');
  await tap('Save to phone');
  await waitFor(() => expect(phone.exported).toHaveLength(2));
  expect(
    phone.exported.map(({ name, bytes }) => ({
      name,
      isSigned: bytes.includes('ETSI.CAdES.detached'),
    })),
  ).toEqual([
    { name: 'Lease.pdf', isSigned: true },
    { name: 'Lease (audit trail).pdf', isSigned: true },
  ]);
});

it('Signing order: signer 2 is sent the request only after signer 1 signs', async () => {
  const sender = await createAccount(server);
  const first = await createAccount(server);
  const second = recipient();
  await createDraft(server, sender, {
    enforceOrder: true,
    recipients: [recipient({ email: first.email }), second],
  });
  await launchApp(server, { account: sender });
  await tap('Lease');
  await tap('Continue editing');
  await tap('Next');
  await screen.findByRole('button', { name: 'Undo' });
  await tap('Next');

  await tap('Send');
  await screen.findByText('Waiting their turn');
  expect(await requestsMailedTo(first)).toHaveLength(1);
  expect(await requestsMailedTo(second)).toHaveLength(0);

  await openFromDashboard(server, { account: first });
  await agreeSignAndFinish();
  expect(await requestsMailedTo(second)).toHaveLength(1);
});

it('SMS one-time code: five wrong codes void it until a new one is sent', async () => {
  const phone = '+14155550123';
  await openFromDashboard(
    server,
    await sendToTenant(server, { as: { authType: 'sms_otp', phone } }),
  );
  await tap('Send the code');
  const { code } = await server.nextSms(phone);

  await fillIn('6-digit code', code === '000000' ? '111111' : '000000');
  for (const attemptsLeft of [4, 3, 2, 1]) {
    await screen.findByText(new RegExp(`You have ${attemptsLeft} attempt`));
    await tap('Open document');
  }
  await screen.findByText(/this code no longer works/);
  await fillIn('6-digit code', code);
  await tap('Open document');
  expect(
    await screen.findByText(/this code no longer works/),
  ).toBeOnTheScreen();

  await server.advanceClock({ seconds: 30 });
  await tap('Send a new code');
  await screen.findByText('A new code is on its way');
  await fillIn('6-digit code', (await server.nextSms(phone)).code);
  expect(
    await screen.findByRole('button', { name: 'Agree and continue' }),
  ).toBeOnTheScreen();
});

it("Decline: a reviewer's reason reaches the owner's notifications and history", async () => {
  const request = await sendToTenant(server, { as: { role: 'reviewer' } });
  await openFromDashboard(server, request, 'Review');

  await tap('Agree and continue');
  await tap('Decline');
  await fillIn('Reason', 'The rent is wrong');
  await tap('Decline document');
  await screen.findByText('Document declined');

  await launchApp(server, { account: request.sender });
  await tap(/^Notifications/);
  await tap(/declined/);
  expect(
    await screen.findByText('Declined by Example Tenant'),
  ).toBeOnTheScreen();
  expect(screen.getAllByText('The rent is wrong')).not.toHaveLength(0);
  expect((await request.stored()).status).toBe('declined');
});
