import {
  ACCESS_CONTROL,
  ACCESSIBLE,
  getGenericPassword,
  getSupportedBiometryType,
  isPasscodeAuthAvailable,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';

import type { DeviceServices } from './types';

const SERVICE = 'owner-check';

export const unlock: DeviceServices['unlock'] = async prompt => {
  const accessControl = await availableGuard();
  if (!accessControl) {
    return 'unavailable';
  }
  const opened = await openGuardedItem(accessControl, prompt).catch(
    () => false,
  );
  return opened ? 'unlocked' : 'refused';
};

async function availableGuard(): Promise<ACCESS_CONTROL | null> {
  if (await isPasscodeAuthAvailable()) {
    return ACCESS_CONTROL.BIOMETRY_ANY_OR_DEVICE_PASSCODE;
  }
  // Before Android 11, the library can ask for biometrics only.
  return (await getSupportedBiometryType()) && ACCESS_CONTROL.BIOMETRY_ANY;
}

/** Android asks its owner when the item is written, and iOS when it is read. */
async function openGuardedItem(
  accessControl: ACCESS_CONTROL,
  title: string,
): Promise<boolean> {
  const guard = {
    service: SERVICE,
    accessControl,
    authenticationPrompt: { title },
  };
  // A change of screen lock spoils the earlier item's key.
  await resetGenericPassword({ service: SERVICE });
  await setGenericPassword(SERVICE, SERVICE, {
    ...guard,
    accessible: ACCESSIBLE.WHEN_PASSCODE_SET_THIS_DEVICE_ONLY,
    // Left to choose, the library may take a storage that asks nobody.
    storage: STORAGE_TYPE.AES_GCM,
  });
  return (await getGenericPassword(guard)) !== false;
}
