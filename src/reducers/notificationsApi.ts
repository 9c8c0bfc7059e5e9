import type { List } from '@paraph/domain/schemas/common';
import type { AppNotification } from '@paraph/domain/schemas/notifications';

import { api } from './api';
import { BY_CURSOR, type Cursor } from './paging';

const notificationsApi = api.injectEndpoints({
  endpoints: build => ({
    notifications: build.infiniteQuery<List<AppNotification>, void, Cursor>({
      infiniteQueryOptions: BY_CURSOR,
      query: ({ pageParam: cursor }) => ({
        url: '/notifications',
        params: { cursor },
      }),
      providesTags: ['Notifications'],
    }),
    markRead: build.mutation<unknown, string>({
      query: id => ({ url: `/notifications/${id}/read`, method: 'POST' }),
      invalidatesTags: ['Notifications', 'Dashboard'],
    }),
    markAllRead: build.mutation<unknown, void>({
      query: () => ({ url: '/notifications/read-all', method: 'POST' }),
      invalidatesTags: ['Notifications', 'Dashboard'],
    }),
  }),
});

export const {
  useNotificationsInfiniteQuery,
  useMarkReadMutation,
  useMarkAllReadMutation,
} = notificationsApi;
