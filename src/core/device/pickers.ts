import { fileNameSchema } from '@paraph/domain/schemas/files';
import { pick } from '@react-native-documents/picker';
import {
  type ImagePickerResponse,
  launchCamera,
  launchImageLibrary,
  type OptionsCommon,
} from 'react-native-image-picker';

import { keepFiles } from './keepFile';
import type { LocalFile, Pickers } from './types';
import { unlessCancelled } from './unlessCancelled';

// iOS decodes all the chosen photos at the same time.
const PHOTOS_IN_ONE_PICK = 20;

// 2,200 pixels across an A4 or Letter page is about 260 dpi. The height is
// generous so that a long screenshot stays readable. HEIC comes back as JPEG.
const PHOTO_OPTIONS: OptionsCommon = {
  mediaType: 'photo',
  maxWidth: 2200,
  maxHeight: 12_000,
  quality: 0.7,
  assetRepresentationMode: 'compatible',
};

export const pickers: Pickers = {
  // Every type is offered, because a file's bytes decide, and not its name.
  pickFiles: async () => {
    const picked = await unlessCancelled(
      pick({ mode: 'import', allowMultiSelection: true }),
    );
    return keepFiles(
      picked.map(({ uri, name }) => ({
        uri,
        name: fileNameSchema.parse(name),
      })),
    );
  },

  pickPhotos: () =>
    launchImageLibrary({
      ...PHOTO_OPTIONS,
      selectionLimit: PHOTOS_IN_ONE_PICK,
    }).then(keepPhotos),

  takePhoto: () =>
    launchCamera({ ...PHOTO_OPTIONS, presentationStyle: 'fullScreen' }).then(
      keepPhotos,
    ),
};

function keepPhotos({
  assets = [],
  errorCode,
  errorMessage,
}: ImagePickerResponse): Promise<LocalFile[]> {
  if (errorCode) {
    throw new Error(errorMessage ?? errorCode);
  }
  // The library's own names are random, and a name goes on the certificate.
  return keepFiles(
    assets.map(({ uri = '', type }) => ({
      uri,
      name: type === 'image/png' ? 'Photo.png' : 'Photo.jpg',
    })),
  );
}
