import { PdfArray, PdfDict, type PdfObject } from '@libpdf/core';

import {
  dictsOf,
  follow,
  listOf,
  replaceEverywhere,
  type Resolve,
} from '../objects';

/** The keys and values of a name tree (`Names`) or a number tree (`Nums`). */
export function treeEntries(
  root: PdfObject | undefined,
  leafKey: 'Names' | 'Nums',
  resolve: Resolve,
): [PdfObject, PdfObject][] {
  const entries: [PdfObject, PdfObject][] = [];
  const nodes = new Set(dictsOf(root, resolve));

  for (const node of nodes) {
    dictsOf(node.get('Kids'), resolve).forEach(kid => nodes.add(kid));
    listOf(node.get(leafKey), resolve).forEach((value, index, items) => {
      const key = index % 2 ? follow(items[index - 1], resolve) : undefined;
      if (key) {
        entries.push([key, value]);
      }
    });
  }
  return entries;
}

export function dictsUnder(root: PdfDict, resolve: Resolve): Set<PdfDict> {
  const dicts = new Set<PdfDict>();
  replaceEverywhere(root, resolve, (value, target) => {
    if (target instanceof PdfDict) {
      dicts.add(target);
    }
    return value;
  });
  return dicts;
}

export function appendTo(dict: PdfDict, key: string, items: PdfObject[]): void {
  dict.set(key, new PdfArray([...(dict.getArray(key) ?? []), ...items]));
}
