import type { UnknownAction } from '@reduxjs/toolkit';
import { type BaseQueryFn, createApi } from '@reduxjs/toolkit/query/react';

import { type ApiError, toApiError } from '../core/http/apiError';
import type { ApiCall, HttpClient } from '../core/http/httpClient';

interface ReplyMeta {
  /** Whether the reply may be kept on disk. */
  saveable: boolean;
}

const callServer: BaseQueryFn<
  ApiCall,
  unknown,
  ApiError,
  object,
  ReplyMeta
> = async (call, { extra }) => {
  const { http } = extra as { http: HttpClient };
  // A signing session's queries have its token in their key.
  const saveable = (call.method ?? 'GET') === 'GET' && !call.bearer;
  try {
    return { data: await http.request(call), meta: { saveable } };
  } catch (error) {
    return { error: toApiError(error) };
  }
};

const TAGS = [
  'ApiKeys',
  'Dashboard',
  'Document',
  'Documents',
  'Me',
  'Notifications',
  'SavedSignatures',
  'Server',
  'Team',
  'Templates',
  'Webhooks',
] as const;

/** Each feature injects its endpoints from a file of its own. */
export const api = createApi({
  baseQuery: callServer,
  refetchOnMountOrArgChange: true,
  tagTypes: TAGS,
  endpoints: () => ({}),
});

/** Fetches again whatever is on screen. */
export function refreshEverything(): UnknownAction {
  return api.util.invalidateTags([...TAGS]);
}

/** Fetches again whatever shows this document. */
export function refreshDocument(id: string): UnknownAction {
  return api.util.invalidateTags([
    { type: 'Document', id },
    'Documents',
    'Dashboard',
  ]);
}
