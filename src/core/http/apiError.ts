import {
  type ErrorReply,
  errorReplySchema,
} from '@paraph/domain/schemas/common';
import { z } from 'zod';

import { i18n } from '../../i18n';

/** A failed call as plain data, with a message that is fit to show. */
export interface ApiError extends ErrorReply {
  /** Null when no reply came from the server. */
  status: number | null;
}

const apiErrorSchema = errorReplySchema.extend({
  status: z.number().nullable(),
});

/** What the HTTP client throws. `toApiError` gives its plain form. */
export class RequestFailure extends Error {
  readonly apiError: ApiError;

  constructor(apiError: ApiError) {
    super(apiError.message);
    this.apiError = apiError;
  }
}

export function noReply(code: 'timeout' | 'unreachable'): RequestFailure {
  return new RequestFailure({
    status: null,
    code,
    message: i18n.t(`core:errors.${code}`),
  });
}

export function toApiError(error: unknown): ApiError {
  if (error instanceof RequestFailure) {
    return error.apiError;
  }
  return (
    apiErrorSchema.safeParse(error).data ?? {
      status: null,
      code: 'unexpected',
      message: i18n.t('core:errors.unexpected'),
    }
  );
}

/** The server says that the user may no longer see what was asked for. */
export function isWithdrawal(error: unknown): boolean {
  const { status } = toApiError(error);
  return status === 403 || status === 404 || status === 410;
}

/** No reply, a fault, a lapsed sign-in and a rate limit all pass by themselves. */
export function isWorthRetrying({ status }: ApiError): boolean {
  return status === null || status >= 500 || [401, 408, 429].includes(status);
}
