import { describe, expect, it } from 'vitest';

import { actionForPress } from '../fieldPress';
import { startWalkthrough, walkthroughReducer } from '../walkthrough';
import {
  canFinish,
  finishRequest,
  nextOptionalField,
  nextRequiredField,
  previousField,
  progressOf,
  suggestedText,
  valueOf,
} from '../walkthroughSelectors';

const TYPED = { kind: 'typed', text: 'Example Tenant', font: 'caveat' };
const DRAWN = { kind: 'drawn', strokes: [[[1, 2]]] };

/** Fields by id, as a type or as overrides. They run down page 1. */
function walkThrough(fieldsById, start = {}) {
  const fields = Object.entries(fieldsById).map(([id, field], index) => ({
    id,
    recipientId: 'me',
    type: 'text',
    page: 1,
    ...{ x: 0.1, y: index / 10, w: 0.3, h: 0.05 },
    required: true,
    ...(typeof field === 'string' ? { type: field } : field),
  }));
  const signer = { id: 'me', name: 'Example Tenant' };

  return startWalkthrough({ fields, signer, today: 'May 1, 2027', ...start });
}

const after = (walk, ...actions) => actions.reduce(walkthroughReducer, walk);
const visit = fieldId => ({ type: 'visit', fieldId });
const answer = (fieldId, value) => ({ type: 'answer', fieldId, value });
const sign = fieldId => ({ type: 'sign', fieldId });
const adopt = (signature, kind = 'signature') => ({
  type: 'adopt',
  kind,
  adopted: { signature },
});
const shown = walk => walk.fields.map(field => valueOf(walk, field));
const sent = walk => finishRequest(walk, 'UTC').values.map(one => one.value);

describe('the way through', () => {
  it('holds only the signer’s own fields', () => {
    const walk = walkThrough({ a: { recipientId: 'other' }, b: 'text' });

    expect(walk.fields.map(field => field.id)).toEqual(['b']);
  });

  it('runs by page, then by line, then from the left', () => {
    const walk = walkThrough({
      d: { page: 2, y: 0.1 },
      c: { y: 0.8 },
      b: { x: 0.6, y: 0.49 },
      a: { x: 0.1, y: 0.5 },
    });

    expect(walk.fields.map(field => field.id)).toEqual(['a', 'b', 'c', 'd']);
  });

  it('leads Next past optional fields and those that fill themselves', () => {
    const fields = { a: { required: false }, b: 'name', c: 'date', d: 'text' };

    expect(nextRequiredField(walkThrough(fields)).id).toBe('d');
  });

  it('leads Next back to a field that was skipped', () => {
    const walk = after(walkThrough({ a: 'text', b: 'text' }), answer('b', 'x'));

    expect(nextRequiredField(walk).id).toBe('a');
  });

  it('reaches an optional field that is still empty', () => {
    const optional = { required: false };
    const walk = walkThrough({ a: optional, b: 'text', c: optional });

    expect(nextOptionalField(after(walk, visit('a'))).id).toBe('c');
  });

  it('steps back to a filled field, past a date', () => {
    const walk = walkThrough({ a: 'name', b: 'date', c: 'text', d: 'text' });

    expect(previousField(after(walk, visit('c'))).id).toBe('a');
  });
});

describe('progress', () => {
  it('counts the required fields that ask something of the signer', () => {
    const walk = walkThrough({
      a: 'text',
      b: 'signature',
      c: 'name',
      d: 'date',
      e: { required: false },
    });

    expect(progressOf(after(walk, answer('a', 'x')))).toEqual({
      done: 1,
      total: 2,
    });
  });

  it.each([
    ['text', '   '],
    ['name', ''],
    ['checkbox', 'false'],
  ])('bars Finish while a required %s field holds "%s"', (type, value) => {
    const walk = after(walkThrough({ a: type }), answer('a', value));

    expect(canFinish(walk)).toBe(false);
  });

  it('goes on from entries that were kept as JSON', () => {
    const fields = { a: 'signature' };
    const before = after(walkThrough(fields), adopt(DRAWN), sign('a'));

    const entries = JSON.parse(JSON.stringify(before.entries));

    expect(canFinish(walkThrough(fields, { entries }))).toBe(true);
  });
});

describe('signatures', () => {
  const twoSignatures = walkThrough({ a: 'signature', b: 'signature' });

  it('stand only where the signer has tapped', () => {
    const walk = after(twoSignatures, adopt(DRAWN), sign('a'));

    expect(shown(walk)).toEqual([DRAWN, null]);
  });

  it('move the signer on to the next required field', () => {
    const walk = after(twoSignatures, adopt(DRAWN), sign('a'));

    expect(walk.currentFieldId).toBe('b');
  });

  it('all change when another is adopted', () => {
    const walk = after(twoSignatures, adopt(DRAWN), sign('a'), sign('b'));

    expect(shown(after(walk, adopt(TYPED)))).toEqual([TYPED, TYPED]);
  });

  it('can be taken out of one field', () => {
    const walk = after(twoSignatures, adopt(DRAWN), sign('a'), sign('b'));

    const unsigned = after(walk, { type: 'unsign', fieldId: 'a' });

    expect(shown(unsigned)).toEqual([null, DRAWN]);
  });

  it('start as the account’s default, which Finish names by its id', () => {
    const saved = { kind: 'signature', signature: DRAWN };
    const savedSignatures = [
      { ...saved, id: 'usual', isDefault: true },
      { ...saved, id: 'spare', isDefault: false },
    ];

    const walk = walkThrough({ a: 'signature' }, { savedSignatures });

    expect(sent(after(walk, sign('a')))).toEqual([
      { kind: 'saved', id: 'usual' },
    ]);
  });

  it('suggest the first letters of a name as initials', () => {
    expect(suggestedText('initials', 'élise  (Example) Tenant')).toBe('ÉET');
  });
});

describe('a tap', () => {
  const tap = walk => actionForPress(walk, walk.fields[0]);
  const oneSignature = walkThrough({ a: 'signature' });

  it('asks for the pad until a signature is adopted', () => {
    expect(tap(oneSignature)).toBeNull();
  });

  it('signs with the adopted signature', () => {
    expect(tap(after(oneSignature, adopt(DRAWN)))).toEqual(sign('a'));
  });

  it('ticks a box', () => {
    expect(tap(walkThrough({ a: 'checkbox' }))).toEqual(answer('a', 'true'));
  });
});

describe('Finish', () => {
  it('sends each drawing once, and points at it for repeats', () => {
    const walk = after(
      walkThrough({ a: 'initials', b: 'signature', c: 'initials' }),
      adopt(DRAWN, 'initials'),
      adopt(TYPED),
      ...['a', 'b', 'c'].map(sign),
    );

    expect(sent(walk)).toEqual([DRAWN, TYPED, { kind: 'same', fieldId: 'a' }]);
  });

  it('sends the name, and leaves the date to the server', () => {
    const walk = walkThrough({ a: 'name', b: 'date' });

    expect(sent(walk)).toEqual(['Example Tenant']);
  });

  it('sends an unticked box, and no other empty field', () => {
    const walk = walkThrough({
      a: { type: 'checkbox', required: false },
      b: { type: 'text', required: false },
      c: { type: 'initials', required: false },
    });

    expect(sent(walk)).toEqual(['false']);
  });
});
