import type { DocumentDetail } from '@paraph/domain/schemas/documents';
import type {
  Disclosure,
  SigningSession,
} from '@paraph/domain/schemas/signing';

import { api } from './api';

const signingApi = api.injectEndpoints({
  endpoints: build => ({
    disclosure: build.query<Disclosure, void>({
      query: () => ({ url: '/signing/disclosure', bearer: null }),
    }),
    /** The document as its signing session sees it. */
    documentToSign: build.query<
      DocumentDetail,
      Pick<SigningSession, 'documentId' | 'accessToken'>
    >({
      query: ({ documentId, accessToken }) => ({
        url: `/documents/${documentId}`,
        bearer: accessToken,
      }),
      providesTags: (_reply, _error, { documentId }) => [
        { type: 'Document', id: documentId },
      ],
      keepUnusedDataFor: 0,
    }),
  }),
});

export const { useDisclosureQuery, useDocumentToSignQuery } = signingApi;
