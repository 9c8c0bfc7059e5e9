import type { DocumentDetail } from '@paraph/domain/schemas/documents';
import type { Disclosure } from '@paraph/domain/schemas/signing';

import { api } from './api';

export const signingApi = api.injectEndpoints({
  endpoints: build => ({
    disclosure: build.query<Disclosure, void>({
      query: () => ({ url: '/signing/disclosure', bearer: null }),
      providesTags: ['Server'],
    }),
    /** The document as its signing session sees it. */
    documentToSign: build.query<
      DocumentDetail,
      { documentId: string; bearer: string }
    >({
      query: ({ documentId, bearer }) => ({
        url: `/documents/${documentId}`,
        bearer,
      }),
      providesTags: (_reply, _error, { documentId }) => [
        { type: 'Document', id: documentId },
      ],
      keepUnusedDataFor: 0,
    }),
  }),
});

export const { useDisclosureQuery, useDocumentToSignQuery } = signingApi;
