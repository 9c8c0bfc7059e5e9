import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';

type Pointer = number;

/** HarfBuzz's subsetter ships as bare WebAssembly. This is its C interface. */
interface Subsetter {
  memory: { buffer: ArrayBuffer };
  malloc(size: number): Pointer;
  hb_blob_create(data: Pointer, size: number, mode: number): Pointer;
  hb_blob_destroy(blob: Pointer): void;
  hb_blob_get_data(blob: Pointer): Pointer;
  hb_blob_get_length(blob: Pointer): number;
  hb_face_create(blob: Pointer, index: number): Pointer;
  hb_face_destroy(face: Pointer): void;
  hb_face_reference_blob(face: Pointer): Pointer;
  hb_set_add(set: Pointer, value: number): void;
  hb_subset_input_create_or_fail(): Pointer;
  hb_subset_input_destroy(input: Pointer): void;
  hb_subset_input_glyph_set(input: Pointer): Pointer;
  hb_subset_input_set(input: Pointer, which: number): Pointer;
  hb_subset_input_set_flags(input: Pointer, flags: number): void;
  hb_subset_or_fail(face: Pointer, input: Pointer): Pointer;
}

declare const WebAssembly: {
  instantiate(code: Uint8Array): Promise<{ instance: { exports: Subsetter } }>;
};

const MEMORY_MODE_WRITABLE = 2;
const SET_OF_DROPPED_TABLES = 3;
const FLAG_NO_HINTING = 0x1;
const FLAG_RETAIN_GLYPH_IDS = 0x2;
// The text is already shaped, so a PDF reader has no use for these.
const DROPPED_TABLES = ['GSUB', 'GPOS', 'GDEF', 'BASE', 'STAT', 'vhea', 'vmtx'];

const { instance } = await WebAssembly.instantiate(
  readFileSync(
    createRequire(import.meta.url).resolve(
      'harfbuzzjs/dist/harfbuzz-subset.wasm',
    ),
  ),
);
const hb = instance.exports;
const faces = new Map<string, Pointer>();

function parseFace(file: string): Pointer {
  const bytes = readFileSync(file);
  const data = hb.malloc(bytes.length);
  new Uint8Array(hb.memory.buffer).set(bytes, data);
  return hb.hb_face_create(
    hb.hb_blob_create(data, bytes.length, MEMORY_MODE_WRITABLE),
    0,
  );
}

/** A TrueType font that draws only these glyphs, under their old numbers. */
export function subsetFont(file: string, glyphIds: number[]): Uint8Array {
  const face = faces.get(file) ?? parseFace(file);
  faces.set(file, face);

  const input = hb.hb_subset_input_create_or_fail();
  hb.hb_subset_input_set_flags(input, FLAG_NO_HINTING | FLAG_RETAIN_GLYPH_IDS);
  for (const id of glyphIds) {
    hb.hb_set_add(hb.hb_subset_input_glyph_set(input), id);
  }
  for (const tag of DROPPED_TABLES) {
    hb.hb_set_add(
      hb.hb_subset_input_set(input, SET_OF_DROPPED_TABLES),
      Buffer.from(tag).readUInt32BE(),
    );
  }
  const subset = hb.hb_subset_or_fail(face, input);
  hb.hb_subset_input_destroy(input);
  if (!subset) {
    throw new Error(`HarfBuzz could not subset ${file}.`);
  }

  const blob = hb.hb_face_reference_blob(subset);
  const start = hb.hb_blob_get_data(blob);
  const bytes = hb.memory.buffer.slice(
    start,
    start + hb.hb_blob_get_length(blob),
  );
  hb.hb_blob_destroy(blob);
  hb.hb_face_destroy(subset);
  return new Uint8Array(bytes);
}
