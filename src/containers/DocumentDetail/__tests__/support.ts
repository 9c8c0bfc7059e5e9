import { screen } from '@testing-library/react-native';

import { createAccount } from '../../../../e2e/app/support/accounts';
import { tap } from '../../../../e2e/app/support/actions';
import { recipient, sendDocument } from '../../../../e2e/app/support/documents';
import { launchApp } from '../../../../e2e/app/support/launchApp';

export async function openLease(server, account) {
  const phone = await launchApp(server, { account });
  await tap('Documents');
  await tap('Lease');
  await screen.findByText('Details');
  return phone;
}

export async function sendAndOpen(
  server,
  { tenant = recipient(), ...details } = {},
) {
  const owner = await createAccount(server);
  const lease = await sendDocument(server, owner, {
    recipients: [tenant],
    ...details,
  });
  const phone = await openLease(server, owner);
  return {
    tenant,
    lease,
    phone,
    reread: () => owner.get(`/documents/${lease.id}`),
  };
}
