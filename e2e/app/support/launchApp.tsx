import { clearAllMockStorages } from '@react-native-async-storage/async-storage/jest';
import { cleanup, render, screen } from '@testing-library/react-native';

import { App } from '../../../App';
import { beginSession } from '../../../src/reducers/sessionThunks';
import { createAppStore } from '../../../src/reducers/store';
import { createPhone } from './phone';

/**
 * Starts the whole app on a new phone. With `account`, that account had
 * signed in on the phone before.
 */
export async function launchApp(server, { account, ...options } = {}) {
  await cleanup();
  clearAllMockStorages();
  const phone = await createPhone(server, options);
  if (account) {
    const session = await account.logIn();
    await createAppStore(phone.device).dispatch(beginSession(session));
  }
  const start = () => render(<App device={phone.device} />);
  await start();

  return {
    ...phone,
    /** Only what is in storage, the keychain and the files survives. */
    restart: async () => {
      await screen.unmount();
      await start();
    },
  };
}
