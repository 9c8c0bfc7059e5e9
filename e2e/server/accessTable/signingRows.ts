import { DISCLOSURE } from '@paraph/domain/rules/disclosure';

import {
  aRecipient,
  sendDocument,
} from '../../../server/src/documents/__tests__/support/drafts';
import {
  DRAWN_SIGNATURE,
  invitationToken,
} from '../../../server/src/documents/__tests__/support/signing';
import { withRevokedLease, withSpareLease } from '../support/scene';
import { added, SIGNATURE } from './examples';
import { everyone, NO_ACCOUNT, type Row } from './row';

// Those who see the lease are told that it is not theirs to do.
const NOT_THEIRS = {
  ...NO_ACCOUNT,
  owner: 403,
  teamAdmin: 403,
  recipient: 403,
  recipientWithCode: 403,
};
const SESSIONS_ONLY = {
  ...everyone(403),
  noLogin: 401,
  reassignedSession: 409,
  foreignSession: 404,
};
const NOT_THEIR_VALUE = { ...SESSIONS_ONLY, session: 400, guestSession: 400 };

function tokenFor(pick) {
  return scene => ({
    params: { id: scene.lease.id },
    body: { recipientId: pick(scene).id },
  });
}

/** A Finish with a value for the recipient's signature field, unless another is given. */
function finish({ lease }, value, field = lease.fields[0]) {
  return {
    params: { id: lease.id },
    body: { timeZone: 'Europe/Paris', values: [{ fieldId: field.id, value }] },
  };
}

async function mailedLink({ server, owner }, authType = 'none') {
  const tenant = aRecipient({ authType, accessCode: 'open sesame' });
  await sendDocument(owner, { recipients: [tenant] });
  return invitationToken(server, tenant);
}

/** The token goes in the path or in the body, as the route has it. */
function byLink(getToken, code?: string) {
  return async scene => {
    const token = await getToken(scene);
    return {
      params: { token, page: 1 },
      query: { width: 200 },
      body: { token, code },
    };
  };
}

const alteredLink = async scene =>
  (await mailedLink(scene)).replace(/.{10}$/, 'A'.repeat(10));
const linkWithCode = scene => mailedLink(scene, 'access_code');

const LINK_PAGES = [
  'GET /sign/:token/pages/:page/image',
  'GET /sign/:token/pages/:page/text',
];
const LINK_ROUTES = [
  'POST /signing/invitation',
  'POST /signing/open',
  'GET /sign/:token',
  ...LINK_PAGES,
];

export const signingRows: Row[] = [
  {
    route: 'POST /documents/:id/signing-token',
    when: 'for the recipient',
    request: tokenFor(({ lease }) => lease.tenant),
    answers: { ...NOT_THEIRS, recipient: 200 },
  },
  {
    route: 'POST /documents/:id/signing-token',
    when: 'for a guest',
    request: tokenFor(({ lease }) => lease.guest),
    answers: { ...NOT_THEIRS, owner: 200 },
  },
  {
    route: 'POST /documents/:id/signing-token',
    when: 'for someone whose turn has not come',
    request: tokenFor(({ lease }) => lease.last),
    answers: NOT_THEIRS,
  },
  {
    route: 'POST /documents/:id/signing-token',
    when: "for another document's recipient",
    request: tokenFor(({ foreignLease }) => foreignLease.tenant),
    answers: NO_ACCOUNT,
  },
  {
    route: 'POST /documents/:id/consent',
    request: ({ lease }) => ({
      params: { id: lease.id },
      body: { version: DISCLOSURE.version },
    }),
    answers: { ...SESSIONS_ONLY, session: 200, guestSession: 200 },
  },
  {
    route: 'POST /documents/:id/decline',
    request: ({ lease }) => ({
      params: { id: lease.id },
      body: { reason: 'The rent is wrong' },
    }),
    spare: withSpareLease,
    answers: { ...SESSIONS_ONLY, session: 200, guestSession: 200 },
  },
  {
    route: 'POST /documents/:id/sign',
    when: "in the recipient's field",
    request: scene => finish(scene, DRAWN_SIGNATURE),
    spare: withSpareLease,
    answers: { ...NOT_THEIR_VALUE, session: 200 },
  },
  {
    route: 'POST /documents/:id/sign',
    when: "in another document's field",
    request: scene =>
      finish(scene, DRAWN_SIGNATURE, scene.foreignLease.fields[0]),
    answers: NOT_THEIR_VALUE,
  },
  {
    route: 'POST /documents/:id/sign',
    when: "with the recipient's saved signature",
    async request(scene) {
      const id = await added(scene.recipient, '/saved-signatures', SIGNATURE);
      return finish(scene, { kind: 'saved', id });
    },
    spare: withSpareLease,
    answers: { ...NOT_THEIR_VALUE, session: 200 },
  },
  ...['recipient', 'guest'].map((whose, index) => ({
    route: 'POST /documents/:id/sign',
    when: `with the owner's saved signature in the ${whose}'s field`,
    async request(scene) {
      const id = await added(scene.owner, '/saved-signatures', SIGNATURE);
      return finish(scene, { kind: 'saved', id }, scene.lease.fields[index]);
    },
    answers: NOT_THEIR_VALUE,
  })),
  {
    route: 'POST /documents/:id/sign',
    when: 'once revoked',
    stage: withRevokedLease,
    request: scene => finish(scene, DRAWN_SIGNATURE),
    answers: { ...SESSIONS_ONLY, session: 409, guestSession: 409 },
  },

  // The link decides these, and no login makes up for a wrong one.
  ...LINK_ROUTES.map(route => ({
    route,
    request: byLink(mailedLink, ''),
    answers: { nobody: 200 },
  })),
  {
    route: 'POST /signing/code',
    request: byLink(scene => mailedLink(scene, 'email_otp')),
    answers: { nobody: 200 },
  },
  ...[...LINK_ROUTES, 'POST /signing/code'].map(route => ({
    route,
    when: 'by an altered link',
    request: byLink(alteredLink),
    answers: everyone(404),
  })),
  ...LINK_PAGES.map(route => ({
    route,
    when: 'where a code is asked for',
    request: byLink(linkWithCode),
    answers: everyone(404),
  })),
  {
    route: 'POST /signing/open',
    when: 'without the code',
    request: byLink(linkWithCode),
    answers: everyone(403),
  },
];
