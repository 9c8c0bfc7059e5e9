import {
  aField,
  aRecipient,
  type FieldInput,
  sendDocument,
} from '../../../server/src/documents/__tests__/support/drafts';
import { type Account, signUp } from '../../accounts';
import { guests, logins } from '../../seed/people';
import type { Inbox } from '../../standIns/inbox';
import type { PreviewPhone } from '../previewPhone';
import type { Studio } from '../studio';

const { name, email } = logins.agent;

const FIELDS: Partial<FieldInput>[] = [
  { type: 'text', label: 'Company' },
  { type: 'checkbox', label: 'I may sign for the company', w: 0.03 },
  { type: 'dropdown', label: 'Term', options: ['6 months', '12 months'] },
  { type: 'text', label: 'Remarks', required: false },
  { type: 'signature' },
];

interface Scene {
  phone: PreviewPhone;
  sender: Account;
  inbox: Inbox;
}

/** Someone with the app approves a document, declines one, and is late for a third. */
export async function received({ server, openApp }: Studio): Promise<void> {
  const phone = await openApp();
  await phone.signIn(await signUp(server, logins.agent));
  const sender = await signUp(server, logins.landlord);
  const scene = { phone, sender, inbox: server.inbox };

  await approve(scene);
  await passCode(scene);
  await fillInAndDecline(phone);
  await comeTooLate(scene);
}

async function approve({ phone, sender }: Scene): Promise<void> {
  await sendDocument(sender, {
    title: 'Residential Lease, Flat 4B',
    message: 'Please check clause 3 before the tenant signs.',
    recipients: [
      aRecipient({ name, email, role: 'reviewer' }),
      aRecipient(guests.tenant),
    ],
  });
  const opening = await phone.hold(/signing\/invitation/);
  await phone.tap('Review');
  await phone.picture('signing-loading');
  await opening.release();
  await phone.pictureSheet(/Read the disclosure/, 'disclosure');
  await phone.tap('Agree and continue');
  await phone.control('Approve').waitFor();
  await phone.picture('reviewer');
  await phone.pictureSheet('More options', 'signing-menu');
  await phone.tap('Approve');
  await phone.picture('approve');
  await phone.tap('Approve document');
  await phone.see('You have approved');
  await phone.picture('approved');
  await phone.tap('Done');
}

async function passCode({ phone, sender, inbox }: Scene): Promise<void> {
  const me = aRecipient({ name, email, authType: 'email_otp' });
  await sendDocument(sender, {
    title: 'Property Management Agreement',
    recipients: [me],
    fields: FIELDS.map((field, row) =>
      aField(me, { y: 0.8 + row * 0.028, h: 0.025, ...field }),
    ),
  });
  await phone.tap('Sign');
  await phone.see('needs a code');
  await phone.picture('code-needed');
  await phone.tap('Send the code');
  const { code } = await inbox.next(email, /signing code/);
  await phone.picture('code-sent');
  await phone.fillIn('6-digit code', code);
}

async function fillInAndDecline(phone: PreviewPhone): Promise<void> {
  await phone.tap('Agree and continue');
  await phone.fillIn('Company', 'Example Lettings');
  await phone.picture('field-text');
  await phone.tap('Next');
  await phone.picture('field-checkbox');
  await phone.tap('Next');
  await phone.picture('field-dropdown');
  await phone.tap('More options');
  await phone.tap('Decline');
  await phone.fillIn('Reason', 'The fee is not what we agreed.');
  await phone.picture('decline');
  await phone.tap('Decline document');
  await phone.control('Done').waitFor();
  await phone.picture('declined');
  await phone.tap('Done');
}

async function comeTooLate({ phone, sender }: Scene): Promise<void> {
  const accessCode = 'open sesame';
  const { id } = await sendDocument(sender, {
    title: 'Parking Space Licence',
    recipients: [
      aRecipient({ name, email, authType: 'access_code', accessCode }),
    ],
  });
  await phone.see('Parking Space Licence');
  await phone.tap('Sign');
  await phone.fillIn('Access code', accessCode);
  await phone.picture('access-code');
  await sender.post(`/documents/${id}/revoke`, { reason: 'Bay 7 is taken.' });
  await phone.tap('Open document');
  await phone.see('Document revoked');
  await phone.picture('revoked');
}
