import { describe, expect, it } from 'vitest';

import {
  BLANK,
  captioned,
  column,
  rule,
  suggestedOn,
  suggestionsFor,
} from './support/layouts';
import { edited, rawPdf, text } from './support/rawPdf';

const BOX = '130 500 200 24 re S\n';

function singleSpaced(...lines: string[]) {
  return lines.map((line, index) => text(line, 72, 600 - index * 14)).join('');
}

describe('a signature', () => {
  it.each([
    [
      'that has a condition',
      captioned('Signature of a parent, if the player is a minor', 72, 500),
    ],
    ['that asks for the date too', captioned('Signature / Date', 72, 500)],
    ['on both sides of the line', text(`Per:${BLANK}(SEAL)`)],
    ['an empty line away', rule(72, 500) + text('Signature', 72, 473)],
    [
      'under a rule across the page',
      rule(72, 500, 468) + text('Signature', 72, 488),
    ],
    ['in lower case', text(`signature ${BLANK}`)],
    [
      'both over and under the line',
      text('Signature:', 72, 535) +
        captioned('Or signature of a parent', 72, 500),
    ],
    ['before a box', BOX + text('Signature', 72, 508)],
    ['over a box', BOX + text('Signature', 130, 530)],
    ['under a box', BOX + text('Signature', 130, 486)],
  ])('is found by a label %s', async (_, content) => {
    expect(await suggestedOn(content)).toBe('signature 1');
  });

  it('is found for each party that is named after its line', async () => {
    const content = text(`Signed: ${BLANK} (Landlord)    ${BLANK} (Tenant)`);

    expect(await suggestedOn(content)).toBe('signature 1, signature 2');
  });

  it('is found in a font that claims very tall lines', async () => {
    const pdf = edited(
      rawPdf({ content: text(`Please sign: ${BLANK}`) }),
      '/WinAnsiEncoding',
      '/WinAnsiEncoding/FontDescriptor<</Flags 32/Ascent 3116/Descent -2463/FontBBox[-1475 -2463 2867 3116]>>',
    );

    expect(await suggestionsFor(pdf)).toMatchObject([{ type: 'signature' }]);
  });

  it('takes the whole line over a justified caption', async () => {
    const content =
      captioned('Signature', 72, 500) +
      text('of', 150, 488) +
      text('authorized', 190, 488);

    const [{ w }] = await suggestionsFor(rawPdf({ content }));

    expect(w * 612).toBeCloseTo(180, -1);
  });

  it('is not taken from the parties at the head of a lease', async () => {
    const content = singleSpaced(
      `Landlord: ${BLANK}`,
      `Property manager: ${BLANK}`,
    );

    expect(await suggestedOn(content)).toBe('');
  });

  it('is not taken from a party that a long form asks about', async () => {
    const content = column([
      'The undersigned applies for storage.',
      ...Array(4).fill(`Make: ${BLANK} Model: ${BLANK}`),
      `Insurance provider: ${BLANK}`,
    ]);

    expect(await suggestedOn(content)).toBe('');
  });
});

describe('a line with no label', () => {
  it.each([
    ['Name:', ['COMPANY', '', BLANK, 'Name:', 'Title:']],
    ['By:', [BLANK, 'Example Supplier Ltd', 'By:', 'Title:']],
  ])('is for signing over "%s" and a title', async (_, lines) => {
    expect(await suggestedOn(singleSpaced(...lines))).toBe(
      'signature 1, name 1, text 1',
    );
  });

  it('is for signing after the words of a deed', async () => {
    const content = column([
      'Signed, sealed and delivered by the within-named purchaser',
      '',
      BLANK,
    ]);

    expect(await suggestedOn(content)).toBe('signature 1');
  });

  it('is not for signing at the head of a form', async () => {
    const content = column(['Order form', BLANK, `Name: ${BLANK}`]);

    expect(await suggestedOn(content)).toBe('');
  });
});
