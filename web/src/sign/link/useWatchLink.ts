import type { Invitation } from '@paraph/domain/schemas/signing';
import { useEffect } from 'react';

import type { SigningLink } from './SigningLink';

const QUICKEST_MS = 200;
const SLOWEST_MS = 15_000;

/**
 * Keeps asking where the request stands, so that a revoke or the sealed copy
 * shows without a reload. A seal is due in moments, so that wait starts short.
 */
export function useWatchLink(
  link: SigningLink,
  stage: Invitation['stage'] | null,
): void {
  useEffect(() => {
    if (stage === null || stage === 'completed') {
      return;
    }
    let timer: number;

    function look(): void {
      if (!document.hidden) {
        void link.refresh();
      }
    }
    function lookAfter(delay: number): void {
      timer = window.setTimeout(() => {
        look();
        lookAfter(Math.min(delay * 1.3, SLOWEST_MS));
      }, delay);
    }

    lookAfter(stage === 'finalising' ? QUICKEST_MS : SLOWEST_MS);
    document.addEventListener('visibilitychange', look);
    return () => {
      clearTimeout(timer);
      document.removeEventListener('visibilitychange', look);
    };
  }, [link, stage]);
}
