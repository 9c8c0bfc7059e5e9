import { screen } from '@testing-library/react-native';

import { createAccount } from '../app/support/accounts';
import { fillIn, tap } from '../app/support/actions';
import { createDraft, recipient, sendDocument } from '../app/support/documents';
import { launchApp } from '../app/support/launchApp';
import { useServer } from '../app/support/server';
import { expectRows, offeredActions } from '../app/support/tracking';

const server = useServer();

test('Empty start: a new account has no counts, no usage and a prompt', async () => {
  await launchApp(server, {
    account: await createAccount(server, { confirmed: false }),
  });

  expect(await screen.findByText('Send your first document')).toBeVisible();
  expect(screen.getByText('0 of 300 this year')).toBeVisible();
  for (const group of [
    'Waiting for me',
    'Waiting for others',
    'Needs attention',
    'Completed',
    'Drafts',
  ]) {
    expect(screen.getByRole('button', { name: `${group}: 0` })).toBeVisible();
  }
});

test('Revoke: the recipient’s link says "Document revoked"', async () => {
  const owner = await createAccount(server);
  const tenant = recipient();
  await sendDocument(server, owner, { title: 'Lease', recipients: [tenant] });
  const { link } = await server.nextMail(tenant.email);
  await launchApp(server, { account: owner });

  await tap('Lease');
  await tap('Revoke');
  await fillIn('Reason', 'The flat is no longer available');
  await tap('Revoke request');

  expect(await screen.findByText('Revoked')).toBeVisible();
  expect(screen.getByText('The flat is no longer available')).toBeVisible();
  expect(await (await fetch(link)).text()).toContain('Document revoked');
});

test('Pinned filter: the chip on Home opens the same results', async () => {
  const owner = await createAccount(server);
  const old = await sendDocument(server, owner, { title: 'Lease, old' });
  await server.sql(
    "update documents set created_at = created_at - interval '8 days' where id = $1",
    [old.id],
  );
  await sendDocument(server, owner, { title: 'Lease, new' });
  await createDraft(server, owner, { title: 'Lease, unsent' });
  await launchApp(server, { account: owner });

  await tap('Documents');
  await tap('Filter');
  await tap('Waiting for others');
  await tap('Last 7 days');
  await tap('Show documents');
  await expectRows(/^Lease/, ['Lease, new']);
  await tap('Pin filter');
  await tap('Pin to Home');
  await screen.findByText('Pinned to Home');
  await tap('Home');
  await tap('Drafts: 1');
  await expectRows(/^Lease/, ['Lease, unsent']);

  await tap('Home');
  await tap('Waiting for others, last 7 days');

  await expectRows(/^Lease/, ['Lease, new']);
});

test('Expiry: only Clone and the audit trail are left', async () => {
  const owner = await createAccount(server);
  await sendDocument(server, owner, { title: 'Lease', expiresInDays: 1 });
  await server.advanceClock({ days: 1, minutes: 1 });
  await server.runRecurringJobs();
  await launchApp(server, { account: owner });

  await tap('Lease');

  await screen.findByText('Request expired');
  expect(screen.getByText('Expired')).toBeVisible();
  expect(offeredActions()).toEqual(['Download audit trail', 'Clone']);
});
