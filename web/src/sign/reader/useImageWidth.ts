import { pageImageWidth } from '@paraph/domain/rules/pageImages';
import { FIRST_IMAGE_WIDTH } from '@paraph/domain/signingPage';
import { type RefCallback, useCallback, useState } from 'react';

// More pixels than this make print no easier to read, only slower to load.
const MAX_DENSITY = 1.8;

/**
 * The width of image that keeps pages sharp in an element. It only grows, so
 * that zooming out loads nothing again.
 */
export function useImageWidth(): [RefCallback<HTMLElement>, number] {
  const [imageWidth, setImageWidth] = useState(FIRST_IMAGE_WIDTH);

  const measure = useCallback((element: HTMLElement) => {
    const observer = new ResizeObserver(([change]) => {
      const density = Math.min(devicePixelRatio, MAX_DENSITY);
      const wanted = (change?.contentRect.width ?? 0) * density;
      setImageWidth(now => Math.max(now, pageImageWidth(wanted)));
    });

    observer.observe(element);
    return () => observer.disconnect();
  }, []);

  return [measure, imageWidth];
}
