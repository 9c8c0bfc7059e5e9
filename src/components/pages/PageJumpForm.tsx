import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '../Button';
import { Chip } from '../Chip';
import { Input } from '../Input';

interface PageJumpFormProps {
  total: number;
  onJump: (page: number) => void;
}

export function PageJumpForm({ total, onJump }: PageJumpFormProps): ReactNode {
  const { t } = useTranslation('pages');
  const [typed, setTyped] = useState('');
  const [hasTried, setTried] = useState(false);
  const page = Number(typed);
  const isPage = Number.isInteger(page) && page >= 1 && page <= total;
  const go = (): void => (isPage ? onJump(page) : setTried(true));

  return (
    <>
      <View className='flex-row flex-wrap gap-x-2'>
        <Chip
          icon='page-first'
          label={t('jump.first')}
          onPress={() => onJump(1)}
        />
        <Chip
          icon='page-last'
          label={t('jump.last')}
          onPress={() => onJump(total)}
        />
      </View>
      <Input
        kind='number'
        label={t('jump.label')}
        placeholder={`1–${total}`}
        value={typed}
        onChangeText={setTyped}
        onSubmitEditing={go}
        returnKeyType='go'
        error={hasTried && !isPage ? t('jump.range', { total }) : undefined}
      />
      <Button label={t('jump.go')} onPress={go} />
    </>
  );
}
