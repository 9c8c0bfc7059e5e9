import type {
  DeviceServices,
  Keychain,
  LocalFile,
} from '../../../src/core/device/types';
import {
  createStandInDevice,
  type DeviceScript,
} from '../../device/standInDevice';
import { BrowserDatePicker } from './BrowserDatePicker';
import { CanvasPdfPage } from './CanvasPdfPage';

const keychain: Keychain = {
  get: key => Promise.resolve(localStorage.getItem(key)),
  set: (key, secret) => Promise.resolve(localStorage.setItem(key, secret)),
  remove: key => Promise.resolve(localStorage.removeItem(key)),
};

function chooseFiles(accept: string): Promise<File[]> {
  const input = document.createElement('input');
  Object.assign(input, { type: 'file', accept, multiple: true });
  return new Promise(resolve => {
    input.onchange = () => resolve([...(input.files ?? [])]);
    input.oncancel = () => resolve([]);
    input.click();
  });
}

export function createBrowserDevice(): {
  device: DeviceServices;
  script: DeviceScript;
} {
  const { script, services } = createStandInDevice();
  const { files } = services;

  async function pick(accept: string): Promise<LocalFile[]> {
    return (await chooseFiles(accept)).map(files.pick);
  }

  function download(path: string, name: string): Promise<void> {
    const link = document.createElement('a');
    Object.assign(link, { href: files.uriOf(path), download: name }).click();
    return Promise.resolve();
  }

  return {
    script,
    device: {
      ...services,
      keychain,
      config: {
        apiUrl: location.origin,
        appVersion: '0.0.0',
        deviceName: 'Browser preview',
        timeZone: () => Intl.DateTimeFormat().resolvedOptions().timeZone,
      },
      pickers: {
        pickFiles: () => pick(''),
        pickPhotos: () => pick('image/*'),
        takePhoto: () => pick('image/*'),
      },
      exports: {
        sharePdf: download,
        savePdf: (path, name) => download(path, name).then(() => 'saved'),
        copyText: text => void navigator.clipboard.writeText(text),
      },
      PdfPage: props => (
        <CanvasPdfPage {...props} pdf={files.read(props.path)} />
      ),
      DatePicker: BrowserDatePicker,
    },
  };
}
