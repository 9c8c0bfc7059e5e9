import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { z } from 'zod';

const entrySchema = z.object({
  /** From the manifest's folder. */
  file: z.string(),
  expect: z.enum(['accept', 'refuse-password', 'refuse-dynamic-xfa']),
  pages: z.number().nullish(),
  /** Displayed width and height of the first pages, in points. */
  sizes: z.array(z.tuple([z.number(), z.number()])).nullish(),
  /** Of an image, as displayed. */
  orientation: z.string().nullish(),
  /** It already carries a digital signature. */
  signed: z.boolean().nullish(),
});

/** A file, and what must become of it. */
export type Entry = z.infer<typeof entrySchema>;

export async function readManifest(folder: string): Promise<Entry[]> {
  const json = await readFile(path.join(folder, 'manifest.json'), 'utf8');
  return z.array(entrySchema).parse(JSON.parse(json));
}
