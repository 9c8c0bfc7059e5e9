import { type RefObject, useEffect } from 'react';

/** Keeps the same line in the middle when turning the phone resizes the pages. */
export function useKeepPlace(scrollerRef: RefObject<HTMLElement | null>): void {
  useEffect(() => {
    const scroller = scrollerRef.current;
    if (!scroller) {
      return;
    }
    let width = scroller.offsetWidth;
    /** The middle of the view, in fractions of all that scrolls. */
    let place = { x: 0, y: 0 };

    const remember = (): void => {
      const { scrollLeft, scrollTop, clientWidth, clientHeight } = scroller;
      // A resize can itself scroll, before the observer hears of it.
      if (scroller.offsetWidth === width) {
        place = {
          x: (scrollLeft + clientWidth / 2) / scroller.scrollWidth,
          y: (scrollTop + clientHeight / 2) / scroller.scrollHeight,
        };
      }
    };
    const observer = new ResizeObserver(() => {
      if (scroller.offsetWidth !== width) {
        width = scroller.offsetWidth;
        scroller.scrollTo({
          left: place.x * scroller.scrollWidth - scroller.clientWidth / 2,
          top: place.y * scroller.scrollHeight - scroller.clientHeight / 2,
          behavior: 'instant',
        });
      }
    });

    scroller.addEventListener('scroll', remember);
    observer.observe(scroller);
    return () => {
      scroller.removeEventListener('scroll', remember);
      observer.disconnect();
    };
  }, [scrollerRef]);
}
