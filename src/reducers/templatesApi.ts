import type { List } from '@paraph/domain/schemas/common';
import type { TemplateSummary } from '@paraph/domain/schemas/templates';

import { api } from './api';
import { BY_CURSOR, type Cursor } from './paging';

// A single template is read, edited and deleted as a draft.
const templatesApi = api.injectEndpoints({
  endpoints: build => ({
    templates: build.infiniteQuery<List<TemplateSummary>, void, Cursor>({
      infiniteQueryOptions: BY_CURSOR,
      query: ({ pageParam: cursor }) => ({
        url: '/templates',
        params: { cursor },
      }),
      providesTags: ['Templates'],
    }),
  }),
});

export const { useTemplatesInfiniteQuery } = templatesApi;
