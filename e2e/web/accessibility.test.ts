import { describe, expect, it } from 'vitest';

import { aRecipient } from '../../server/src/documents/__tests__/support/drafts';
import { everyField } from './support/everyField';
import { DESKTOP, PHONE, useSite } from './support/useSite';

const site = useSite();

async function visitEveryField(screen) {
  const tenant = aRecipient();
  const { link } = await site.send({
    message: 'Please sign by Friday.',
    recipients: [tenant],
    fields: everyField(tenant),
  });
  return site.visit(link, screen);
}

describe.each([
  ['a phone in the dark theme', { ...PHONE, colorScheme: 'dark' }],
  ['a desktop in the light theme', { ...DESKTOP, colorScheme: 'light' }],
])('on %s, axe finds no WCAG 2.2 AA violation', (_name, screen) => {
  async function check(visitor, text) {
    await visitor.sees(text);
    expect(await visitor.accessibilityViolations()).toEqual([]);
  }

  it('while reading and declining', async () => {
    const signer = await visitEveryField(screen);
    await check(signer, '1. Purpose');
    await signer.tap('e-signature disclosure');
    await check(signer, 'Paper copies');
    await signer.tap('Close', 'Decline', 'Decline document');
    await check(signer, 'Give a reason.');
  });

  it('on the pad and among the fields', async () => {
    const signer = await visitEveryField(screen);
    await signer.tap('Agree and continue', 'Sign here');
    await check(signer, 'Draw your signature here');
    await signer.tap('Type');
    await check(signer, 'Your name');
    await signer.tap('Adopt and sign', 'Next');
    await check(signer, 'Rent');
  });

  it('from the code to the last screen', async () => {
    const tenant = aRecipient({ authType: 'email_otp' });
    const { link } = await site.send({ recipients: [tenant] });
    const signer = await site.visit(link, screen);
    await signer.tap('Send the code');
    await check(signer, 'Check your email');
    const { code } = await site.server.inbox.next(tenant.email, /code/);
    await signer.type('6-digit code', code);
    await signer.agreeAndSign();
    await signer.tap('Finish');
    await check(signer, 'Download sealed copy');
  });

  it.each(['/', '/verify', '/open/team', '/sign/cut-off'])(
    'at %s',
    async path => {
      await check(await site.visit(path, screen), 'Paraph');
    },
  );
});

it('can be signed with the keyboard alone', async () => {
  const signer = await visitEveryField(DESKTOP);
  const { keyboard } = signer.page;
  async function tabToAndPress(...names) {
    for (const name of names) {
      while (
        !(await signer.button(name).evaluate(it => it.matches(':focus')))
      ) {
        await keyboard.press('Tab');
      }
      await keyboard.press('Enter');
    }
  }

  await tabToAndPress(
    'Agree and continue',
    'Sign here',
    'Type',
    'Adopt and sign',
  );
  await tabToAndPress('Initial here', 'Type', 'Adopt and initial');
  await keyboard.type('1450\n');
  await keyboard.type('12');
  await tabToAndPress('Next');
  await keyboard.press('Space');
  await tabToAndPress('Finish');

  await signer.sees('You have signed');
});

it('gives a screen reader the text of each page', async () => {
  const signer = await site.visit((await site.send()).link);
  await signer.sees('1. Purpose');

  const spoken = await signer.reader.ariaSnapshot();

  expect(spoken).toMatch(/heading "Page 1 of 2".*The parties named below/s);
});
