import { useEffect, useRef } from 'react';

import { useIsOnline } from '../../hooks/useIsOnline';
import { cacheFile } from '../../reducers/fileThunks';
import { useAppDispatch } from '../../reducers/hooks';

type PageUrl = (basePath: string, page: number) => string;

interface Prefetch {
  basePath: string;
  pageCount: number;
  /** Pages nearest to this one come first. */
  from: number;
}

function nearestFirst(pageCount: number, from: number): number[] {
  return Array.from({ length: pageCount }, (_, index) => index + 1).sort(
    (a, b) => Math.abs(a - from) - Math.abs(b - from),
  );
}

/** Puts a file for each page on disk, one at a time, for use offline. */
export function usePagePrefetch(
  urlOf: PageUrl,
  { basePath, pageCount, from }: Prefetch,
): void {
  const dispatch = useAppDispatch();
  const isOnline = useIsOnline();
  const cached = useRef(new Set<string>());

  useEffect(() => {
    let isWanted = isOnline;

    async function cacheAll(): Promise<void> {
      for (const page of nearestFirst(pageCount, from)) {
        const url = urlOf(basePath, page);
        if (isWanted && !cached.current.has(url)) {
          await dispatch(cacheFile({ url })).then(
            () => cached.current.add(url),
            // A page that is missing says so, with a retry, when it is shown.
            () => undefined,
          );
        }
      }
    }

    void cacheAll();
    return () => {
      isWanted = false;
    };
  }, [dispatch, isOnline, urlOf, basePath, pageCount, from]);
}
