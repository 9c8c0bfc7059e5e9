import { useEffect } from 'react';

import type { SigningLink } from './SigningLink';

const SIGNS_OF_A_PERSON = ['pointerdown', 'keydown', 'wheel'];

/** Mail scanners load every link, so only a press counts as viewing. */
export function useOpenOnFirstPress(link: SigningLink): void {
  useEffect(() => {
    const listening = new AbortController();

    function open(): void {
      listening.abort();
      if (!link.state.session) {
        link.open().catch(() => link.refresh());
      }
    }

    for (const type of SIGNS_OF_A_PERSON) {
      window.addEventListener(type, open, { signal: listening.signal });
    }
    return () => listening.abort();
  }, [link]);
}
