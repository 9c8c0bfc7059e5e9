import { changedInk } from '../../../../../dev/changedInk';
import { readPageText } from '../../pages/readPageText';
import { renderPage } from '../../pages/renderPage';
import { rawPdf } from './rawPdf';

export function textOn(pdf: Uint8Array, page = 1) {
  return readPageText({ pdf, page });
}

export function sourceOf(pdf: Uint8Array) {
  return Buffer.from(pdf).toString('latin1');
}

/** The box around all that a page shows, or null if it is blank. */
export async function inkOn(
  pdf: Uint8Array,
  page = 1,
  blank = rawPdf({ content: '' }),
) {
  const { box } = await changedInk(
    await renderPage({ pdf: blank, page: 1, width: 612 }),
    await renderPage({ pdf, page, width: 612 }),
  );
  return box;
}
