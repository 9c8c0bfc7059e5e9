import { act, screen } from '@testing-library/react-native';

import { createAccount } from './accounts';
import { drawStroke, tap } from './actions';
import { recipient, sendDocument } from './documents';
import { launchApp } from './launchApp';

/** Sends a lease to one tenant, who has an account too. */
export async function sendToTenant(
  server,
  { as = {}, fieldsFor, ...details } = {},
) {
  const sender = await createAccount(server, { name: 'Example Landlord' });
  const account = await createAccount(server, { name: 'Example Tenant' });
  const tenant = recipient({ email: account.email, ...as });
  const document = await sendDocument(server, sender, {
    recipients: [tenant],
    ...(fieldsFor && { fields: fieldsFor(tenant) }),
    ...details,
  });
  const stored = async () => {
    await sender.logIn();
    return sender.get(`/documents/${document.id}`);
  };
  return { sender, account, tenant, document, stored };
}

/** The tenant opens the request from their own Dashboard. */
export async function openFromDashboard(server, { account }, button = 'Sign') {
  const phone = await launchApp(server, { account });
  await tap(button);
  return phone;
}

/** The tenant's mailed link opens the app, where nobody is signed in. */
export async function openFromLink(server, { tenant }) {
  const { link } = await server.nextMail(tenant.email, /Lease/);
  const phone = await launchApp(server);
  await act(() => phone.script.openLink(link));
  return phone;
}

export async function drawSignature() {
  await tap('Sign here');
  await drawStroke();
  await tap('Adopt and sign');
}

export async function finish() {
  await tap('Finish');
  await screen.findByText('You have signed');
}

export async function agreeSignAndFinish() {
  await tap('Agree and continue');
  await drawSignature();
  await finish();
}
