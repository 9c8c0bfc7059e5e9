import type { DocumentDetail } from '@paraph/domain/schemas/documents';

import { RequestFailure } from '../../core/http/apiError';
import { i18n } from '../../i18n';
import { documentsApi } from '../documentsApi';
import type { AppStore } from '../store';
import type { AppThunk } from '../types';
import { draftSettled } from './draftQueue';
import { fetchDraft } from './fetchDraft';
import { refreshLists } from './saveSteps';
import { selectDraft } from './selectors';
import { syncStateOf } from './syncState';
import type { LocalDraft } from './types';

function notSent(message: string): RequestFailure {
  return new RequestFailure({ status: null, code: 'not_synced', message });
}

function postSend(draft: LocalDraft): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { http }) => {
    const sent = await http.request<DocumentDetail>({
      url: `/documents/${draft.id}/send`,
      method: 'POST',
    });
    dispatch(refreshLists(draft));
    // The next screen would otherwise open on its saved reply, which says Draft.
    await dispatch(
      documentsApi.util.upsertQueryData('document', sent.id, sent),
    );
  };
}

/** Sends what the user reviewed, once the server holds exactly that. */
export async function sendDraft(
  store: AppStore,
  reviewed: LocalDraft,
): Promise<void> {
  const { id } = reviewed;

  await draftSettled(store, id);
  const saved = selectDraft(store.getState(), id) ?? reviewed;
  if (syncStateOf(saved) !== 'synced') {
    throw notSent(
      saved.problem?.message ??
        store.getState().drafts.stalls[id] ??
        i18n.t('offline.needsConnection'),
    );
  }

  await store.dispatch(fetchDraft(id, 'document'));
  const current = selectDraft(store.getState(), id) ?? saved;
  if (
    current.conflictCopyId !== reviewed.conflictCopyId ||
    current.baseUpdatedAt !== saved.baseUpdatedAt
  ) {
    throw notSent(i18n.t('drafts:changedBeforeSend'));
  }

  await store.dispatch(postSend(reviewed));
}
