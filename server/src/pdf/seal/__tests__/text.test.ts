import type { Field } from '@paraph/domain/schemas/documents';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { changedInk, overhang } from '../../../../../dev/changedInk';
import { NAMES_BY_SCRIPT } from '../../../../../dev/samples/names';
import { readPageText } from '../../pages/readPageText';
import { checkTextFits } from '../checkTextFits';
import { shapeText } from '../text/shapeText';
import { TEXT_FONT } from '../text/typefaces';
import { wrapText } from '../text/wrapText';
import { aFilledField, inkOf, PAGE, pictureOf, stamped } from './support/pages';

const NAMES = Object.entries(NAMES_BY_SCRIPT);
const LONG_TEXT = 'The tenant may keep one cat and two small dogs in the flat. '
  .repeat(2)
  .trim();

const linesOf = (text: string, width = Infinity) =>
  wrapText(shapeText(text, TEXT_FONT), 10, width);
const clustersOf = (text: string) =>
  linesOf(text)[0].runs.flatMap(run => run.clusters);
const glyphsOf = (text: string) =>
  clustersOf(text).flatMap(({ glyphs }) => glyphs.map(({ id }) => id));
const wrapped = (text: string, width: number) =>
  linesOf(text, width).map(({ runs }) =>
    runs.flatMap(run => run.clusters.map(c => c.text)).join(''),
  );

async function readBack(overrides: Partial<Field>) {
  return readPageText({
    pdf: await stamped([aFilledField(overrides)]),
    page: 1,
  });
}

function check(overrides: Partial<Field>) {
  return () =>
    checkTextFits({ pages: [PAGE], fields: [aFilledField(overrides)] });
}

describe.each(NAMES)('%s text', (_script, name) => {
  it('has a glyph for every letter', () => {
    expect(check({ value: name })).not.toThrow();
    expect(glyphsOf(name)).not.toContain(0);
  });

  it('is inked as wide as it was shaped', async () => {
    const { box } = await inkOf(aFilledField({ value: name }));

    const shapedWidth = wrapText(shapeText(name, TEXT_FONT), 12, Infinity)[0]
      .width;
    expect(Math.abs(box!.w * PAGE.width - shapedWidth)).toBeLessThan(4);
  });

  it('can be searched', async () => {
    expect(await readBack({ value: name })).toBe(name);
  });

  it('can be a typed signature', async () => {
    const value = {
      kind: 'typed',
      text: name,
      font: 'dancing_script',
    } as const;
    const field = aFilledField({ type: 'signature', value });

    expect(overhang((await inkOf(field)).box!, field, PAGE)).toBeLessThan(2);
  });
});

describe('shaping', () => {
  it('joins Arabic letters', () => {
    expect(glyphsOf('عع')).not.toContain(glyphsOf('ع')[0]);
  });

  it('puts a Devanagari short i before its consonant', () => {
    expect(glyphsOf('कि')[1]).toBe(glyphsOf('क')[0]);
  });

  it('keeps a number in its order inside right-to-left text', () => {
    expect(wrapped('אב 123 גד', Infinity)).toEqual(['דג 123 בא']);
  });

  it('draws decomposed Vietnamese like composed', async () => {
    const [composed, decomposed] = await Promise.all(
      ['NFC', 'NFD'].map(form =>
        stamped([
          aFilledField({ value: NAMES_BY_SCRIPT.Vietnamese.normalize(form) }),
        ]).then(pictureOf),
      ),
    );

    expect((await changedInk(composed, decomposed)).box).toBeNull();
  });

  it('does not turn a clause number into a copyright sign', () => {
    expect(glyphsOf('7(c)')).toHaveLength(4);
  });

  it('takes Japanese forms for characters beside kana', () => {
    expect(linesOf('直す')[0].runs[0].typeface.name).toContain('JP');
  });

  it('embeds only the glyphs that it uses', async () => {
    const pdf = await stamped([
      aFilledField({ value: NAMES_BY_SCRIPT.Chinese }),
    ]);

    expect(pdf.length).toBeLessThan(10_000);
  });

  it('draws no missing glyph for any text at all', () => {
    const anyText = fc.string({ unit: 'binary', maxLength: 30 });

    fc.assert(
      fc.property(anyText, text => !glyphsOf(text).includes(0)),
      { seed: 1, numRuns: 300 },
    );
  });
});

describe('wrapping', () => {
  it('breaks at spaces and after hyphens', () => {
    expect(wrapped('a well-known tenant', 40)).toEqual([
      'a well-',
      'known',
      'tenant',
    ]);
  });

  it('keeps the lines that were typed', () => {
    expect(wrapped('one\r\n\ntwo', Infinity)).toEqual(['one', '', 'two']);
  });

  it('cuts a word that is wider than the line', () => {
    expect(wrapped('0000000000', 32)).toEqual(['00000', '00000']);
  });

  it('breaks Thai between words', () => {
    expect(wrapped('ภาษาไทย', 30)).toEqual(['ภาษา', 'ไทย']);
  });

  it('shrinks and wraps a long text into its field', async () => {
    const field = aFilledField({ value: LONG_TEXT });

    expect(overhang((await inkOf(field)).box!, field, PAGE)).toBeLessThan(2);
  });

  it('loses no word of a long text', async () => {
    expect((await readBack({ value: LONG_TEXT })).replace(/\s+/g, ' ')).toBe(
      LONG_TEXT,
    );
  });
});

describe('checkTextFits', () => {
  it('accepts a text that fits once it has shrunk', () => {
    expect(check({ value: LONG_TEXT })).not.toThrow();
  });

  it('names the field that a text does not fit', () => {
    expect(check({ label: 'Pets', value: LONG_TEXT.repeat(5) })).toThrow(
      'The text does not fit the text field "Pets" on page 1. Shorten it.',
    );
  });

  it('names the characters that have no font', () => {
    expect(check({ type: 'name', value: 'Example 😀' })).toThrow(
      /name field on page 1 .*😀/,
    );
  });

  it('offers drawing when a typed signature does not fit', () => {
    const value = { kind: 'typed', text: LONG_TEXT, font: 'caveat' } as const;

    expect(check({ type: 'signature', value })).toThrow(/draw instead/);
  });
});
