import type {
  SigningSession,
  SigningToken,
} from '@paraph/domain/schemas/signing';

import { refreshDocument } from './api';
import type { AppThunk } from './types';

/** The signed-in account, as signer or as host, or else a mailed link. */
export type SigningAccess =
  { documentId: string; recipientId: string } | SigningToken;

/** Calls one of the routes that come before there is a session. */
export function presentAccess<Reply>(
  access: SigningAccess,
  step: 'invitation' | 'code' | 'open',
  code?: string,
): AppThunk<Promise<Reply>> {
  return async (_dispatch, _getState, { http }) => {
    // An account's token is short-lived, so each call asks for a new one.
    const { token } =
      'token' in access
        ? access
        : await http.request<SigningToken>({
            url: `/documents/${access.documentId}/signing-token`,
            method: 'POST',
            data: { recipientId: access.recipientId },
          });

    return http.request<Reply>({
      url: `/signing/${step}`,
      method: 'POST',
      data: { token, code },
      bearer: null,
    });
  };
}

export type SignerAction = 'consent' | 'sign' | 'decline';

export function actAsSigner(
  { documentId, accessToken }: SigningSession,
  action: SignerAction,
  data: unknown,
): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { http }) => {
    await http.request({
      url: `/documents/${documentId}/${action}`,
      method: 'POST',
      data,
      bearer: accessToken,
    });
    dispatch(refreshDocument(documentId));
  };
}
