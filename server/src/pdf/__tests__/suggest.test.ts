import { contains } from '@paraph/domain/rules/fieldGeometry';
import { describe, expect, it } from 'vitest';

import { cleanPdf } from '../clean/cleanPdf';
import { mergePdfs } from '../merge/mergePdfs';
import {
  BLANK,
  captioned,
  column,
  rule,
  suggestedOn,
  suggestionsFor,
  table,
} from './support/layouts';
import { formPdf, rawPdf, text } from './support/rawPdf';

const TWO_PARTIES = 'signature 1, date 1, signature 2, date 2';

describe('lines to sign on', () => {
  const block = [`By: ${BLANK}`, `Date: ${BLANK}`];
  const dots = '.'.repeat(50);

  it.each([
    ['blocks one under the other', column([...block, '', ...block])],
    ['blocks side by side', column(block) + column(block, 330)],
    ['dotted leaders', column(Array(2).fill(`Signed ${dots} Date ${dots}`))],
    [
      'labels with no line',
      column(['Signature:', 'Date:', '', 'Signature:', 'Date:']),
    ],
    [
      'labels under the lines',
      [600, 520]
        .map(y => captioned('Signature', 72, y) + captioned('Date', 330, y))
        .join(''),
    ],
    [
      'one long line over two labels',
      [600, 520]
        .map(
          y =>
            rule(72, y, 460) +
            text('Buyer', 72, y - 12) +
            text('Date', 400, y - 12),
        )
        .join(''),
    ],
    [
      'lines that only name the party',
      column([
        'The parties have signed below.',
        `Landlord: ${BLANK} Date: ${BLANK}`,
        `Tenant: ${BLANK} Date: ${BLANK}`,
      ]),
    ],
    [
      'a table with a column for each party',
      table([
        ['', 'Client', 'Contractor'],
        ['Signature', '', ''],
        ['Date', '', ''],
      ]),
    ],
    [
      'a table with a row for each party',
      table([
        ['Role', 'Signature', 'Date'],
        ['Manager', '', ''],
        ['Employee', '', ''],
      ]),
    ],
  ])('finds two parties in %s', async (_, content) => {
    expect(await suggestedOn(content)).toBe(TWO_PARTIES);
  });

  it.each([
    ['Spanish', 'Firma', 'Nombre', 'Fecha'],
    ['French', 'Signature du locataire', 'Nom', 'Date'],
    ['German', 'Unterschrift', 'Name', 'Ort, Datum'],
    ['Portuguese', 'Assinatura', 'Nome', 'Data'],
    ['Dutch', 'Handtekening', 'Naam', 'Datum'],
  ])('reads %s', async (_, ...labels) => {
    const content = column(labels.map(label => `${label}: ${BLANK}`));

    expect(await suggestedOn(content)).toBe('signature 1, name 1, date 1');
  });

  it('finds the line over a name at the end of a letter', async () => {
    const content = text('Sincerely,') + captioned('Example Landlord', 72, 650);

    expect(await suggestedOn(content)).toBe('signature 1');
  });

  it('gives initials side by side to different parties', async () => {
    expect(await suggestedOn(text('Initials: ______ ______'))).toBe(
      'initials 1, initials 2',
    );
  });

  it.each([
    ['a blank in a sentence', text(`It was signed by ${BLANK} in person.`)],
    ['a date far from any signature', text(`Date: ${BLANK}`)],
    ['the rule under a heading', text('Signature') + rule(72, 696, 468)],
    ['underlined words', text('Signature') + rule(72, 698, 47)],
    ['a table of contents', text(`Signature ${'.'.repeat(80)} 12`)],
    [
      'the rule over a footnote',
      captioned('1 See the tenant handbook.', 72, 100),
    ],
    [
      'a company in a German form',
      column([`Firma: ${BLANK}`, 'Der Vertrag gilt auch ohne Unterschrift.']),
    ],
  ])('suggests nothing for %s', async (_, content) => {
    expect(await suggestedOn(content)).toBe('');
  });

  it('does not take a date of birth for the date signed', async () => {
    const content = column([`Signature: ${BLANK}`, `Date of birth: ${BLANK}`]);

    expect(await suggestedOn(content)).toBe('signature 1');
  });
});

