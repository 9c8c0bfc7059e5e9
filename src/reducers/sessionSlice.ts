import type { User } from '@paraph/domain/schemas/accounts';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

/** An in-person signer who is holding the host's phone. */
export interface Guest {
  documentId: string;
  recipientId: string;
  /** The guest has finished or left, and the host has yet to unlock. */
  done: boolean;
}

interface SessionState {
  /** False until what the phone remembers has been read. */
  restored: boolean;
  user: User | null;
  guest: Guest | null;
  /** The server ended the last sign-in, so Sign-in says why it is showing. */
  lapsed: boolean;
}

const initialState: SessionState = {
  restored: false,
  user: null,
  guest: null,
  lapsed: false,
};

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    sessionRestored: (
      _state,
      { payload }: PayloadAction<Pick<SessionState, 'user' | 'guest'>>,
    ) => ({ ...initialState, ...payload, restored: true }),
    signedIn: (_state, { payload: user }: PayloadAction<User>) => ({
      ...initialState,
      user,
      restored: true,
    }),
    signedOut: (_state, { payload }: PayloadAction<{ lapsed: boolean }>) => ({
      ...initialState,
      ...payload,
      restored: true,
    }),
    userChanged(state, { payload: user }: PayloadAction<User>) {
      state.user = user;
    },
    guestChanged(state, { payload: guest }: PayloadAction<Guest | null>) {
      state.guest = guest;
    },
  },
  selectors: {
    selectUser: state => state.user,
    selectUserId: state => state.user?.id ?? null,
    selectGuest: state => state.guest,
  },
});

export const {
  sessionRestored,
  signedIn,
  signedOut,
  userChanged,
  guestChanged,
} = sessionSlice.actions;
export const { selectUser, selectUserId, selectGuest } = sessionSlice.selectors;
