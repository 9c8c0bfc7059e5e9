import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { landNewField } from '../fieldDrags';
import { centreOf, placeBox } from '../fieldGeometry';
import { gripAt, tappedFieldId } from '../fieldGrips';
import { centreOn, MAX_ZOOM, stackPages, toScreen } from '../pageCamera';
import {
  anyBox,
  anyPoint,
  anyType,
  between,
  LETTER,
  SEEDED,
} from './geometryArbitraries';

const column = stackPages([LETTER], { width: 390, height: 600 }, 0);
const [frame] = column.frames;
const anyZoom = between(1, MAX_ZOOM);

const checkbox = (id: string, x: number) => ({
  id,
  page: 1,
  ...placeBox('checkbox', { x, y: 0.5 }, LETTER),
});

function sceneOf(fields, zoom = 1) {
  const camera = centreOn(column, frame, fields[0], zoom);
  return {
    scene: { column, camera, fields },
    shown: toScreen(frame, camera, fields[0]),
  };
}

describe('what a finger meets', () => {
  it('moves any selected field by its middle, at any zoom', () => {
    fc.assert(
      fc.property(anyBox, anyZoom, (box, zoom) => {
        const { scene, shown } = sceneOf([{ id: 'a', page: 1, ...box }], zoom);

        expect(gripAt(scene, 'a', centreOf(shown))?.action).toBe('move');
      }),
      SEEDED,
    );
  });

  it('has a resize handle 44 wide at any zoom', () => {
    fc.assert(
      fc.property(anyBox, anyZoom, (box, zoom) => {
        const { scene, shown } = sceneOf([{ id: 'a', page: 1, ...box }], zoom);
        const acrossTheCorner = Array.from({ length: 100 }, (_, step) =>
          gripAt(scene, 'a', {
            x: shown.x + shown.w + step - 49.5,
            y: shown.y + shown.h,
          }),
        );

        expect(
          acrossTheCorner.filter(grip => grip?.action === 'resize'),
        ).toHaveLength(44);
      }),
      SEEDED,
    );
  });

  it('gives a tap between two small checkboxes to the nearer', () => {
    const { scene, shown } = sceneOf([
      checkbox('left', 0.5),
      checkbox('right', 0.56),
    ]);
    const { x, y } = centreOf(shown);

    expect(tappedFieldId(scene, { x: x + 9, y })).toBe('left');
  });

  it('leaves a drag beside an unselected field to scroll the pages', () => {
    const { scene, shown } = sceneOf([checkbox('a', 0.5)]);

    expect(gripAt(scene, null, { x: shown.x - 4, y: shown.y })).toBeNull();
  });

  it('lands a field alike at any zoom, also among neighbours', () => {
    fc.assert(
      fc.property(
        anyType,
        anyPoint(0, 1),
        fc.array(anyBox),
        anyZoom,
        (type, spot, boxes, zoom) => {
          const fields = boxes.map(box => ({ id: 'a', page: 1, ...box }));
          const [near, far] = [zoom, 1].map(scale => {
            const dot = { ...spot, w: 0, h: 0 };
            const camera = centreOn(column, frame, dot, scale);
            return landNewField(
              { column, camera, fields },
              type,
              toScreen(frame, camera, dot),
            ).box;
          });

          expect(Math.hypot(near.x - far.x, near.y - far.y)).toBeLessThan(1e-9);
        },
      ),
      SEEDED,
    );
  });
});
