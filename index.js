// Ids need `crypto.getRandomValues`, which Hermes lacks, so this comes first.
import 'react-native-get-random-values';
import { useEffect } from 'react';
import { AppRegistry } from 'react-native';

import { App } from './App';
import { name as appName } from './app.json';
import { clearScratch } from './src/core/device/files';
import { watchIncoming } from './src/core/device/incoming';
import { nativeDevice } from './src/core/device/nativeDevice';
import { readLaunchPress, watchPresses } from './src/core/device/push';
import './global.css';

// Android delivers a tap on a notification before any screen exists.
watchPresses();
void clearScratch();

// Android can launch the app anew while its JavaScript lives on, so what
// launched it is read on each mount.
function Root() {
  useEffect(watchIncoming, []);
  useEffect(() => void readLaunchPress(), []);
  return <App device={nativeDevice} />;
}

AppRegistry.registerComponent(appName, () => Root);
