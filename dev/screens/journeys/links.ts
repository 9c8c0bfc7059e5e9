import type { TestServer } from '../../../server/src/__tests__/support/testServer';
import {
  aRecipient,
  type RecipientInput,
  sendDocument,
  untilCompleted,
} from '../../../server/src/documents/__tests__/support/drafts';
import { signAs } from '../../../server/src/documents/__tests__/support/signing';
import { type Account, signUp } from '../../accounts';
import { makeContractPdf } from '../../samples/contractPdf';
import { guests, logins } from '../../seed/people';
import type { PreviewPhone } from '../previewPhone';
import { pdfFile } from '../sendSteps';
import type { Studio } from '../studio';

const title = 'Residential Lease, Flat 4B';

interface Scene {
  phone: PreviewPhone;
  sender: Account;
  server: TestServer;
}

/** The web pages off the usual path: codes, reviewing, dead links and verifying. */
export async function links({ server, openWebPage }: Studio): Promise<void> {
  const phone = await openWebPage('/');
  const scene = {
    phone,
    server,
    sender: await signUp(server, logins.landlord),
  };
  await phone.picture('home');
  await phone.page.goto(`${server.url}/open/team`);
  await phone.picture('open-the-app');

  await verify(scene);
  await reviewAndDecline(scene);
  await askForCodeTooLate(scene);
  await openDeadLinks(scene);
}

/** Sends a document, opens its link, and gives the document's path in the API. */
async function openInvitation(
  { phone, sender, server }: Scene,
  recipient: RecipientInput,
): Promise<string> {
  const { id } = await sendDocument(sender, { title, recipients: [recipient] });
  const { link } = await server.inbox.next(recipient.email, /asks you/);
  await phone.page.goto(link);
  return `/documents/${id}`;
}

async function verify({ phone, sender, server }: Scene): Promise<void> {
  const signer = aRecipient(guests.tenant);
  const { id } = await sendDocument(sender, { title, recipients: [signer] });
  await signAs(server, signer);
  await untilCompleted(sender, id);
  const { bytes } = await sender.get(`/documents/${id}/file`);
  const filesByVerdict = {
    authentic: bytes,
    altered: Buffer.concat([bytes, Buffer.from('% An afterthought\n')]),
    unknown: await makeContractPdf(),
  };

  await phone.page.goto(`${server.url}/verify`);
  await phone.picture('verify');
  for (const [verdict, pdf] of Object.entries(filesByVerdict)) {
    await phone.page
      .locator('input')
      .setInputFiles(pdfFile(`${title}.pdf`, pdf));
    await phone.see('Check another file');
    await phone.picture(`verify-${verdict}`);
    await phone.tap('Check another file');
  }
}

async function reviewAndDecline(scene: Scene): Promise<void> {
  const { phone } = scene;
  const accessCode = 'open sesame';
  await openInvitation(
    scene,
    aRecipient({
      ...guests.guarantor,
      role: 'reviewer',
      authType: 'access_code',
      accessCode,
    }),
  );
  await phone.fillIn('Access code', 'a guess');
  await phone.tap('Open document');
  await phone.picture('access-code-wrong');
  await phone.fillIn('Access code', accessCode);
  await phone.tap('Open document');
  await phone.tap('Agree and continue');
  await phone.control('Approve').waitFor();
  await phone.picture('reviewer');
  await phone.pictureSheet('Approve', 'approve');
  await phone.tap('Decline');
  await phone.fillIn('Reason', 'The rent is not what we agreed.');
  await phone.picture('decline');
  await phone.tap('Decline document');
  await phone.see('You declined');
  await phone.picture('you-declined');
  await phone.page.reload();
  await phone.picture('dead-declined');
}

async function askForCodeTooLate(scene: Scene): Promise<void> {
  const { phone, sender } = scene;
  const path = await openInvitation(
    scene,
    aRecipient({ ...guests.flatmate, authType: 'email_otp' }),
  );
  await phone.picture('code-needed');
  await phone.tap('Send the code');
  await phone.fillIn('6-digit code', '123');
  await phone.picture('code-sent');
  await sender.post(`${path}/revoke`, { reason: 'The flat is taken.' });
  await phone.page.reload();
  await phone.picture('dead-revoked');
}

async function openDeadLinks(scene: Scene): Promise<void> {
  const { phone, sender, server } = scene;
  const replaced = aRecipient(guests.visitor);
  const path = await openInvitation(scene, replaced);
  await sender.post(`${path}/reassign`, {
    ...guests.contractor,
    recipientId: replaced.id,
    reason: 'Sent to the wrong person.',
  });
  await phone.page.reload();
  await phone.picture('dead-reassigned');

  const { link } = await server.inbox.next(guests.contractor.email);
  server.clock.advance({ days: 61 });
  await phone.page.goto(link);
  await phone.picture('dead-expired');
  await phone.page.goto(link.slice(0, -5));
  await phone.picture('dead-cut-off');
}
