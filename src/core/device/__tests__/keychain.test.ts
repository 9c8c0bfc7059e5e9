import * as library from 'react-native-keychain';

import { keychain } from '../keychain';
import { unlock } from '../unlock';

jest.mock('react-native-keychain', () => {
  const names = new Proxy({}, { get: (_target, name) => name });
  return {
    ACCESS_CONTROL: names,
    ACCESSIBLE: names,
    STORAGE_TYPE: names,
    getGenericPassword: jest.fn(),
    setGenericPassword: jest.fn(),
    resetGenericPassword: jest.fn(),
    isPasscodeAuthAvailable: jest.fn(),
    getSupportedBiometryType: jest.fn(),
  };
});

beforeEach(() => {
  const items = new Map();
  library.getGenericPassword.mockImplementation(
    async ({ service }) => items.get(service) ?? false,
  );
  library.setGenericPassword.mockImplementation(
    async (username, password, { service }) =>
      items.set(service, { username, password }),
  );
  library.resetGenericPassword.mockImplementation(async ({ service }) =>
    items.delete(service),
  );
  library.isPasscodeAuthAvailable.mockResolvedValue(true);
  library.getSupportedBiometryType.mockResolvedValue(null);
});

const lastStoredWith = () => library.setGenericPassword.mock.lastCall[2];

describe('the keychain', () => {
  it('keeps each key apart', async () => {
    await keychain.set('token', 'first');
    await keychain.set('codes', 'second');

    await keychain.remove('token');

    expect(await keychain.get('token')).toBeNull();
    expect(await keychain.get('codes')).toBe('second');
  });

  it('keeps a secret from moving to another phone', async () => {
    await keychain.set('token', 'secret');

    expect(lastStoredWith().accessible).toMatch(/THIS_DEVICE_ONLY$/);
  });

  it('does not take a locked phone for a missing token', async () => {
    const locked = { code: 'E_AUTH_INTERACTION_NOT_ALLOWED' };
    library.getGenericPassword.mockRejectedValue(locked);

    await expect(keychain.get('token')).rejects.toBe(locked);
  });

  it('fails where the library answers that it stored nothing', async () => {
    library.setGenericPassword.mockResolvedValue(false);

    await expect(keychain.set('token', 'secret')).rejects.toThrow('token');
  });
});

describe('unlocking', () => {
  it('opens an item that only biometrics or the passcode can open', async () => {
    expect(await unlock('Unlock Paraph')).toBe('unlocked');
    expect(lastStoredWith()).toMatchObject({
      accessControl: 'BIOMETRY_ANY_OR_DEVICE_PASSCODE',
      storage: 'AES_GCM',
      authenticationPrompt: { title: 'Unlock Paraph' },
    });
  });

  it.each([
    ['on iOS', 'getGenericPassword'],
    ['on Android', 'setGenericPassword'],
  ])('is refused if the prompt is cancelled %s', async (_where, asker) => {
    library[asker].mockRejectedValue({ code: 'E_AUTH_CANCELED' });

    expect(await unlock('Unlock Paraph')).toBe('refused');
  });

  it('asks for a fingerprint alone on Android 10 and older', async () => {
    library.isPasscodeAuthAvailable.mockResolvedValue(false);
    library.getSupportedBiometryType.mockResolvedValue('Fingerprint');

    await unlock('Unlock Paraph');

    expect(lastStoredWith().accessControl).toBe('BIOMETRY_ANY');
  });

  it('is unavailable on a phone with no screen lock', async () => {
    library.isPasscodeAuthAvailable.mockResolvedValue(false);

    expect(await unlock('Unlock Paraph')).toBe('unavailable');
  });
});
