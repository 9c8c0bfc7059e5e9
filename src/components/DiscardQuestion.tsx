import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from './Button';
import { Text } from './Text';

interface DiscardQuestionProps {
  onDiscard: () => void;
  onKeep: () => void;
}

export function DiscardQuestion({
  onDiscard,
  onKeep,
}: DiscardQuestionProps): ReactNode {
  const { t } = useTranslation();
  return (
    <View className='gap-3'>
      <Text colour='muted' className='mb-2'>
        {t('discard.body')}
      </Text>
      <Button
        variant='destructive'
        label={t('discard.confirm')}
        onPress={onDiscard}
      />
      <Button variant='secondary' label={t('discard.keep')} onPress={onKeep} />
    </View>
  );
}
