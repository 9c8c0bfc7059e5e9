import { type PDF, PdfDict } from '@libpdf/core';

import { textIn } from '../clean/annotations';
import { follow, resolverOf } from '../objects';
import { dictsUnder, treeEntries } from './trees';

/** Points links and bookmarks at pages instead of named places, since two files may use one name. */
export function spellOutLinks(pdf: PDF): void {
  const resolve = resolverOf(pdf);
  const catalog = pdf.getCatalog();
  const places = new Map(
    [
      ...(catalog.getDict('Dests', resolve) ?? []),
      ...treeEntries(
        catalog.getDict('Names', resolve)?.get('Dests'),
        'Names',
        resolve,
      ),
    ].map(([name, place]) => [textIn(name), follow(place, resolve)]),
  );

  for (const dict of dictsUnder(catalog, resolve)) {
    const key = dict.getName('S', resolve)?.value === 'GoTo' ? 'D' : 'Dest';
    const name = textIn(dict.get(key, resolve));
    const place = name ? places.get(name) : undefined;
    const destination = place instanceof PdfDict ? place.get('D') : place;
    if (destination) {
      dict.set(key, destination);
    }
  }
}
