import type { UnknownAction } from '@reduxjs/toolkit';
import {
  type BaseQueryFn,
  createApi,
  type TagDescription,
} from '@reduxjs/toolkit/query/react';

import { type ApiError, toApiError } from '../core/http/apiError';
import type { ApiCall, HttpClient } from '../core/http/httpClient';

const callServer: BaseQueryFn<ApiCall, unknown, ApiError> = (call, { extra }) =>
  asQueryResult((extra as { http: HttpClient }).http.request(call));

export type QueryResult<Data> = Promise<{ data: Data } | { error: ApiError }>;

export function asQueryResult<Data>(work: Promise<Data>): QueryResult<Data> {
  return work.then(
    data => ({ data }),
    (error: unknown) => ({ error: toApiError(error) }),
  );
}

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
  // Otherwise one slow request would hold back the refresh of every screen.
  invalidationBehavior: 'immediately',
  tagTypes: TAGS,
  endpoints: () => ({}),
});

/** Fetches again whatever is on screen. */
export function refreshEverything(): UnknownAction {
  return api.util.invalidateTags([...TAGS]);
}

export function tagsShowing(
  documentId: string,
): TagDescription<'Document' | 'Documents' | 'Dashboard'>[] {
  return [{ type: 'Document', id: documentId }, 'Documents', 'Dashboard'];
}

/** Fetches again whatever shows this document. */
export function refreshDocument(id: string): UnknownAction {
  return api.util.invalidateTags(tagsShowing(id));
}
