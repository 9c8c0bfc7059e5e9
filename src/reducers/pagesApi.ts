import type { PageText, Suggestion } from '@paraph/domain/schemas/files';

import { api } from './api';

interface PageAddress {
  basePath: string;
  bearer?: string;
  page: number;
}

// A file never changes, so only a failed query is worth asking again.
const untilAnswered = (reply: unknown): 'Documents'[] =>
  reply ? [] : ['Documents'];

export const { usePageTextQuery, useSuggestionsQuery } = api.injectEndpoints({
  endpoints: build => ({
    pageText: build.query<PageText, PageAddress>({
      query: ({ basePath, bearer, page }) => ({
        url: `${basePath}/pages/${page}/text`,
        bearer,
      }),
      providesTags: untilAnswered,
    }),
    suggestions: build.query<{ items: Suggestion[] }, string>({
      query: fileId => ({ url: `/files/${fileId}/suggestions` }),
      providesTags: untilAnswered,
    }),
  }),
});
