import { centreOf } from '@paraph/domain/rules/fieldGeometry';
import { waitFor } from '@testing-library/react-native';

import { tap } from '../../../../e2e/app/support/actions';
import { field, recipient } from '../../../../e2e/app/support/documents';
import { useServer } from '../../../../e2e/app/support/server';
import {
  drag,
  pinch,
  pointOf,
  startDrag,
  tapAt,
} from '../../../components/pages/__tests__/support/pageGestures';
import { findPrintedPage } from '../../../components/pages/__tests__/support/shownPages';
import { fieldsOnScreen, openEditor } from './support/openEditor';
import { dragFromPalette, placeField } from './support/placeField';

const server = useServer();

const BOX = { x: 0.1, y: 0.4, w: 0.3, h: 0.05 };
const MIDDLE = { x: 0.5, y: 0.5 };
const near = ({ x, y }) => ({
  x: expect.closeTo(x, 3),
  y: expect.closeTo(y, 3),
});

function openWith(...boxes) {
  const tenant = recipient();
  return openEditor(server, {
    recipients: [tenant],
    fields: boxes.map(box => field(tenant, box)),
  });
}

const widthOnScreen = () =>
  pointOf({ x: 1, y: 0 }).x - pointOf({ x: 0, y: 0 }).x;

describe('placing', () => {
  it('puts a tool that was tapped where the page is tapped next', async () => {
    const { savedFields } = await openEditor(server);

    await placeField('Initials', { x: 0.3, y: 0.6 });

    const [saved] = await savedFields();
    expect(saved).toMatchObject({ type: 'initials', page: 1 });
    expect(centreOf(saved)).toEqual(near({ x: 0.3, y: 0.6 }));
  });

  it('stores one drop alike at 1× and, after panning, at 3×', async () => {
    const { savedFields } = await openEditor(server);
    const spot = { x: 0.62, y: 0.58 };
    await dragFromPalette('signature', pointOf(spot));
    const [unzoomed] = await savedFields();
    await tap('Undo');

    await pinch(pointOf(MIDDLE), 3);
    await drag({ x: 300, y: 400 }, { x: 210, y: 330 });
    await dragFromPalette('signature', pointOf(spot));

    const [zoomed] = await savedFields();
    expect(widthOnScreen()).toBeCloseTo(3 * 366);
    expect(zoomed.id).not.toBe(unzoomed.id);
    expect(
      Math.hypot(zoomed.x - unzoomed.x, zoomed.y - unzoomed.y),
    ).toBeLessThan(0.005);
  });

  it('drops a field on the page that was scrolled to', async () => {
    const { savedFields } = await openEditor(server);

    await drag({ x: 200, y: 500 }, { x: 200, y: 60 });
    await dragFromPalette('date', pointOf({ page: 2, x: 0.5, y: 0.2 }));

    expect(await savedFields()).toMatchObject([{ type: 'date', page: 2 }]);
  });

  it('places nothing when a drag ends back on the palette', async () => {
    await openEditor(server);

    await dragFromPalette('signature', { x: 40, y: 540 });

    expect(fieldsOnScreen()).toEqual([]);
  });
});

describe('moving and resizing', () => {
  it('moves a field with the finger, also when zoomed', async () => {
    const { savedFields } = await openWith(BOX);
    await pinch(pointOf(centreOf(BOX)), 2);

    await drag(pointOf(centreOf(BOX)), pointOf(MIDDLE));

    expect((await savedFields()).map(centreOf)).toEqual([near(MIDDLE)]);
  });

  it('keeps a field on its page', async () => {
    const { savedFields } = await openWith(BOX);

    await drag(pointOf(centreOf(BOX)), { x: 389, y: 519 });

    expect(await savedFields()).toMatchObject([
      { page: 1, ...near({ x: 0.7, y: 0.95 }) },
    ]);
  });

  it("snaps a field to its neighbour's edge", async () => {
    const { savedFields } = await openWith(BOX, { ...BOX, x: 0.5, y: 0.2 });

    await drag(pointOf(centreOf(BOX)), pointOf({ x: 0.655, y: 0.7 }));

    expect((await savedFields()).map(({ x }) => x)).toEqual([
      expect.closeTo(0.5, 9),
      0.5,
    ]);
  });

  it('resizes the selected field by its corner', async () => {
    const { savedFields } = await openWith(BOX);
    await tapAt(pointOf(centreOf(BOX)));

    await drag(pointOf({ x: 0.4, y: 0.45 }), pointOf({ x: 0.6, y: 0.5 }));

    expect(await savedFields()).toMatchObject([
      { ...BOX, w: expect.closeTo(0.5, 3), h: expect.closeTo(0.1, 3) },
    ]);
  });

  it('takes a whole drag back with one undo', async () => {
    const { savedFields } = await openWith(BOX);
    await drag(pointOf(centreOf(BOX)), pointOf(MIDDLE));

    await tap('Undo');

    expect(await savedFields()).toMatchObject([BOX]);
    await waitFor(() =>
      expect(fieldsOnScreen()[0]).toHaveAnimatedStyle({
        left: '10%',
        top: '40%',
      }),
    );
  });

  it('lets go of a field when a second finger starts a pinch', async () => {
    const { savedFields } = await openWith(BOX);
    const finger = await startDrag(pointOf(centreOf(BOX)), pointOf(MIDDLE));

    await pinch(pointOf(MIDDLE), 2);
    await finger.lift();

    expect(await savedFields()).toMatchObject([BOX]);
  });
});

describe('zooming', () => {
  it('zooms in on a double tap', async () => {
    await openEditor(server);

    await tapAt(pointOf(MIDDLE), 'pages-double-tap');

    await waitFor(() => expect(widthOnScreen()).toBeCloseTo(2.5 * 366));
  });

  it('draws the PDF again at the zoomed size when a pinch ends', async () => {
    await openEditor(server);

    await pinch(pointOf(MIDDLE), 2);

    const layers = await findPrintedPage(1);
    expect(layers.map(({ props }) => props.width)).toEqual([366, 732]);
  });
});
