import {
  type PDF,
  PdfDict,
  PdfName,
  type PdfObject,
  PdfStream,
  PdfString,
} from '@libpdf/core';

import {
  dictsOf,
  inherited,
  rectOf,
  type Resolve,
  resolverOf,
} from '../objects';
import type { Rect } from '../pageFrame';

const HIDDEN = 1 << 1;
const NO_ROTATE = 1 << 4;
const NO_VIEW = 1 << 5;

/** Something laid over a page: a link, a comment, or a form field's widget. */
export class Annotation {
  readonly subtype: string;
  readonly rect: Rect;

  constructor(
    readonly dict: PdfDict,
    readonly resolve: Resolve,
  ) {
    this.subtype = dict.getName('Subtype', resolve)?.value ?? '';
    this.rect = rectOf(dict.get('Rect'), resolve);
  }

  get isShown(): boolean {
    const { left, bottom, right, top } = this.rect;
    return !this.hasFlag(HIDDEN | NO_VIEW) && right > left && top > bottom;
  }

  get staysUpright(): boolean {
    return this.hasFlag(NO_ROTATE);
  }

  /** Viewers let text show through a highlight, even one that is drawn solid. */
  get blendMode(): string {
    return this.subtype === 'Highlight' ? 'Multiply' : this.text('BM');
  }

  /** A checkbox has one appearance for each of its states. */
  get states(): PdfDict | undefined {
    return this.dict.getDict('AP', this.resolve)?.getDict('N', this.resolve);
  }

  get state(): string {
    return this.text('AS') || this.text('V') || 'Off';
  }

  get appearance(): PdfStream | undefined {
    const appearance =
      this.states?.get(this.state, this.resolve) ??
      this.dict.getDict('AP', this.resolve)?.get('N', this.resolve);
    return appearance instanceof PdfStream ? appearance : undefined;
  }

  setAppearance(appearance: PdfObject): void {
    this.dict.set('AP', PdfDict.of({ N: appearance }));
  }

  /** A widget shares the entries of the field that it belongs to. */
  get(key: string): PdfObject | undefined {
    return inherited(this.dict, key, this.resolve);
  }

  text(key: string): string {
    return textIn(this.get(key));
  }

  number(key: string): number {
    const value = this.get(key);
    return value?.type === 'number' ? value.value : 0;
  }

  private hasFlag(flags: number): boolean {
    return ((this.dict.getNumber('F', this.resolve)?.value ?? 0) & flags) !== 0;
  }
}

export function isComment({ subtype }: Annotation): boolean {
  return !['Link', 'Popup', 'Widget'].includes(subtype);
}

export function annotationsOf(page: PdfDict, resolve: Resolve): Annotation[] {
  return [...new Set(dictsOf(page.get('Annots'), resolve))].map(
    dict => new Annotation(dict, resolve),
  );
}

export function allAnnotations(pdf: PDF): Annotation[] {
  const resolve = resolverOf(pdf);
  return pdf.getPages().flatMap(page => annotationsOf(page.dict, resolve));
}

export function textIn(value: PdfObject | undefined): string {
  if (value instanceof PdfStream) {
    return PdfString.fromBytes(value.getDecodedData()).asString();
  }
  if (value instanceof PdfString) {
    return value.asString();
  }
  return value instanceof PdfName ? value.value : '';
}
