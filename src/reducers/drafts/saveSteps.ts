import { settingsOf } from '@paraph/domain/rules/settingsOf';
import type { SavedDraft } from '@paraph/domain/schemas/documents';
import { type DraftInput, draftSchema } from '@paraph/domain/schemas/drafts';
import type {
  Template,
  TemplateContent,
} from '@paraph/domain/schemas/templates';

import { api, refreshDocument } from '../api';
import type { AppThunk } from '../types';
import { dropSavedCodes, readCodes, type WaitingCodes } from './accessCodes';
import { draftActions } from './draftsSlice';
import { keepOtherVersion } from './keepOtherVersion';
import { refusalIn } from './refusals';
import type { DraftProblem, LocalDraft } from './types';
import { fromDocument, isSameBy, urlOf } from './wireFormats';

const PROBLEM_KINDS: Partial<Record<string, DraftProblem['kind']>> = {
  wrong_status: 'sent',
  document_deleted: 'deleted',
};

function recordRefusal(draft: LocalDraft, error: unknown): AppThunk {
  return dispatch => {
    const { code, message } = refusalIn(error);
    dispatch(
      draftActions.saveRefused({
        draftId: draft.id,
        sentUpdatedAt: draft.updatedAt,
        problem: { kind: PROBLEM_KINDS[code] ?? 'refused', message },
      }),
    );
  };
}

export function refreshLists({ id, purpose }: LocalDraft): AppThunk {
  return dispatch => {
    dispatch(
      purpose === 'template'
        ? api.util.invalidateTags(['Templates'])
        : refreshDocument(id),
    );
  };
}

function toDraftInput(draft: LocalDraft, codes: WaitingCodes): DraftInput {
  return {
    ...settingsOf(draft),
    fileId: draft.fileId,
    templateId: draft.templateId,
    updatedAt: draft.updatedAt,
    // A first save whose reply was lost may have been edited elsewhere since.
    baseUpdatedAt: draft.baseUpdatedAt ?? draft.createdAt,
    recipients: draft.recipients.map(({ hasAccessCode, ...recipient }) => ({
      ...recipient,
      accessCode: hasAccessCode ? codes[recipient.id] : null,
    })),
    fields: draft.fields,
  };
}

const contentSchema = draftSchema.omit({
  updatedAt: true,
  baseUpdatedAt: true,
});

/** The server restamps an edit from a wrong clock, so the time cannot always tell. */
function echoes(saved: SavedDraft, sent: LocalDraft): boolean {
  return (
    saved.updatedAt === sent.updatedAt || isSameBy(contentSchema, saved, sent)
  );
}

export function saveDocument(draft: LocalDraft): AppThunk<Promise<void>> {
  return async (dispatch, getState, { http }) => {
    const sent = { draftId: draft.id, sentUpdatedAt: draft.updatedAt };
    const { deviceId } = getState().drafts;
    const usesCodes = draft.recipients.some(person => person.hasAccessCode);
    const codes = usesCodes ? await dispatch(readCodes(draft.id)) : {};

    try {
      const saved = await http.request<SavedDraft>({
        url: urlOf(draft),
        method: 'PUT',
        data: { ...toDraftInput(draft, codes), deviceId },
      });
      const { conflictCopyId, updatedAt } = saved;
      if (conflictCopyId !== null || !echoes(saved, draft)) {
        const winner = fromDocument(saved);
        dispatch(
          draftActions.saveContested({ ...sent, winner, conflictCopyId }),
        );
      } else {
        dispatch(draftActions.draftSaved({ ...sent, savedAt: updatedAt }));
      }
      dispatch(refreshLists(draft));
      if (usesCodes) {
        await dispatch(dropSavedCodes(draft.id, codes));
      }
    } catch (error) {
      dispatch(recordRefusal(draft, error));
    }
  };
}

export function saveTemplate(
  draft: LocalDraft,
  content: TemplateContent,
): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { http }) => {
    try {
      await dispatch(keepOtherVersion(draft, content));
      const saved = await http.request<Template>({
        url: urlOf(draft),
        method: 'PUT',
        data: content,
      });
      dispatch(
        draftActions.draftSaved({
          draftId: draft.id,
          sentUpdatedAt: draft.updatedAt,
          savedAt: saved.updatedAt,
        }),
      );
      dispatch(refreshLists(draft));
    } catch (error) {
      dispatch(recordRefusal(draft, error));
    }
  };
}

export function deleteOnServer(draft: LocalDraft): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { http }) => {
    // A refusal means that no such draft is there: never saved, or sent since.
    await http
      .request({ url: urlOf(draft), method: 'DELETE' })
      .catch(refusalIn);
    // The lists hide its row only for as long as the deletion is known here.
    dispatch(refreshLists(draft));
    await Promise.all(dispatch(api.util.getRunningQueriesThunk()));
    dispatch(draftActions.draftForgotten({ draftId: draft.id }));
  };
}
