import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { type Action, Button } from '../../../components/Button';
import { Icon, type IconName } from '../../../components/Icon';
import { Sheet } from '../../../components/Sheet';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import type { PickedPart } from '../../../reducers/drafts/types';
import { Photo } from './Photo';

const SHEET_GUTTERS = 40;

function Tool({
  icon,
  label,
  onPress,
}: Action & { icon: IconName }): ReactNode {
  return (
    <Touchable
      aria-label={label}
      onPress={() => onPress()}
      className='flex-1 items-center gap-0.5 rounded-md bg-canvas py-2.5'>
      <Icon name={icon} />
      <Text size={12} weight='semibold'>
        {label}
      </Text>
    </Touchable>
  );
}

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
          <View className='flex-row gap-2'>
            <Tool
              icon='rotate-right'
              label={t('photo.turn')}
              onPress={() => onTurn(photo)}
            />
            <Tool
              icon='camera-retake-outline'
              label={t('photo.retake')}
              onPress={onRetake}
            />
            <Tool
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
