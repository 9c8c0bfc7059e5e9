import { type RefObject, useEffect, useRef } from 'react';

/**
 * When the control that had the focus leaves the page, this element takes it,
 * so that a keyboard or a screen reader goes on from here and not from the top.
 */
export function useFocusIfLost<
  Target extends HTMLElement,
>(): RefObject<Target | null> {
  const ref = useRef<Target>(null);

  useEffect(() => {
    if (document.activeElement === document.body) {
      ref.current?.focus({ preventScroll: true });
    }
  });

  return ref;
}
