import { contains } from '@paraph/domain/rules/fieldGeometry';
import type { Suggestion } from '@paraph/domain/schemas/files';
import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { z } from 'zod';

import { cleanPdf } from '../../server/src/pdf/clean/cleanPdf';
import { findFieldGroups } from '../../server/src/pdf/suggest/findFieldGroups';
import { assignParties } from '../../server/src/pdf/suggest/parties';

const MIN_RECALL = 0.9;
const MIN_PRECISION = 0.85;
// A spot may be marked on the line, where a field stands just above it.
const TOLERANCE = 0.005;

const spotSchema = z.object({ page: z.number(), x: z.number(), y: z.number() });
type Spot = z.infer<typeof spotSchema>;

const manifestSchema = z.array(
  z.object({
    file: z.string(),
    signatureSpots: z.array(spotSchema).optional(),
  }),
);

async function suggestSignatures(path: string): Promise<Suggestion[]> {
  const { pdf, pages, formFields } = await cleanPdf(await readFile(path));
  const groups = findFieldGroups({
    pdf,
    formFields,
    firstPage: 1,
    lastPage: pages.length,
  });
  return assignParties(groups).filter(({ type }) => type === 'signature');
}

function holds(field: Suggestion, spot: Spot): boolean {
  const reach = {
    ...field,
    y: field.y - TOLERANCE,
    h: field.h + 2 * TOLERANCE,
  };
  return field.page === spot.page && contains(reach, spot);
}

async function score(folder: string): Promise<boolean> {
  const manifest = await readFile(join(folder, 'manifest.json'), 'utf8');
  const total = { spots: 0, suggested: 0, right: 0 };
  const rows: Record<string, typeof total> = {};

  for (const { file, signatureSpots } of manifestSchema.parse(
    JSON.parse(manifest),
  )) {
    if (signatureSpots) {
      const fields = await suggestSignatures(join(folder, file));
      const matched = signatureSpots.flatMap(
        spot => fields.find(field => holds(field, spot)) ?? [],
      );
      const row = {
        spots: signatureSpots.length,
        suggested: fields.length,
        right: new Set(matched).size,
      };
      rows[file] = row;
      total.spots += row.spots;
      total.suggested += row.suggested;
      total.right += row.right;
    }
  }

  const recall = total.right / total.spots;
  const precision = total.right / total.suggested;
  console.table({ ...rows, total });
  console.log(`Recall ${recall.toFixed(2)}, precision ${precision.toFixed(2)}`);
  return recall >= MIN_RECALL && precision >= MIN_PRECISION;
}

const folder = process.argv[2];
if (!folder) {
  console.error('Usage: npm run score:suggestions -- FOLDER_WITH_MANIFEST');
}
process.exitCode = folder && (await score(folder)) ? 0 : 1;
