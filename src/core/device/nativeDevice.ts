import { readConfig } from './config';
import { DatePicker } from './DatePicker';
import { deviceExports } from './exports';
import { files } from './files';
import { incoming } from './incoming';
import { keychain } from './keychain';
import { PdfPage } from './PdfPage';
import { permissions } from './permissions';
import { pickers } from './pickers';
import { push } from './push';
import { transfers } from './transfers';
import type { DeviceServices } from './types';
import { unlock } from './unlock';

export const nativeDevice: DeviceServices = {
  config: readConfig(),
  keychain,
  pickers,
  files,
  transfers,
  permissions,
  push,
  incoming,
  exports: deviceExports,
  unlock,
  PdfPage,
  DatePicker,
};
