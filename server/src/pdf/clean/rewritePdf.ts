import {
  pdfium,
  readFloats,
  wasm,
  withDocument,
  withMemory,
  withPage,
} from '../pdfium';
import { damaged } from '../refusal';

const REMOVE_SECURITY = 3;

/** The annotations that PDFium can draw, with its numbers for them. */
export const MARKUP_SUBTYPES = {
  Text: 1,
  Line: 4,
  Square: 5,
  Circle: 6,
  Polygon: 7,
  PolyLine: 8,
  Highlight: 9,
  Underline: 10,
  Squiggly: 11,
  StrikeOut: 12,
  Ink: 15,
};

/** The file as PDFium reads it: decrypted, repaired, and with all markup drawn. */
export function rewritePdf(bytes: Uint8Array): Uint8Array {
  return withDocument(bytes, document => {
    for (let page = 1; page <= pdfium.FPDF_GetPageCount(document); page++) {
      if (pdfium.EPDFPage_GetAnnotCountRaw(document, page - 1) > 0) {
        withPage(document, page, drawMissingMarkup);
      }
    }
    return save(document);
  });
}

/** The pages alone, in a new file. This loses tags, but mends a broken page tree. */
export function rebuildPdf(bytes: Uint8Array): Uint8Array {
  return withDocument(bytes, source => {
    const target = pdfium.FPDF_CreateNewDocument();
    try {
      if (!pdfium.FPDF_ImportPagesByIndex(target, source, 0, 0, 0)) {
        throw damaged('PDF');
      }
      return rewritePdf(save(target));
    } finally {
      pdfium.FPDF_CloseDocument(target);
    }
  });
}

function drawMissingMarkup(page: number): void {
  for (let index = 0; index < pdfium.FPDFPage_GetAnnotCount(page); index++) {
    const annotation = pdfium.FPDFPage_GetAnnot(page, index);
    const subtype = pdfium.FPDFAnnot_GetSubtype(annotation);
    if (
      Object.values(MARKUP_SUBTYPES).includes(subtype) &&
      !pdfium.FPDFAnnot_HasKey(annotation, 'AP')
    ) {
      fitToMarkedText(annotation);
      pdfium.EPDFAnnot_GenerateAppearance(annotation);
    }
    pdfium.FPDFPage_CloseAnnot(annotation);
  }
}

/** Viewers go by the corners of the marked text, so a rectangle may be anywhere. */
function fitToMarkedText(annotation: number): void {
  const corners = Array.from(
    { length: pdfium.FPDFAnnot_CountAttachmentPoints(annotation) },
    (_, line) =>
      readFloats(8, out =>
        pdfium.FPDFAnnot_GetAttachmentPoints(annotation, line, out),
      ),
  ).flat();
  if (corners.length === 0) {
    return;
  }
  const xs = corners.filter((_, index) => index % 2 === 0);
  const ys = corners.filter((_, index) => index % 2 === 1);
  const rect = Float32Array.of(
    Math.min(...xs),
    Math.max(...ys),
    Math.max(...xs),
    Math.min(...ys),
  );
  withMemory(rect.byteLength, pointer => {
    wasm.HEAPU8.set(new Uint8Array(rect.buffer), pointer);
    pdfium.FPDFAnnot_SetRect(annotation, pointer);
  });
}

function save(document: number): Uint8Array {
  const writer = pdfium.PDFiumExt_OpenFileWriter();
  try {
    if (!pdfium.FPDF_SaveAsCopy(document, writer, REMOVE_SECURITY)) {
      throw damaged('PDF');
    }
    const size = pdfium.PDFiumExt_GetFileWriterSize(writer);
    return withMemory(size, pointer => {
      pdfium.PDFiumExt_GetFileWriterData(writer, pointer, size);
      return wasm.HEAPU8.slice(pointer, pointer + size);
    });
  } finally {
    pdfium.PDFiumExt_CloseFileWriter(writer);
  }
}
