import { bodyOf, uniqueEmail } from '../../../dev/accounts';
import type { TestServer } from '../../../server/src/__tests__/support/testServer';
import {
  aRecipient,
  sendDocument,
  untilCompleted,
} from '../../../server/src/documents/__tests__/support/drafts';
import {
  appToken,
  invitationToken,
  openSigning,
  signAs,
} from '../../../server/src/documents/__tests__/support/signing';
import type { People } from './cast';

const ACCESS_CODE = 'open sesame';

async function sessionOf(server, account, documentId, recipient) {
  const token = await appToken(account, documentId, recipient);
  const signer = await openSigning(server, token, recipient.accessCode);
  await bodyOf(signer.consent());
  return signer;
}

/** A document that the recipient has opened, and is ready to sign. */
export async function sendToRecipient(
  server: TestServer,
  people: People,
  others = [],
) {
  const tenant = aRecipient({ email: people.recipient.email });
  const { id, fields } = await sendDocument(people.owner, {
    enforceOrder: true,
    recipients: [tenant, ...others],
  });
  const session = await sessionOf(server, people.recipient, id, tenant);
  return { id, fields, tenant, callers: { session } };
}

/** A document in which each kind of recipient has a part. */
export async function sendLease(server: TestServer, people: People) {
  const { owner, recipientWithCode } = people;
  const guest = aRecipient({ role: 'in_person' });
  const leaver = aRecipient({ email: people.reassigned.email });
  const last = aRecipient({ email: people.notYetInvited.email, order: 2 });
  const coded = aRecipient({
    email: recipientWithCode.email,
    authType: 'access_code',
    accessCode: ACCESS_CODE,
  });
  const unproven = aRecipient({ email: people.unconfirmed.email });
  const sent = await sendToRecipient(server, people, [
    guest,
    leaver,
    coded,
    unproven,
    last,
  ]);
  const { id } = sent;

  const callers = {
    ...sent.callers,
    guestSession: await sessionOf(server, owner, id, guest),
    reassignedSession: await sessionOf(server, people.reassigned, id, leaver),
    unopenedToken: server.as(await appToken(recipientWithCode, id, coded)),
  };
  const successor = { name: 'Example Successor', email: uniqueEmail() };
  await bodyOf(
    owner.post(`/documents/${id}/reassign`, {
      ...successor,
      recipientId: leaver.id,
      reason: 'Has moved out',
    }),
  );
  const unprovenLink = await invitationToken(server, unproven);

  async function complete() {
    const byLink = await openSigning(server, unprovenLink);
    await bodyOf(byLink.consent());
    const withCode = await sessionOf(server, recipientWithCode, id, coded);
    for (const signer of [
      callers.session,
      callers.guestSession,
      byLink,
      withCode,
    ]) {
      await bodyOf(signer.finish());
    }
    await signAs(server, successor);
    const lastSigner = await sessionOf(server, people.notYetInvited, id, last);
    await bodyOf(lastSigner.finish());
    await untilCompleted(owner, id);
  }

  return { ...sent, guest, last, callers, complete };
}
