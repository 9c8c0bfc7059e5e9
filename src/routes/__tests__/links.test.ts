import { destinationOf } from '../links';

it.each([
  ['https://sign.example.com/sign/a-b_c', 'SigningLink', { token: 'a-b_c' }],
  [
    'https://sign.example.com/sign/abc?from=mail',
    'SigningLink',
    { token: 'abc' },
  ],
  ['paraph://open/sign-in/abc', 'MagicLink', { token: 'abc' }],
  ['paraph://open/reset-password/abc/', 'ResetPassword', { token: 'abc' }],
  ['paraph://open/confirm-email/abc', 'ConfirmEmail', { token: 'abc' }],
  ['paraph://open/documents/42', 'DocumentDetail', { documentId: '42' }],
  ['https://example.com/open/team', 'Team', undefined],
])('leads %s to %s', (url, name, params) => {
  expect(destinationOf(url)).toEqual({ name, params });
});

it.each([
  'https://sign.example.com/',
  'paraph://open/sign-in',
  'paraph://open/unknown/abc',
])('leads %s nowhere', url => {
  expect(destinationOf(url)).toBeNull();
});
