import { PDF, PdfNull, PdfRef } from '@libpdf/core';

import { savePdf } from '../clean/savePdf';
import { emptyPdf, pageSizesOf, type WorkingPdf } from '../clean/workingPdf';
import { refTo, replaceEverywhere, resolverOf } from '../objects';
import { replacePageTree, stateOwnSize } from '../pageTree';
import { mergeBookmarks } from './mergeBookmarks';
import { mergeLayers } from './mergeLayers';
import { mergeTags } from './mergeTags';
import { spellOutLinks } from './spellOutLinks';

export type MergePart = Pick<WorkingPdf, 'pdf' | 'formFields'>;

/** Joins working PDFs. libpdf's own merging would break links and drop bookmarks, tags and layers. */
export async function mergePdfs(parts: MergePart[]): Promise<WorkingPdf> {
  const merged = emptyPdf();
  const formFields: WorkingPdf['formFields'] = [];

  for (const part of parts) {
    const pagesBefore = merged.getPageCount();
    formFields.push(
      ...part.formFields.map(field => ({
        ...field,
        page: pagesBefore + field.page,
      })),
    );
    append(merged, await PDF.load(part.pdf));
  }
  replacePageTree(merged, merged.getPages());
  return { pdf: await savePdf(merged), pages: pageSizesOf(merged), formFields };
}

function append(merged: PDF, part: PDF): void {
  const pages = part.getPages();
  const catalog = part.getCatalog();
  pages.forEach(stateOwnSize);
  spellOutLinks(part);
  moveObjects(part, merged);

  mergeBookmarks(merged, catalog);
  mergeLayers(merged, catalog);
  mergeTags(merged, catalog);
  merged.upgradeVersion(part.version);
  for (const page of pages) {
    merged.insertPage(merged.getPageCount(), refTo(merged, page.dict));
  }
}

/** Afterwards, the part's objects refer to each other by their numbers in the merged file. */
function moveObjects(part: PDF, merged: PDF): void {
  replaceEverywhere(part.getCatalog(), resolverOf(part), (value, target) => {
    if (!(value instanceof PdfRef)) {
      return value;
    }
    return target ? refTo(merged, target) : PdfNull.instance;
  });
}
