import { useCallback, useEffect, useState } from 'react';

import type { ApiError } from '../core/http/apiError';
import { editDraft } from '../reducers/drafts/draftEdits';
import { fetchDraft } from '../reducers/drafts/fetchDraft';
import { selectDraft } from '../reducers/drafts/selectors';
import type {
  DraftPatch,
  DraftPurpose,
  LocalDraft,
} from '../reducers/drafts/types';
import { useAppDispatch, useAppSelector } from '../reducers/hooks';
import { useIsOnline } from './useIsOnline';

export interface DraftHandle {
  /** Undefined while it loads, and once it is sent or deleted. */
  draft: LocalDraft | undefined;
  /** Why there is no draft to show. */
  error: ApiError | null;
  retry: () => void;
  /** Shows at once. Storing and syncing follow by themselves. */
  update: (patch: DraftPatch) => void;
}

/** `purpose` says what to ask the server for if the phone has no copy. */
export function useDraft(
  draftId: string,
  purpose: DraftPurpose = 'document',
): DraftHandle {
  const dispatch = useAppDispatch();
  const draft = useAppSelector(state => selectDraft(state, draftId));
  const isLoaded = useAppSelector(state => state.drafts.accountId !== null);
  const isOnline = useIsOnline();
  const [error, setError] = useState<ApiError | null>(null);

  const refresh = useCallback(() => {
    void dispatch(fetchDraft(draftId, purpose)).then(setError);
  }, [dispatch, draftId, purpose]);

  // A change of connection is a reason to ask again.
  useEffect(() => {
    if (isLoaded) {
      refresh();
    }
  }, [isLoaded, isOnline, refresh]);

  const retry = useCallback(() => {
    setError(null);
    refresh();
  }, [refresh]);

  const update = useCallback(
    (patch: DraftPatch) => dispatch(editDraft(draftId, patch)),
    [dispatch, draftId],
  );

  return { draft, error: draft ? null : error, retry, update };
}
