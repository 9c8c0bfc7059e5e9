import { uniqueEmail } from '../../../dev/accounts';
import { addMember, invite } from '../../../server/src/teams/__tests__/support';
import { withSpareAccount } from '../support/scene';
import { added, firstOrAdded } from './examples';
import {
  ANY_ACCOUNT,
  NO_ACCOUNT,
  OWNER,
  OWNERS_LIST,
  OWNERS_OR_KEYS_LIST,
  type Row,
} from './row';

const CONFIRMED = { ...ANY_ACCOUNT, unconfirmed: 403 };
const members = answer => ({
  owner: answer,
  teammate: answer,
  teamAdmin: answer,
});
const ADMIN = { ...NO_ACCOUNT, ...members(403), teamAdmin: 200 };

const KEY = { name: 'Accounting' };
// Nothing expires in these tests, so nothing is ever delivered.
const WEBHOOK = {
  url: 'https://example.com/hooks',
  events: ['document.expired'],
};

const aKey = ({ owner }) => firstOrAdded(owner, '/api-keys', KEY);
const aWebhook = ({ owner }) => firstOrAdded(owner, '/webhooks', WEBHOOK);
const aboutWebhook = async scene => ({
  params: { id: await aWebhook(scene) },
  query: { limit: 25, cursor: '' },
});

async function aboutStrangersInvite({ founder, stranger }) {
  return { params: { id: await invite(founder, stranger.email) } };
}

async function aboutNewMember({ server, founder }) {
  const { user } = await addMember(server, founder);
  return { params: { id: user.id }, body: { role: 'admin' } };
}

export const accountRows: Row[] = [
  {
    route: 'GET /me',
    request: ({ owner }) => ({ subject: owner.email }),
    answers: OWNERS_OR_KEYS_LIST,
  },
  {
    route: 'PATCH /me',
    request: ({ owner }) => ({
      body: {
        name: 'Example Person',
        notificationPreferences: owner.user.notificationPreferences,
      },
    }),
    answers: ANY_ACCOUNT,
  },
  {
    route: 'POST /me/password',
    request: ({ owner: { password } }) => ({
      body: { currentPassword: password, password: 'a new password' },
    }),
    spare: withSpareAccount,
    answers: ANY_ACCOUNT,
  },
  {
    route: 'POST /me/delete',
    request: ({ owner: { password } }) => ({ body: { password } }),
    spare: withSpareAccount,
    answers: ANY_ACCOUNT,
  },
  {
    // A confirmed account has nothing to prove, so only the other can be wrong.
    route: 'POST /auth/verify-email',
    request: () => ({ body: { token: 'a guess' } }),
    answers: { ...ANY_ACCOUNT, unconfirmed: 400 },
  },
  {
    route: 'POST /auth/verify-email/resend',
    async spare(scene, caller) {
      if (caller === 'unconfirmed') {
        scene.server.clock.advance({ seconds: 30 });
      }
      return scene;
    },
    answers: ANY_ACCOUNT,
  },

  {
    route: 'GET /team',
    request: ({ founder }) => ({ subject: founder.email }),
    answers: { ...ANY_ACCOUNT, ...members('shown') },
  },
  {
    route: 'GET /team',
    when: 'with an invitation to the unconfirmed address',
    request: async ({ founder, unconfirmed }) => ({
      subject: await invite(founder, unconfirmed.email),
    }),
    answers: { ...ANY_ACCOUNT, teamAdmin: 'shown' },
  },
  {
    route: 'POST /team',
    request: () => ({ body: { name: 'Example Agents' } }),
    spare: withSpareAccount,
    answers: { ...CONFIRMED, ...members(409) },
  },
  {
    route: 'PATCH /team',
    request: () => ({ body: { name: 'Example Homes' } }),
    answers: ADMIN,
  },
  {
    route: 'POST /team/leave',
    spare: withSpareAccount,
    answers: { ...NO_ACCOUNT, ...members(200) },
  },
  {
    route: 'POST /team/invites',
    request: () => ({ body: { email: uniqueEmail(), role: 'member' } }),
    answers: ADMIN,
  },
  {
    route: 'DELETE /team/invites/:id',
    request: aboutStrangersInvite,
    answers: { ...NO_ACCOUNT, teamAdmin: 200, stranger: 200 },
  },
  {
    route: 'POST /team/invites/:id/accept',
    request: aboutStrangersInvite,
    spare: withSpareAccount,
    answers: { ...NO_ACCOUNT, unconfirmed: 403, stranger: 200 },
  },
  { route: 'PATCH /team/members/:id', request: aboutNewMember, answers: ADMIN },
  {
    route: 'DELETE /team/members/:id',
    request: aboutNewMember,
    answers: ADMIN,
  },

  {
    route: 'GET /api-keys',
    request: async scene => ({ subject: await aKey(scene) }),
    answers: OWNERS_LIST,
  },
  {
    route: 'POST /api-keys',
    request: () => ({ body: KEY }),
    answers: CONFIRMED,
  },
  {
    route: 'DELETE /api-keys/:id',
    request: async ({ owner }) => ({
      params: { id: await added(owner, '/api-keys', KEY) },
    }),
    answers: OWNER,
  },

  {
    route: 'GET /webhooks',
    request: async scene => ({ subject: await aWebhook(scene) }),
    answers: OWNERS_LIST,
  },
  {
    route: 'POST /webhooks',
    request: () => ({ body: WEBHOOK }),
    answers: CONFIRMED,
  },
  {
    route: 'GET /webhooks/:id/deliveries',
    request: aboutWebhook,
    answers: OWNER,
  },
  { route: 'DELETE /webhooks/:id', request: aboutWebhook, answers: OWNER },
];
