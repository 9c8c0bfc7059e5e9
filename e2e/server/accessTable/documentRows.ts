import { later } from '@paraph/domain/rules/time';
import { randomUUID } from 'node:crypto';

import { uniqueEmail } from '../../../dev/accounts';
import { saveDraft } from '../../../server/src/documents/__tests__/support/drafts';
import {
  withCompletedLease,
  withRevokedLease,
  withSpareLease,
} from '../support/scene';
import { aTemplate, fullDraft } from './examples';
import {
  type Answers,
  OWNER_OR_KEY,
  OWNERS_OR_KEYS_LIST,
  type Row,
} from './row';

const READERS = { ...OWNER_OR_KEY, sessions: 404 };
const PARTIES = {
  ...READERS,
  teamAdmin: 200,
  recipient: 200,
  recipientWithCode: 200,
  session: 200,
  guestSession: 200,
  reassignedSession: 410,
};
// A recipient's code guards pages and files in the app too.
const PAGES = { ...PARTIES, recipientWithCode: 403 };
// An admin may look and remind, and do nothing else.
const FILES = { ...PAGES, teamAdmin: 403 };
const SENDER = {
  ...OWNER_OR_KEY,
  teamAdmin: 403,
  recipient: 403,
  recipientWithCode: 403,
};
const RECIPIENTS_NOT_NOW = {
  recipient: 409,
  recipientWithCode: 409,
  session: 409,
  guestSession: 409,
};

const COMPLETED = { when: 'once completed', stage: withCompletedLease };
const REVOKED = { when: 'once revoked', stage: withRevokedLease };

function readingRows(
  path: string,
  answers: Record<'draft' | 'open' | 'completed' | 'revoked', Answers>,
): Row[] {
  const route = `GET /documents/:id${path}`;
  const about = ({ id }) => ({
    params: { id, page: 1 },
    query: { width: 200 },
  });
  const request = ({ lease }) => about(lease);
  return [
    {
      route,
      when: 'of a draft',
      request: ({ draft }) => about(draft),
      answers: answers.draft,
    },
    { route, when: 'in progress', request, answers: answers.open },
    {
      route,
      ...COMPLETED,
      request,
      answers: { ...answers.completed, notYetInvited: 200 },
    },
    { route, ...REVOKED, request, answers: answers.revoked },
  ];
}

const NO_FILE_YET = { ...READERS, owner: 409, ownersKey: 409 };

async function aboutNewDraft({ owner, lease }) {
  const { id } = await saveDraft(owner, { recipients: [lease.tenant] });
  return { params: { id } };
}

function reassignment(recipient) {
  return {
    recipientId: recipient.id,
    name: 'Example Successor',
    email: uniqueEmail(),
    reason: 'Has moved out',
    phone: '+12025550100',
    accessCode: 'open sesame',
  };
}

export const documentRows: Row[] = [
  ...readingRows('', {
    draft: READERS,
    open: PARTIES,
    completed: PARTIES,
    revoked: { ...PARTIES, session: 410, guestSession: 410 },
  }),
  ...['image', 'pdf', 'text'].flatMap(form =>
    readingRows(`/pages/:page/${form}`, {
      draft: READERS,
      open: PAGES,
      completed: PAGES,
      revoked: { ...PAGES, ...RECIPIENTS_NOT_NOW },
    }),
  ),
  ...readingRows('/file', {
    draft: NO_FILE_YET,
    open: FILES,
    completed: FILES,
    revoked: { ...FILES, ...RECIPIENTS_NOT_NOW },
  }),
  // The trail has everyone's IP address, which recipients first see on the certificate.
  ...readingRows('/audit', {
    draft: NO_FILE_YET,
    open: { ...FILES, ...RECIPIENTS_NOT_NOW },
    completed: FILES,
    revoked: { ...FILES, ...RECIPIENTS_NOT_NOW },
  }),
  {
    route: 'PUT /documents/:id',
    when: "over the owner's draft",
    request: ({ draft }) => ({
      params: { id: draft.id },
      body: fullDraft(draft.fileId),
    }),
    spare: async scene => ({ ...scene, draft: await saveDraft(scene.owner) }),
    answers: OWNER_OR_KEY,
  },
  {
    route: 'PUT /documents/:id',
    when: 'over a sent document',
    request: ({ lease }) => ({
      params: { id: lease.id },
      body: fullDraft(null),
    }),
    answers: { ...SENDER, owner: 409, ownersKey: 409 },
  },
  {
    route: 'PUT /documents/:id',
    when: "of a new draft with the owner's file",
    request: ({ draft }) => ({
      params: { id: randomUUID() },
      body: fullDraft(draft.fileId),
    }),
    answers: OWNER_OR_KEY,
  },
  {
    route: 'PUT /documents/:id',
    when: "of a new draft that names the owner's template",
    async request(scene) {
      const templateId = await aTemplate(scene);
      return {
        params: { id: randomUUID() },
        body: { ...fullDraft(null), templateId },
        subject: templateId,
      };
    },
    answers: OWNERS_OR_KEYS_LIST,
  },
  {
    route: 'DELETE /documents/:id',
    when: 'of a draft',
    request: aboutNewDraft,
    answers: OWNER_OR_KEY,
  },
  {
    route: 'DELETE /documents/:id',
    when: 'once sent',
    request: ({ lease }) => ({ params: { id: lease.id } }),
    answers: { ...SENDER, owner: 409, ownersKey: 409 },
  },
  {
    route: 'POST /documents/:id/send',
    request: aboutNewDraft,
    answers: OWNER_OR_KEY,
  },
  {
    route: 'POST /documents/:id/send',
    when: "of an unconfirmed account's draft",
    request: scene => aboutNewDraft({ ...scene, owner: scene.unconfirmed }),
    answers: { ...OWNER_OR_KEY, owner: 404, ownersKey: 404, unconfirmed: 403 },
  },
  {
    route: 'POST /documents/:id/clone',
    request: ({ lease }) => ({ params: { id: lease.id } }),
    answers: SENDER,
  },
  {
    route: 'POST /documents/:id/remind',
    request: ({ lease }) => ({ params: { id: lease.id } }),
    spare: withSpareLease,
    answers: { ...SENDER, teamAdmin: 200 },
  },
  {
    route: 'POST /documents/:id/revoke',
    request: ({ lease }) => ({
      params: { id: lease.id },
      body: { reason: 'Let to others' },
    }),
    spare: withSpareLease,
    answers: SENDER,
  },
  {
    route: 'POST /documents/:id/extend',
    request: ({ lease }) => ({
      params: { id: lease.id },
      body: { expiresAt: later(new Date(), { days: 90 }).toISOString() },
    }),
    spare: withSpareLease,
    answers: SENDER,
  },
  {
    route: 'POST /documents/:id/reassign',
    request: ({ lease }) => ({
      params: { id: lease.id },
      body: reassignment(lease.tenant),
    }),
    spare: withSpareLease,
    answers: SENDER,
  },
  {
    route: 'POST /documents/:id/reassign',
    when: "of another document's recipient",
    request: ({ lease, foreignLease }) => ({
      params: { id: lease.id },
      body: reassignment(foreignLease.tenant),
    }),
    answers: { ...SENDER, owner: 404, ownersKey: 404 },
  },
];
