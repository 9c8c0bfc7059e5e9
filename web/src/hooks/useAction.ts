import type { ErrorReply } from '@paraph/domain/schemas/common';
import { useState } from 'react';

import { toErrorReply } from '../api/request';

export interface Action<Input extends unknown[] = []> {
  run: (...input: Input) => void;
  busy: boolean;
  /** Why the last run failed, fit to show. */
  error: string | null;
  clearError: () => void;
}

/** Something that a press starts and that may take a while or fail. */
export function useAction<Input extends unknown[]>(
  act: (...input: Input) => Promise<unknown>,
  onRefused?: (reply: ErrorReply) => void,
): Action<Input> {
  const [busy, setBusy] = useState(false);
  const [error, setError] = useState<string | null>(null);

  function run(...input: Input): void {
    if (busy) {
      return;
    }
    setBusy(true);
    setError(null);
    act(...input)
      .catch((cause: unknown) => {
        const reply = toErrorReply(cause);
        onRefused?.(reply);
        setError(reply.message);
      })
      .finally(() => setBusy(false));
  }

  return { run, busy, error, clearError: () => setError(null) };
}
