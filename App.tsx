import { type ReactNode, useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';

import { ToastHost } from './src/components/ToastHost';
import { DeviceContext } from './src/core/device/DeviceContext';
import type { DeviceServices } from './src/core/device/types';
import { createAppStore } from './src/reducers/store';
import { Routes } from './src/routes/Routes';
import { ThemeProvider } from './src/styles/ThemeProvider';
import './src/i18n';

export function App({ device }: { device: DeviceServices }): ReactNode {
  const [store] = useState(() => createAppStore(device));

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <KeyboardProvider>
          <DeviceContext.Provider value={device}>
            <Provider store={store}>
              <ThemeProvider>
                <Routes />
                <ToastHost />
              </ThemeProvider>
            </Provider>
          </DeviceContext.Provider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
