import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import type { PickedPart } from '../../../reducers/drafts/types';
import { Photo } from './Photo';

const TILE_SIZE = 72;

interface PhotoGridProps {
  photos: PickedPart[];
  onOpen: (index: number) => void;
  onAdd: () => void;
}

export function PhotoGrid({
  photos,
  onOpen,
  onAdd,
}: PhotoGridProps): ReactNode {
  const { t } = useTranslation('newDocument');
  return (
    <View className='flex-row flex-wrap gap-3'>
      {photos.map((photo, index) => (
        <Touchable
          key={photo.path}
          onPress={() => onOpen(index)}
          className='items-center gap-1'>
          <Photo photo={photo} size={TILE_SIZE} />
          <Text size={12} colour='muted'>
            {t('photo.page', { number: index + 1 })}
          </Text>
        </Touchable>
      ))}
      <Touchable
        aria-label={t('photo.add')}
        onPress={onAdd}
        className='items-center gap-1'>
        <View
          className='items-center justify-center rounded-md border border-dashed border-muted'
          style={{ width: TILE_SIZE, height: TILE_SIZE }}>
          <Icon name='camera-plus-outline' />
        </View>
        <Text size={12} weight='semibold'>
          {t('photo.add')}
        </Text>
      </Touchable>
    </View>
  );
}
