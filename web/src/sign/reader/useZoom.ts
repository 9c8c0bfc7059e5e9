import { clamp, type Point } from '@paraph/domain/rules/fieldGeometry';
import { MAX_ZOOM } from '@paraph/domain/rules/pageCamera';
import { type RefObject, useCallback, useState } from 'react';
import { flushSync } from 'react-dom';

/** `focus` is the point on the screen that stays put: by default the middle. */
export type ZoomBy = (factor: number, focus?: Point) => void;

function middleOf({ x, y, width, height }: DOMRect): Point {
  return { x: x + width / 2, y: y + height / 2 };
}

function pageAt(scroller: HTMLElement, y: number): Element | undefined {
  const pages = [...scroller.querySelectorAll('.page-paper')];

  return (
    pages.find(page => page.getBoundingClientRect().bottom >= y) ?? pages.at(-1)
  );
}

/** At a zoom of 1 a page is as wide as the reader's column. */
export function useZoom(
  scrollerRef: RefObject<HTMLElement | null>,
): [number, ZoomBy] {
  const [zoom, setZoom] = useState(1);

  const zoomBy = useCallback<ZoomBy>(
    (factor, focus) => {
      const scroller = scrollerRef.current;
      if (!scroller) {
        return;
      }
      const { x, y } = focus ?? middleOf(scroller.getBoundingClientRect());
      const page = pageAt(scroller, y) ?? scroller;

      const before = page.getBoundingClientRect();
      flushSync(() => setZoom(now => clamp(now * factor, 1, MAX_ZOOM)));
      const after = page.getBoundingClientRect();

      const growth = after.width / before.width;
      scroller.scrollBy({
        left: after.x + (x - before.x) * growth - x,
        top: after.y + (y - before.y) * growth - y,
        behavior: 'instant',
      });
    },
    [scrollerRef],
  );

  return [zoom, zoomBy];
}
