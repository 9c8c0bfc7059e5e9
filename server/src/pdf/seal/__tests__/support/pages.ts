import { PDF, PdfNumber } from '@libpdf/core';
import type { Field } from '@paraph/domain/schemas/documents';

import { changedInk } from '../../../../../../dev/changedInk';
import { cleanPdf } from '../../../clean/cleanPdf';
import { renderPage } from '../../../pages/renderPage';
import { numberArray } from '../../pdfObjects';
import { stampPdf } from '../../sealPdf';

/** Every test page is displayed at this size, however it is stored. */
export const PAGE = { width: 300, height: 200 };

export interface Geometry {
  entries?: Record<string, number | number[]>;
  content?: string;
}

export async function blankWorkingPdf({
  entries = {},
  content = '',
}: Geometry = {}) {
  const pdf = PDF.create();
  const { dict } = pdf.addPage(PAGE);
  for (const [key, value] of Object.entries(entries)) {
    dict.set(
      key,
      Array.isArray(value) ? numberArray(value) : PdfNumber.of(value),
    );
  }
  dict.set('Contents', pdf.createStream({}, Buffer.from(content)));
  return (await cleanPdf(await pdf.save())).pdf;
}

export function aFilledField(overrides: Partial<Field>): Field {
  return {
    id: 'field',
    recipientId: 'signer',
    type: 'text',
    page: 1,
    x: 0.1,
    y: 0.2,
    w: 0.5,
    h: 0.15,
    required: true,
    label: '',
    options: [],
    value: null,
    ...overrides,
  };
}

export function pictureOf(pdf: Uint8Array) {
  return renderPage({ pdf, page: 1, width: 2 * PAGE.width });
}

export async function stamped(fields: Field[], geometry?: Geometry) {
  return stampPdf({ pdf: await blankWorkingPdf(geometry), fields });
}

/** What stamping these fields puts on an empty page. */
export async function inkOf(...fields: Field[]) {
  return changedInk(
    await pictureOf(await blankWorkingPdf()),
    await pictureOf(await stamped(fields)),
  );
}
