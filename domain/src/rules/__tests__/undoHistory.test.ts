import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import {
  EMPTY_HISTORY,
  redo,
  remember,
  type Timeline,
  undo,
} from '../undoHistory';
import { SEEDED } from './geometryArbitraries';

type Step = (timeline: Timeline<number>) => Timeline<number>;

const edit: Step = ({ history, present }) => ({
  history: remember(history, present),
  present: present + 1,
});

const times = (count: number, step: Step) => Array<Step>(count).fill(step);

const play = (steps: Step[]) =>
  steps.reduce<Timeline<number>>((timeline, step) => step(timeline), {
    history: EMPTY_HISTORY,
    present: 0,
  });

const anySteps = fc.array(fc.constantFrom<Step>(edit, edit, undo, redo), {
  maxLength: 300,
  size: 'max',
});

describe('the undo history', () => {
  it('goes back 50 steps and no further', () => {
    expect(play([...times(60, edit), ...times(60, undo)]).present).toBe(10);
  });

  it('redoes all 50 steps', () => {
    const steps = [...times(50, edit), ...times(50, undo), ...times(50, redo)];

    expect(play(steps).present).toBe(50);
  });

  it('has nothing to redo after a new edit', () => {
    expect(play([edit, edit, edit, undo, undo, undo, edit, redo]).present).toBe(
      1,
    );
  });

  it('takes back exactly the last edit, whatever came before', () => {
    fc.assert(
      fc.property(anySteps, steps => {
        expect(play([...steps, edit, undo]).present).toBe(play(steps).present);
      }),
      SEEDED,
    );
  });

  it('is unchanged by an undo and a redo, whatever came before', () => {
    fc.assert(
      fc.property(anySteps, steps => {
        expect(play([...steps, edit, undo, redo])).toEqual(
          play([...steps, edit]),
        );
      }),
      SEEDED,
    );
  });
});
