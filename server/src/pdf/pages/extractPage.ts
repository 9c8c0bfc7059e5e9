import { PDF, PdfDict } from '@libpdf/core';

import { savePdf } from '../clean/savePdf';
import { follow, type Resolve, resolverOf } from '../objects';
import { contentStreamsOf, unpackContent } from '../pageContent';
import { replacePageTree } from '../pageTree';
import type { PageInput } from './renderPage';

// Without its layers' settings, a viewer would show the hidden ones too.
const CATALOG_ENTRIES = [
  'Type',
  'Pages',
  'OCProperties',
  'OutputIntents',
  'Lang',
];
const PAGE_ENTRIES = [
  'Type',
  'Parent',
  'Contents',
  'Resources',
  'Group',
  'MediaBox',
  'CropBox',
  'Rotate',
  'UserUnit',
];

/** One page of a working PDF as a file of its own, with no links to press. */
export async function extractPage(input: PageInput): Promise<Uint8Array> {
  const pdf = await PDF.load(input.pdf);
  const page = pdf.getPage(input.page - 1);
  if (!page) {
    throw new RangeError(`The PDF has no page ${input.page}.`);
  }
  replacePageTree(pdf, [page]);
  keepOnly(pdf.getCatalog(), key => CATALOG_ENTRIES.includes(key));
  keepOnly(page.dict, key => PAGE_ENTRIES.includes(key));
  dropUnusedResources(page.dict, resolverOf(pdf));
  return savePdf(pdf);
}

/** Some programs list the whole document's images and fonts on every page. */
function dropUnusedResources(page: PdfDict, resolve: Resolve): void {
  const content = unpackContent(contentStreamsOf(page, resolve));
  const resources = page.getDict('Resources', resolve);
  const drawings = resources?.getDict('XObject', resolve) ?? new PdfDict();
  const fonts = resources?.getDict('Font', resolve) ?? new PdfDict();
  // Any but a plain name may be spelled with escapes in the content.
  const mayBeUsed = (name: string): boolean =>
    /[^\w.+-]/.test(name) || content.includes(`/${name}`);

  const lendsResources = [...drawings, ...fonts].some(
    ([name, value]) =>
      mayBeUsed(name.value) && borrowsResources(follow(value, resolve)),
  );
  if (resources && !lendsResources) {
    // Copies, because a drawing's own resources may be these very ones.
    const used = resources.clone();
    used.set('XObject', keepOnly(drawings.clone(), mayBeUsed));
    used.set('Font', keepOnly(fonts.clone(), mayBeUsed));
    page.set('Resources', used);
  }
}

function borrowsResources(resource: unknown): boolean {
  return (
    resource instanceof PdfDict &&
    ['Form', 'Type3'].includes(resource.getName('Subtype')?.value ?? '') &&
    !resource.has('Resources')
  );
}

function keepOnly(dict: PdfDict, isWanted: (key: string) => boolean): PdfDict {
  for (const key of [...dict.keys()]) {
    if (!isWanted(key.value)) {
      dict.delete(key);
    }
  }
  return dict;
}
