import type { DraftSource, LocalDraft, SyncState } from './types';

/** Why a source cannot be used, fit to show. */
export function sourceFailure({ refusal, upload }: DraftSource): string | null {
  return upload?.status === 'failed' ? upload.error : refusal;
}

/** Why the draft's sources cannot become its file, fit to show. */
export function fileFailure(draft: LocalDraft): string | null {
  return (
    draft.sources.map(sourceFailure).find(failure => failure !== null) ??
    draft.mergeError
  );
}

export function isWaitingForFile(draft: LocalDraft): boolean {
  return draft.fileId === null && draft.sources.length > 0;
}

export function isBusyWithFile(draft: LocalDraft): boolean {
  return isWaitingForFile(draft) && fileFailure(draft) === null;
}

export function syncStateOf(draft: LocalDraft): SyncState {
  if (draft.problem !== null || fileFailure(draft) !== null) {
    return 'failed';
  }
  return draft.hasUnsavedEdits || isWaitingForFile(draft)
    ? 'pending'
    : 'synced';
}
