import { FREE_PLAN_YEARLY_SENDS } from '@paraph/domain/limits';

import type { TestServer } from '../../../server/src/__tests__/support/testServer';
import {
  aRecipient,
  saveDraft,
  sendDocument,
} from '../../../server/src/documents/__tests__/support/drafts';
import { type Account, signUp } from '../../accounts';
import { guests, logins } from '../../seed/people';
import type { PreviewPhone } from '../previewPhone';
import { goOnToReview, pdfFile } from '../sendSteps';
import type { Studio } from '../studio';

const LONG_TITLE =
  'Inventory and Schedule of Condition for the Second-Floor Flat at 14 Example Street';

/** Slow and failing requests, long names, bad files and the end of the free plan. */
export async function trouble({ server, openApp }: Studio): Promise<void> {
  const owner = await signUp(server, logins.landlord);
  server.inbox.refuse(guests.longNamed.email);
  await sendDocument(owner, {
    title: LONG_TITLE,
    expiresInDays: 2,
    recipients: [aRecipient(guests.longNamed), aRecipient(guests.tenant)],
  });
  const { fileId } = await saveDraft(owner, {
    title: 'Renewal',
    recipients: [aRecipient(guests.longNamed)],
  });
  await saveDraft(owner, {
    title: 'Addendum',
    recipients: [aRecipient({ ...guests.tenant, authType: 'sms_otp' })],
  });
  const photo = await owner.get(`/files/${fileId}/pages/1/image?width=800`);
  await useUpFreePlan(server, owner);

  const phone = await openApp();
  await loadSlowly(phone, owner);
  await failToSend(phone);
  await pickBadly(phone, photo.bytes);
}

async function useUpFreePlan(
  { services }: TestServer,
  { user }: Account,
): Promise<void> {
  await services.db
    .updateTable('usage')
    .set({ sentCount: FREE_PLAN_YEARLY_SENDS })
    .where('userId', '=', user.id)
    .execute();
}

async function loadSlowly(phone: PreviewPhone, owner: Account): Promise<void> {
  const lists = await phone.hold(/\/(dashboard|documents)(\?|$)/);
  await phone.signIn(owner);
  await phone.picture('home-loading');
  await lists.refuse(500, 'internal', 'Something went wrong on our side.');
  await phone.picture('home-error');
  await phone.page.reload();
  await phone.see('300 of 300');
  await phone.picture('home-plan-used-up');

  const news = await phone.hold(/\/notifications/);
  await phone.tap(/^Notifications/, 'tab');
  await phone.picture('list-loading');
  await news.release();
  await phone.tap('Documents', 'tab');
  await phone.untilLoaded();
  await phone.picture('documents-long-names');

  const detail = await phone.hold(/\/documents\/[\w-]+$/);
  await phone.tap(LONG_TITLE);
  await phone.picture('detail-loading');
  await detail.release();
  await phone.see('History');
  await phone.picture('detail-long-names');
  await phone.scrollTo(/^Recipients$/);
  await phone.picture('detail-not-delivered');
  await phone.tap('Back');
}

async function tryToSend(phone: PreviewPhone, title: string): Promise<void> {
  await phone.page.reload();
  await phone.tap(title);
  await phone.tap('Continue editing');
  await phone.tap('Next');
  await phone.see('Place fields');
  await goOnToReview(phone);
  await phone.tap('Send');
}

async function failToSend(phone: PreviewPhone): Promise<void> {
  await tryToSend(phone, 'Addendum');
  await phone.picture('send-problems');
  await tryToSend(phone, 'Renewal');
  await phone.see('Free plan limit reached');
  await phone.picture('plan-used-up');
  await phone.tap('Keep as draft');

  const saving = await phone.hold(/\/documents\/[\w-]+$/);
  await phone.fillIn('Title', LONG_TITLE);
  await phone.picture('review-long-names');
  await saving.refuse(
    400,
    'invalid',
    'The file of this draft no longer exists.',
  );
  await phone.scrollTo('did not accept');
  await phone.picture('draft-refused');
  await phone.pictureSheet('Delete draft', 'delete-draft');
  await phone.page.reload();
}

async function pickBadly(phone: PreviewPhone, buffer: Buffer): Promise<void> {
  const photo = { name: 'page.webp', mimeType: 'image/webp', buffer };
  await phone.tap('New document');
  await phone.answerPermissions('denied');
  await phone.tap('Take photos');
  await phone.picture('camera-denied');
  await phone.answerPermissions('granted');

  const upload = await phone.hold(/\/files(\?|$)/);
  await phone.pick('Choose a file', pdfFile('Notes.pdf', 'Not a PDF'));
  await phone.picture('uploading');
  await upload.release();
  await phone.see('File could not be converted');
  await phone.pick('Choose from gallery', photo, photo);
  await phone.picture('file-failed');
  await phone.pictureSheet('Page 2', 'photo');
}
