import type { List } from '@paraph/domain/schemas/common';
import type { RecentRecipient } from '@paraph/domain/schemas/lists';

import { api } from './api';

const recentRecipientsApi = api.injectEndpoints({
  endpoints: build => ({
    recentRecipients: build.query<List<RecentRecipient>, string>({
      query: search => ({ url: '/recent-recipients', params: { search } }),
      providesTags: ['Documents'],
    }),
  }),
});

export const { useRecentRecipientsQuery } = recentRecipientsApi;
