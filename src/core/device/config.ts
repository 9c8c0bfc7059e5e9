import { type TurboModule, TurboModuleRegistry } from 'react-native';
import { Config } from 'react-native-config';
import {
  getModel,
  getSystemName,
  getSystemVersion,
  getVersion,
} from 'react-native-device-info';
import { getTimeZone } from 'react-native-localize';

import type { DeviceConfig } from './types';

interface SourceCode extends TurboModule {
  getConstants: () => { scriptURL: string };
}

export function readConfig(): DeviceConfig {
  return {
    apiUrl: serverAddress(),
    appVersion: getVersion(),
    deviceName: `${getModel()}, ${getSystemName()} ${getSystemVersion()}`,
    timeZone: getTimeZone,
  };
}

/** Gradle and Xcode refuse to build a release without `SERVER_HOST`. */
function serverAddress(): string {
  return Config.SERVER_HOST
    ? `https://${Config.SERVER_HOST}`
    : `http://${metroHost()}:${Config.DEV_SERVER_PORT || 3000}`;
}

/** Simulators, emulators and phones each have their own name for the computer. */
function metroHost(): string {
  const { scriptURL } =
    TurboModuleRegistry.getEnforcing<SourceCode>('SourceCode').getConstants();
  return /^https?:\/\/([^:/]+)/.exec(scriptURL)?.[1] ?? 'localhost';
}
