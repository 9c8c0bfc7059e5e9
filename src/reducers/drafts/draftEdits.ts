import type { AppThunk } from '../types';
import { keepCodes, readCodes } from './accessCodes';
import { draftActions } from './draftsSlice';
import { copyContent, newDraft } from './newDrafts';
import { selectDraft } from './selectors';
import { sizeRefusal } from './sources';
import { sourceFailure } from './syncState';
import type { DraftPatch, DraftPurpose, LocalDraft } from './types';

/** Gives the id of the new draft. */
export function startDraft(
  ...start: Parameters<typeof newDraft>
): AppThunk<string> {
  return dispatch => {
    const draft = newDraft(...start);
    dispatch(draftActions.draftAdded(draft));
    return draft.id;
  };
}

export function editDraft(draftId: string, patch: DraftPatch): AppThunk {
  return dispatch => {
    dispatch(draftActions.draftEdited({ draftId, patch, now: Date.now() }));
  };
}

export function deleteDraft(
  draftId: string,
  purpose: DraftPurpose = 'document',
): AppThunk {
  return (dispatch, getState) => {
    if (!selectDraft(getState(), draftId)) {
      // It was never opened here, so an empty draft carries the deletion.
      const carrier = newDraft(purpose, { id: draftId });
      dispatch(
        draftActions.draftAdded({
          ...carrier,
          baseUpdatedAt: carrier.updatedAt,
        }),
      );
    }
    dispatch(draftActions.draftDeleted({ draftId }));
  };
}

/** Gives whatever failed or was refused another try. */
export function retryDraft({
  id: draftId,
  sources,
  mergeError,
}: LocalDraft): AppThunk {
  return dispatch => {
    const suspects = sources.filter(
      source =>
        source.parts.length > 0 && (mergeError ?? sourceFailure(source)),
    );
    for (const { id: sourceId, parts } of suspects) {
      const change = { upload: null, refusal: sizeRefusal(parts) };
      dispatch(draftActions.sourceChanged({ draftId, sourceId, change }));
    }
    dispatch(draftActions.retryRequested({ draftId }));
    dispatch(draftActions.syncResumed());
  };
}

/** Rescues edits that met a sent or deleted document. Gives the new id. */
export function keepAsNewDraft(draft: LocalDraft): AppThunk<Promise<string>> {
  return async dispatch => {
    const codes = await dispatch(readCodes(draft.id));
    const rescued = newDraft(draft.purpose, {
      ...copyContent(draft),
      sources: draft.sources,
      recipients: draft.recipients.map(recipient => ({
        ...recipient,
        hasAccessCode: recipient.hasAccessCode && recipient.id in codes,
      })),
    });
    await dispatch(keepCodes(rescued.id, codes));
    dispatch(draftActions.draftAdded(rescued));
    dispatch(draftActions.draftForgotten({ draftId: draft.id }));
    return rescued.id;
  };
}
