import fc from 'fast-check';

import { fieldTypeSchema } from '../../schemas/fields';
import { keepOnPage } from '../fieldGeometry';

export const SEEDED = { seed: 20270107, numRuns: 300 };
export const LETTER = { width: 612, height: 792 };

/** Evenly spread, where `fc.double` would crowd around zero. */
export const between = (min: number, max: number) =>
  fc.nat(100_000).map(step => min + ((max - min) * step) / 100_000);

export const anyPoint = (min: number, max: number) =>
  fc.record({ x: between(min, max), y: between(min, max) });

export const anyType = fc.constantFrom(...fieldTypeSchema.options);

export const anyPage = fc.record({
  width: between(72, 3000),
  height: between(72, 3000),
});

export const anyBox = fc
  .record({
    x: between(0, 1),
    y: between(0, 1),
    w: between(0.01, 0.8),
    h: between(0.01, 0.3),
  })
  .map(keepOnPage);
