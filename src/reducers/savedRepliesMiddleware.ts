import {
  isFulfilled,
  isPending,
  isRejectedWithValue,
  type Middleware,
} from '@reduxjs/toolkit';
import { z } from 'zod';

import { toApiError } from '../core/http/apiError';
import { savedReplies } from '../core/storage/savedReplies';
import { api } from './api';
import { selectUserId } from './sessionSlice';
import type { AppDispatch, AppThunk, RootState } from './types';

const queryMetaSchema = z.object({
  arg: z.object({
    type: z.literal('query'),
    endpointName: z.string(),
    originalArgs: z.unknown().optional(),
    queryCacheKey: z.string(),
  }),
  baseQueryMeta: z.object({ saveable: z.boolean() }).optional(),
});
type Query = z.infer<typeof queryMetaSchema>['arg'];

/**
 * Keeps each query's last reply on disk, and shows it while the server is
 * asked again. With no network the query fails, and the saved reply stays.
 */
export const savedRepliesMiddleware: Middleware<
  object,
  RootState,
  AppDispatch
> = store => next => action => {
  const result = next(action);
  const userId = selectUserId(store.getState());
  const isRequest =
    isPending(action) || isFulfilled(action) || isRejectedWithValue(action);
  const meta = isRequest && queryMetaSchema.safeParse(action.meta).data;
  if (!userId || !meta) {
    return result;
  }

  const key = meta.arg.queryCacheKey;
  const entry = store.getState().api.queries[key];
  if (isPending(action) && entry?.data === undefined) {
    void store.dispatch(showSavedReply(userId, meta.arg));
  } else if (entry?.data && meta.baseQueryMeta?.saveable) {
    void savedReplies(userId).write(key, entry.data);
  } else if (toApiError(entry?.error).status === 404) {
    void savedReplies(userId).remove(key);
  }
  return result;
};

function showSavedReply(userId: string, query: Query): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const value = await savedReplies(userId).read(query.queryCacheKey);
    const state = getState();
    const stillWanted =
      selectUserId(state) === userId &&
      state.api.queries[query.queryCacheKey]?.data === undefined;

    if (value !== null && stillWanted) {
      // `api` is typed without the endpoints that features inject into it.
      dispatch(
        api.util.patchQueryData(
          query.endpointName as never,
          query.originalArgs as never,
          [{ op: 'replace', path: [], value }],
        ),
      );
    }
  };
}
