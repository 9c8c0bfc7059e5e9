import { layoutText, PDF, type PDFPage } from '@libpdf/core';

import { resolverOf } from '../../server/src/pdf/objects';
import {
  contentStreamsOf,
  unpackContent,
} from '../../server/src/pdf/pageContent';
import { addStream } from '../../server/src/pdf/seal/pdfObjects';

const MARGIN = 72;
const PAGE_HEIGHT = 792;
const TEXT_WIDTH = 468;
const BODY_SIZE = 11;
const LINE_HEIGHT = 15;
const COLUMN_WIDTH = 246;
const BLOCK_HEIGHT = 150;

const CLAUSES: [heading: string, text: string][] = [
  [
    'Purpose',
    'The parties named below enter into this agreement to set out what each of them will do, and what each may expect of the other. It replaces anything that they agreed earlier on the same subject, whether in writing or not.',
  ],
  [
    'Term',
    'This agreement starts on the day that the last party signs it and runs for twelve months. It then continues from month to month until either party ends it with thirty days of written notice.',
  ],
  [
    'Payment',
    'Amounts are due on the first day of each month, by bank transfer to the account that the receiving party names. A payment that is more than ten days late carries interest of one percent for each month that it stays unpaid.',
  ],
  [
    'Confidentiality',
    'Each party keeps private what it learns about the other under this agreement, and uses it for no other purpose. This does not cover what is already public, or what the law requires a party to disclose.',
  ],
  [
    'Notices',
    'A notice under this agreement is given in writing, to the postal or email address that the other party last supplied. It counts as received on the next business day.',
  ],
  [
    'Changes',
    'This agreement can be changed only in a document that all parties sign. If a court finds that one clause cannot be enforced, the others stay in force.',
  ],
  [
    'Electronic execution',
    'The parties may sign this agreement electronically and in counterparts. Each counterpart is an original, and together they form one document.',
  ],
];

export interface ContractOptions {
  pages?: number;
  title?: string;
  /** Each gets a signature block on the last page. At most six. */
  parties?: string[];
}

/** A US Letter contract of exactly so many pages, numbered "Page 1 of N". */
export async function makeContractPdf({
  pages = 2,
  title = 'Residential Lease',
  parties = ['Landlord', 'Tenant'],
}: ContractOptions = {}): Promise<Uint8Array> {
  const pdf = PDF.create();
  pdf.setTitle(title);
  const clauses = numberedClauses();
  const blocksHeight = Math.ceil(parties.length / 2) * BLOCK_HEIGHT;

  for (let number = 1; number <= pages; number++) {
    const page = pdf.addPage({ size: 'letter' });
    const isLast = number === pages;
    const lowestStart = MARGIN + 70 + (isLast ? blocksHeight : 0);
    let y = PAGE_HEIGHT - MARGIN;

    if (number === 1) {
      page.drawText(title, { x: MARGIN, y, font: 'Times-Bold', size: 22 });
      y -= 44;
    }
    while (y > lowestStart) {
      y = drawClause(page, y, ...clauses.next().value);
    }
    if (isLast) {
      drawSignatureBlocks(page, y - 16, parties);
    }
    page.drawText(`Page ${number} of ${pages}`, {
      x: MARGIN,
      y: 40,
      font: 'Times-Roman',
      size: 9,
    });
    joinContent(pdf, page);
  }
  return pdf.save();
}

/** libpdf makes a stream for each thing drawn, where real files have one for a page. */
function joinContent(pdf: PDF, { dict }: PDFPage): void {
  const streams = contentStreamsOf(dict, resolverOf(pdf));
  dict.set('Contents', addStream(pdf, unpackContent(streams)));
}

function* numberedClauses(): Generator<[string, string], never> {
  for (let number = 1; ;) {
    for (const [heading, text] of CLAUSES) {
      yield [`${number++}. ${heading}`, text];
    }
  }
}

/** Returns where the next clause starts. */
function drawClause(
  page: PDFPage,
  y: number,
  heading: string,
  text: string,
): number {
  const font = 'Times-Roman';
  page.drawText(heading, { x: MARGIN, y, font: 'Times-Bold', size: 12 });
  page.drawText(text, {
    x: MARGIN,
    y: y - 18,
    font,
    size: BODY_SIZE,
    maxWidth: TEXT_WIDTH,
    lineHeight: LINE_HEIGHT,
  });
  const { height } = layoutText(text, font, BODY_SIZE, TEXT_WIDTH, LINE_HEIGHT);
  return y - height - 32;
}

function drawSignatureBlocks(
  page: PDFPage,
  top: number,
  parties: string[],
): void {
  parties.forEach((party, index) => {
    const x = MARGIN + (index % 2) * COLUMN_WIDTH;
    const headingY = top - Math.floor(index / 2) * BLOCK_HEIGHT;
    page.drawText(party, { x, y: headingY, font: 'Times-Bold', size: 12 });

    ['Signature:', 'Name:', 'Date:'].forEach((label, row) => {
      const y = headingY - 46 - row * 28;
      page.drawText(label, { x, y, font: 'Times-Roman', size: BODY_SIZE });
      page.drawLine({
        start: { x: x + 54, y: y - 2 },
        end: { x: x + 222, y: y - 2 },
        thickness: 0.6,
      });
    });
  });
}
