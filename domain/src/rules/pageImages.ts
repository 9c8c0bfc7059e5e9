const WIDEST = 2400;

/** Pages are drawn at a few widths only, so that their images can be cached. */
export const PAGE_IMAGE_WIDTHS = [200, 400, 800, 1200, 1600, WIDEST] as const;

/** The width in pixels of the image that the server sends for the one asked. */
export function pageImageWidth(wanted: number): number {
  return PAGE_IMAGE_WIDTHS.find(width => width >= wanted) ?? WIDEST;
}
