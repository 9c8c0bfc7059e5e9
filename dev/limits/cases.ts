import {
  MAX_FIELDS,
  MAX_FILE_BYTES,
  MAX_MERGED_FILES,
  MAX_PAGES,
  MAX_STROKE_POINTS,
} from '@paraph/domain/limits';
import { MAX_PHOTOS } from '@paraph/domain/schemas/files';

import { makeContractPdf } from '../samples/contractPdf';
import {
  type Attempt,
  drawing,
  merging,
  placing,
  several,
  uploading,
  verifying,
} from './attempts';
import {
  image,
  MEGABYTE,
  pdfThatUnpacksTo,
  scanOfSize,
  wordOfPages,
  wordWithParts,
} from './inputs';

/** The input is made first, so that making it is no part of what is measured. */
type Case = [
  name: string,
  outcome: RegExp,
  prepare: () => Attempt | Promise<Attempt>,
];

const SEALED = /^authentic$/;

const photos = async (count: number): Promise<Attempt> =>
  uploading(...Array<Buffer>(count).fill(await image(3024, 4032, 'jpeg')));
const contract = async (pages: number): Promise<Attempt> =>
  uploading(await makeContractPdf({ pages }));
const poster = async (height: number): Promise<Attempt> =>
  uploading(await image(12_000, height, 'png'));
const LINES = '0 0 m 612 792 l S\n';

export const CASES: Case[] = [
  ['A PDF of 25 MB', SEALED, () => uploading(scanOfSize(MAX_FILE_BYTES))],
  [
    'A PDF of 25 MB and a byte',
    /at most 25 MB/,
    () => uploading(scanOfSize(MAX_FILE_BYTES + 1)),
  ],
  ['A PDF of 500 pages', SEALED, () => contract(MAX_PAGES)],
  ['A PDF of 501 pages', /500 pages/, () => contract(MAX_PAGES + 1)],
  [
    '5 PDFs of 25 MB, merged',
    SEALED,
    () => merging(scanOfSize(MAX_FILE_BYTES), MAX_MERGED_FILES),
  ],
  [
    '6 PDFs of 25 MB, merged',
    /at most 5 files/,
    () => merging(scanOfSize(MAX_FILE_BYTES), MAX_MERGED_FILES + 1),
  ],
  [
    'A page that unpacks to 99 MB',
    SEALED,
    () => uploading(pdfThatUnpacksTo(99 * MEGABYTE)),
  ],
  [
    'A page that unpacks to 101 MB',
    /more than 100 MB/,
    () => uploading(pdfThatUnpacksTo(101 * MEGABYTE)),
  ],
  [
    'A page of five million lines',
    /1 GB of memory|too long/,
    () => uploading(pdfThatUnpacksTo(5e6 * LINES.length, LINES)),
  ],
  ['50 photos of 12 megapixels', SEALED, () => photos(MAX_PHOTOS)],
  ['51 photos', /at most 50 photos/, () => photos(MAX_PHOTOS + 1)],
  ['An image of 120 megapixels', SEALED, () => poster(10_000)],
  ['An image of one row more', /120 megapixels/, () => poster(10_001)],
  ['A Word file of 500 pages', SEALED, () => uploading(wordOfPages(MAX_PAGES))],
  [
    'A Word file of 501 pages',
    /500 pages/,
    () => uploading(wordOfPages(MAX_PAGES + 1)),
  ],
  [
    'A Word file that unpacks to 149 MB',
    SEALED,
    () => uploading(wordWithParts(149, MEGABYTE)),
  ],
  [
    'A Word file that unpacks to 151 MB',
    /150 MB/,
    () => uploading(wordWithParts(151, MEGABYTE)),
  ],
  [
    'A Word file of 5,000 parts',
    SEALED,
    () => uploading(wordWithParts(4996, 1)),
  ],
  [
    'A Word file of 5,001 parts',
    /5000 parts/,
    () => uploading(wordWithParts(4997, 1)),
  ],
  ['A file of 500 MB to verify', /^unknown$/, () => verifying(500 * MEGABYTE)],
  [
    'A file of 500 MB and a byte to verify',
    /over 500 MB/,
    () => verifying(500 * MEGABYTE + 1),
  ],
  ['5,000 fields', SEALED, () => placing(MAX_FIELDS)],
  ['5,001 fields', /at most 5000 fields/, () => placing(MAX_FIELDS + 1)],
  ['A signature of 10,000 points', SEALED, () => drawing(MAX_STROKE_POINTS)],
  [
    'A signature of 10,001 points',
    /at most 10000 points/,
    () => drawing(MAX_STROKE_POINTS + 1),
  ],
  [
    'A body of just under 600,000 values',
    /at most 10000 points/,
    () => drawing(199_000),
  ],
  ['A body of just over 600,000 values', /too large/, () => drawing(200_000)],
  [
    '6 uploads of 50 photos at once',
    SEALED,
    async () => several(6, await photos(MAX_PHOTOS)),
  ],
  [
    '6 slow pages at once',
    /^authentic$|too long/,
    () => several(6, uploading(pdfThatUnpacksTo(20_000 * LINES.length, LINES))),
  ],
];
