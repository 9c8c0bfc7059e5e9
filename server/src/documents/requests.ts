import type { FastifyRequest } from 'fastify';

import {
  type SigningCaller,
  signingCallerOf,
  type UserCaller,
  userCallerOf,
} from '../platform/auth/caller';

/** An action by an account or an API key. */
export interface SenderRequest {
  caller: UserCaller;
  documentId: string;
}

/** An action in a signing session. */
export interface RecipientRequest {
  caller: SigningCaller;
  documentId: string;
}

type DocumentHttpRequest = FastifyRequest & { params: { id: string } };

export function senderRequest(request: DocumentHttpRequest): SenderRequest {
  return { caller: userCallerOf(request), documentId: request.params.id };
}

export function recipientRequest(
  request: DocumentHttpRequest,
): RecipientRequest {
  return { caller: signingCallerOf(request), documentId: request.params.id };
}
