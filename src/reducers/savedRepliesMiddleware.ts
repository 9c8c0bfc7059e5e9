import {
  isFulfilled,
  isPending,
  isRejectedWithValue,
  type Middleware,
} from '@reduxjs/toolkit';
import { z } from 'zod';

import { isWithdrawal } from '../core/http/apiError';
import { savedReplies } from '../core/storage/savedReplies';
import { api } from './api';
import { selectUserId } from './sessionSlice';
import type { AppDispatch, AppThunk, RootState } from './types';

const MAX_SAVED_PAGES = 8;

const queryMetaSchema = z.object({
  arg: z.object({
    type: z.literal('query'),
    endpointName: z.string(),
    originalArgs: z.unknown().optional(),
    queryCacheKey: z.string(),
  }),
});
type Query = z.infer<typeof queryMetaSchema>['arg'];

// A signing session's token is part of the key, which must stay off the disk.
const signingArgsSchema = z.object({ bearer: z.string() });

const endlessListSchema = z.object({
  pages: z.array(z.unknown()),
  pageParams: z.array(z.unknown()),
});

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
  const query = isRequest && queryMetaSchema.safeParse(action.meta).data?.arg;

  if (
    userId &&
    query &&
    !signingArgsSchema.safeParse(query.originalArgs).success
  ) {
    const step = isPending(action) ? showSavedReply : saveOutcome;
    // If the disk fails, the screens still get all that the server sends.
    store.dispatch(step(userId, query)).catch(() => undefined);
  }
  return result;
};

function saveOutcome(userId: string, query: Query): AppThunk<Promise<void>> {
  return async (_dispatch, getState) => {
    const { data, error } = getState().api.queries[query.queryCacheKey] ?? {};
    if (isWithdrawal(error)) {
      await savedReplies(userId).remove(query);
    } else if (data && !error) {
      await savedReplies(userId).write(query, withFewPages(data));
    }
  };
}

/** Every saved page is fetched again at the next start. */
function withFewPages(data: unknown): unknown {
  const list = endlessListSchema.safeParse(data).data;
  return list
    ? {
        pages: list.pages.slice(0, MAX_SAVED_PAGES),
        pageParams: list.pageParams.slice(0, MAX_SAVED_PAGES),
      }
    : data;
}

function showSavedReply(userId: string, query: Query): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const isWanted = (): boolean =>
      selectUserId(getState()) === userId &&
      getState().api.queries[query.queryCacheKey]?.data === undefined;
    const value = isWanted() && (await savedReplies(userId).read(query));

    if (value && isWanted()) {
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
