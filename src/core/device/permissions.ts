import { Platform } from 'react-native';
import {
  openSettings,
  PERMISSIONS,
  request,
  RESULTS,
} from 'react-native-permissions';

import type { Permissions } from './types';

export const permissions: Permissions = {
  request: async access => {
    // The system's photo pickers and Android's camera app hand over only what
    // the user chose, so they need no permission.
    if (access === 'photos' || Platform.OS === 'android') {
      return 'granted';
    }
    const result = await request(PERMISSIONS.IOS.CAMERA);
    return result === RESULTS.GRANTED ? 'granted' : 'denied';
  },

  openSettings: () => openSettings(),
};
