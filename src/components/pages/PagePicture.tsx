import type { Size } from '@paraph/domain/rules/ink';
import type { PageSize } from '@paraph/domain/schemas/files';
import type { ReactNode } from 'react';
import { Image, View } from 'react-native';

import { useCachedFile } from '../../hooks/useCachedFile';
import { thumbnailUrl } from './pageSource';

interface PagePictureProps {
  basePath: string;
  page: number;
  points: PageSize;
  room: Size;
  /** Lies over the page. */
  children?: ReactNode;
}

/** A page in miniature. Until its image is here, it is a blank sheet. */
export function PagePicture({
  basePath,
  page,
  points,
  room,
  children,
}: PagePictureProps): ReactNode {
  const { uri } = useCachedFile(thumbnailUrl(basePath, page));
  const scale = Math.min(
    room.width / points.width,
    room.height / points.height,
  );
  const size = { width: points.width * scale, height: points.height * scale };

  return (
    <View aria-hidden className='items-center justify-center' style={room}>
      <View className='bg-paper' style={size}>
        {uri !== null && <Image source={{ uri }} style={size} />}
        <View className='absolute inset-0 border border-line' />
        {children}
      </View>
    </View>
  );
}
