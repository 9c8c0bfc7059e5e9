import {
  DefaultTheme,
  NavigationContainer,
  type Theme,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { type ReactNode, useEffect, useMemo } from 'react';
import { useErrorBoundary } from 'react-error-boundary';

import { SheetProvider } from '../components/SheetProvider';
import { useConnectionWatch } from '../hooks/useConnectionWatch';
import { useDraftSync } from '../hooks/useDraftSync';
import { useLiveUpdates } from '../hooks/useLiveUpdates';
import { useMeQuery } from '../reducers/accountApi';
import { useAppDispatch, useAppSelector } from '../reducers/hooks';
import { selectUserId } from '../reducers/sessionSlice';
import { restoreSession } from '../reducers/sessionThunks';
import { useAppTheme } from '../styles/theme';
import { RootStack } from './RootStack';
import { useIncomingLinks } from './useIncomingLinks';
import { useReturnFromHosting } from './useReturnFromHosting';

/** What runs behind the screens for as long as an account is signed in. */
function AccountUpkeep(): null {
  useMeQuery();
  useLiveUpdates();
  useDraftSync();
  return null;
}

/** Shows between two screens while one slides over the other. */
function useNavigationTheme(): Theme {
  const { isDark, colours } = useAppTheme();
  return useMemo(
    () => ({
      ...DefaultTheme,
      dark: isDark,
      colors: { ...DefaultTheme.colors, background: colours.canvas },
    }),
    [isDark, colours],
  );
}

export function Routes(): ReactNode {
  const dispatch = useAppDispatch();
  const isRestored = useAppSelector(state => state.session.restored);
  const userId = useAppSelector(selectUserId);
  const theme = useNavigationTheme();
  const navigation = useNavigationContainerRef();
  const { showBoundary } = useErrorBoundary();

  useEffect(() => {
    dispatch(restoreSession()).catch(showBoundary);
  }, [dispatch, showBoundary]);
  useConnectionWatch();
  useIncomingLinks(navigation);
  useReturnFromHosting(navigation);

  if (!isRestored) {
    return null;
  }
  return (
    <NavigationContainer ref={navigation} theme={theme}>
      {userId && <AccountUpkeep key={userId} />}
      <SheetProvider>
        <RootStack />
      </SheetProvider>
    </NavigationContainer>
  );
}
