import { describe, expect, it } from 'vitest';

import { blankField, duplicateField, repeatField } from '../newFields';
import { fieldsOfBlocks, suggestedBlocks } from '../suggestedBlocks';
import { LETTER } from './geometryArbitraries';

const initials = blankField('initials', 'tenant', {
  page: 2,
  x: 0.85,
  y: 0.94,
  w: 0.1,
  h: 0.04,
});
const PAGES = [LETTER, LETTER, LETTER];

describe('copies of a field', () => {
  it('puts a duplicate above a field at the foot of the page', () => {
    const copy = duplicateField(initials, LETTER);

    expect(copy.y + copy.h).toBeLessThan(initials.y);
  });

  it('repeats a field on every other page', () => {
    const copies = repeatField(initials, [initials], PAGES);

    expect(copies.map(({ page }) => page)).toEqual([1, 3]);
  });

  it('adds nothing when a field is repeated a second time', () => {
    const fields = [initials, ...repeatField(initials, [initials], PAGES)];

    expect(repeatField(initials, fields, PAGES)).toEqual([]);
  });
});

describe('suggested blocks', () => {
  const suggest = (party, type, y) => ({
    ...blankField(type, null, { page: 1, x: party * 0.3, y, w: 0.25, h: 0.04 }),
    party,
    source: 'line',
  });
  const suggestions = [2, 1].flatMap(party => [
    suggest(party, 'signature', 0.7),
    suggest(party, 'date', 0.8),
  ]);
  const offered = (fields, signers) =>
    fieldsOfBlocks(suggestedBlocks(suggestions, fields, signers));
  const summary = fields =>
    fields.map(({ recipientId, type }) => `${recipientId} ${type}`);

  it('gives the blocks to the signers in order', () => {
    expect(offered([], ['landlord', 'tenant'])).toMatchObject([
      { recipientId: 'landlord', type: 'signature', x: 0.3 },
      { recipientId: 'landlord', type: 'date', x: 0.3 },
      { recipientId: 'tenant', type: 'signature', x: 0.6 },
      { recipientId: 'tenant', type: 'date', x: 0.6 },
    ]);
  });

  it('leaves out a block that has no signer', () => {
    expect(summary(offered([], ['me']))).toEqual(['me signature', 'me date']);
  });

  it('offers nothing where the sender has already put a field', () => {
    const own = blankField('signature', 'me', {
      page: 1,
      x: 0.32,
      y: 0.69,
      w: 0.25,
      h: 0.05,
    });

    expect(summary(offered([own], ['me']))).toEqual(['me date']);
  });

  it('does not offer again what was accepted and then deleted', () => {
    const [signature] = offered([], ['me']);

    expect(offered([signature], ['me'])).toEqual([]);
  });

  it('offers the second block once a second signer is added', () => {
    const accepted = offered([], ['landlord']);

    expect(summary(offered(accepted, ['landlord', 'tenant']))).toEqual([
      'tenant signature',
      'tenant date',
    ]);
  });

  it('does not offer the first block to someone who took the second', () => {
    const secondBlock = offered([], ['other', 'me']).slice(2);

    expect(offered(secondBlock, ['me'])).toEqual([]);
  });
});
