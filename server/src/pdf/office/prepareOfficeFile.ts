import { strFromU8, strToU8, unzipSync, type Unzipped, zipSync } from 'fflate';

import { damaged, PdfRefusal, unsupportedFile } from '../refusal';
import { fitToPageWidth } from './fitToPageWidth';
import {
  hasTrueResults,
  withFormulasOnly,
  withoutPrintedPath,
  withResultsOnly,
  withStoredFieldResults,
} from './storedResults';
import { withoutOutsideLinks } from './withoutOutsideLinks';

const MAX_UNPACKED_MEGABYTES = 150;
const MAX_PARTS = 5000;

const RELATIONSHIPS = /\.rels$/i;
const WORD_TEXT =
  /^word\/(document|header|footer|footnotes|endnotes)\d*\.xml$/i;
const WORKSHEET = /^xl\/worksheets\/[^/]+\.xml$/i;

export interface OfficeFile {
  bytes: Uint8Array;
  format: 'docx' | 'xlsx';
}

/** Packs a Word or Excel file anew, so that LibreOffice sees only what we checked. */
export function prepareOfficeFile(bytes: Uint8Array): OfficeFile {
  try {
    const parts = unpack(bytes);
    const format = formatOf(parts);
    const settleFormulas = hasTrueResults(textOf(parts, 'xl/workbook.xml'))
      ? withResultsOnly
      : withFormulasOnly;

    edit(parts, RELATIONSHIPS, withoutOutsideLinks);
    edit(parts, WORD_TEXT, withStoredFieldResults);
    edit(parts, WORKSHEET, xml =>
      fitToPageWidth(withoutPrintedPath(settleFormulas(xml))),
    );
    return { bytes: zipSync(parts, { level: 0 }), format };
  } catch (error) {
    throw error instanceof PdfRefusal ? error : damaged('file');
  }
}

/** fflate unpacks no part past the size that it declares, so that can be trusted. */
function unpack(bytes: Uint8Array): Unzipped {
  let size = 0;
  let count = 0;
  return unzipSync(bytes, {
    filter: ({ name, size: packedSize, originalSize }) => {
      size += Math.max(packedSize, originalSize);
      count += 1;
      if (size > MAX_UNPACKED_MEGABYTES * 1024 * 1024 || count > MAX_PARTS) {
        throw new PdfRefusal({
          code: 'unpacks_too_large',
          message: `This file unpacks to more than ${MAX_UNPACKED_MEGABYTES} MB or ${MAX_PARTS} parts.`,
        });
      }
      return !name.endsWith('/') && !name.startsWith('__MACOSX/');
    },
  });
}

function textOf(parts: Unzipped, name: string): string {
  return strFromU8(parts[name] ?? new Uint8Array());
}

function edit(
  parts: Unzipped,
  names: RegExp,
  change: (xml: string) => string,
): void {
  for (const name of Object.keys(parts).filter(name => names.test(name))) {
    parts[name] = strToU8(change(textOf(parts, name)));
  }
}

function formatOf(parts: Unzipped): OfficeFile['format'] {
  const types = textOf(parts, '[Content_Types].xml');
  if (/(wordprocessingml|ms-word)[.\w]{1,40}\.main\+xml/.test(types)) {
    return 'docx';
  }
  if (/(spreadsheetml|ms-excel)[.\w]{1,40}\.main\+xml/.test(types)) {
    return 'xlsx';
  }
  throw unsupportedFile();
}
