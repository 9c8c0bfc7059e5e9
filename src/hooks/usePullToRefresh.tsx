import { type ReactElement, useState } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';

import { useColours } from '../styles/theme';

/** A list's `refreshControl`. It spins for a pull, not a background refresh. */
export function usePullToRefresh(
  refresh: (() => unknown) | undefined,
): ReactElement<RefreshControlProps> | undefined {
  const colours = useColours();
  const [isRefreshing, setRefreshing] = useState(false);

  if (!refresh) {
    return undefined;
  }

  const pull = async (): Promise<void> => {
    setRefreshing(true);
    try {
      await refresh();
    } finally {
      setRefreshing(false);
    }
  };

  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={() => void pull()}
      tintColor={colours.muted}
      colors={[colours.ink]}
      progressBackgroundColor={colours.surface}
    />
  );
}
