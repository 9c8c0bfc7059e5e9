import type { List } from '@paraph/domain/schemas/common';
import type {
  NewSavedSignature,
  SavedSignature,
} from '@paraph/domain/schemas/signatures';

import { api } from './api';

const savedSignaturesApi = api.injectEndpoints({
  endpoints: build => ({
    savedSignatures: build.query<SavedSignature[], void>({
      query: () => ({ url: '/saved-signatures' }),
      transformResponse: ({ items }: List<SavedSignature>) => items,
      providesTags: ['SavedSignatures'],
    }),
    saveSignature: build.mutation<SavedSignature, NewSavedSignature>({
      query: data => ({ url: '/saved-signatures', method: 'POST', data }),
      invalidatesTags: ['SavedSignatures'],
    }),
    makeDefaultSignature: build.mutation<unknown, string>({
      query: id => ({ url: `/saved-signatures/${id}/default`, method: 'POST' }),
      invalidatesTags: ['SavedSignatures'],
    }),
    deleteSignature: build.mutation<unknown, string>({
      query: id => ({ url: `/saved-signatures/${id}`, method: 'DELETE' }),
      invalidatesTags: ['SavedSignatures'],
    }),
  }),
});

export const {
  useSavedSignaturesQuery,
  useSaveSignatureMutation,
  useMakeDefaultSignatureMutation,
  useDeleteSignatureMutation,
} = savedSignaturesApi;
