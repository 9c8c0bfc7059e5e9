import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import {
  moveRecipient,
  nextStep,
  recipientsToInvite,
  renumber,
  setSameStepAsPrevious,
} from '../signingOrder';

// A list is written like 'a1 b2 c2': a name, then its order.
const listOf = text =>
  text.split(' ').map(([name, order]) => ({ name, order: Number(order) }));
const written = list => list.map(({ name, order }) => name + order).join(' ');

describe('who is invited', () => {
  const invited = (text, states, enforceOrder = true) =>
    written(
      recipientsToInvite(
        listOf(text).map(person => ({
          ...person,
          state: states[person.name] ?? 'pending',
        })),
        enforceOrder,
      ),
    );

  it('is everyone where the order is not enforced', () => {
    expect(invited('a1 b2 c3', {}, false)).toBe('a1 b2 c3');
  });

  it('is the lowest step first, whatever its number', () => {
    expect(invited('a7 b3 c3', {})).toBe('b3 c3');
  });

  it('is nobody while a step is unfinished', () => {
    expect(invited('a1 b1 c2', { a: 'signed', b: 'viewed' })).toBe('');
  });

  it('is the next step once signers and reviewers have finished', () => {
    expect(invited('a1 b1 c2 d3', { a: 'signed', b: 'reviewed' })).toBe('c2');
  });
});

describe('a drag', () => {
  const dragged = (text, from, to) =>
    written(moveRecipient(listOf(text), from, to));

  it('renumbers from 1', () => {
    expect(dragged('a1 b2 c3', 2, 0)).toBe('c1 a2 b3');
  });

  it('leaves a shared step of others whole', () => {
    expect(dragged('a1 b1 c2', 2, 0)).toBe('c1 a2 b2');
  });

  it('into the middle of a shared step joins it', () => {
    expect(dragged('a1 b1 c2', 2, 1)).toBe('a1 c1 b1');
  });

  it('out of a shared step makes a new one', () => {
    expect(dragged('a1 b1 c2', 0, 2)).toBe('b1 c2 a3');
  });

  it('never loses a person or leaves a gap', () => {
    const orders = fc.array(fc.integer({ min: 1, max: 9 }), { minLength: 1 });

    fc.assert(
      fc.property(orders, fc.nat(), fc.nat(), (numbers, from, to) => {
        const list = numbers.sort().map((order, id) => ({ id, order }));

        const moved = moveRecipient(list, from % list.length, to % list.length);

        const steps = [...new Set(moved.map(({ order }) => order))];
        expect(steps).toEqual(steps.map((_, index) => index + 1));
        expect(new Set(moved.map(({ id }) => id)).size).toBe(list.length);
      }),
      { seed: 2027 },
    );
  });
});

describe('"same step as previous"', () => {
  it('gives equal numbers, and pulls later steps up', () => {
    expect(written(setSameStepAsPrevious(listOf('a1 b2 c3'), 1, true))).toBe(
      'a1 b1 c2',
    );
  });

  it('splits a step when turned off', () => {
    expect(written(setSameStepAsPrevious(listOf('a1 b1 c2'), 1, false))).toBe(
      'a1 b2 c3',
    );
  });
});

it('closes the gap that a removed person leaves', () => {
  expect(written(renumber(listOf('a1 c3 d3')))).toBe('a1 c2 d2');
});

it('puts a new person in a step of their own', () => {
  expect(nextStep(listOf('a1 b2 c2'))).toBe(3);
});
