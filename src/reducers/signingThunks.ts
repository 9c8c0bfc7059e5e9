import type { DocumentDetail } from '@paraph/domain/schemas/documents';
import type {
  OpenSigning,
  SigningSession,
  SigningToken,
} from '@paraph/domain/schemas/signing';

import { refreshDocument } from './api';
import { signingApi } from './signingApi';
import type { AppThunk } from './types';

/** The signed-in account, as signer or as host, or else a mailed link. */
export type SigningAccess =
  { documentId: string; recipientId: string } | SigningToken;

export function signingTokenFor(
  access: SigningAccess,
): AppThunk<Promise<SigningToken>> {
  return async (_dispatch, _getState, { http }) =>
    'token' in access
      ? access
      : http.request<SigningToken>({
          url: `/documents/${access.documentId}/signing-token`,
          method: 'POST',
          data: { recipientId: access.recipientId },
        });
}

/** The routes that come before there is a session. */
export type OpeningStep = 'invitation' | 'code' | 'open';

export function takeOpeningStep<Reply>(
  step: OpeningStep,
  data: OpenSigning,
): AppThunk<Promise<Reply>> {
  return (_dispatch, _getState, { http }) =>
    http.request({
      url: `/signing/${step}`,
      method: 'POST',
      data,
      bearer: null,
    });
}

export type SignerAction = 'consent' | 'sign' | 'decline';

export function actAsSigner(
  { documentId, accessToken: bearer }: SigningSession,
  action: SignerAction,
  data: unknown,
): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { http }) => {
    const reply = await http.request<DocumentDetail>({
      url: `/documents/${documentId}/${action}`,
      method: 'POST',
      data,
      bearer,
    });
    // The signer must learn that they have signed, even if no later reply comes.
    if (action === 'sign') {
      dispatch(
        signingApi.util.updateQueryData(
          'documentToSign',
          { documentId, bearer },
          () => reply,
        ),
      );
    }
    dispatch(refreshDocument(documentId));
  };
}
