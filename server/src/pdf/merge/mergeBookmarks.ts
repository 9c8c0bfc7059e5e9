import { type PDF, type PdfDict, PdfNumber } from '@libpdf/core';

import { childDict, refTo, type Resolve, resolverOf } from '../objects';

/** Adds a part's bookmarks after those that the merged file has. */
export function mergeBookmarks(merged: PDF, partCatalog: PdfDict): void {
  const resolve = resolverOf(merged);

  for (const bookmark of topBookmarks(partCatalog, resolve)) {
    const list = childDict(merged.getCatalog(), 'Outlines', resolve);
    merged.getCatalog().set('Outlines', refTo(merged, list));

    const last = list.getDict('Last', resolve);
    if (last) {
      last.set('Next', refTo(merged, bookmark));
      bookmark.set('Prev', refTo(merged, last));
    } else {
      list.set('First', refTo(merged, bookmark));
    }
    list.set('Last', refTo(merged, bookmark));
    bookmark.set('Parent', refTo(merged, list));

    const rows = rowsUnder(list, resolve) + 1 + rowsUnder(bookmark, resolve);
    list.set('Count', PdfNumber.of(rows));
  }
}

/** Each points to the next. In a damaged file they may run in a circle. */
function topBookmarks(catalog: PdfDict, resolve: Resolve): Set<PdfDict> {
  const bookmarks = new Set<PdfDict>();
  let next = catalog.getDict('Outlines', resolve)?.getDict('First', resolve);
  while (next && !bookmarks.has(next)) {
    bookmarks.add(next);
    next = next.getDict('Next', resolve);
  }
  return bookmarks;
}

/** A bookmark that is folded shut has a negative count, and shows none. */
function rowsUnder(parent: PdfDict, resolve: Resolve): number {
  return Math.max(0, parent.getNumber('Count', resolve)?.value ?? 0);
}
