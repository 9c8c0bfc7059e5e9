import { PDF, type ProtectionOptions } from '@libpdf/core';
import { deflateSync } from 'node:zlib';
import { describe, expect, it } from 'vitest';

import { cleanPdf } from '../clean/cleanPdf';
import { stateDepth } from '../clean/stateDepth';
import { inkOn, sourceOf, textOn } from './support/looks';
import { edited, formPdf, rawPdf, stream, text } from './support/rawPdf';

async function cleaned(bytes: Uint8Array) {
  return (await cleanPdf(bytes)).pdf;
}

async function encrypted(protection: ProtectionOptions) {
  const pdf = await PDF.load(rawPdf());
  pdf.setProtection(protection);
  return pdf.save();
}

function refusal(code: string) {
  return { reply: { code } };
}

describe('page sizes', () => {
  it.each([
    ['a rotation that the page inherits', { tree: '/Rotate 90' }, 792, 612],
    ['a negative rotation', { page: '/Rotate -90' }, 792, 612],
    ['a crop box', { page: '/CropBox[100 100 300 400]' }, 200, 300],
    [
      'a crop box that passes the page',
      { page: '/CropBox[-9 -9 900 900]' },
      612,
      792,
    ],
    ['a user unit', { page: '/UserUnit 2' }, 1224, 1584],
  ])('are as displayed with %s', async (_, geometry, width, height) => {
    const { pages } = await cleanPdf(rawPdf(geometry));

    expect(pages).toEqual([{ width, height }]);
  });
});

describe('repair', () => {
  it.each([
    ['bytes before the header', /^/, 'Content-Type: application/pdf\r\n\r\n'],
    ['offsets that are all wrong', '1 0 obj', '% moved\n1 0 obj'],
    ['a wrong pointer to the index', /startxref\n\d+/, 'startxref\n7'],
    ['a wrong stream length', /\/Length \d\d/, '/Length 11'],
    ['a page with no type', '/Type/Page/', '          /'],
  ])('mends %s', async (_, from, to) => {
    const pdf = await cleaned(edited(rawPdf(), from, to));

    expect(textOn(pdf)).toBe('Lease');
    expect((await PDF.load(pdf, { lenient: false })).getPageCount()).toBe(1);
  });

  it('mends a space between "stream" and its packed data', async () => {
    const packed = deflateSync(text('Invoice')).toString('latin1');
    const content = stream(packed, '/Filter/FlateDecode').replace(
      'stream',
      'stream ',
    );

    const pdf = await cleaned(
      edited(rawPdf({ objects: [content] }), '/Contents 4', '/Contents 5'),
    );

    expect(textOn(pdf)).toBe('Invoice');
  });

  it('decrypts a file that has only an owner password', async () => {
    const pdf = await cleaned(
      await encrypted({
        ownerPassword: 'owner',
        permissions: { modify: false },
      }),
    );

    expect(textOn(pdf)).toBe('Lease');
    expect(sourceOf(pdf)).not.toContain('/Encrypt');
  });
});

describe('refusals', () => {
  it('refuses a file that needs a password', async () => {
    const locked = await encrypted({ userPassword: 'secret' });

    await expect(cleanPdf(locked)).rejects.toMatchObject(
      refusal('password_protected'),
    );
  });

  it('refuses a dynamic XFA form', async () => {
    const form = rawPdf({
      catalog: '/NeedsRendering true/AcroForm<</Fields[]/XFA[]>>',
    });

    await expect(cleanPdf(form)).rejects.toMatchObject(refusal('dynamic_xfa'));
  });

  it('refuses a file that is beyond repair', async () => {
    await expect(cleanPdf(rawPdf().subarray(0, 30))).rejects.toMatchObject(
      refusal('file_damaged'),
    );
  });

  it('refuses a page that unpacks past the limit', async () => {
    const packed = deflateSync(Buffer.alloc(101 * 1024 * 1024), { level: 1 });
    const bomb = rawPdf({
      objects: [stream(packed.toString('latin1'), '/Filter/FlateDecode')],
    });

    await expect(
      cleanPdf(edited(bomb, '/Contents 4', '/Contents 5')),
    ).rejects.toMatchObject(refusal('unpacks_too_large'));
  });
});

