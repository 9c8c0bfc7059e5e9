import { describe, expect, it } from 'vitest';

import { sendProblems } from '../sendProblems';

const tenant = {
  id: 'tenant',
  name: 'Example Tenant',
  email: 'tenant@example.com',
  phone: null,
  role: 'signer',
  authType: 'none',
  hasAccessCode: false,
};
const reviewer = {
  ...tenant,
  id: 'agent',
  name: 'Example Agent',
  email: 'agent@example.com',
  role: 'reviewer',
};
const signature = {
  id: 'signature',
  recipientId: 'tenant',
  type: 'signature',
  page: 1,
  required: true,
  label: '',
  options: [],
  value: null,
};

function problemsOf(overrides = {}, setUp = { sms: true }) {
  const draft = {
    title: 'Lease',
    expiresInDays: 60,
    alertDaysBefore: 3,
    pageCount: 2,
    recipients: [tenant, reviewer],
    fields: [signature],
  };
  return sendProblems({ ...draft, ...overrides }, setUp);
}

const saying = words => expect.stringContaining(words);

it('finds nothing wrong with a finished draft', () => {
  expect(problemsOf()).toEqual([]);
});

it('lists every problem, in the order of the send flow', () => {
  const problems = problemsOf({
    title: ' ',
    pageCount: 0,
    recipients: [{ ...tenant, name: '' }],
    fields: [],
  });

  expect(problems.map(({ step }) => step)).toEqual([
    'file',
    'recipients',
    'fields',
    'review',
  ]);
});

it('wants the expiry alert to have fewer days than the expiry', () => {
  expect(problemsOf({ expiresInDays: 3 })).toEqual([
    { step: 'review', message: saying('expiry alert') },
  ]);
});

describe('recipients', () => {
  const withTenant = changes => ({ recipients: [{ ...tenant, ...changes }] });

  it('must be at least one', () => {
    expect(problemsOf({ recipients: [], fields: [] })).toEqual([
      { step: 'recipients', message: saying('at least one recipient') },
    ]);
  });

  it.each([
    ['Recipient 1: Enter a name', { name: '' }],
    ['valid email', { email: 'tenant@example' }],
    ['needs a phone number', { authType: 'sms_otp' }],
    ['country code', { authType: 'sms_otp', phone: '(202) 555-0143' }],
    ['valid phone number', { phone: '+12' }],
    ['Enter an access code', { authType: 'access_code' }],
  ])('are told "%s"', (words, changes) => {
    expect(problemsOf(withTenant(changes))).toEqual([
      { step: 'recipients', recipientId: 'tenant', message: saying(words) },
    ]);
  });

  it.each(['+1 (202) 555-0143', '+44 (0)20 7946 0018', '0049 30/901820'])(
    'may have a phone typed as %s',
    phone => {
      expect(problemsOf(withTenant({ authType: 'sms_otp', phone }))).toEqual(
        [],
      );
    },
  );

  it('cannot share an email, whatever its case or stray spaces', () => {
    const recipients = [tenant, { ...reviewer, email: ' Tenant@Example.com ' }];

    expect(problemsOf({ recipients })).toMatchObject([
      { recipientId: 'agent', message: saying('already has this email') },
    ]);
  });

  it('cannot get SMS codes from a server without a gateway', () => {
    const draft = withTenant({ authType: 'sms_otp', phone: '+12025550143' });

    expect(problemsOf(draft, { sms: false })).toMatchObject([
      { message: saying('cannot send SMS') },
    ]);
  });
});

describe('fields', () => {
  it.each([{ required: false }, { type: 'initials' }])(
    'like %o do not count as the signature of a signer',
    changes => {
      expect(problemsOf({ fields: [{ ...signature, ...changes }] })).toEqual([
        {
          step: 'fields',
          recipientId: 'tenant',
          message: saying('required signature field'),
        },
      ]);
    },
  );

  it.each([
    ['past the last page', { page: 3 }],
    ['needs a recipient', { recipientId: 'removed' }],
    ['needs a recipient', { recipientId: null }],
    ['belongs to a reviewer', { recipientId: 'agent' }],
    ['at least one option', { type: 'dropdown', options: [''] }],
    [
      'text field "Rent" on page 1 is empty',
      { type: 'text', label: 'Rent', recipientId: null },
    ],
  ])('are told "%s"', (words, changes) => {
    const fields = [signature, { ...signature, id: 'other', ...changes }];

    expect(problemsOf({ fields })).toEqual([
      { step: 'fields', fieldId: 'other', message: saying(words) },
    ]);
  });
});
