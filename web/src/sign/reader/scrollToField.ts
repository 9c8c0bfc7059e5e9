import type { Box } from '@paraph/domain/schemas/fields';

export type PlacedBox = Box & { page: number };

/** How much of the view is wanted on each side of a field. */
const CONTEXT = 0.2;

export function paperOf(
  scroller: HTMLElement,
  page: number,
): DOMRect | undefined {
  const papers = scroller.querySelectorAll('.page-paper');

  return papers[page - 1]?.getBoundingClientRect();
}

/** Centres a field, unless it already shows with some text around it. */
export function scrollToField(scroller: HTMLElement, field: PlacedBox): void {
  const paper = paperOf(scroller, field.page);
  if (!paper) {
    return;
  }
  const view = scroller.getBoundingClientRect();
  const left = paper.x + field.x * paper.width - view.x;
  const above = paper.y + field.y * paper.height - view.y;
  const right = view.width - left - field.w * paper.width;
  const below = view.height - above - field.h * paper.height;

  const showsAcross = Math.min(left, right) >= view.width * CONTEXT;
  const showsDown = Math.min(above, below) >= view.height * CONTEXT;
  scroller.scrollTo({
    left: scroller.scrollLeft + (showsAcross ? 0 : (left - right) / 2),
    top: scroller.scrollTop + (showsDown ? 0 : (above - below) / 2),
  });
}
