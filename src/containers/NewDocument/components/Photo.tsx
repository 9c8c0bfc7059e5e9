import type { ReactNode } from 'react';
import { Image, View } from 'react-native';

import { useDevice } from '../../../core/device/DeviceContext';
import type { PickedPart } from '../../../reducers/drafts/types';

interface PhotoProps {
  photo: PickedPart;
  size: number;
}

/** Its frame is square, so the photo fits whichever way it is turned. */
export function Photo({ photo, size }: PhotoProps): ReactNode {
  const { files } = useDevice();
  return (
    <View className='self-center overflow-hidden rounded-md bg-subtle'>
      <Image
        source={{ uri: files.uriOf(photo.path) }}
        resizeMode='contain'
        resizeMethod='resize'
        accessibilityIgnoresInvertColors
        style={{
          width: size,
          height: size,
          transform: [{ rotate: `${photo.turns * 90}deg` }],
        }}
      />
    </View>
  );
}