describe('what is dropped', () => {
  const script = '<</S/JavaScript/JS(app.alert)>>';

  it.each([
    ['on opening', { catalog: `/OpenAction${script}` }],
    [
      'of the document',
      { catalog: `/Names<</JavaScript<</Names[(a)${script}]>>>>` },
    ],
    ['of a page', { page: `/AA<</O${script}>>` }],
    [
      'of a link',
      { page: `/Annots[<</Subtype/Link/Rect[0 0 9 9]/A${script}>>]` },
    ],
    [
      'of a bookmark',
      { catalog: `/Outlines<</First<</Title(a)/A${script}>>>>` },
    ],
  ])('drops a script %s', async (_, place) => {
    expect(sourceOf(await cleaned(rawPdf(place)))).not.toContain('app.alert');
  });

  it('drops a script from a file that needed repair', async () => {
    const pdf = rawPdf({ catalog: '/OpenAction 5 0 R', objects: [script] });

    expect(sourceOf(await cleaned(edited(pdf, /^/, 'junk')))).not.toContain(
      'app.alert',
    );
  });

  it('drops attachments, and reports that it did', async () => {
    const source = await PDF.load(rawPdf());
    source.addAttachment('terms.txt', Buffer.from('Hidden terms'));

    const { pdf, hadAttachments } = await cleanPdf(await source.save());

    expect(sourceOf(pdf)).not.toContain('Hidden terms');
    expect(hadAttachments).toBe(true);
  });
});

describe('what is kept', () => {
  it.each([
    [
      'a web link',
      {
        page: '/Annots[<</Subtype/Link/Rect[0 0 9 9]/A<</S/URI/URI(https://example.com)>>>>]',
      },
      'https://example.com',
    ],
    ['tags', { catalog: '/StructTreeRoot<</K<</S/P/Alt(A tag)>>>>' }, 'A tag'],
    [
      'every decimal of a number',
      { resources: '/ExtGState<</G<</LW 0.00048828125>>>>' },
      '.00048828',
    ],
    [
      'a font name in GBK',
      {
        resources: '/Properties<</G 5 0 R>>',
        objects: ['<</BaseFont/#CB#CE#CC#E5/Widths[500]>>'],
      },
      '/#CB#CE#CC#E5',
    ],
  ])('keeps %s', async (_, parts, expected) => {
    expect(sourceOf(await cleaned(rawPdf(parts)))).toContain(expected);
  });
});

describe('digital signatures', () => {
  const signature = '<</ByteRange[0 1 2 3]/Contents<00>>>';

  it('notices a signed field', async () => {
    expect((await cleanPdf(formPdf(`/FT/Sig/V${signature}`))).wasSigned).toBe(
      true,
    );
  });

  it('does not take usage rights for a signature', async () => {
    const pdf = rawPdf({ catalog: `/Perms<</UR3${signature}>>` });

    expect((await cleanPdf(pdf)).wasSigned).toBe(false);
  });
});

describe('the graphics state', () => {
  it.each([
    ['never saves it', '2 0 0 2 0 0 cm'],
    ['leaves it saved', '2 0 0 2 0 0 cm q q'],
    ['restores it too often', 'Q 2 0 0 2 0 0 cm'],
  ])('is back at its start after content that %s', async (_, content) => {
    const answerAfter = async (drawing: string) =>
      inkOn(await cleaned(formPdf('/FT/Tx/V(Answer)', { content: drawing })));

    expect(await answerAfter(content)).toEqual(await answerAfter(''));
  });

  it.each([
    ['a string', text('a q (q) \\) q')],
    ['a comment', '% q \n'],
    ['a name', '/q gs'],
    ['an inline image', 'BI /W 3 /H 1 ID q ( EI'],
  ])('is not saved by a q in %s', (_, content) => {
    expect(stateDepth(Buffer.from(`q ${content} Q`))).toEqual({
      lowest: 0,
      last: 0,
    });
  });
});
