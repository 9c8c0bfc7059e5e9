import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export const connectionSlice = createSlice({
  name: 'connection',
  initialState: { online: true },
  reducers: {
    /** A server that does not answer counts the same as no network. */
    connectionChanged(state, { payload: online }: PayloadAction<boolean>) {
      state.online = online;
    },
  },
  selectors: { selectIsOnline: state => state.online },
});

export const { connectionChanged } = connectionSlice.actions;
export const { selectIsOnline } = connectionSlice.selectors;
