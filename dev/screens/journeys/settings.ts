import { createServer } from 'node:http';

import { sendDocument } from '../../../server/src/documents/__tests__/support/drafts';
import { type Account, signUp } from '../../accounts';
import { listenOnLoopback } from '../../listen';
import { guests, logins } from '../../seed/people';
import type { PreviewPhone } from '../previewPhone';
import type { Studio } from '../studio';

/** Everything under Settings: the account, signatures, a team and integrations. */
export async function settings({ server, openApp }: Studio): Promise<void> {
  const owner = await signUp(server, logins.landlord);
  const phone = await openApp();
  await phone.signIn(owner);
  await phone.tap('Settings', 'tab');
  await phone.picture('settings');
  await phone.pictureSheet('Theme', 'theme');
  await phone.pictureScreen('Profile', 'profile');
  await phone.pictureScreen('Change password', 'change-password');
  await phone.pictureScreen('Notification preferences', 'preferences');
  await phone.pictureScreen('E-signature disclosure', 'disclosure');
  await phone.pictureScreen('Delete account', 'delete-account');

  await saveSignature(phone);
  await joinTeam(phone, await signUp(server, guests.longNamed));
  await makeApiKey(phone);
  await addWebhook(phone, owner);
}

async function saveSignature(phone: PreviewPhone): Promise<void> {
  await phone.tap('Saved signatures');
  await phone.untilLoaded();
  await phone.picture('signatures-empty');
  await phone.tap('Add a signature');
  await phone.tap('Type', 'tab');
  await phone.tap('Save');
  await phone.see('your default');
  await phone.picture('signatures');
  await phone.tap('Back');
}

async function joinTeam(phone: PreviewPhone, founder: Account): Promise<void> {
  await phone.pictureScreen('Team', 'team-none');
  await founder.post('/team', { name: 'Example Lettings' });
  await founder.post('/team/invites', { email: logins.agent.email });
  await founder.post('/team/invites', {
    email: logins.landlord.email,
    role: 'admin',
  });
  await phone.page.reload();
  await phone.tap('Settings', 'tab');
  await phone.tap('Team');
  await phone.see('You are invited');
  await phone.picture('team-invitation');
  await phone.tap('Join team');
  await phone.see('2 members');
  await phone.picture('team');
  await phone.pictureSheet(`Manage ${founder.user.name}`, 'team-member');
  await phone.pictureSheet('Invite someone', 'team-invite');
  await phone.tap('Back');
}

async function makeApiKey(phone: PreviewPhone): Promise<void> {
  await phone.tap('API keys');
  await phone.see('No API keys');
  await phone.picture('api-keys-empty');
  await phone.tap('New API key');
  await phone.fillIn('Name', 'Billing system');
  await phone.pictureSheet('Create key', 'api-key-secret');
  await phone.picture('api-keys');
  await phone.tap('Back');
}

async function addWebhook(phone: PreviewPhone, owner: Account): Promise<void> {
  const receiver = createServer((_request, reply) => reply.end());
  const address = `http://127.0.0.1:${await listenOnLoopback(receiver)}/hooks`;
  await phone.tap('Webhooks');
  await phone.tap('New webhook');
  await phone.fillIn('Address', address);
  await phone.picture('webhook-form');
  await phone.tap('Add webhook');
  await phone.see('Your signing secret');
  await phone.tap('Close');
  await sendDocument(owner);
  await phone.picture('webhooks');
  await phone.pictureScreen(address, 'webhook-deliveries');
  receiver.close();
}
