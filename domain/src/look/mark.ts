/**
 * Paraph's mark: a P that runs on into the flourish under a signature. Stroke
 * the path with round caps and joins, and leave it unfilled.
 */
export const MARK = {
  /** The side of the square that the path is drawn in, with y down. */
  size: 64,
  strokeWidth: 4,
  path: 'M17 21 C23 9 50 6 50 20 C50 29 41 34 30 33 M34 18 C31 28 28 38 23 48 C19 56 8 57 9 50 C10 43 22 43 32 46 C41 49 49 49 55 43',
};
