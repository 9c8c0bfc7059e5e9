import { configureStore, type Store } from '@reduxjs/toolkit';

import type { DeviceServices } from '../core/device/types';
import { createHttpClient } from '../core/http/httpClient';
import { createFileCache } from '../core/storage/fileCache';
import { api } from './api';
import { connectionChanged } from './connectionSlice';
import { rootReducer } from './rootReducer';
import { savedRepliesMiddleware } from './savedRepliesMiddleware';
import { endSession } from './sessionThunks';
import type { AppDispatch, AppServices, RootState } from './types';

export type AppStore = Store<RootState> & { dispatch: AppDispatch };

export function createAppStore(device: DeviceServices): AppStore {
  const http = createHttpClient(device, {
    onReachable: reachable => store.dispatch(connectionChanged(reachable)),
    onLapse: () => void store.dispatch(endSession({ lapsed: true })),
  });
  const fileCache = createFileCache(device.files, http);
  const services: AppServices = { device, http, fileCache };

  const store: AppStore = configureStore({
    reducer: rootReducer,
    middleware: defaults =>
      defaults({
        thunk: { extraArgument: services },
        // Both walk the whole state on each action: too slow at 2,000 fields.
        immutableCheck: false,
        serializableCheck: false,
      }).concat(api.middleware, savedRepliesMiddleware),
  });
  return store;
}
