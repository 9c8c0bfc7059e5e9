import { act, screen, waitFor } from '@testing-library/react-native';

import { createAccount } from '../../../../e2e/app/support/accounts';
import { fillIn, pickDate, tap } from '../../../../e2e/app/support/actions';
import {
  createDraft,
  openMailedLink,
  recipient,
  sendDocument,
} from '../../../../e2e/app/support/documents';
import { useServer } from '../../../../e2e/app/support/server';
import { openLease, sendAndOpen } from './support';

const server = useServer();

const DAY = 24 * 60 * 60 * 1000;

it('shows a decline and its reason as it happens', async () => {
  const { tenant } = await sendAndOpen(server);

  await (await openMailedLink(server, tenant)).decline('The rent is wrong');

  expect(await screen.findByText('Declined by Example Tenant')).toBeVisible();
  expect(screen.getByText('The rent is wrong')).toBeVisible();
});

it('says when the next reminder can be sent', async () => {
  await sendAndOpen(server);

  await tap('Remind');

  expect(
    await screen.findByText('You can send another reminder in an hour.'),
  ).toBeVisible();
  expect(screen.getByRole('button', { name: 'Remind' })).toBeDisabled();
});

it('names the address whose mail was refused', async () => {
  const tenant = recipient();
  await server.control('refuse-mail', { to: tenant.email });

  await sendAndOpen(server, { tenant });

  expect(
    await screen.findByText(
      new RegExp(`^An email to ${tenant.email} was refused`),
    ),
  ).toBeVisible();
});

describe('Extend expiry', () => {
  it('moves the expiry to a picked day', async () => {
    const { lease, reread } = await sendAndOpen(server);
    const day = new Date(Date.parse(lease.expiresAt) + 10 * DAY);

    await tap('Extend expiry');
    await tap('Pick a date');
    await pickDate(day);
    await tap('Extend');

    await screen.findByText(/^Expiry extended by/);
    expect(new Date((await reread()).expiresAt).toDateString()).toBe(
      day.toDateString(),
    );
  });

  it('stops at the longest expiry', async () => {
    await sendAndOpen(server, { expiresInDays: 178 });

    await tap('Extend expiry');

    expect(
      await screen.findByText('The expiry can be at most 180 days from now.'),
    ).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Extend' })).toBeDisabled();
  });
});

describe('Reassign', () => {
  async function enterSuccessor() {
    await fillIn('New name', 'Example Successor');
    await fillIn('New email', ' Successor@Example.com ');
    await fillIn('Reason', 'On leave');
  }

  it('gives the chosen person’s part to someone else', async () => {
    const { reread } = await sendAndOpen(server, {
      recipients: [recipient(), recipient({ name: 'Example Guarantor' })],
    });

    await tap('Reassign');
    await tap('Example Guarantor');
    await enterSuccessor();
    await tap('Reassign request');

    await screen.findByText('successor@example.com');
    expect((await reread()).recipients.map(({ name }) => name)).toEqual([
      'Example Tenant',
      'Example Successor',
    ]);
  });

  it('asks for the country code of an SMS recipient’s new phone', async () => {
    await sendAndOpen(server, {
      tenant: recipient({ authType: 'sms_otp', phone: '+12025550100' }),
    });

    await tap('Reassign');
    await enterSuccessor();
    await fillIn('New phone', '202 555 0101');
    await tap('Reassign request');

    expect(
      await screen.findByText(
        'Start the phone number with its country code, like +1.',
      ),
    ).toBeOnTheScreen();
  });
});

describe('Revoke', () => {
  it('needs a reason', async () => {
    const { reread } = await sendAndOpen(server);

    await tap('Revoke');
    await tap('Revoke request');

    await screen.findByText('Give a reason.');
    expect((await reread()).status).toBe('in_progress');
  });

  it('asks before it drops a typed reason', async () => {
    await sendAndOpen(server);
    await tap('Revoke');
    await fillIn('Reason', 'Wrong flat');

    await tap('Close');
    await tap('Keep editing');

    expect(screen.getByLabelText('Reason')).toHaveDisplayValue('Wrong flat');
  });

  it('keeps the reason when the server cannot be reached', async () => {
    const { phone } = await sendAndOpen(server);
    await tap('Revoke');
    await fillIn('Reason', 'Wrong flat');
    await act(phone.network.loseServer);

    await tap('Revoke request');

    await screen.findByRole('alert');
    expect(screen.getByLabelText('Reason')).toHaveDisplayValue('Wrong flat');
  });
});

it.each([
  ['Download document', 'Save to phone', 'save'],
  ['Download audit trail', 'Share', 'share'],
])('%s hands a PDF to "%s"', async (download, choice, way) => {
  const { phone } = await sendAndOpen(server);

  await tap(download);
  await tap(choice);

  await waitFor(() => expect(phone.exported).toMatchObject([{ way }]));
  expect(phone.exported[0].bytes.toString('latin1', 0, 5)).toBe('%PDF-');
});

it('opens a clone as a draft to edit', async () => {
  const owner = await createAccount(server);
  await sendDocument(server, owner);
  await openLease(server, owner);

  await tap('Clone');

  await screen.findByRole('switch', { name: 'Only me' });
  expect((await owner.get('/dashboard')).counts.drafts).toBe(1);
});

it('takes a deleted draft out of the list', async () => {
  const owner = await createAccount(server);
  await createDraft(server, owner);
  await openLease(server, owner);

  await tap('Delete draft');
  await tap('Delete draft');

  expect(await screen.findByText('No documents yet')).toBeVisible();
});
