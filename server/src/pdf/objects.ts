import {
  type PDF,
  PdfArray,
  PdfDict,
  PdfNumber,
  type PdfObject,
  PdfRef,
} from '@libpdf/core';

import type { Rect } from './pageFrame';

const MAX_ANCESTORS = 64;

export type Resolve = (ref: PdfRef) => PdfObject | null;

export function resolverOf(pdf: PDF): Resolve {
  return ref => pdf.getObject(ref);
}

export function follow(
  value: PdfObject | undefined,
  resolve: Resolve,
): PdfObject | undefined {
  return value instanceof PdfRef ? (resolve(value) ?? undefined) : value;
}

/** An array's items, or a lone value as a list of one. References stay. */
export function listOf(
  value: PdfObject | undefined,
  resolve: Resolve,
): PdfObject[] {
  const target = follow(value, resolve);
  if (target instanceof PdfArray) {
    return target.toArray();
  }
  return value && target ? [value] : [];
}

export function dictsOf(
  value: PdfObject | undefined,
  resolve: Resolve,
): PdfDict[] {
  return listOf(value, resolve)
    .map(item => follow(item, resolve))
    .filter(item => item instanceof PdfDict);
}

export function numbersOf(
  value: PdfObject | undefined,
  resolve: Resolve,
): number[] {
  return listOf(value, resolve)
    .map(item => follow(item, resolve))
    .filter(item => item instanceof PdfNumber)
    .map(number => number.value);
}

/** A PDF may give a rectangle by any two opposite corners. */
export function rectOf(value: PdfObject | undefined, resolve: Resolve): Rect {
  const [x1 = 0, y1 = 0, x2 = 0, y2 = 0] = numbersOf(value, resolve);
  return {
    left: Math.min(x1, x2),
    bottom: Math.min(y1, y2),
    right: Math.max(x1, x2),
    top: Math.max(y1, y2),
  };
}

/** Pages and form fields take what they leave out from their parents. */
export function inherited(
  dict: PdfDict,
  key: string,
  resolve: Resolve,
): PdfObject | undefined {
  let node: PdfDict | undefined = dict;
  for (let depth = 0; node && depth < MAX_ANCESTORS; depth++) {
    const value = node.get(key, resolve);
    if (value && value.type !== 'null') {
      return value;
    }
    node = node.getDict('Parent', resolve);
  }
  return undefined;
}

/** The reference to an object, which gets one if it has none yet. */
export function refTo(pdf: PDF, object: PdfObject): PdfRef {
  return pdf.context.registry.getRef(object) ?? pdf.register(object);
}

export function childDict(
  parent: PdfDict,
  key: string,
  resolve: Resolve,
): PdfDict {
  const existing = parent.getDict(key, resolve);
  if (existing) {
    return existing;
  }
  const child = new PdfDict();
  parent.set(key, child);
  return child;
}

/**
 * Offers `replace` every value that can be reached from the root, with what it
 * refers to. What it returns takes the value's place, and null removes it.
 */
export function replaceEverywhere(
  root: PdfDict,
  resolve: Resolve,
  replace: (value: PdfObject, target?: PdfObject) => PdfObject | null,
): void {
  // A Set's iterator also reaches what is added along the way.
  const containers = new Set<PdfDict | PdfArray>([root]);

  function visit(value: PdfObject): PdfObject | null {
    const target = follow(value, resolve);
    const replacement = replace(value, target);
    if (
      replacement &&
      (target instanceof PdfDict || target instanceof PdfArray)
    ) {
      containers.add(target);
    }
    return replacement;
  }

  for (const container of containers) {
    if (container instanceof PdfDict) {
      replaceEntries(container, visit);
    } else {
      replaceItems(container, visit);
    }
  }
}

type Replace = (value: PdfObject) => PdfObject | null;

function replaceEntries(dict: PdfDict, replace: Replace): void {
  for (const [key, value] of dict) {
    const replacement = replace(value);
    if (!replacement) {
      dict.delete(key);
    } else if (replacement !== value) {
      dict.set(key, replacement);
    }
  }
}

function replaceItems(array: PdfArray, replace: Replace): void {
  for (let index = array.length - 1; index >= 0; index--) {
    const item = array.at(index);
    const replacement = item && replace(item);
    if (!replacement) {
      array.remove(index);
    } else if (replacement !== item) {
      array.set(index, replacement);
    }
  }
}
