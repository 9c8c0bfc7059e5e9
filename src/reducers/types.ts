import type {
  ThunkAction,
  ThunkDispatch,
  UnknownAction,
} from '@reduxjs/toolkit';

import type { DeviceServices } from '../core/device/types';
import type { HttpClient } from '../core/http/httpClient';
import type { FileCache } from '../core/storage/fileCache';
import type { RootState } from './rootReducer';

export type { RootState };

/** What every thunk is handed. */
export interface AppServices {
  device: DeviceServices;
  http: HttpClient;
  fileCache: FileCache;
}

export type AppDispatch = ThunkDispatch<RootState, AppServices, UnknownAction>;

export type AppThunk<Result = void> = ThunkAction<
  Result,
  RootState,
  AppServices,
  UnknownAction
>;
