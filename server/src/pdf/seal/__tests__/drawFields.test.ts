import { HANDWRITINGS } from '@paraph/domain/look/handwriting';
import type { Field } from '@paraph/domain/schemas/documents';
import type { Signature } from '@paraph/domain/schemas/signatures';
import { describe, expect, it } from 'vitest';

import { changedInk, overhang } from '../../../../../dev/changedInk';
import { makeContractPdf } from '../../../../../dev/samples/contractPdf';
import { cleanPdf } from '../../clean/cleanPdf';
import { readPageText } from '../../pages/readPageText';
import { stampPdf } from '../sealPdf';
import {
  aFilledField,
  type Geometry,
  inkOf,
  PAGE,
  pictureOf,
  stamped,
} from './support/pages';

const drawn = (...strokes: [number, number][][]): Signature => ({
  kind: 'drawn',
  strokes,
});

const VALUES: Pick<Field, 'type' | 'value'>[] = [
  {
    type: 'signature',
    value: drawn([
      [0, 0],
      [0, 40],
      [90, 40],
    ]),
  },
  { type: 'initials', value: { kind: 'typed', text: 'ET', font: 'caveat' } },
  { type: 'date', value: 'January 7, 2027' },
  { type: 'text', value: '1450.00 a month' },
  { type: 'checkbox', value: 'true' },
  { type: 'dropdown', value: 'Furnished' },
  { type: 'name', value: 'Example Tenant' },
];

const UPRIGHT = [0, 0, PAGE.height, PAGE.width];
const GEOMETRIES: Record<string, Geometry> = {
  'turned by 90 degrees': { entries: { MediaBox: UPRIGHT, Rotate: 90 } },
  'turned by 180 degrees': { entries: { Rotate: 180 } },
  'turned by -90 degrees': { entries: { MediaBox: UPRIGHT, Rotate: -90 } },
  'with an offset origin': { entries: { MediaBox: [-50, 100, 250, 300] } },
  'cropped and turned': {
    entries: {
      MediaBox: [0, 0, 600, 800],
      CropBox: [40, 70, 240, 370],
      Rotate: 270,
    },
  },
  'with a UserUnit': { entries: { MediaBox: [0, 0, 150, 100], UserUnit: 2 } },
  'whose content leaves it flipped': {
    content: '1 0 0 -1 0 200 cm q 2 0 0 2 0 0 cm q',
  },
};

describe('a stamped field', () => {
  it.each(VALUES)('of type $type has ink, all within its box', async value => {
    const field = aFilledField(value);

    const { box } = await inkOf(field);

    expect(overhang(box!, field, PAGE)).toBeLessThan(2);
  });

  it.each(Object.keys(GEOMETRIES))(
    'looks the same on a page %s',
    async name => {
      const fields = VALUES.map((value, row) =>
        aFilledField({ ...value, y: row / 8, h: 0.11 }),
      );

      const onPlainPage = await pictureOf(await stamped(fields));
      const onOddPage = await pictureOf(
        await stamped(fields, GEOMETRIES[name]),
      );

      expect((await changedInk(onPlainPage, onOddPage, 128)).box).toBeNull();
    },
  );

  it.each(VALUES)('of type $type grows with an oversized page', async value => {
    const blank = await pictureOf(await stamped([]));
    const inkWidthAt = async (UserUnit: number) => {
      const pdf = await stamped([aFilledField(value)], {
        entries: { UserUnit },
      });
      return (await changedInk(blank, await pictureOf(pdf))).box!.w;
    };

    expect(await inkWidthAt(20)).toBeCloseTo(await inkWidthAt(5), 2);
  });

  it('keeps the top of a drawing at the top', async () => {
    const frame: [number, number][][] = [[[0, 0]], [[100, 20]]];
    const withFrame = (...more: [number, number][][]) =>
      stamped([
        aFilledField({ type: 'signature', value: drawn(...frame, ...more) }),
      ]).then(pictureOf);

    const { box } = await changedInk(
      await withFrame(),
      await withFrame([[100, 0]]),
    );

    expect(box!.x).toBeGreaterThan(0.55);
    expect(box!.y).toBeCloseTo(0.2, 1);
  });

  it('keeps the proportions of a drawing', async () => {
    const diagonal = drawn([
      [0, 0],
      [80, 80],
    ]);

    const { box } = await inkOf(
      aFilledField({ type: 'signature', value: diagonal }),
    );

    expect((box!.w * PAGE.width) / (box!.h * PAGE.height)).toBeCloseTo(1, 1);
  });

  it.each(HANDWRITINGS)(
    'keeps the flourishes of %s within 2 points',
    async font => {
      const value = { kind: 'typed', text: 'jÅgy Zeff', font } as const;
      const field = aFilledField({
        type: 'signature',
        value,
        w: 0.36,
        h: 0.21,
      });

      expect(overhang((await inkOf(field)).box!, field, PAGE)).toBeLessThan(2);
    },
  );

  it('leaves an unticked checkbox empty', async () => {
    const { box } = await inkOf(
      aFilledField({ type: 'checkbox', value: 'false' }),
    );

    expect(box).toBeNull();
  });

  it('keeps the values of a file that was stamped before', async () => {
    const { pdf } = await cleanPdf(
      await stamped([aFilledField({ value: 'First' })]),
    );

    const again = await stampPdf({
      pdf,
      fields: [aFilledField({ value: 'Second', y: 0.6 })],
    });

    expect(readPageText({ pdf: again, page: 1 })).toMatch(/First\s+Second/);
  });

  it('stores initials once for all the pages that show them', async () => {
    const { pdf } = await cleanPdf(await makeContractPdf({ pages: 20 }));
    const value = drawn(
      Array.from({ length: 2000 }, (_, step) => [step, 500 * Math.sin(step)]),
    );
    const fields = Array.from({ length: 20 }, (_, index) =>
      aFilledField({ type: 'initials', page: index + 1, value }),
    );

    const addedByOne =
      (await stampPdf({ pdf, fields: fields.slice(0, 1) })).length - pdf.length;
    const addedByAll = (await stampPdf({ pdf, fields })).length - pdf.length;

    expect(addedByAll).toBeLessThan(2 * addedByOne);
  });
});
