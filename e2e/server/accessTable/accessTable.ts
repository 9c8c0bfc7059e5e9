import { accountRows } from './accountRows';
import { documentRows } from './documentRows';
import { libraryRows } from './libraryRows';
import { listRows } from './listRows';
import { publicRows } from './publicRows';
import { signingRows } from './signingRows';

/** Who gets what from each route. A new route needs a row in one of these. */
export const accessTable = [
  ...listRows,
  ...documentRows,
  ...signingRows,
  ...libraryRows,
  ...accountRows,
  ...publicRows,
];
