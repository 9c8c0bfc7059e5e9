import { act, screen } from '@testing-library/react-native';

import { signInAs, tap } from '../../../../e2e/app/support/actions';
import { launchApp } from '../../../../e2e/app/support/launchApp';
import { useServer } from '../../../../e2e/app/support/server';
import {
  agreeSignAndFinish,
  sendToTenant,
} from '../../../../e2e/app/support/signing';

const server = useServer();

const homeTab = () => screen.findByRole('button', { name: 'Home' });
const guestScreen = () =>
  screen.findByRole('button', { name: 'Agree and continue' });

async function handOver() {
  const request = await sendToTenant(server, { as: { role: 'in_person' } });
  await request.sender.post('/saved-signatures', {
    kind: 'signature',
    signature: { kind: 'typed', text: 'Example Landlord' },
  });
  const phone = await launchApp(server, { account: request.sender });
  await tap('Details');
  await tap('Host signing');
  await tap('Lock and hand over');
  await guestScreen();
  return { ...request, phone };
}

it("returns to the host's document after the guest has signed", async () => {
  await handOver();

  await agreeSignAndFinish();
  await tap('Done');
  await tap('Unlock');

  expect(await screen.findByText('Signed by Example Tenant')).toBeOnTheScreen();
});

it('records the hosting once in the audit trail', async () => {
  const { stored } = await handOver();

  const { events } = await stored();

  expect(events.filter(({ action }) => action === 'hosted')).toHaveLength(1);
});

it("offers the guest none of the host's saved signatures", async () => {
  await handOver();

  await tap('Agree and continue');
  await tap('Sign here');

  await screen.findByLabelText('Drawing area');
  expect(screen.queryByRole('button', { name: 'Saved' })).toBeNull();
  expect(screen.queryByText('Save for reuse')).toBeNull();
});

it('stays locked after a restart', async () => {
  const { phone } = await handOver();

  await phone.restart();

  expect(await guestScreen()).toBeOnTheScreen();
  expect(
    screen.queryByText('Home', { includeHiddenElements: true }),
  ).toBeNull();
});

it('follows no link or notification while the guest has the phone', async () => {
  const { phone, document } = await handOver();

  await act(() => {
    phone.script.openLink(`paraph://open/documents/${document.id}`);
    phone.script.pressNotification(document.id);
  });

  expect(await guestScreen()).toBeOnTheScreen();
});

it("raises none of the host's notifications for the guest", async () => {
  const { phone, document } = await handOver();

  await act(() =>
    phone.script.push({ id: '1', documentId: document.id, text: 'Signed' }),
  );

  expect(phone.script.notifications).toEqual([]);
});

it('stays locked when the phone refuses to unlock', async () => {
  const { phone } = await handOver();
  phone.script.unlockResult = 'refused';

  await tap('Close');
  await tap('Unlock');

  expect(await screen.findByText(/was not unlocked/)).toBeOnTheScreen();
});

it('unlocks by signing in again', async () => {
  const { sender } = await handOver();
  await tap('Close');

  await tap('Sign in again instead');
  await signInAs(sender);

  expect(await homeTab()).toBeOnTheScreen();
});
