import { PDF } from '@libpdf/core';
import { describe, expect, it } from 'vitest';

import { allAnnotations } from '../clean/annotations';
import { cleanPdf } from '../clean/cleanPdf';
import { mergePdfs } from '../merge/mergePdfs';
import { treeEntries } from '../merge/trees';
import { dictsOf, resolverOf } from '../objects';
import { extractPage } from '../pages/extractPage';
import { pdfium, withDocument, withPage } from '../pdfium';
import { inkOn, sourceOf } from './support/looks';
import { edited, formPdf, rawPdf, stream, text } from './support/rawPdf';

const withHiddenLayer = rawPdf({
  content: `/OC /L BDC ${text('Draft')} EMC`,
  catalog: '/OCProperties<</OCGs[5 0 R]/D<</OFF[5 0 R]>>>>',
  resources: '/Properties<</L 5 0 R>>',
  objects: ['<</Type/OCG/Name(Draft)>>'],
});

function tagged(description: string) {
  return rawPdf({
    content: `/P <</MCID 0>> BDC ${text('Lease')} EMC`,
    catalog: '/StructTreeRoot 5 0 R',
    page: '/StructParents 0',
    objects: [
      '<</Type/StructTreeRoot/K 6 0 R/ParentTree<</Nums[0[6 0 R]]>>>>',
      `<</S/P/P 5 0 R/Pg 3 0 R/K 0/Alt(${description})>>`,
    ],
  });
}

async function merge(...files: Uint8Array[]) {
  return mergePdfs(await Promise.all(files.map(cleanPdf)));
}

describe('merging', () => {
  it('keeps each page as it was turned', async () => {
    const { pages } = await merge(rawPdf({ tree: '/Rotate 90' }), rawPdf());

    expect(pages.map(page => page.width)).toEqual([792, 612]);
  });

  it('moves form fields to their new pages', async () => {
    const { formFields } = await merge(rawPdf(), formPdf('/FT/Sig'));

    expect(formFields).toMatchObject([{ page: 2 }]);
  });

  it('keeps a hidden layer hidden', async () => {
    const { pdf } = await merge(rawPdf(), withHiddenLayer);

    expect(await inkOn(pdf, 2)).toBeNull();
  });

  it('keeps each link within its own file, where both use one name', async () => {
    const linked = rawPdf({
      catalog: '/Names<</Dests<</Names[(top)[3 0 R/Fit]]>>>>',
      page: '/Annots[<</Subtype/Link/Rect[0 0 9 9]/Dest(top)>>]',
    });

    const pdf = await PDF.load((await merge(linked, linked)).pdf);

    const targets = allAnnotations(pdf).map(link =>
      link.dict.getArray('Dest').at(0),
    );
    expect(targets).toEqual(pdf.getPages().map(page => page.ref));
  });

  it('keeps the bookmarks of each file, with their pages', async () => {
    const bookmarked = rawPdf({
      catalog: '/Outlines 5 0 R/Dests<</top[3 0 R/Fit]>>',
      objects: [
        '<</First 6 0 R/Last 6 0 R/Count 1>>',
        '<</Title(Terms)/Parent 5 0 R/Dest/top>>',
      ],
    });

    const pdf = await PDF.load((await merge(bookmarked, bookmarked)).pdf);

    const resolve = resolverOf(pdf);
    const first = pdf
      .getCatalog()
      .getDict('Outlines', resolve)
      .getDict('First', resolve);
    const targets = [first, first.getDict('Next', resolve)].map(bookmark =>
      bookmark.getArray('Dest').at(0),
    );
    expect(targets).toEqual(pdf.getPages().map(page => page.ref));
  });

  it('leads each page to its own tags', async () => {
    const pdf = await PDF.load(
      (await merge(tagged('First'), tagged('Second'))).pdf,
    );

    const resolve = resolverOf(pdf);
    const tree = pdf
      .getCatalog()
      .getDict('StructTreeRoot', resolve)
      .get('ParentTree');
    const tags = new Map(
      treeEntries(tree, 'Nums', resolve).map(([key, value]) => [
        key.value,
        value,
      ]),
    );
    const descriptions = pdf
      .getPages()
      .flatMap(page =>
        dictsOf(tags.get(page.dict.getNumber('StructParents').value), resolve),
      )
      .map(tag => tag.getString('Alt').asString());
    expect(descriptions).toEqual(['First', 'Second']);
  });
});

