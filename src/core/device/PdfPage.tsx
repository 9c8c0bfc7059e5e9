import type { ReactNode } from 'react';
import { View } from 'react-native';
import Pdf from 'react-native-pdf';

import { files } from './files';
import type { PdfPageProps } from './types';

/** Takes no touches: fields could not follow the PDF view's own zoom. */
export function PdfPage({
  path,
  width,
  height,
  onLoad,
  onError,
}: PdfPageProps): ReactNode {
  return (
    <View pointerEvents='none'>
      <Pdf
        source={{ uri: files.uriOf(path) }}
        style={{ width, height, backgroundColor: 'transparent' }}
        singlePage
        spacing={0}
        trustAllCerts={false}
        // In place of the library's own "0.00%".
        renderActivityIndicator={() => <View />}
        onLoadComplete={() => onLoad()}
        onError={() => onError()}
      />
    </View>
  );
}
