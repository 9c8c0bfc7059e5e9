import { clearAllMockStorages } from '@react-native-async-storage/async-storage/jest';
import { act, cleanup, render, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { App } from '../../../App';
import { beginSession } from '../../../src/reducers/sessionThunks';
import { createAppStore } from '../../../src/reducers/store';
import { createPhone } from './phone';

const appStateWatchers = new Set();
AppState.addEventListener = (_event, watcher) => {
  appStateWatchers.add(watcher);
  return { remove: () => appStateWatchers.delete(watcher) };
};

/**
 * Starts the whole app on a new phone. With `account`, that account had
 * signed in on the phone before. `prepare` gets the phone just before the start.
 */
export async function launchApp(server, { account, prepare, ...options } = {}) {
  await cleanup();
  clearAllMockStorages();
  const phone = await createPhone(server, options);
  if (account) {
    const session = await account.logIn();
    await createAppStore(phone.device).dispatch(beginSession(session));
  }
  const start = () => render(<App device={phone.device} />);
  prepare?.(phone);
  await start();

  return {
    ...phone,
    comeForward: () =>
      act(() => appStateWatchers.forEach(tell => tell('active'))),
    /** Only what is in storage, the keychain and the files survives. */
    restart: async () => {
      await screen.unmount();
      await start();
    },
  };
}
