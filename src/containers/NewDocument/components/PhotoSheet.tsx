import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { Button } from '../../../components/Button';
import { Chip } from '../../../components/Chip';
import { Sheet } from '../../../components/Sheet';
import type { PickedPart } from '../../../reducers/drafts/types';
import { Photo } from './Photo';

const SHEET_GUTTERS = 40;

interface PhotoSheetProps {
  /** The sheet is open while there is one. */
  photo: PickedPart | undefined;
  number: number;
  onTurn: (photo: PickedPart) => void;
  onRetake: () => void;
  onRemove: () => void;
  onClose: () => void;
}

export function PhotoSheet({
  photo,
  number,
  onTurn,
  onRetake,
  onRemove,
  onClose,
}: PhotoSheetProps): ReactNode {
  const { t } = useTranslation(['newDocument', 'common']);
  const { width, height } = useWindowDimensions();

  return (
    <Sheet
      visible={photo !== undefined}
      title={t('photo.page', { number })}
      onClose={onClose}>
      {photo && (
        <>
          <Photo
            photo={photo}
            size={Math.min(width - SHEET_GUTTERS, height / 2)}
          />
          <View className='flex-row flex-wrap justify-center gap-x-2'>
            <Chip
              icon='rotate-right'
              label={t('photo.turn')}
              onPress={() => onTurn(photo)}
            />
            <Chip
              icon='camera-retake-outline'
              label={t('photo.retake')}
              onPress={onRetake}
            />
            <Chip
              icon='trash-can-outline'
              label={t('photo.remove')}
              onPress={onRemove}
            />
          </View>
          <Button label={t('common:done')} onPress={onClose} />
        </>
      )}
    </Sheet>
  );
}
