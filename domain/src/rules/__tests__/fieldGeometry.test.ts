import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { boxSchema, staysOnPage } from '../../schemas/fields';
import {
  carryBox,
  centreOf,
  moveBox,
  placeBox,
  resizeBox,
} from '../fieldGeometry';
import { SNAP_POINTS, snapPosition, snapSize } from '../fieldSnapping';
import {
  anyBox,
  anyPage,
  anyPoint,
  anyType,
  LETTER,
  SEEDED,
} from './geometryArbitraries';

const MIDDLE = { x: 0.5, y: 0.5 };
const LANDSCAPE = { width: 792, height: 612 };

describe('field geometry', () => {
  it('centres a new field on the spot that was chosen', () => {
    const centre = centreOf(placeBox('signature', { x: 0.4, y: 0.7 }, LETTER));

    expect(centre).toEqual({ x: expect.closeTo(0.4), y: expect.closeTo(0.7) });
  });

  it('makes a checkbox square on a page of any shape', () => {
    fc.assert(
      fc.property(anyPage, page => {
        const { w, h } = placeBox('checkbox', MIDDLE, page);

        expect(w * page.width).toBeCloseTo(h * page.height);
      }),
      SEEDED,
    );
  });

  it('leaves a box that the server accepts after any series of edits', () => {
    const anyEdit = fc.record({
      resizes: fc.boolean(),
      by: anyPoint(-1.5, 1.5),
      neighbours: fc.array(anyBox),
    });

    fc.assert(
      fc.property(
        anyType,
        anyPoint(-1, 2),
        anyPage,
        fc.array(anyEdit),
        (type, spot, page, edits) => {
          const box = edits.reduce(
            (edited, { resizes, by, neighbours }) =>
              resizes
                ? snapSize(resizeBox(edited, by, page), neighbours, page).box
                : snapPosition(moveBox(edited, by), neighbours, page).box,
            placeBox(type, spot, page),
          );

          expect(boxSchema.check(staysOnPage).parse(box)).toEqual(box);
        },
      ),
      SEEDED,
    );
  });

  it('keeps the size of a field that is pushed against an edge', () => {
    fc.assert(
      fc.property(anyBox, anyPoint(-2, 2), (box, by) => {
        expect(moveBox(box, by)).toMatchObject({ w: box.w, h: box.h });
      }),
      SEEDED,
    );
  });

  it('stops shrinking a field at 10 points', () => {
    const box = resizeBox(
      placeBox('text', MIDDLE, LETTER),
      { x: -1, y: -1 },
      LETTER,
    );

    expect(box).toMatchObject({ w: 10 / 612, h: 10 / 792 });
  });

  it('carries initials to the same corner of a page on its side', () => {
    const initials = { x: 536 / 612, y: 740 / 792, w: 56 / 612, h: 32 / 792 };

    expect(carryBox(initials, LETTER, LANDSCAPE)).toEqual({
      x: expect.closeTo(716 / 792, 6),
      y: expect.closeTo(560 / 612, 6),
      w: expect.closeTo(56 / 792, 6),
      h: expect.closeTo(32 / 612, 6),
    });
  });
});

describe('snapping', () => {
  const neighbour = { x: 0.25, y: 0.25, w: 0.25, h: 0.05 };

  it("lines a field up with a neighbour's edge that is near", () => {
    const box = { x: 0.255, y: 0.6, w: 0.1, h: 0.05 };

    expect(snapPosition(box, [neighbour], LETTER)).toEqual({
      box: { ...box, x: 0.25 },
      guideX: 0.25,
      guideY: null,
    });
  });

  it('makes a resized field end where its neighbour does', () => {
    const box = { x: 0.25, y: 0.6, w: 0.245, h: 0.05 };

    expect(snapSize(box, [neighbour], LETTER).box.w).toBeCloseTo(0.25, 6);
  });

  it('never pulls a field further than its reach', () => {
    fc.assert(
      fc.property(anyBox, fc.array(anyBox), anyPage, (box, others, page) => {
        const { x, y } = snapPosition(box, others, page).box;

        expect(Math.abs(x - box.x) * page.width).toBeLessThan(SNAP_POINTS);
        expect(Math.abs(y - box.y) * page.height).toBeLessThan(SNAP_POINTS);
      }),
      SEEDED,
    );
  });
});
