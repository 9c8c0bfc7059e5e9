import type { List } from '@paraph/domain/schemas/common';
import type {
  ApiKey,
  CreatedApiKey,
  CreatedWebhook,
  NewApiKey,
  NewWebhook,
  Webhook,
  WebhookDelivery,
} from '@paraph/domain/schemas/integrations';

import { api } from './api';
import { BY_CURSOR, type Cursor } from './paging';

const integrationsApi = api.injectEndpoints({
  endpoints: build => ({
    apiKeys: build.query<List<ApiKey>, void>({
      query: () => ({ url: '/api-keys' }),
      providesTags: ['ApiKeys'],
    }),
    createApiKey: build.mutation<CreatedApiKey, NewApiKey>({
      query: data => ({ url: '/api-keys', method: 'POST', data }),
      invalidatesTags: ['ApiKeys'],
    }),
    revokeApiKey: build.mutation<unknown, string>({
      query: id => ({ url: `/api-keys/${id}`, method: 'DELETE' }),
      invalidatesTags: ['ApiKeys'],
    }),
    webhooks: build.query<List<Webhook>, void>({
      query: () => ({ url: '/webhooks' }),
      providesTags: ['Webhooks'],
    }),
    createWebhook: build.mutation<CreatedWebhook, NewWebhook>({
      query: data => ({ url: '/webhooks', method: 'POST', data }),
      invalidatesTags: ['Webhooks'],
    }),
    deleteWebhook: build.mutation<unknown, string>({
      query: id => ({ url: `/webhooks/${id}`, method: 'DELETE' }),
      invalidatesTags: ['Webhooks'],
    }),
    deliveries: build.infiniteQuery<List<WebhookDelivery>, string, Cursor>({
      infiniteQueryOptions: BY_CURSOR,
      query: ({ queryArg: webhookId, pageParam: cursor }) => ({
        url: `/webhooks/${webhookId}/deliveries`,
        params: { cursor },
      }),
      providesTags: ['Webhooks'],
    }),
  }),
});

export const {
  useApiKeysQuery,
  useCreateApiKeyMutation,
  useRevokeApiKeyMutation,
  useWebhooksQuery,
  useCreateWebhookMutation,
  useDeleteWebhookMutation,
  useDeliveriesInfiniteQuery,
} = integrationsApi;
