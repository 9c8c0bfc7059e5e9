import type { ReactNode } from 'react';

import { toApiError } from '../core/http/apiError';
import { ErrorState } from './ErrorState';
import { ScrollBody } from './ScrollBody';
import { ListSkeleton } from './Skeleton';

const NO_LONGER_YOURS = [403, 404, 410];

export interface Query<Data> {
  currentData?: Data;
  error?: unknown;
  isFetching: boolean;
  refetch: () => unknown;
}

interface LoadedProps<Data> {
  query: Query<Data>;
  skeleton?: ReactNode;
  children: (data: Data) => ReactNode;
}

/**
 * A screen's body, once its data is there. Saved data outlasts a failed
 * refresh, unless the server says that the user may no longer see it.
 */
export function Loaded<Data>({
  query: { currentData, error, isFetching, refetch },
  skeleton = <ListSkeleton />,
  children,
}: LoadedProps<Data>): ReactNode {
  const { status } = toApiError(error);
  const isWithdrawn = status !== null && NO_LONGER_YOURS.includes(status);

  if (currentData !== undefined && !isWithdrawn) {
    return children(currentData);
  }
  return (
    <ScrollBody>
      {error && !isFetching ? (
        <ErrorState error={error} onRetry={refetch} />
      ) : (
        skeleton
      )}
    </ScrollBody>
  );
}
