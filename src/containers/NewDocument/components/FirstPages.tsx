import type { UploadedFile } from '@paraph/domain/schemas/files';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { PagePicture } from '../../../components/pages/PagePicture';
import { Text } from '../../../components/Text';

const PAGES_SHOWN = 3;
const ROOM = { width: 62, height: 80 };

/** Lets the sender see that it is the right file, and how it was converted. */
export function FirstPages({ file }: { file: UploadedFile }): ReactNode {
  const others = file.pages.length - PAGES_SHOWN;

  return (
    <View aria-hidden className='flex-row items-center gap-2'>
      {file.pages.slice(0, PAGES_SHOWN).map((points, index) => (
        <PagePicture
          key={index}
          basePath={`/files/${file.id}`}
          page={index + 1}
          points={points}
          room={ROOM}
        />
      ))}
      {others > 0 && (
        <Text
          size={14}
          weight='bold'
          colour='muted'
          allowFontScaling={false}
          className='pl-1'>
          +{others}
        </Text>
      )}
    </View>
  );
}
