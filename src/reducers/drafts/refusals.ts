import { type ApiError, toApiError } from '../../core/http/apiError';

/** A lapsed sign-in, a timeout and a rate limit all pass by themselves. */
const PASSING_STATUSES = [401, 408, 429];

/** The server's final "no". Anything worth another try is thrown on. */
export function refusalIn(error: unknown): ApiError {
  const apiError = toApiError(error);
  const { status } = apiError;
  if (status === null || status >= 500 || PASSING_STATUSES.includes(status)) {
    throw error;
  }
  return apiError;
}
