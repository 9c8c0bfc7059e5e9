import { combineSlices, type UnknownAction } from '@reduxjs/toolkit';

import { api } from './api';
import { connectionSlice } from './connectionSlice';
import { draftsReducer } from './drafts/draftsSlice';
import { sessionSlice, signedOut } from './sessionSlice';

const slices = combineSlices(api, connectionSlice, sessionSlice, {
  drafts: draftsReducer,
});

export type RootState = ReturnType<typeof slices>;

/** Starts afresh at sign-out, so that nothing of one account meets the next. */
export function rootReducer(
  state: RootState | undefined,
  action: UnknownAction,
): RootState {
  return slices(signedOut.match(action) ? undefined : state, action);
}
