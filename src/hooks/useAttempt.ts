import { useEffect, useRef, useState } from 'react';

import { showErrorToast } from '../components/toast';
import { toApiError } from '../core/http/apiError';

interface Attempt {
  /** Never rejects: what the work throws becomes `failure`. */
  attempt: (work: () => unknown) => Promise<void>;
  failure: string | null;
}

/** A failure that comes after its form has closed is shown as a toast. */
export function useAttempt(): Attempt {
  const [failure, setFailure] = useState<string | null>(null);
  const isMounted = useRef(false);

  useEffect(() => {
    isMounted.current = true;
    return () => {
      isMounted.current = false;
    };
  }, []);

  async function attempt(work: () => unknown): Promise<void> {
    setFailure(null);
    try {
      await work();
    } catch (error) {
      if (isMounted.current) {
        setFailure(toApiError(error).message);
      } else {
        showErrorToast(error);
      }
    }
  }

  return { attempt, failure };
}
