import { type DOMAttributes, type TouchEvent, useRef } from 'react';

import type { ZoomBy } from './useZoom';

/** Pinching zooms the pages alone. The browser's zoom would push Next away. */
export function usePinch(zoomBy: ZoomBy): DOMAttributes<HTMLElement> {
  const lastSpread = useRef(0);

  function follow({ touches }: TouchEvent): void {
    const [a, b] = Array.from(touches);
    if (!a || !b) {
      lastSpread.current = 0;
      return;
    }

    const spread = Math.hypot(a.clientX - b.clientX, a.clientY - b.clientY);
    if (lastSpread.current > 0) {
      zoomBy(spread / lastSpread.current, {
        x: (a.clientX + b.clientX) / 2,
        y: (a.clientY + b.clientY) / 2,
      });
    }
    lastSpread.current = spread;
  }

  return { onTouchStart: follow, onTouchMove: follow, onTouchEnd: follow };
}
