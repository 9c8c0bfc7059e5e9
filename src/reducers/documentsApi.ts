import type { List, ReasonRequest } from '@paraph/domain/schemas/common';
import type {
  DocumentDetail,
  DocumentSummary,
  Extend,
  Reassign,
} from '@paraph/domain/schemas/documents';
import type { DocumentFilter } from '@paraph/domain/schemas/lists';

import type { ApiCall } from '../core/http/httpClient';
import { api, tagsShowing } from './api';
import { BY_CURSOR, type Cursor } from './paging';

interface ListRequest extends DocumentFilter {
  timeZone?: string;
}

interface OnDocument {
  documentId: string;
}

function postTo(action: string): (request: OnDocument) => ApiCall {
  return ({ documentId, ...data }) => ({
    url: `/documents/${documentId}/${action}`,
    method: 'POST',
    data,
  });
}

// A refusal refreshes too, since it often means that the screen was behind.
function whatShowsIt(
  _reply: unknown,
  _error: unknown,
  { documentId }: OnDocument,
): ReturnType<typeof tagsShowing> {
  return tagsShowing(documentId);
}

export const documentsApi = api.injectEndpoints({
  endpoints: build => ({
    documents: build.infiniteQuery<List<DocumentSummary>, ListRequest, Cursor>({
      infiniteQueryOptions: BY_CURSOR,
      query: ({ queryArg: { statuses, ...filter }, pageParam: cursor }) => ({
        url: '/documents',
        params: {
          ...filter,
          statuses: statuses?.join(',') || undefined,
          cursor,
        },
      }),
      providesTags: ['Documents'],
    }),
    document: build.query<DocumentDetail, string>({
      query: id => ({ url: `/documents/${id}` }),
      providesTags: (_reply, _error, id) => [{ type: 'Document', id }],
    }),
    remind: build.mutation<DocumentDetail, OnDocument>({
      query: postTo('remind'),
      invalidatesTags: whatShowsIt,
    }),
    revoke: build.mutation<DocumentDetail, OnDocument & ReasonRequest>({
      query: postTo('revoke'),
      invalidatesTags: whatShowsIt,
    }),
    reassign: build.mutation<DocumentDetail, OnDocument & Reassign>({
      query: postTo('reassign'),
      invalidatesTags: whatShowsIt,
    }),
    extend: build.mutation<DocumentDetail, OnDocument & Extend>({
      query: postTo('extend'),
      invalidatesTags: whatShowsIt,
    }),
    clone: build.mutation<DocumentDetail, OnDocument>({
      query: postTo('clone'),
      invalidatesTags: ['Documents', 'Dashboard'],
    }),
  }),
});

export const {
  useDocumentsInfiniteQuery,
  useDocumentQuery,
  useRemindMutation,
  useRevokeMutation,
  useReassignMutation,
  useExtendMutation,
  useCloneMutation,
} = documentsApi;
