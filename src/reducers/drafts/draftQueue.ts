import { toApiError } from '../../core/http/apiError';
import { selectIsOnline } from '../connectionSlice';
import type { AppStore } from '../store';
import type { AppThunk, RootState } from '../types';
import { draftActions } from './draftsSlice';
import { draftsWritten } from './draftStorage';
import { nextStep } from './nextStep';
import { isBusyWithFile } from './syncState';

/** Gathers a burst of edits, such as typing, into one save. */
const GATHER_EDITS_MS = 400;
const RETRY_AFTER_MS = 15_000;

export function canProgress(state: RootState, draftId: string): boolean {
  const { drafts } = state;
  return (
    drafts.accountId !== null &&
    selectIsOnline(state) &&
    !(draftId in drafts.stalls) &&
    nextStep(drafts, draftId) !== null
  );
}

/** Takes a draft's next step, once what that step will send is in storage. */
export function advanceDraft(draftId: string): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const step = nextStep(getState().drafts, draftId);
    if (!step) {
      return;
    }
    await draftsWritten();
    try {
      await dispatch(step);
    } catch (error) {
      const { message } = toApiError(error);
      dispatch(draftActions.syncStalled({ draftId, message }));
    }
  };
}

/**
 * Syncs every draft until `signal` aborts. Each goes one step at a time and
 * apart from the others, so a long upload or a refusal holds up no other draft.
 */
export function runDraftQueue(store: AppStore, signal: AbortSignal): void {
  const timers = new Map<string, ReturnType<typeof setTimeout>>();

  async function advance(draftId: string): Promise<void> {
    await store.dispatch(advanceDraft(draftId));
    timers.delete(draftId);
    scheduleSteps();
  }

  function scheduleSteps(): void {
    const state = store.getState();
    for (const draft of Object.values(state.drafts.byId)) {
      if (
        !signal.aborted &&
        !timers.has(draft.id) &&
        canProgress(state, draft.id)
      ) {
        const delay = isBusyWithFile(draft) ? 0 : GATHER_EDITS_MS;
        timers.set(
          draft.id,
          setTimeout(() => void advance(draft.id), delay),
        );
      }
    }
  }

  const unsubscribe = store.subscribe(scheduleSteps);
  const retries = setInterval(
    () => store.dispatch(resumeSync()),
    RETRY_AFTER_MS,
  );
  signal.addEventListener('abort', () => {
    unsubscribe();
    clearInterval(retries);
    timers.forEach(timer => clearTimeout(timer));
  });
  scheduleSteps();
}

/** Lets the queue try again whatever got no answer. */
export function resumeSync(): AppThunk {
  return (dispatch, getState) => {
    if (Object.keys(getState().drafts.stalls).length > 0) {
      dispatch(draftActions.syncResumed());
    }
  };
}

/** Resolves once the queue has done all that it can for a draft just now. */
export function draftSettled(store: AppStore, draftId: string): Promise<void> {
  store.dispatch(resumeSync());
  return new Promise(resolve => {
    function check(): void {
      if (!canProgress(store.getState(), draftId)) {
        unsubscribe();
        resolve();
      }
    }
    const unsubscribe = store.subscribe(check);
    check();
  });
}
