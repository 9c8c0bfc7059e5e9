import { bodyOf } from '../../../dev/accounts';
import { firstOrAdded } from './examples';
import {
  ANY_ACCOUNT,
  ANY_ACCOUNT_OR_KEY,
  NO_ACCOUNT,
  OWNER,
  OWNERS_LIST,
  OWNERS_OR_KEYS_LIST,
  type Row,
} from './row';

const FILTER = {
  scope: 'mine',
  from: '2020-01-01',
  to: '2120-01-01',
  recipient: 'example',
  sender: 'example',
  search: 'lease',
  sort: 'created',
  direction: 'asc',
};
const QUERY = {
  ...FILTER,
  statuses: 'draft,in_progress',
  group: '',
  lastDays: '',
  timeZone: 'Asia/Tokyo',
  limit: 5,
  cursor: '',
};
const TEAM_QUERY = { ...QUERY, scope: 'team' };
const PIN = {
  name: 'Leases',
  query: { ...FILTER, statuses: ['draft'], group: 'drafts', lastDays: 7 },
};

const ADMIN_ONLY = { ...NO_ACCOUNT, keys: 404, teamAdmin: 200 };

const aPin = ({ owner }) => firstOrAdded(owner, '/pinned-filters', PIN);

async function aNotification({ owner }) {
  return (await bodyOf(owner.get('/notifications'))).items[0].id;
}

export const listRows: Row[] = [
  {
    route: 'GET /documents',
    when: 'with a sent document',
    request: ({ lease }) => ({ query: QUERY, subject: lease.id }),
    answers: {
      ...OWNERS_OR_KEYS_LIST,
      recipient: 'shown',
      recipientWithCode: 'shown',
    },
  },
  {
    route: 'GET /documents',
    when: 'with a draft',
    request: ({ draft }) => ({ query: QUERY, subject: draft.id }),
    answers: OWNERS_OR_KEYS_LIST,
  },
  {
    route: 'GET /documents',
    when: 'of the team, with a sent document',
    request: ({ lease }) => ({ query: TEAM_QUERY, subject: lease.id }),
    answers: { ...ADMIN_ONLY, teamAdmin: 'shown' },
  },
  {
    route: 'GET /documents',
    when: 'of the team, with a draft',
    request: ({ draft }) => ({ query: TEAM_QUERY, subject: draft.id }),
    answers: ADMIN_ONLY,
  },
  {
    // The lease is next for those whose turn it is, and the owner has a guest to host.
    route: 'GET /dashboard',
    request: ({ lease }) => ({ subject: lease.id }),
    answers: {
      ...OWNERS_OR_KEYS_LIST,
      recipient: 'shown',
      recipientWithCode: 'shown',
    },
  },
  {
    route: 'GET /recent-recipients',
    request: ({ lease }) => ({
      query: { search: lease.guest.email },
      subject: lease.guest.email,
    }),
    answers: OWNERS_OR_KEYS_LIST,
  },
  { route: 'GET /usage', answers: ANY_ACCOUNT_OR_KEY },

  {
    route: 'GET /pinned-filters',
    request: async scene => ({ subject: await aPin(scene) }),
    answers: OWNERS_LIST,
  },
  {
    route: 'POST /pinned-filters',
    request: () => ({ body: PIN }),
    answers: ANY_ACCOUNT,
  },
  {
    route: 'PATCH /pinned-filters/:id',
    request: async scene => ({
      params: { id: await aPin(scene) },
      body: { name: PIN.name },
    }),
    answers: OWNER,
  },
  {
    route: 'DELETE /pinned-filters/:id',
    request: async scene => ({ params: { id: await aPin(scene) } }),
    answers: OWNER,
  },

  {
    route: 'GET /notifications',
    request: async scene => ({
      query: { limit: 25, cursor: '' },
      subject: await aNotification(scene),
    }),
    answers: OWNERS_LIST,
  },
  {
    route: 'POST /notifications/:id/read',
    request: async scene => ({ params: { id: await aNotification(scene) } }),
    answers: OWNER,
  },
  { route: 'POST /notifications/read-all', answers: ANY_ACCOUNT },
];
