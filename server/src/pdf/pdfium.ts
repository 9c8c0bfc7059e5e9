import { init } from '@embedpdf/pdfium';
import { readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';

import { damaged, PdfRefusal } from './refusal';

const PASSWORD_ERROR = 4;
const SECURITY_HANDLER_ERROR = 5;
const WORD_BYTES = 4;

const wasmPath = createRequire(import.meta.url).resolve(
  '@embedpdf/pdfium/pdfium.wasm',
);

/** PDFium's C interface. Handles and pointers are plain numbers. */
export const pdfium = await init({
  wasmBinary: (await readFile(wasmPath)).buffer,
});
pdfium.PDFiumExt_Init();

/** The WebAssembly module under PDFium, with its memory. */
export const wasm = pdfium.pdfium;

/** Lends PDFium memory for as long as `use` runs. */
export function withMemory<T>(size: number, use: (pointer: number) => T): T {
  const pointer = wasm.wasmExports.malloc(size);
  try {
    return use(pointer);
  } finally {
    wasm.wasmExports.free(pointer);
  }
}

/** A C struct of integers and pointers. Whoever makes one frees it. */
export function makeStruct(members: number[]): number {
  const pointer = wasm.wasmExports.malloc(members.length * WORD_BYTES);
  wasm.HEAPU32.set(members, pointer / WORD_BYTES);
  return pointer;
}

type Write = (pointer: number) => unknown;

/** Reads what a PDFium function writes through a pointer. */
function readWords(count: number, write: Write): ArrayBuffer {
  const size = count * WORD_BYTES;
  return withMemory(size, pointer => {
    wasm.HEAPU8.fill(0, pointer, pointer + size);
    write(pointer);
    return wasm.HEAPU8.slice(pointer, pointer + size).buffer;
  });
}

export function readFloats(count: number, write: Write): number[] {
  return [...new Float32Array(readWords(count, write))];
}

export function readIntegers(count: number, write: Write): number[] {
  return [...new Int32Array(readWords(count, write))];
}

// PDFium reads only the parts of a file that it needs. A whole copy in its
// memory would stay with us, because WebAssembly memory never shrinks.
const openFiles: Uint8Array[] = [];
const readBlock = wasm.addFunction(
  (file: number, position: number, into: number, size: number) => {
    const block = openFiles[file]?.subarray(position, position + size) ?? [];
    wasm.HEAPU8.set(block, into);
    return block.length;
  },
  'iiiii',
);

export function withDocument<T>(
  pdf: Uint8Array,
  use: (document: number) => T,
): T {
  const fileAccess = makeStruct([pdf.length, readBlock, openFiles.length]);
  openFiles.push(pdf);
  const document = pdfium.FPDF_LoadCustomDocument(fileAccess, '');
  try {
    if (!document) {
      throw refusalFor(pdfium.FPDF_GetLastError());
    }
    return use(document);
  } finally {
    pdfium.FPDF_CloseDocument(document);
    openFiles.pop();
    wasm.wasmExports.free(fileAccess);
  }
}

/** Pages count from 1. */
export function withPage<T>(
  document: number,
  pageNumber: number,
  use: (page: number) => T,
): T {
  const page = pdfium.FPDF_LoadPage(document, pageNumber - 1);
  if (!page) {
    throw damaged('PDF');
  }
  try {
    return use(page);
  } finally {
    pdfium.FPDF_ClosePage(page);
  }
}

export function withText<T>(page: number, use: (textPage: number) => T): T {
  const textPage = pdfium.FPDFText_LoadPage(page);
  try {
    return use(textPage);
  } finally {
    pdfium.FPDFText_ClosePage(textPage);
  }
}

export function textOf(textPage: number): string {
  const count = pdfium.FPDFText_CountChars(textPage);
  return withMemory(2 * (count + 1), pointer => {
    const written = pdfium.FPDFText_GetText(textPage, 0, count, pointer);
    return written > 0 ? wasm.UTF16ToString(pointer) : '';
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
  return damaged('PDF');
}
