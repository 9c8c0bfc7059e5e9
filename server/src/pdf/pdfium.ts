import { init } from '@embedpdf/pdfium';
import { readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';

import { PdfRefusal } from './refusal';

const PASSWORD_ERROR = 4;
const SECURITY_HANDLER_ERROR = 5;

const wasmPath = createRequire(import.meta.url).resolve(
  '@embedpdf/pdfium/pdfium.wasm',
);

/** PDFium's C interface. Handles and pointers are plain numbers. */
export const pdfium = await init({ wasmBinary: await readFile(wasmPath) });
pdfium.PDFiumExt_Init();

/** Lends PDFium memory for as long as `use` runs. */
export function withMemory<T>(size: number, use: (pointer: number) => T): T {
  const pointer = pdfium.pdfium.wasmExports.malloc(size);
  try {
    return use(pointer);
  } finally {
    pdfium.pdfium.wasmExports.free(pointer);
  }
}

export function withDocument<T>(
  pdf: Uint8Array,
  use: (document: number) => T,
): T {
  return withMemory(pdf.length, pointer => {
    pdfium.pdfium.HEAPU8.set(pdf, pointer);
    const document = pdfium.FPDF_LoadMemDocument(pointer, pdf.length, '');
    if (!document) {
      throw refusalFor(pdfium.FPDF_GetLastError());
    }
    try {
      return use(document);
    } finally {
      pdfium.FPDF_CloseDocument(document);
    }
  });
}

function refusalFor(error: number): PdfRefusal {
  if (error === PASSWORD_ERROR || error === SECURITY_HANDLER_ERROR) {
    return new PdfRefusal({
      code: 'password_protected',
      message:
        'This PDF needs a password. Save a copy without one and upload that.',
    });
  }
  return new PdfRefusal({
    code: 'file_damaged',
    message: 'This PDF is damaged and cannot be opened.',
  });
}
