import { act, screen, waitFor } from '@testing-library/react-native';
import moment from 'moment';

import { fillIn, pickDate, tap } from '../../../../e2e/app/support/actions';
import { recipient } from '../../../../e2e/app/support/documents';
import { useServer } from '../../../../e2e/app/support/server';
import {
  arriveAt,
  nextTo,
  openDraft,
} from '../../../components/drafts/__tests__/support/sendFlow';

const server = useServer();

async function openReview(details) {
  const opened = await openDraft(server, details);
  await nextTo('Place fields');
  await nextTo('Review & send');
  return opened;
}

it('sends the title and message that were typed last', async () => {
  const { expectOnServer } = await openReview();

  await fillIn('Title', 'Lease for Flat 2');
  await fillIn('Message', 'Please sign by Friday.');
  await tap('Send');

  await expectOnServer({
    status: 'in_progress',
    title: 'Lease for Flat 2',
    message: 'Please sign by Friday.',
  });
});

it('leaves only the sent document over the tabs', async () => {
  await openReview();

  await tap('Send');
  await screen.findByText('Waiting for Example Tenant.');
  await tap('Back');

  expect(await screen.findByRole('button', { name: 'Home' })).toBeOnTheScreen();
});

it('sets the expiry from the calendar, and keeps the alert before it', async () => {
  const { expectOnServer } = await openReview({ alertDaysBefore: 5 });

  await tap('Expiry date');
  await pickDate(moment().add(3, 'days').toDate());

  await expectOnServer({ expiresInDays: 3, alertDaysBefore: 2 });
});

it('says so if the document went out while the phone was offline', async () => {
  const { app, account, draft } = await openReview();
  await act(app.network.goOffline);
  await account.post(`/documents/${draft.id}/send`);

  await act(app.network.restore);

  expect(await screen.findByText('Already sent')).toBeOnTheScreen();
});

it('sets how often reminders go out', async () => {
  const { expectOnServer } = await openReview();

  await tap('Automatic reminders', 'switch');
  await tap('Increase: Days between reminders');

  await expectOnServer({ reminderEveryDays: 4 });
});

it("says what is wrong with a recipient, and leads to that person's form", async () => {
  await openReview({ recipients: [recipient({ email: 'tenant@example' })] });

  await tap('Send');
  await tap('Example Tenant: Enter a valid email address.');

  await arriveAt('Edit recipient');
  expect(screen.getByLabelText('Email')).toHaveDisplayValue('tenant@example');
});

it('leads an unconfirmed account to confirm its email', async () => {
  const { expectOnServer } = await openReview({ owner: { confirmed: false } });

  await tap('Send');

  await arriveAt(/Confirm your email/);
  await expectOnServer({ status: 'draft' });
});

it('disables Send offline, and says why', async () => {
  const { app } = await openReview();

  await act(app.network.goOffline);

  await screen.findByText(/Sending and signing need a connection/);
  expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
});

it("saves a template that keeps none of the person's details", async () => {
  const tenant = recipient({
    phone: '+12025550143',
    authType: 'access_code',
    accessCode: 'open-sesame',
  });
  const { account } = await openReview({ recipients: [tenant] });

  await tap('Save as template');
  await tap('Save template');

  const template = await waitFor(async () => {
    const { items } = await account.get('/templates');
    return account.get(`/templates/${items[0].id}`);
  });
  expect(template.roles).toEqual([
    { name: 'Signer 1', role: 'signer', order: 1 },
  ]);
  expect(template.fields).toMatchObject([{ type: 'signature', roleIndex: 0 }]);
});
