import type { User } from '@paraph/domain/schemas/accounts';
import type { DocumentSummary } from '@paraph/domain/schemas/documents';
import { createSelector } from '@reduxjs/toolkit';

import { syncStateOf } from './syncState';
import type { DraftPurpose, DraftsState, LocalDraft, SyncState } from './types';

interface State {
  drafts: DraftsState;
}

export function selectDraft(
  state: State,
  draftId: string,
): LocalDraft | undefined {
  const draft = state.drafts.byId[draftId];
  return draft?.isDeleted ? undefined : draft;
}

/** A draft that was never opened on this phone counts as synced. */
export function selectSyncState(state: State, draftId: string): SyncState {
  const draft = selectDraft(state, draftId);
  return draft ? syncStateOf(draft) : 'synced';
}

const selectAll = createSelector(
  (state: State) => state.drafts.byId,
  byId => Object.values(byId),
);

const selectNewestFirst = createSelector(selectAll, drafts =>
  drafts
    .filter(draft => !draft.isDeleted)
    .sort((a, b) => Date.parse(b.updatedAt) - Date.parse(a.updatedAt)),
);

const selectUnsynced = createSelector(selectNewestFirst, drafts =>
  drafts.filter(draft => syncStateOf(draft) !== 'synced'),
);

const selectSynced = createSelector(selectNewestFirst, drafts =>
  drafts.filter(draft => syncStateOf(draft) === 'synced'),
);

/** How many drafts and templates a sign-out would lose work on. */
export function selectUnsyncedCount(state: State): number {
  return selectUnsynced(state).length;
}

function madeFor(purpose: DraftPurpose, drafts: LocalDraft[]): LocalDraft[] {
  return drafts.filter(draft => draft.purpose === purpose);
}

function toSummary(draft: LocalDraft, owner: User): DocumentSummary {
  return {
    id: draft.id,
    ownerId: owner.id,
    teamId: null,
    sender: { name: owner.name, email: owner.email },
    viewer: { isOwner: true, isTeamAdmin: false, recipientId: null },
    title: draft.title,
    status: 'draft',
    finalising: false,
    attention: [],
    enforceOrder: draft.enforceOrder,
    pageCount: draft.pages.length,
    recipients: draft.recipients.map(recipient => ({
      ...recipient,
      state: 'pending',
      declineReason: null,
      completedAt: null,
      problem: null,
    })),
    createdAt: draft.createdAt,
    updatedAt: draft.updatedAt,
    sentAt: null,
    expiresAt: null,
    completedAt: null,
  };
}

function toRows(drafts: LocalDraft[], owner: User): DocumentSummary[] {
  return madeFor('document', drafts).map(draft => toSummary(draft, owner));
}

const selectOwner = (_state: State, owner: User): User => owner;

/** List rows for the drafts that are ahead of the server, newest first. */
export const selectUnsyncedRows = createSelector(
  [selectUnsynced, selectOwner],
  toRows,
);

export const selectSyncedRows = createSelector(
  [selectSynced, selectOwner],
  toRows,
);

export const selectUnsyncedTemplates = createSelector(selectUnsynced, drafts =>
  madeFor('template', drafts),
);

/** What the server may still list, although it was deleted here. */
export const selectDeletedIds = createSelector(selectAll, drafts =>
  drafts.filter(draft => draft.isDeleted).map(draft => draft.id),
);

/** What to add to the server's count of drafts. It can be negative. */
export const selectDraftCountChange = createSelector(selectAll, drafts => {
  const documents = madeFor('document', drafts);
  const here = documents.filter(draft => !draft.isDeleted);
  const onServer = documents.filter(draft => draft.baseUpdatedAt !== null);
  return here.length - onServer.length;
});

/** Drafts of which the queue has news for the user. */
export const selectDraftsWithNews = createSelector(selectAll, drafts =>
  drafts.filter(
    draft =>
      !draft.isDeleted &&
      (draft.conflictCopyId !== null || syncStateOf(draft) === 'failed'),
  ),
);
