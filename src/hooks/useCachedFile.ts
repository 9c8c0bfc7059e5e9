import { useCallback, useEffect, useState } from 'react';

import { useDevice } from '../core/device/DeviceContext';
import { type ApiError, toApiError } from '../core/http/apiError';
import { cacheFile } from '../reducers/fileThunks';
import { useAppDispatch } from '../reducers/hooks';
import { useIsOnline } from './useIsOnline';

export interface CachedFile {
  // Both are null until the file is on the phone.
  path: string | null;
  uri: string | null;
  error: ApiError | null;
  retry: () => void;
}

interface Outcome {
  url: string;
  path?: string;
  error?: ApiError;
}

/** Keeps a server file on the phone. A failed one is tried again once online. */
export function useCachedFile(url: string, bearer?: string): CachedFile {
  const dispatch = useAppDispatch();
  const { files } = useDevice();
  const isOnline = useIsOnline();
  const [outcome, setOutcome] = useState<Outcome | null>(null);
  const [attempt, setAttempt] = useState(0);

  useEffect(() => {
    let wanted = true;
    dispatch(cacheFile({ url, bearer })).then(
      path => wanted && setOutcome({ url, path }),
      (error: unknown) =>
        wanted && setOutcome({ url, error: toApiError(error) }),
    );
    return () => {
      wanted = false;
    };
  }, [dispatch, url, bearer, attempt, isOnline]);

  const retry = useCallback(() => {
    setOutcome(null);
    setAttempt(count => count + 1);
  }, []);

  const { path = null, error = null } = outcome?.url === url ? outcome : {};
  return { path, uri: path && files.uriOf(path), error, retry };
}
