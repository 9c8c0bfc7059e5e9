import { type ReactNode, useEffect, useState } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';

import { ToastHost } from './src/components/ToastHost';
import { DeviceContext } from './src/core/device/DeviceContext';
import type { DeviceServices } from './src/core/device/types';
import { api } from './src/reducers/api';
import { createAppStore } from './src/reducers/store';
import { Crash } from './src/routes/Crash';
import { Routes } from './src/routes/Routes';
import { ThemeProvider } from './src/styles/ThemeProvider';
import './src/i18n';

export function App({ device }: { device: DeviceServices }): ReactNode {
  const [store] = useState(() => createAppStore(device));

  // The cache's timers would outlive the app, which Android can unmount.
  useEffect(() => () => void store.dispatch(api.util.resetApiState()), [store]);

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <KeyboardProvider>
          <DeviceContext.Provider value={device}>
            <Provider store={store}>
              <ThemeProvider>
                <ErrorBoundary FallbackComponent={Crash}>
                  <Routes />
                </ErrorBoundary>
                <ToastHost />
              </ThemeProvider>
            </Provider>
          </DeviceContext.Provider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
