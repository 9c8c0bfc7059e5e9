import { useState } from 'react';

import { toApiError } from '../core/http/apiError';

export interface Task {
  run: () => void;
  isRunning: boolean;
  /** Why the last run failed, fit to show. */
  failure: string | null;
}

/** Work that a press starts, and that may take a while or be refused. */
export function useTask(work: () => unknown): Task {
  const [isRunning, setRunning] = useState(false);
  const [failure, setFailure] = useState<string | null>(null);

  const run = async (): Promise<void> => {
    setRunning(true);
    setFailure(null);
    try {
      await work();
    } catch (error) {
      setFailure(toApiError(error).message);
    } finally {
      setRunning(false);
    }
  };

  return { run: () => void run(), isRunning, failure };
}
