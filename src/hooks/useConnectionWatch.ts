import NetInfo from '@react-native-community/netinfo';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useStore } from 'react-redux';

import { refreshEverything } from '../reducers/api';
import { connectionChanged, selectIsOnline } from '../reducers/connectionSlice';
import { useAppDispatch } from '../reducers/hooks';
import type { AppThunk, RootState } from '../reducers/types';
import { useIsOnline } from './useIsOnline';

const PROBE_INTERVAL_MS = 5000;

// NetInfo would otherwise ask Google whether the internet is there. All that
// matters here is whether our own server answers.
NetInfo.configure({ reachabilityShouldRun: () => false });

/** Any call tells the store whether the server answered, so ask for little. */
function probeServer(): AppThunk {
  return (_dispatch, _getState, { http }) => {
    http.request({ url: '/health', bearer: null }).catch(() => undefined);
  };
}

/** Notices going offline and coming back, and refreshes what is on screen. */
export function useConnectionWatch(): void {
  const dispatch = useAppDispatch();
  const store = useStore<RootState>();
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

  useEffect(() => {
    const subscription = AppState.addEventListener('change', state => {
      if (state === 'active') {
        dispatch(refreshEverything());
      }
    });
    return () => subscription.remove();
  }, [dispatch]);
}
