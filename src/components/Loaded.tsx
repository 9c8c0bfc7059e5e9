import type { ReactNode } from 'react';

import { isWithdrawal } from '../core/http/apiError';
import { ErrorState } from './ErrorState';
import { ScrollBody } from './ScrollBody';
import { ListSkeleton } from './Skeleton';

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
  if (currentData !== undefined && !isWithdrawal(error)) {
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
