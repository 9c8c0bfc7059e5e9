import type {
  Dashboard,
  NewPinnedFilter,
  PinnedFilter,
} from '@paraph/domain/schemas/lists';

import { api } from './api';

const dashboardApi = api.injectEndpoints({
  endpoints: build => ({
    dashboard: build.query<Dashboard, void>({
      query: () => ({ url: '/dashboard' }),
      providesTags: ['Dashboard'],
    }),
    pinFilter: build.mutation<PinnedFilter, NewPinnedFilter>({
      query: data => ({ url: '/pinned-filters', method: 'POST', data }),
      invalidatesTags: ['Dashboard'],
    }),
    renamePin: build.mutation<PinnedFilter, { id: string; name: string }>({
      query: ({ id, ...data }) => ({
        url: `/pinned-filters/${id}`,
        method: 'PATCH',
        data,
      }),
      invalidatesTags: ['Dashboard'],
    }),
    removePin: build.mutation<unknown, string>({
      query: id => ({ url: `/pinned-filters/${id}`, method: 'DELETE' }),
      invalidatesTags: ['Dashboard'],
    }),
  }),
});

export const {
  useDashboardQuery,
  usePinFilterMutation,
  useRenamePinMutation,
  useRemovePinMutation,
} = dashboardApi;
