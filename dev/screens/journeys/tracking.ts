import { logins, TEST_PASSWORD } from '../../seed/people';
import { seed } from '../../seed/seed';
import type { PreviewPhone } from '../previewPhone';
import type { Studio } from '../studio';

/** A team's admin follows the documents that `npm run dev` starts with. */
export async function tracking({ server, openApp }: Studio): Promise<void> {
  await seed(server);
  const phone = await openApp();
  await phone.signIn({ ...logins.landlord, password: TEST_PASSWORD });
  await phone.see('Recent');
  await phone.picture('home');

  await filterAndPin(phone);
  await actOnLease(phone);
  await revokeLicence(phone);
  await phone.pictureScreen('Roof Repair Contract', 'detail-declined');
  await phone.pictureScreen(/^Move-In Inventory/, 'detail-draft');
  await phone.tap('Team', 'tab');
  await phone.untilLoaded();
  await phone.picture('documents-of-team');
  await phone.tap(/^Notifications/, 'tab');
  await phone.untilLoaded();
  await phone.picture('notifications');

  await phone.tap('Home', 'tab');
  await phone.setOffline(true);
  await phone.picture('home-offline');
  await phone.pictureScreen(/^Residential Lease/, 'detail-offline');
}

async function filterAndPin(phone: PreviewPhone): Promise<void> {
  await phone.tap('Documents', 'tab');
  await phone.untilLoaded();
  await phone.picture('documents');
  await phone.pictureSheet('Sort', 'sort');
  await phone.tap('Filter');
  await phone.tap('Waiting for others');
  await phone.tap('Last 7 days');
  await phone.picture('filter');
  await phone.tap('Show documents');
  await phone.tap('Pin filter');
  await phone.picture('pin-filter');
  await phone.tap('Pin to Home');
  await phone.picture('documents-filtered');
  await phone.fillIn('Search documents', 'mortgage');
  await phone.see('No documents match');
  await phone.picture('documents-no-match');
  await phone.tap('Show all documents');
}

async function revokeLicence(phone: PreviewPhone): Promise<void> {
  await phone.tap('Parking Space Licence');
  await phone.see('History');
  await phone.picture('detail-expiring');
  await phone.tap('Revoke');
  await phone.fillIn('Reason', 'Bay 7 is taken.');
  await phone.picture('revoke');
  await phone.tap('Close');
  await phone.picture('discard-changes');
  await phone.tap('Keep editing');
  await phone.tap('Revoke request');
  await phone.see('Request revoked');
  await phone.control('Open the first page').scrollIntoViewIfNeeded();
  await phone.picture('detail-revoked');
  await phone.tap('Back');
}

async function actOnLease(phone: PreviewPhone): Promise<void> {
  await phone.tap(/^Residential Lease/);
  await phone.see('History');
  await phone.picture('detail');
  await phone.scrollTo(/^Actions$/);
  await phone.picture('detail-actions');
  await phone.scrollTo('History');
  await phone.picture('detail-history');
  await phone.pictureSheet('Extend expiry', 'extend');
  await phone.pictureSheet('Download document', 'download');
  await phone.tap('Reassign');
  await phone.picture('reassign-whom');
  await phone.pictureSheet('Example Guarantor', 'reassign');
  await phone.tap('Back');
}
