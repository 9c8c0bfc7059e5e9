import NetInfo from '@react-native-community/netinfo';
import { useEffect } from 'react';

import { refreshEverything } from '../reducers/api';
import { connectionChanged, selectIsOnline } from '../reducers/connectionSlice';
import { useAppDispatch } from '../reducers/hooks';
import type { AppThunk } from '../reducers/types';
import { useAppStore } from './useAppStore';
import { useIsOnline } from './useIsOnline';
import { useOnForeground } from './useOnForeground';

const PROBE_INTERVAL_MS = 5000;

// NetInfo would otherwise ask Google whether the internet is there. All that
// matters here is whether our own server answers.
NetInfo.configure({ reachabilityShouldRun: () => false });

function probeServer(): AppThunk {
  return (_dispatch, _getState, { http }) => http.probe();
}

/** Notices going offline and coming back, and refreshes what is on screen. */
export function useConnectionWatch(): void {
  const dispatch = useAppDispatch();
  const store = useAppStore();
  const isOnline = useIsOnline();

  useEffect(
    () =>
      NetInfo.addEventListener(({ isConnected }) => {
        if (isConnected === false) {
          dispatch(connectionChanged(false));
        } else if (!selectIsOnline(store.getState())) {
          dispatch(probeServer());
        }
      }),
    [dispatch, store],
  );

  useEffect(() => {
    if (isOnline) {
      return;
    }
    const probe = setInterval(() => dispatch(probeServer()), PROBE_INTERVAL_MS);
    return () => {
      clearInterval(probe);
      dispatch(refreshEverything());
    };
  }, [dispatch, isOnline]);

  useOnForeground(() => dispatch(refreshEverything()));
}
