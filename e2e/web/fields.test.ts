import { describe, expect, it } from 'vitest';

import {
  aField,
  aRecipient,
  readDocument,
  sendDocument,
} from '../../server/src/documents/__tests__/support/drafts';
import { signAs } from '../../server/src/documents/__tests__/support/signing';
import { everyField } from './support/everyField';
import { SCREENS, useSite } from './support/useSite';

const site = useSite();

async function visitWith(fieldsOf, screen?) {
  const tenant = aRecipient();
  const { id, link } = await site.send({
    recipients: [tenant],
    fields: fieldsOf(tenant),
  });
  const signer = await site.visit(link, screen);

  async function finish() {
    await signer.tap('Finish');
    await signer.sees('You have signed');
    const { fields } = await readDocument(site.sender, id);
    return fields.map(field => field.value);
  }
  return { signer, finish };
}

/** Signs, and leaves the signer in a text field near the foot of the page. */
async function reachRent() {
  const visit = await visitWith(tenant => [
    aField(tenant, { y: 0.2 }),
    aField(tenant, { type: 'text', label: 'Rent', y: 0.9, h: 0.02 }),
  ]);
  await visit.signer.agreeAndSign();
  return visit;
}

it.each(SCREENS)('fills every type of field on a %s', async (_name, screen) => {
  const { signer, finish } = await visitWith(everyField, screen);

  await signer.agreeAndSign();
  await signer.tap('Initial here', 'Type', 'Adopt and initial');
  await signer.sees('2 of 5');
  await signer.type('Rent', '1450');
  await signer.tap('Next');
  await signer.page.getByRole('combobox').selectOption('12 months');
  await signer.tap('Next', 'No pets: not ticked', '1 optional');
  await signer.type('Remarks', 'Two keys');

  expect(await finish()).toMatchObject([
    { text: 'Example Tenant' },
    { text: 'ET' },
    'Example Tenant',
    expect.stringMatching(/^[A-Z][a-z]+ \d+, \d{4}$/),
    '1450',
    '12 months',
    'true',
    'Two keys',
  ]);
});

it('shows what an earlier signer put in', async () => {
  const first = aRecipient({ name: 'Example Landlord', order: 1 });
  const second = aRecipient({ order: 2 });
  await sendDocument(site.sender, {
    enforceOrder: true,
    recipients: [first, second],
    fields: [
      aField(first, { y: 0.1 }),
      aField(first, { type: 'text', y: 0.2 }),
      aField(second),
    ],
  });
  await signAs(site.server, first);

  const signer = await site.visit(await site.linkOf(second));

  await signer.sees('Example text');
  await signer.hasInView(
    signer.page.getByLabel('Example Landlord, Signature: signed'),
  );
});

it('says why Next goes nowhere from the last empty field', async () => {
  const { signer } = await reachRent();

  await signer.tap('Next');

  await signer.sees('"Rent" on page 1 is required');
});

it('keeps the field in view when the keyboard opens', async () => {
  const { signer } = await reachRent();

  await signer.page.setViewportSize({ width: 320, height: 280 });

  await signer.hasInView(signer.button('Rent: required'));
});

describe('the pad', () => {
  const oneSignature = tenant => [aField(tenant)];
  const twoSignatures = tenant => [aField(tenant), aField(tenant, { page: 2 })];

  it('opens once, and each further field takes one tap', async () => {
    const { signer, finish } = await visitWith(twoSignatures);
    await signer.agreeAndSign();

    await signer.tap('Sign here');

    const [first, second] = await finish();
    expect(second).toEqual(first);
  });

  it('changes the signature in every field', async () => {
    const { signer, finish } = await visitWith(twoSignatures);
    await signer.agreeAndSign();

    await signer.tap('Sign here', 'Change', 'Type');
    await signer.page.getByLabel('Caveat').check();
    await signer.tap('Adopt and sign');

    expect(await finish()).toMatchObject([
      { font: 'caveat' },
      { font: 'caveat' },
    ]);
  });

  it('undoes the last stroke only', async () => {
    const { signer, finish } = await visitWith(oneSignature);
    await signer.tap('Agree and continue', 'Sign here');
    await signer.draw();
    await signer.draw();

    await signer.tap('Undo', 'Adopt and sign');

    const [signature] = await finish();
    expect(signature.strokes).toHaveLength(1);
  });

  it('keeps the strokes when the phone is turned', async () => {
    const { signer } = await visitWith(oneSignature);
    await signer.tap('Agree and continue', 'Sign here');
    await signer.draw();
    const ink = () => signer.pad.locator('path').getAttribute('d');
    const upright = await ink();

    await signer.page.setViewportSize({ width: 640, height: 320 });

    expect(upright).toContain('C');
    expect(await ink()).toBe(upright);
  });

  it('follows a finger all the way, without scrolling', async () => {
    const { signer, finish } = await visitWith(oneSignature);
    await signer.tap('Agree and continue', 'Sign here');
    const { x, y } = await signer.pad.boundingBox();

    await signer.touch(
      [120, 90, 60, 30].map(down => [{ x: x + 100, y: y + down }]),
    );
    await signer.tap('Adopt and sign');

    const [{ strokes }] = await finish();
    expect(strokes.map(stroke => stroke.length)).toEqual([4]);
  });
});

describe('what was filled in', () => {
  it('survives a reload', async () => {
    const { signer, finish } = await reachRent();
    await signer.type('Rent', '1450');

    await signer.page.reload();

    expect(await finish()).toMatchObject([{ kind: 'typed' }, '1450']);
  });

  it('survives a Finish without a connection', async () => {
    const { signer, finish } = await reachRent();
    await signer.type('Rent', '1450');

    await signer.page.context().setOffline(true);
    await signer.tap('Finish');
    await signer.sees('Check your connection');
    await signer.page.context().setOffline(false);

    expect(await finish()).toMatchObject([{ kind: 'typed' }, '1450']);
  });

  it('survives a refusal, which leads to the field at fault', async () => {
    const { signer, finish } = await reachRent();
    await signer.type('Rent', 'far too long '.repeat(40));

    await signer.tap('Previous field', 'Finish');
    await signer.sees('"Rent" on page 1');
    await signer.type('Rent', '1450');

    expect(await finish()).toMatchObject([{ kind: 'typed' }, '1450']);
  });

  it('leaves the browser once it is sent', async () => {
    const { signer, finish } = await reachRent();
    await signer.type('Rent', 'a private sum');

    await finish();

    const kept = await signer.page.evaluate(() =>
      JSON.stringify(sessionStorage),
    );
    expect(kept).not.toContain('a private sum');
  });
});
