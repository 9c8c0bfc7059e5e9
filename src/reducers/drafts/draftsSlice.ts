import type { UploadedFile } from '@paraph/domain/schemas/files';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { isWaitingForFile, syncStateOf } from './syncState';
import type {
  DraftPatch,
  DraftProblem,
  DraftSource,
  DraftsState,
  LocalDraft,
  ServerVersion,
} from './types';
import { sourcesOf } from './wireFormats';

const initialState: DraftsState = {
  accountId: null,
  deviceId: '',
  byId: {},
  uploadProgress: {},
  arrangingId: null,
  stalls: {},
};

type DraftAction<Payload> = PayloadAction<Payload & { draftId: string }>;

/** A reply can outlive its draft, so a missing draft is no error. */
function onDraft<Payload = unknown>(
  change: (draft: LocalDraft, payload: Payload) => void,
): (state: DraftsState, action: DraftAction<Payload>) => void {
  return (state, { payload }) => {
    const draft = state.byId[payload.draftId];
    if (draft) {
      change(draft, payload);
    }
  };
}

function markEdited(draft: LocalDraft, now: number): void {
  // An edit is later than the version before it, even on a slow clock.
  const editedAt = Math.max(now, Date.parse(draft.updatedAt) + 1);
  draft.updatedAt = new Date(editedAt).toISOString();
  draft.hasUnsavedEdits = true;
  if (draft.problem?.kind === 'refused') {
    draft.problem = null;
  }
}

function replaceSources(draft: LocalDraft, sources: DraftSource[]): void {
  // Uploads go on while a picker is open, so a known source keeps its state.
  draft.sources = sources.map(
    source => draft.sources.find(({ id }) => id === source.id) ?? source,
  );
  draft.fileId = null;
  draft.pages = [];
  draft.mergeError = null;
}

function adopt(draft: LocalDraft, version: ServerVersion): void {
  // Files that have yet to be uploaded exist nowhere else, so they stay.
  const hasWaitingFiles = isWaitingForFile(draft);
  if (version.fileId !== draft.fileId && !hasWaitingFiles) {
    draft.sources = sourcesOf(version);
  }
  Object.assign(draft, version, hasWaitingFiles && { fileId: null, pages: [] });
  draft.baseUpdatedAt = version.updatedAt;
  draft.hasUnsavedEdits = false;
}

const draftsSlice = createSlice({
  name: 'drafts',
  initialState,
  reducers: {
    draftsLoaded(
      state,
      {
        payload,
      }: PayloadAction<Pick<DraftsState, 'accountId' | 'deviceId' | 'byId'>>,
    ) {
      state.accountId = payload.accountId;
      state.deviceId = payload.deviceId;
      // A file that launched the app may have started a draft already.
      state.byId = { ...payload.byId, ...state.byId };
    },

    draftsUnloaded: () => initialState,

    draftAdded(state, { payload }: PayloadAction<LocalDraft>) {
      state.byId[payload.id] ??= payload;
    },

    draftForgotten(state, { payload }: DraftAction<unknown>) {
      delete state.byId[payload.draftId];
    },

    draftEdited: onDraft<{ patch: DraftPatch; now: number }>(
      (draft, { patch: { sources, ...content }, now }) => {
        Object.assign(draft, content);
        if (sources) {
          replaceSources(draft, sources);
        }
        markEdited(draft, now);
      },
    ),

    draftDeleted: onDraft(draft => {
      draft.isDeleted = true;
    }),

    sourceChanged: onDraft<{
      sourceId: string;
      change: Partial<Pick<DraftSource, 'upload' | 'refusal'>>;
    }>((draft, { sourceId, change }) => {
      const source = draft.sources.find(({ id }) => id === sourceId);
      if (source) {
        Object.assign(source, change);
      }
    }),

    sourcesMerged: onDraft<{ file: UploadedFile; now: number }>(
      (draft, { file, now }) => {
        draft.fileId = file.id;
        draft.pages = file.pages;
        for (const field of draft.fields) {
          field.page = Math.min(field.page, file.pages.length);
        }
        markEdited(draft, now);
      },
    ),

    mergeFailed: onDraft<{ message: string }>((draft, { message }) => {
      draft.mergeError = message;
    }),

    pickedFilesReleased: onDraft(draft => {
      if (syncStateOf(draft) === 'synced') {
        draft.sources = draft.sources.map(source => ({ ...source, parts: [] }));
      }
    }),

    draftSaved: onDraft<{ sentUpdatedAt: string; savedAt: string }>(
      (draft, { sentUpdatedAt, savedAt }) => {
        draft.baseUpdatedAt = savedAt;
        draft.hasUnsavedEdits = draft.updatedAt !== sentUpdatedAt;
      },
    ),

    saveContested: onDraft<{
      sentUpdatedAt: string;
      winner: ServerVersion;
      conflictCopyId: string | null;
    }>((draft, { sentUpdatedAt, winner, conflictCopyId }) => {
      draft.conflictCopyId = conflictCopyId ?? draft.conflictCopyId;
      // Edits made since were not made from the winner. They keep their base,
      // so that the server sees their conflict too.
      if (draft.updatedAt === sentUpdatedAt) {
        adopt(draft, winner);
      }
    }),

    otherVersionKept: onDraft<{ copyId: string; savedAt: string }>(
      (draft, { copyId, savedAt }) => {
        draft.conflictCopyId = copyId;
        draft.baseUpdatedAt = savedAt;
      },
    ),

    saveRefused: onDraft<{ sentUpdatedAt: string; problem: DraftProblem }>(
      (draft, { sentUpdatedAt, problem }) => {
        // An edit made since may have mended it, so that gets its own try.
        if (draft.updatedAt === sentUpdatedAt) {
          draft.problem = problem;
        }
      },
    ),

    serverVersionSeen: onDraft<{ version: ServerVersion }>(
      (draft, { version }) => {
        if (version.updatedAt !== draft.baseUpdatedAt) {
          adopt(draft, version);
        }
      },
    ),

    retryRequested: onDraft(draft => {
      draft.problem = null;
      draft.mergeError = null;
    }),

    conflictSeen: onDraft(draft => {
      draft.conflictCopyId = null;
    }),

    arrangingBegan(state, { payload }: DraftAction<unknown>) {
      state.arrangingId = payload.draftId;
    },

    arrangingEnded(state, { payload }: DraftAction<unknown>) {
      if (state.arrangingId === payload.draftId) {
        state.arrangingId = null;
      }
    },

    uploadProgressed(
      state,
      { payload }: PayloadAction<{ sourceId: string; fraction: number }>,
    ) {
      state.uploadProgress[payload.sourceId] = payload.fraction;
    },

    uploadEnded(state, { payload }: PayloadAction<{ sourceId: string }>) {
      delete state.uploadProgress[payload.sourceId];
    },

    syncStalled(state, { payload }: DraftAction<{ message: string }>) {
      state.stalls[payload.draftId] = payload.message;
    },

    syncResumed(state) {
      state.stalls = {};
    },
  },
});

export const draftsReducer = draftsSlice.reducer;
export const draftActions = draftsSlice.actions;
