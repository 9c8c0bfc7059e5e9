import type { DocumentDetail } from '@paraph/domain/schemas/documents';
import type { Template } from '@paraph/domain/schemas/templates';

import {
  type ApiError,
  RequestFailure,
  toApiError,
} from '../../core/http/apiError';
import type { HttpClient } from '../../core/http/httpClient';
import { i18n } from '../../i18n';
import type { AppThunk } from '../types';
import { draftActions } from './draftsSlice';
import { fetchedDraft } from './newDrafts';
import { selectSyncState } from './selectors';
import type { DraftPurpose, ServerVersion } from './types';
import { fromDocument, fromTemplate, urlOf } from './wireFormats';

const NO_LONGER_A_DRAFT = [404, 409, 410];

async function fetchVersion(
  http: HttpClient,
  id: string,
  purpose: DraftPurpose,
): Promise<ServerVersion> {
  const url = urlOf({ id, purpose });
  if (purpose === 'template') {
    return fromTemplate(await http.request<Template>({ url }));
  }
  const document = await http.request<DocumentDetail>({ url });
  if (document.status !== 'draft') {
    const message = i18n.t('drafts:alreadySent');
    throw new RequestFailure({ status: 409, code: 'wrong_status', message });
  }
  return fromDocument(document);
}

/** Brings the phone's copy up to date. Gives the reason if it could not. */
export function fetchDraft(
  draftId: string,
  expected: DraftPurpose,
): AppThunk<Promise<ApiError | null>> {
  return async (dispatch, getState, { http }) => {
    const { accountId, byId } = getState().drafts;
    const known = byId[draftId];
    if (selectSyncState(getState(), draftId) !== 'synced') {
      return null;
    }

    function isUntouched(): boolean {
      const { drafts } = getState();
      return drafts.accountId === accountId && drafts.byId[draftId] === known;
    }

    try {
      const purpose = known?.purpose ?? expected;
      const version = await fetchVersion(http, draftId, purpose);
      if (isUntouched()) {
        dispatch(
          known
            ? draftActions.serverVersionSeen({ draftId, version })
            : draftActions.draftAdded(fetchedDraft(draftId, purpose, version)),
        );
      }
      return null;
    } catch (thrown) {
      const error = toApiError(thrown);
      if (isUntouched() && NO_LONGER_A_DRAFT.includes(error.status ?? 0)) {
        dispatch(draftActions.draftForgotten({ draftId }));
      }
      return error;
    }
  };
}
