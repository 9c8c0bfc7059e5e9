import { strFromU8, strToU8, unzipSync, type Unzipped, zipSync } from 'fflate';

import { damaged, PdfRefusal, unsupportedFile } from '../refusal';
import { fitToPageWidth } from './fitToPageWidth';
import { withoutOutsideLinks } from './withoutOutsideLinks';

const MAX_UNPACKED_MEGABYTES = 150;
const MAX_PARTS = 5000;

const RELATIONSHIPS = /\.rels$/i;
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
    for (const [name, part] of Object.entries(parts)) {
      if (RELATIONSHIPS.test(name)) {
        parts[name] = strToU8(withoutOutsideLinks(strFromU8(part)));
      } else if (WORKSHEET.test(name)) {
        parts[name] = strToU8(fitToPageWidth(strFromU8(part)));
      }
    }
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

function formatOf(parts: Unzipped): OfficeFile['format'] {
  const types = strFromU8(parts['[Content_Types].xml'] ?? new Uint8Array());
  if (/(wordprocessingml|ms-word)[.\w]{1,40}\.main\+xml/.test(types)) {
    return 'docx';
  }
  if (/(spreadsheetml|ms-excel)[.\w]{1,40}\.main\+xml/.test(types)) {
    return 'xlsx';
  }
  throw unsupportedFile();
}
