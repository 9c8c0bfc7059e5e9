// These try the rule on values alone: nothing here asks DNS or connects.
import { expect, it } from 'vitest';

import { resolveTarget } from '../resolveTarget';

const HOOK = 'https://hooks.example.com/paraph';
const NOT_PUBLIC = 'A webhook address must be on the public internet.';
const PUBLIC = ['93.184.215.14', '2606:2800:21f:cb07::1'];

function resolve(url, answers = PUBLIC, allowsPrivateWebhooks = false) {
  return resolveTarget(
    { resolveHost: async () => answers, config: { allowsPrivateWebhooks } },
    url,
  );
}

it('gives the public addresses of a name', async () => {
  expect((await resolve(HOOK)).addresses).toEqual(PUBLIC);
});

it.each([
  '127.0.0.1',
  '0.0.0.0',
  '10.1.2.3',
  '172.16.0.1',
  '192.168.1.1',
  '169.254.1.1',
  '100.64.0.1',
  '198.18.0.1',
  '224.0.0.1',
  '255.255.255.255',
  '::',
  '::1',
  'fe80::1',
  'fec0::1',
  'fd00::1',
  '::ffff:10.1.2.3',
  '::a01:203',
  '64:ff9b::a01:203',
  '2002:a01:203::1',
])('refuses a name that resolves to %s', async address => {
  await expect(resolve(HOOK, [address])).rejects.toThrow(NOT_PUBLIC);
});

it('refuses a name with one private address among public ones', async () => {
  await expect(resolve(HOOK, [...PUBLIC, '10.1.2.3'])).rejects.toThrow(
    NOT_PUBLIC,
  );
});

it.each([
  'https://127.0.0.1',
  'https://2130706433',
  'https://0x7f.1',
  'https://[::1]',
])('refuses %s', async url => {
  await expect(resolve(url)).rejects.toThrow(NOT_PUBLIC);
});

it('refuses plain HTTP', async () => {
  await expect(resolve('http://hooks.example.com')).rejects.toThrow(
    'must start with https://',
  );
});

it('refuses a password in the address', async () => {
  await expect(
    resolve('https://user:secret@hooks.example.com'),
  ).rejects.toThrow('cannot hold a name or a password');
});

it('says when a name is not found', async () => {
  await expect(resolve(HOOK, [])).rejects.toThrow(
    'No server named hooks.example.com could be found.',
  );
});

it('takes a private address where the operator allows it', async () => {
  expect(
    (await resolve('http://crm.internal', ['10.1.2.3'], true)).addresses,
  ).toEqual(['10.1.2.3']);
});
