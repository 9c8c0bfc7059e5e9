import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';

import type { Keychain } from './types';

export const keychain: Keychain = {
  // Only a missing item gives null. A keychain that cannot be read rejects,
  // so that it is never taken for having been signed out.
  get: async key => {
    const item = await getGenericPassword({ service: key });
    return item ? item.password : null;
  },

  set: async (key, secret) => {
    const stored = await setGenericPassword(key, secret, {
      service: key,
      // A new token can arrive just after the screen locks, and must be kept.
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
    if (!stored) {
      throw new Error(`The keychain did not store ${key}.`);
    }
  },

  remove: async key => {
    await resetGenericPassword({ service: key });
  },
};
