import { type PDF, PdfDict } from '@libpdf/core';

import { allAnnotations, textIn } from '../clean/annotations';
import { follow, resolverOf } from '../objects';
import { treeEntries } from './trees';

/** Points links at pages instead of named places, since two files may use one name. */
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

  function spellOut(dict: PdfDict | undefined, key: string): void {
    const name = textIn(dict?.get(key, resolve));
    const place = name ? places.get(name) : undefined;
    const destination = place instanceof PdfDict ? place.get('D') : place;
    if (destination) {
      dict?.set(key, destination);
    }
  }

  for (const { dict } of allAnnotations(pdf)) {
    spellOut(dict, 'Dest');
    spellOut(dict.getDict('A', resolve), 'D');
  }
}
