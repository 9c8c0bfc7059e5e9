import type { AppThunk } from '../types';
import { draftActions } from './draftsSlice';
import { awaitConversion, mergeSources, uploadSource } from './fileSteps';
import { deleteOnServer, saveDocument, saveTemplate } from './saveSteps';
import { isWaitingForFile, syncStateOf } from './syncState';
import type { DraftsState, LocalDraft } from './types';
import { toTemplate } from './wireFormats';

/** Records its own outcome. It rejects only if it is worth trying again. */
type Step = AppThunk<Promise<void> | void>;

function fileStep(draft: LocalDraft, isArranging: boolean): Step | null {
  const { id, sources } = draft;

  // Photos go up together, so they wait until the last has been taken.
  const unsent = sources.find(
    ({ kind, upload, refusal }) =>
      !upload && !refusal && !(kind === 'photos' && isArranging),
  );
  if (unsent) {
    return uploadSource(id, unsent);
  }

  const converting = sources.find(
    ({ upload }) => upload?.status === 'processing',
  );
  if (converting?.upload) {
    return awaitConversion(id, converting.id, converting.upload);
  }

  const allReady = sources.every(({ upload }) => upload?.status === 'ready');
  return isWaitingForFile(draft) && allReady && !draft.mergeError
    ? mergeSources(draft)
    : null;
}

function saveStep(draft: LocalDraft): Step | null {
  if (!draft.hasUnsavedEdits || draft.problem) {
    return null;
  }
  if (draft.purpose === 'document') {
    return saveDocument(draft);
  }
  const template = toTemplate(draft);
  return template && saveTemplate(draft, template);
}

function releaseStep(draft: LocalDraft, isArranging: boolean): Step | null {
  const holdsFiles = draft.sources.some(source => source.parts.length > 0);
  if (!holdsFiles || isArranging || syncStateOf(draft) !== 'synced') {
    return null;
  }
  return dispatch => {
    dispatch(draftActions.pickedFilesReleased({ draftId: draft.id }));
  };
}

/** The queue keeps no list of its own: what is left follows from the draft. */
export function nextStep(state: DraftsState, draftId: string): Step | null {
  const draft = state.byId[draftId];
  if (!draft) {
    return null;
  }
  if (draft.isDeleted) {
    return deleteOnServer(draft);
  }
  const isArranging = state.arrangingId === draftId;
  return (
    fileStep(draft, isArranging) ??
    saveStep(draft) ??
    releaseStep(draft, isArranging)
  );
}
