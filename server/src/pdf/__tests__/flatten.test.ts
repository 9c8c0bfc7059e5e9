import { describe, expect, it } from 'vitest';

import { cleanPdf } from '../clean/cleanPdf';
import { utf16Hex } from '../seal/pdfObjects';
import { inkOn, sourceOf, textOn } from './support/looks';
import { formPdf, rawPdf, stream, text } from './support/rawPdf';

const DRAWN = '/AP<</N 6 0 R>>';

function appearance(content: string) {
  return { objects: [stream(content, '/BBox[0 0 153 20]')] };
}

async function flattened(field: string, options = {}) {
  return (await cleanPdf(formPdf(field, { content: '', ...options }))).pdf;
}

describe('form answers', () => {
  it('keeps the appearance that an answer has', async () => {
    const pdf = await flattened(
      `/FT/Tx/V(1450)${DRAWN}`,
      appearance(text('$1,450.00', 2, 5)),
    );

    expect(textOn(pdf)).toBe('$1,450.00');
  });

  it('leaves no form behind', async () => {
    expect(sourceOf(await flattened('/FT/Tx/V(1450)'))).not.toMatch(
      /AcroForm|Widget/,
    );
  });

  it.each([
    ['text', '/FT/Tx/V(Example Tenant)', 'Example Tenant'],
    ['read-only text', '/FT/Tx/Ff 1/V(1450.00)', '1450.00'],
    [
      'text that the form has no font for',
      `/FT/Tx/V<feff${utf16Hex('Łódź Київ')}>`,
      'Łódź Київ',
    ],
    ['the label of a choice', '/FT/Ch/Opt[[(m)(Monthly)]]/V(m)', 'Monthly'],
    ['stars for a password', '/FT/Tx/Ff 8192/V(abc)', '***'],
  ])('draws %s where there is no appearance', async (_, field, shown) => {
    expect(textOn(await flattened(field))).toBe(shown);
  });

  it('keeps an answer that only the page lists', async () => {
    expect(textOn(await flattened('/FT/Tx/V(Orphan)', { catalog: '' }))).toBe(
      'Orphan',
    );
  });

  it('redraws an answer that the form marks as out of date', async () => {
    const stale = {
      form: '/NeedAppearances true',
      ...appearance(text('Old', 2, 5)),
    };

    expect(textOn(await flattened(`/FT/Tx/V(New)${DRAWN}`, stale))).toBe('New');
  });

  it('draws an answer whose appearance is blank', async () => {
    const pdf = await flattened(
      `/FT/Tx/V(Answer)${DRAWN}`,
      appearance('/Tx BMC EMC'),
    );

    expect(textOn(pdf)).toBe('Answer');
  });

  it('shrinks a long answer until it fits its field', async () => {
    const answer = 'A very long answer that would otherwise be cut off';
    const ink = await inkOn(await flattened(`/FT/Tx/V(${answer})`));

    expect((ink.x + ink.w) * 612).toBeLessThan(305);
  });

  it.each([
    ['no', ''],
    ['an empty', '/AP<</N<</Yes<<>>>>>>'],
  ])('ticks a checked box that has %s appearance', async (_, entries) => {
    expect(
      await inkOn(await flattened(`/FT/Btn/V/Yes${entries}`)),
    ).not.toBeNull();
  });

  it('does not show a hidden field', async () => {
    expect(textOn(await flattened('/FT/Tx/F 2/V(Internal)'))).toBe('');
  });
});

describe('comments', () => {
  const comment = (entries: string) =>
    `/Annots[<</Rect[100 100 200 140]${entries}>>]`;

  it.each([
    ['ink', '/Subtype/Ink/C[0]/InkList[[110 110 190 130]]'],
    ['a box', '/Subtype/Square/C[1 0 0]'],
    ['typed text', '/Subtype/FreeText/Contents(Agreed)'],
  ])('draws %s where there is no appearance', async (_, entries) => {
    const { pdf } = await cleanPdf(
      rawPdf({ content: '', page: comment(entries) }),
    );

    expect(await inkOn(pdf)).not.toBeNull();
  });

  it.each([
    ['is empty', '0 0 0 0'],
    ['lies off the page', '900 900 950 950'],
    ['is too wide', '0 0 612 792'],
  ])('strikes out the marked text where the rectangle %s', async (_, rect) => {
    const page = `/Annots[<</Subtype/StrikeOut/C[0]/Rect[${rect}]/QuadPoints[100 140 200 140 100 120 200 120]>>]`;

    const { pdf } = await cleanPdf(rawPdf({ content: '', page }));

    const { x, w } = await inkOn(pdf);
    expect([x * 612, w * 612]).toEqual([
      expect.closeTo(100, -1),
      expect.closeTo(100, -1),
    ]);
  });

  it('lets text show through a highlight that is drawn solid', async () => {
    const { pdf } = await cleanPdf(
      rawPdf({
        content: text('Rent', 110, 110),
        page: comment('/Subtype/Highlight/AP<</N 5 0 R>>'),
        objects: [stream('1 g 0 0 100 40 re f', '/BBox[0 0 100 40]')],
      }),
    );

    expect(await inkOn(pdf)).not.toBeNull();
  });

  it.each([
    ['Text', true],
    ['FreeText', false],
  ])(
    'tells whether the words of a %s comment are left out',
    async (subtype, areLeftOut) => {
      const page = comment(`/Subtype/${subtype}/Contents(Too high)`);

      expect((await cleanPdf(rawPdf({ page }))).hadPopUpNotes).toBe(areLeftOut);
    },
  );

  it('keeps a note upright on a rotated page', async () => {
    const turned = { content: '', tree: '/Rotate 90' };
    const { pdf } = await cleanPdf(
      rawPdf({
        ...turned,
        page: comment('/Subtype/Text/F 16/AP<</N 5 0 R>>'),
        objects: [stream('0 0 100 40 re f', '/BBox[0 0 100 40]')],
      }),
    );

    const ink = await inkOn(pdf, 1, rawPdf(turned));
    expect(ink.w * 792).toBeCloseTo(100, -1);
  });
});

describe('empty form fields', () => {
  it('notes where one is on the displayed page', async () => {
    const { formFields } = await cleanPdf(
      formPdf('/FT/Tx/T(Rent)', { tree: '/Rotate 90' }),
    );

    expect(formFields).toMatchObject([
      { type: 'text', name: 'Rent', x: 0.75, y: 0.25, h: 0.25 },
    ]);
  });

  it.each([
    ['answered', '/FT/Tx/V(1450)'],
    ['read-only', '/FT/Tx/Ff 1'],
    ['a push button', '/FT/Btn/Ff 65536'],
  ])('leaves out a field that is %s', async (_, field) => {
    expect((await cleanPdf(formPdf(field))).formFields).toEqual([]);
  });
});
