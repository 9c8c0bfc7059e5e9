import { useState } from 'react';

import { useAttempt } from './useAttempt';

export interface Task {
  run: () => void;
  isRunning: boolean;
  /** Why the last run failed, fit to show. */
  failure: string | null;
}

/** Work that a press starts, and that may take a while or be refused. */
export function useTask(work: () => unknown): Task {
  const [isRunning, setRunning] = useState(false);
  const { attempt, failure } = useAttempt();

  const run = async (): Promise<void> => {
    setRunning(true);
    await attempt(work);
    setRunning(false);
  };

  return { run: () => void run(), isRunning, failure };
}
