import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import {
  extendStroke,
  fitInk,
  inkBounds,
  smoothStrokes,
  toSvgPath,
} from '../ink';

/** A stroke from "x,y x,y …". */
const stroke = points =>
  points.split(' ').map(point => point.split(',').map(Number));

const pointsOf = ({ paths }) =>
  paths.flatMap(({ start, curves }) => [
    start,
    ...curves.flatMap(curve => [curve.control1, curve.control2, curve.end]),
  ]);

describe('drawing on a pad', () => {
  it('rounds a point to a tenth of a pixel', () => {
    expect(extendStroke([], [1.2345, 6.789])).toEqual([[1.2, 6.8]]);
  });

  it('drops a point that has hardly moved', () => {
    expect(extendStroke([[10, 10]], [10.5, 11])).toEqual([[10, 10]]);
  });
});

describe('smoothing', () => {
  it('passes through every point', () => {
    const drawn = stroke('0,0 30,40 60,0 90,40');

    const [{ start, curves }] = smoothStrokes([drawn]);

    expect([start, ...curves.map(curve => curve.end)]).toEqual(drawn);
  });

  it('leaves a point in the direction in which it arrived', () => {
    const [{ curves }] = smoothStrokes([stroke('0,0 30,40 60,0')]);

    expect([curves[0].control2, curves[1].control1]).toEqual([
      [20, 40],
      [40, 40],
    ]);
  });

  it('gives a tap some length, so that it is painted as a dot', () => {
    expect(toSvgPath(smoothStrokes([stroke('5,5')]))).toBe(
      'M5 5C5 5 5.02 5 5.02 5',
    );
  });
});

describe('fitting into a field', () => {
  it('finds the bounds of all strokes together', () => {
    const bounds = inkBounds([stroke('10,20 30,20'), stroke('15,50')]);

    expect(bounds).toEqual({ left: 10, top: 20, width: 20, height: 30 });
  });

  it('centres the drawing and keeps its proportions', () => {
    const box = { width: 200, height: 42 };

    const points = pointsOf(fitInk([stroke('500,500 900,900')], box, 1));

    expect([points[0], points.at(-1)]).toEqual([
      [80, 1],
      [120, 41],
    ]);
  });

  it('keeps any drawing, pen and all, inside any field', () => {
    const coordinate = fc.double({ min: -1e6, max: 1e6, noNaN: true });
    const anyStroke = fc.array(fc.tuple(coordinate, coordinate), {
      minLength: 1,
    });
    const side = fc.double({ min: 1, max: 600, noNaN: true });

    fc.assert(
      fc.property(
        fc.array(anyStroke, { minLength: 1 }),
        side,
        side,
        (strokes, width, height) => {
          const ink = fitInk(strokes, { width, height });
          const margins = pointsOf(ink).map(([x, y]) =>
            Math.min(x, y, width - x, height - y),
          );

          expect(Math.min(...margins)).toBeGreaterThan(ink.penWidth / 2);
        },
      ),
      { seed: 6 },
    );
  });
});
