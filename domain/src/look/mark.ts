/**
 * Paraph's mark: a P that runs on into the flourish under a signature. Stroke
 * the path with round caps and joins, and leave it unfilled.
 */
export const MARK = {
  /** The side of the square that the path is drawn in, with y down. */
  size: 64,
  strokeWidth: 4,
  path: 'M15 22 C20 10 48 5 49 19 C50 29 38 34 30 32 M33 18 C30 28 27 39 22 49 C18 57 8 56 9 50 C10 42 29 42 38 45 C45 48 40 56 35 53 C30 49 44 42 56 44',
};
