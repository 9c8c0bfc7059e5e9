import { describe, expect, it } from 'vitest';

import {
  allowedActions,
  isEverAllowed,
  needsSigningSession,
} from '../allowedActions';

const now = new Date('2027-01-07T10:00:00Z');
const owner = { isOwner: true, isTeamAdmin: false, recipientId: null };
const admin = { isOwner: false, isTeamAdmin: true, recipientId: null };
const tenant = { isOwner: false, isTeamAdmin: false, recipientId: 'tenant' };

function aDocument({ recipient = {}, ...overrides } = {}) {
  return {
    status: 'in_progress',
    finalising: false,
    expiresAt: '2027-03-01T10:00:00Z',
    sender: { email: 'owner@example.com' },
    viewer: owner,
    recipients: [
      {
        id: 'tenant',
        email: 'tenant@example.com',
        role: 'signer',
        state: 'sent',
        authType: 'none',
        ...recipient,
      },
    ],
    ...overrides,
  };
}

const actionsFor = overrides => allowedActions(aDocument(overrides), now);

describe('the sender', () => {
  it('edits, sends, clones or deletes a draft', () => {
    expect(actionsFor({ status: 'draft' })).toEqual([
      'read',
      'edit',
      'send',
      'clone',
      'delete',
    ]);
  });

  it('steers a document in progress, and can no longer edit or delete it', () => {
    expect(actionsFor({})).toEqual([
      'read',
      'remind',
      'extend',
      'reassign',
      'download',
      'download_audit',
      'clone',
      'revoke',
    ]);
  });

  it('only clones an expired document or downloads its trail', () => {
    expect(actionsFor({ status: 'expired' })).toEqual([
      'download_audit',
      'clone',
    ]);
  });

  it('finds a document expired before the job has run', () => {
    expect(actionsFor({ expiresAt: now })).toEqual(['download_audit', 'clone']);
  });

  it('cannot revoke once everyone has finished', () => {
    expect(actionsFor({ finalising: true })).not.toContain('revoke');
  });

  it.each(['in_progress', 'completed', 'declined', 'revoked', 'expired'])(
    'downloads the trail of a %s document',
    status => {
      expect(actionsFor({ status })).toContain('download_audit');
    },
  );

  it("hosts a guest once it is the guest's turn", () => {
    const guest = state => ({ recipient: { role: 'in_person', state } });

    expect(actionsFor(guest('sent'))).toContain('host');
    expect(actionsFor(guest('pending'))).not.toContain('host');
  });

  it.each([
    ['a guest', { role: 'in_person' }],
    ['themselves', { email: 'owner@example.com' }],
  ])('has nobody to remind when waiting only for %s', (_who, recipient) => {
    expect(actionsFor({ recipient })).not.toContain('remind');
  });
});

describe('a recipient', () => {
  it('reads, signs and downloads in their turn', () => {
    expect(actionsFor({ viewer: tenant })).toEqual([
      'read',
      'sign',
      'download',
    ]);
  });

  it('cannot sign twice', () => {
    expect(
      actionsFor({ viewer: tenant, recipient: { state: 'signed' } }),
    ).not.toContain('sign');
  });

  it('cannot sign from afar what was meant to be signed in person', () => {
    expect(
      actionsFor({ viewer: tenant, recipient: { role: 'in_person' } }),
    ).not.toContain('sign');
  });

  it.each(['declined', 'revoked', 'expired'])(
    'can do nothing with a %s document',
    status => {
      expect(actionsFor({ viewer: tenant, status })).toEqual([]);
    },
  );

  it('may never revoke', () => {
    expect(isEverAllowed('revoke', tenant)).toBe(false);
  });
});

describe('a team admin', () => {
  it('only reads and reminds', () => {
    expect(actionsFor({ viewer: admin })).toEqual(['read', 'remind']);
  });

  it('has no part in a draft', () => {
    expect(actionsFor({ viewer: admin, status: 'draft' })).toEqual([]);
  });
});

describe('reading takes a signing session', () => {
  const needsOne = (viewer, authType) =>
    needsSigningSession(
      'read',
      aDocument({ viewer, recipient: { authType } }),
      now,
    );

  it('for a recipient with a code', () => {
    expect(needsOne(tenant, 'sms_otp')).toBe(true);
  });

  it('but not for one without', () => {
    expect(needsOne(tenant, 'none')).toBe(false);
  });

  it('nor for one who is also the sender', () => {
    expect(needsOne({ ...tenant, isOwner: true }, 'sms_otp')).toBe(false);
  });
});
