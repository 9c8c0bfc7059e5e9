import {
  type ApiError,
  isWorthRetrying,
  toApiError,
} from '../../core/http/apiError';

/** The server's final "no". Anything worth another try is thrown on. */
export function refusalIn(error: unknown): ApiError {
  const apiError = toApiError(error);
  if (isWorthRetrying(apiError)) {
    throw error;
  }
  return apiError;
}
