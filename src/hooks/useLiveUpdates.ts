import { useEffect } from 'react';

import type { PushMessage } from '../core/device/types';
import { connectLive } from '../core/live/connectLive';
import { api, refreshDocument, refreshEverything } from '../reducers/api';
import { useAppDispatch } from '../reducers/hooks';
import { selectGuest } from '../reducers/sessionSlice';
import type { AppThunk } from '../reducers/types';

function listen(): AppThunk<() => void> {
  return (dispatch, getState, { device, http }) => {
    function onNotification({ id, documentId, text }: PushMessage): void {
      dispatch(api.util.invalidateTags(['Notifications', 'Dashboard']));
      // A guest who is holding the phone must not read the host's news.
      if (!selectGuest(getState())) {
        void device.push.display({ id, documentId, text });
      }
    }

    const stopPush = device.push.onMessage(onNotification);
    const stopLive = connectLive(device.config.apiUrl, http.tokens, {
      onNotification,
      onDocumentUpdated: ({ documentId }) =>
        dispatch(refreshDocument(documentId)),
      onTeamUpdated: () => dispatch(refreshEverything()),
      onGap: () => dispatch(refreshEverything()),
    });

    return () => {
      stopPush();
      stopLive();
    };
  };
}

/** Keeps the screens current, and raises local notifications. */
export function useLiveUpdates(): void {
  const dispatch = useAppDispatch();
  useEffect(() => dispatch(listen()), [dispatch]);
}