describe('pages of different sizes', () => {
  const letter = rawPdf();
  const square = rawPdf({ page: '/MediaBox[100 100 400 400]' });

  function widthByPdfium(pdf: Uint8Array, page: number) {
    return withDocument(pdf, document =>
      withPage(document, page, pdfium.FPDF_GetPageWidthF),
    );
  }

  it('keep them when merged', async () => {
    const { pdf } = await merge(square, letter, square);

    expect([1, 2, 3].map(page => widthByPdfium(pdf, page))).toEqual([
      300, 612, 300,
    ]);
  });

  it('keep them when cleaned', async () => {
    const mixed = await merge(letter, square, letter);

    const { pdf } = await cleanPdf(mixed.pdf);

    expect([1, 2, 3].map(page => widthByPdfium(pdf, page))).toEqual([
      612, 300, 612,
    ]);
  });

  it.each([
    [1, 300],
    [2, 612],
  ])('keep them when page %i stands alone', async (page, width) => {
    const { pdf } = await merge(square, letter);

    expect(widthByPdfium(await extractPage({ pdf, page }), 1)).toBe(width);
  });
});

describe('a page as a PDF of its own', () => {
  async function firstPageOf(bytes: Uint8Array) {
    return extractPage({ pdf: (await cleanPdf(bytes)).pdf, page: 1 });
  }

  it('keeps a hidden layer hidden', async () => {
    expect(await inkOn(await firstPageOf(withHiddenLayer))).toBeNull();
  });

  it('leaves out images that the page does not show', async () => {
    const pdf = rawPdf({
      resources: '/XObject<</Other 5 0 R>>',
      objects: [stream('unused pixels', '/Subtype/Image')],
    });

    expect(sourceOf(await firstPageOf(pdf))).not.toContain('unused pixels');
  });
});

describe('a page as an image', () => {
  it.each(['aogonek', 'afii10017', 'alpha'])(
    'shows the letter %s of a font that is not embedded',
    async letter => {
      const pdf = edited(
        rawPdf({ content: text('A') }),
        '/WinAnsiEncoding',
        `<</Differences[65/${letter}]>>`,
      );

      expect(await inkOn(pdf)).not.toBeNull();
    },
  );

  it.each([
    ['Japanese', 'Japan1', 'UniJIS-UCS2-H', '59517d04'],
    ['Chinese', 'GB1', 'UniGB-UCS2-H', '5408540c'],
    ['Korean', 'Korea1', 'UniKS-UCS2-H', 'acc4c57d'],
  ])(
    'shows %s whose font is not embedded',
    async (_, ordering, encoding, hex) => {
      const font = `<</Type/Font/Subtype/Type0/BaseFont/Absent/Encoding/${encoding}/DescendantFonts[<<
      /Type/Font/Subtype/CIDFontType0/BaseFont/Absent/FontDescriptor<</FontName/Absent/Flags 4>>
      /CIDSystemInfo<</Registry(Adobe)/Ordering(${ordering})/Supplement 2>>>>]>>`;
      const pdf = rawPdf({
        content: '/Words Do',
        resources: '/XObject<</Words 5 0 R>>',
        objects: [
          stream(
            `BT /C 20 Tf 72 700 Td <${hex}> Tj ET`,
            `/Subtype/Form/BBox[0 0 612 792]/Resources<</Font<</C${font}>>>>`,
          ),
        ],
      });

      expect((await inkOn(pdf)).w * 612).toBeGreaterThan(30);
    },
  );
});
