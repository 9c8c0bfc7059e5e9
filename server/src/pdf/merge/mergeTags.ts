import { type PDF, PdfBool, PdfDict, PdfName, PdfNumber } from '@libpdf/core';

import {
  childDict,
  dictsOf,
  refTo,
  type Resolve,
  resolverOf,
} from '../objects';
import { appendTo, dictsUnder, treeEntries } from './trees';

/** Adds a part's tags, by which screen readers find their way, to the merged file's. */
export function mergeTags(merged: PDF, partCatalog: PdfDict): void {
  const resolve = resolverOf(merged);
  const from = partCatalog.getDict('StructTreeRoot', resolve);
  if (!from) {
    return;
  }
  const root = tagRootOf(merged);

  // Content finds its tags by numbers, which start from 0 in every part.
  const offset = root.getNumber('ParentTreeNextKey')?.value ?? 0;
  renumberContent(partCatalog, offset, resolve);
  const entries = treeEntries(from.get('ParentTree'), 'Nums', resolve)
    .flatMap(([key, tags]) =>
      key instanceof PdfNumber ? [{ key: key.value + offset, tags }] : [],
    )
    .sort((a, b) => a.key - b.key);
  appendTo(
    childDict(root, 'ParentTree', resolve),
    'Nums',
    entries.flatMap(({ key, tags }) => [PdfNumber.of(key), tags]),
  );
  root.set(
    'ParentTreeNextKey',
    PdfNumber.of((entries.at(-1)?.key ?? offset) + 1),
  );

  const topTags = dictsOf(from.get('K'), resolve);
  topTags.forEach(tag => tag.set('P', refTo(merged, root)));
  appendTo(
    root,
    'K',
    topTags.map(tag => refTo(merged, tag)),
  );

  for (const map of ['RoleMap', 'ClassMap']) {
    for (const [name, meaning] of from.getDict(map, resolve) ?? []) {
      childDict(root, map, resolve).set(name, meaning);
    }
  }
}

function tagRootOf(merged: PDF): PdfDict {
  const catalog = merged.getCatalog();
  if (!catalog.has('StructTreeRoot')) {
    catalog.set(
      'StructTreeRoot',
      merged.createDict({ Type: PdfName.of('StructTreeRoot') }),
    );
    catalog.set('MarkInfo', PdfDict.of({ Marked: PdfBool.of(true) }));
  }
  return childDict(catalog, 'StructTreeRoot', resolverOf(merged));
}

function renumberContent(
  partCatalog: PdfDict,
  offset: number,
  resolve: Resolve,
): void {
  for (const dict of dictsUnder(partCatalog, resolve)) {
    for (const key of ['StructParent', 'StructParents']) {
      const number = dict.getNumber(key, resolve);
      if (number) {
        dict.set(key, PdfNumber.of(number.value + offset));
      }
    }
  }
}
