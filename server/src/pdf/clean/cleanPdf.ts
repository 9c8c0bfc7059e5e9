import { PDF } from '@libpdf/core';

import { damaged, PdfRefusal } from '../refusal';
import { allAnnotations } from './annotations';
import {
  dropHiddenParts,
  hasAttachments,
  hasPopUpNotes,
} from './dropHiddenParts';
import { flattenAnnotations } from './flattenAnnotations';
import { findEmptyFormFields, hasDigitalSignature } from './formFields';
import { inspectPdf } from './inspectPdf';
import { isMisread } from './isMisread';
import { drawMissingAppearances } from './missingAppearances';
import { normalisePages } from './normalisePages';
import { MARKUP_SUBTYPES, rebuildPdf, rewritePdf } from './rewritePdf';
import { savePdf } from './savePdf';
import { pageSizesOf, type WorkingPdf } from './workingPdf';

interface OpenPdf {
  pdf: PDF;
  save: () => Promise<Uint8Array>;
}

/** Turns any PDF into one that shows the same in every viewer, and holds nothing else. */
export async function cleanPdf(bytes: Uint8Array): Promise<WorkingPdf> {
  const { pageCount, isPlain } = inspectPdf(bytes);
  const { pdf, save } =
    (isPlain ? await openDirectly(bytes, pageCount) : null) ??
    (await openThroughPdfium(bytes, pageCount));
  assertNoPortfolio(pdf);

  const found = {
    formFields: findEmptyFormFields(pdf),
    wasSigned: hasDigitalSignature(pdf),
    hadAttachments: hasAttachments(pdf),
    hadPopUpNotes: hasPopUpNotes(pdf),
  };
  normalisePages(pdf);
  drawMissingAppearances(pdf);
  flattenAnnotations(pdf);
  dropHiddenParts(pdf);

  return { ...found, pages: pageSizesOf(pdf), pdf: await save() };
}

/** The quick way, which suits most files. Null if this one needs PDFium's help. */
async function openDirectly(
  bytes: Uint8Array,
  pageCount: number,
): Promise<OpenPdf | null> {
  try {
    const pdf = await PDF.load(bytes, { lenient: false });
    // These checks read every object, so any damage shows now.
    const isSound =
      pdf.getPageCount() === pageCount &&
      !isMisread(pdf, bytes) &&
      !hasUndrawnMarkup(pdf);
    return isSound ? { pdf, save: () => savePdf(pdf) } : null;
  } catch {
    return null;
  }
}

/** PDFium reads and writes the file, and libpdf writes only what it changes. */
async function openThroughPdfium(
  bytes: Uint8Array,
  pageCount: number,
): Promise<OpenPdf> {
  for (const repair of [rewritePdf, rebuildPdf]) {
    const pdf = await PDF.load(repair(bytes));
    if (pdf.getPageCount() === pageCount) {
      return {
        pdf,
        save: async () => rewritePdf(await pdf.save({ incremental: true })),
      };
    }
  }
  throw damaged('PDF');
}

function hasUndrawnMarkup(pdf: PDF): boolean {
  return allAnnotations(pdf).some(
    ({ subtype, dict }) => subtype in MARKUP_SUBTYPES && !dict.has('AP'),
  );
}

function assertNoPortfolio(pdf: PDF): void {
  if (pdf.getCatalog().has('Collection') && hasAttachments(pdf)) {
    throw new PdfRefusal({
      code: 'pdf_portfolio',
      message:
        'This is a PDF portfolio, which only holds other files. Upload those files instead.',
    });
  }
}
