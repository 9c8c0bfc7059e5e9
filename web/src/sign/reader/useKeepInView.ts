import { type RefObject, useEffect, useEffectEvent } from 'react';

import { type PlacedBox, scrollToField } from './scrollToField';

/** Brings a field back when the keyboard or the footer takes its room. */
export function useKeepInView(
  scrollerRef: RefObject<HTMLElement | null>,
  field: PlacedBox | null,
): void {
  const onShrink = useEffectEvent((scroller: HTMLElement) => {
    if (field) {
      scrollToField(scroller, field);
    }
  });

  useEffect(() => {
    const scroller = scrollerRef.current;
    if (!scroller) {
      return;
    }
    let lastHeight = scroller.offsetHeight;

    const observer = new ResizeObserver(() => {
      if (scroller.offsetHeight < lastHeight) {
        onShrink(scroller);
      }
      lastHeight = scroller.offsetHeight;
    });

    observer.observe(scroller);
    return () => observer.disconnect();
  }, [scrollerRef]);
}
