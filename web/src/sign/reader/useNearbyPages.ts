import { type RefObject, useEffect, useState } from 'react';

/** The numbers of the pages that are within a screen of the view. */
export function useNearbyPages(
  scrollerRef: RefObject<HTMLElement | null>,
): ReadonlySet<number> {
  const [nearby, setNearby] = useState<ReadonlySet<number>>(new Set([1]));

  useEffect(() => {
    const root = scrollerRef.current;
    const pages = [...(root?.querySelectorAll('.page') ?? [])];
    const seen = new Set<number>();

    const observer = new IntersectionObserver(
      changes => {
        for (const { target, isIntersecting } of changes) {
          const page = pages.indexOf(target) + 1;
          if (isIntersecting) {
            seen.add(page);
          } else {
            seen.delete(page);
          }
        }
        setNearby(new Set(seen));
      },
      { root, rootMargin: '100%' },
    );

    pages.forEach(page => observer.observe(page));
    return () => observer.disconnect();
  }, [scrollerRef]);

  return nearby;
}
