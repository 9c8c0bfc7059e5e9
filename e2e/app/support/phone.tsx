import { clearAllMockStorages } from '@react-native-async-storage/async-storage/jest';
import { useEffect } from 'react';
import { View } from 'react-native';

import { createStandInDevice } from '../../../dev/device/standInDevice';
import { openNetwork } from './network';

const networks = [];

afterEach(() => networks.splice(0).forEach(network => network.close()));
beforeEach(clearAllMockStorages);

function PdfPage(props) {
  useEffect(() => void props.onLoad(), []);
  return <View testID='pdf-page' {...props} />;
}

function DatePicker(props) {
  return props.visible ? <View testID='date-picker' {...props} /> : null;
}

/** A phone's services, with the handles that a test needs on them. */
export async function createPhone(server, { timeZone = 'UTC' } = {}) {
  const network = await openNetwork(server.url);
  networks.push(network);

  const { script, services } = createStandInDevice();
  const keychain = new Map();
  const picks = [];
  const exported = [];
  const copied = [];

  const pick = async () => (picks.shift() ?? []).map(services.files.pick);

  async function exportPdf(way, path, name) {
    const bytes = Buffer.from(await services.files.read(path).arrayBuffer());
    exported.push({ way, name, bytes });
    return 'saved';
  }

  return {
    network,
    script,
    keychain,
    exported,
    copied,
    /** What the next picker, of files, photos or the camera, comes back with. */
    willPick: (...files) =>
      picks.push(files.map(({ name, bytes }) => new File([bytes], name))),
    device: {
      ...services,
      config: {
        apiUrl: network.url,
        appVersion: '0.0.0',
        deviceName: 'Test phone',
        timeZone: () => timeZone,
      },
      keychain: {
        get: async key => keychain.get(key) ?? null,
        set: async (key, secret) => void keychain.set(key, secret),
        remove: async key => void keychain.delete(key),
      },
      pickers: { pickFiles: pick, pickPhotos: pick, takePhoto: pick },
      exports: {
        sharePdf: (path, name) => exportPdf('share', path, name),
        savePdf: (path, name) => exportPdf('save', path, name),
        copyText: text => copied.push(text),
      },
      PdfPage,
      DatePicker,
    },
  };
}
