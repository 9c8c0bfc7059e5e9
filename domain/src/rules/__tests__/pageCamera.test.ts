import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { centreOf } from '../fieldGeometry';
import {
  carryCamera,
  centreOn,
  keepInView,
  lookAtPage,
  MAX_ZOOM,
  pageAt,
  pagesInView,
  readableScale,
  stackPages,
  toPage,
  toScreen,
  zoomAround,
} from '../pageCamera';
import {
  anyBox,
  anyPage,
  anyPoint,
  between,
  LETTER,
  SEEDED,
} from './geometryArbitraries';

const PHONE = { width: 390, height: 600 };
const AT_THE_TOP = { x: 0, y: 0, scale: 1 };

const letterPages = (count: number) =>
  stackPages(Array(count).fill(LETTER), PHONE, 0);

const anyScene = fc
  .record({
    pages: fc.array(anyPage, { minLength: 1 }),
    pick: fc.nat(),
    offset: anyPoint(-20_000, 0),
    scale: between(1, MAX_ZOOM),
  })
  .map(({ pages, pick, offset, scale }) => {
    const column = stackPages(pages, PHONE, 0);
    const camera = keepInView(column, { ...offset, scale });
    return { column, camera, frame: column.frames[pick % pages.length] };
  });

describe('the page camera', () => {
  it('maps a spot to the screen and back under any zoom and pan', () => {
    fc.assert(
      fc.property(anyScene, anyBox, ({ frame, camera }, box) => {
        const spot = toPage(frame, camera, toScreen(frame, camera, box));

        expect(spot.x).toBeCloseTo(box.x, 8);
        expect(spot.y).toBeCloseTo(box.y, 8);
      }),
      SEEDED,
    );
  });

  it('finds the page under a finger among pages of mixed sizes', () => {
    fc.assert(
      fc.property(anyScene, anyBox, ({ column, frame, camera }, box) => {
        const finger = centreOf(toScreen(frame, camera, box));

        expect(pageAt(column, camera, finger.y)).toBe(frame.page);
      }),
      SEEDED,
    );
  });

  it('keeps what is between the fingers in place while zooming in', () => {
    const column = letterPages(3);
    const [frame] = column.frames;

    fc.assert(
      fc.property(anyPoint(0, 390), between(1, 9), (focus, scale) => {
        const zoomed = zoomAround(column, AT_THE_TOP, focus, scale);
        const before = toPage(frame, AT_THE_TOP, focus);

        expect(toPage(frame, zoomed, focus)).toEqual({
          x: expect.closeTo(before.x, 8),
          y: expect.closeTo(before.y, 8),
        });
      }),
      SEEDED,
    );
  });

  it('brings any box on page 60 of 80 wholly into view', () => {
    const column = letterPages(80);
    const frame = column.frames[59];

    fc.assert(
      fc.property(anyBox, box => {
        const scale = readableScale(column, frame, box);
        const shown = toScreen(frame, centreOn(column, frame, box, scale), box);

        expect(Math.min(shown.x, shown.y)).toBeGreaterThanOrEqual(0);
        expect(shown.x + shown.w).toBeLessThanOrEqual(PHONE.width);
        expect(shown.y + shown.h).toBeLessThanOrEqual(PHONE.height);
      }),
      SEEDED,
    );
  });

  it('zooms to a field until 10-point print is 14 high', () => {
    const column = letterPages(1);
    const [frame] = column.frames;

    const scale = readableScale(column, frame, { x: 0, y: 0, w: 0.2, h: 0.05 });

    expect((10 * scale * frame.width) / LETTER.width).toBeCloseTo(14);
  });

  it('has only the neighbours of page 250 of 500 in view', () => {
    const column = letterPages(500);

    const camera = lookAtPage(column, column.frames[249]);

    expect(pagesInView(column, camera)).toEqual({
      first: 249,
      current: 250,
      last: 251,
    });
  });

  it('stays on the same page when the phone is turned', () => {
    const upright = letterPages(80);
    const sideways = stackPages(
      Array(80).fill(LETTER),
      { width: 800, height: 300 },
      0,
    );
    const camera = { ...AT_THE_TOP, y: -upright.frames[59].y };

    const turned = carryCamera(camera, upright, sideways);

    expect(pagesInView(sideways, turned).current).toBe(60);
  });

  it.each([
    ['first', 0, 1],
    ['last', -Infinity, 9],
  ])(
    'counts the %s of several short pages as current at its end',
    (_, y, page) => {
      const column = stackPages(
        Array(9).fill({ width: 800, height: 300 }),
        PHONE,
        0,
      );

      const camera = keepInView(column, { ...AT_THE_TOP, y });

      expect(pagesInView(column, camera).current).toBe(page);
    },
  );
});