describe('where a field goes', () => {
  const line = captioned('Signature', 100, 400);

  it.each([
    ['an upright page', {}, { x: 190 / 612, y: 385 / 792 }],
    [
      'a cropped page',
      { page: '/CropBox[50 200 450 600]' },
      { x: 140 / 400, y: 193 / 400 },
    ],
    [
      'a page that lies on its side',
      { page: '/Rotate 90' },
      { x: 407 / 792, y: 190 / 612 },
    ],
    [
      'a page that is stored on its side',
      { page: '/Rotate 90', content: `0 1 -1 0 612 0 cm ${line}` },
      { x: 190 / 792, y: 205 / 612 },
    ],
  ])('is just over the line on %s', async (_, geometry, point) => {
    const [field] = await suggestionsFor(
      rawPdf({ content: line, ...geometry }),
    );

    expect(contains(field, point)).toBe(true);
  });
});

describe('parties', () => {
  it('knows a party again on a later page', async () => {
    const pages = [
      column(['ACME INC', `By: ${BLANK}`, '', 'EXAMPLE LLC', `By: ${BLANK}`]),
      column(['EXAMPLE LLC', `By: ${BLANK}`]),
    ];
    const { pdf } = await mergePdfs(
      await Promise.all(pages.map(content => cleanPdf(rawPdf({ content })))),
    );

    expect(await suggestionsFor(pdf)).toMatchObject([
      { party: 1, page: 1 },
      { party: 2, page: 1 },
      { party: 2, page: 2 },
    ]);
  });

  it('puts a witness last', async () => {
    const content =
      captioned('Witness', 72, 600) + captioned('Tenant', 330, 600);

    const [first, second] = await suggestionsFor(rawPdf({ content }));

    expect(second.x).toBeLessThan(first.x);
  });
});

describe('text tags', () => {
  it.each([
    ['{{signature:2}}', { type: 'signature', party: 2, required: true }],
    ['{{ Initials }}', { type: 'initials', party: 1 }],
    [
      '{{text?:1:Job title}}',
      { type: 'text', label: 'Job title', required: false },
    ],
    [
      '{{dropdown:1:Plan:Basic|Plus}}',
      { type: 'dropdown', options: ['Basic', 'Plus'] },
    ],
  ])('reads %s in white', async (tag, field) => {
    expect(
      await suggestionsFor(rawPdf({ content: `1 g ${text(tag)}` })),
    ).toMatchObject([field]);
  });

  it('ignores braces that are no tag of ours', async () => {
    expect(await suggestedOn(text('{{tenant_name}} {{signature:0}}'))).toBe('');
  });

  it('guesses no lines once a signature is tagged', async () => {
    expect(
      await suggestedOn(column(['{{signature:2}}', '', `By: ${BLANK}`])),
    ).toBe('signature 2');
  });
});

describe('form fields', () => {
  it.each([
    ['a signature field', '/FT/Sig', { type: 'signature', required: true }],
    [
      'a text field named for a signature',
      '/FT/Tx/T(TenantSignature)',
      { type: 'signature' },
    ],
    [
      'a text field',
      '/FT/Tx/T(f1_01)/TU(Monthly rent)',
      { type: 'text', label: 'Monthly rent' },
    ],
    [
      'a list',
      '/FT/Ch/Opt[(Yes)(No)]',
      { type: 'dropdown', options: ['Yes', 'No'] },
    ],
    ['a checkbox', '/FT/Btn', { type: 'checkbox', required: false }],
  ])('suggests %s', async (_, field, expected) => {
    expect(await suggestionsFor(formPdf(field))).toMatchObject([expected]);
  });

  it('makes one signature of a text field on a signature line', async () => {
    const pdf = formPdf('/FT/Tx/T(Text1)', {
      content: captioned('Signature', 153, 594),
    });

    expect(await suggestionsFor(pdf)).toMatchObject([
      { type: 'signature', source: 'form' },
    ]);
  });
});
