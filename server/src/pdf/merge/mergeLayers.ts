import type { PDF, PdfDict } from '@libpdf/core';

import { childDict, dictsOf, listOf, refTo, resolverOf } from '../objects';
import { appendTo } from './trees';

/** Keeps a part's hidden layers hidden. */
export function mergeLayers(merged: PDF, partCatalog: PdfDict): void {
  const resolve = resolverOf(merged);
  const from = partCatalog.getDict('OCProperties', resolve);
  const view = from?.getDict('D', resolve);
  if (!from || !view) {
    return;
  }
  const shown = dictsOf(view.get('ON'), resolve);
  const hidden =
    view.getName('BaseState', resolve)?.value === 'OFF'
      ? dictsOf(from.get('OCGs'), resolve).filter(
          layer => !shown.includes(layer),
        )
      : dictsOf(view.get('OFF'), resolve);

  const into = childDict(merged.getCatalog(), 'OCProperties', resolve);
  const mergedView = childDict(into, 'D', resolve);
  appendTo(into, 'OCGs', listOf(from.get('OCGs'), resolve));
  appendTo(
    mergedView,
    'OFF',
    hidden.map(layer => refTo(merged, layer)),
  );
  appendTo(mergedView, 'AS', listOf(view.get('AS'), resolve));
}
