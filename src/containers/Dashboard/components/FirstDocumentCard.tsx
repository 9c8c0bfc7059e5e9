import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '../../../components/Button';
import { HeroCard } from '../../../components/HeroCard';
import { Icon } from '../../../components/Icon';
import { Mark } from '../../../components/Mark';

/** A signed page, with its "sign here" flag. */
function SignedPage(): ReactNode {
  return (
    <View aria-hidden className='items-center rounded-lg bg-warning-tint py-3'>
      <View className='w-40 gap-1.5 rounded-sm bg-paper px-4 py-3'>
        <View className='h-1 rounded-full bg-pen opacity-10' />
        <View className='h-1 w-2/3 rounded-full bg-pen opacity-10' />
        <View className='-mb-2 pl-3'>
          <Mark size={48} colour='pen' />
        </View>
        <View className='h-px w-20 bg-pen opacity-30' />
        <View className='absolute -right-5 bottom-4 h-7 w-16 justify-center rounded-l-full bg-accent pl-2'>
          <Icon name='arrow-left' size={16} colour='on-accent' />
        </View>
      </View>
    </View>
  );
}

export function FirstDocumentCard({
  onStart,
}: {
  onStart: () => void;
}): ReactNode {
  const { t } = useTranslation('dashboard');
  return (
    <HeroCard
      eyebrow={t('first.eyebrow')}
      headline={t('first.headline')}
      body={t('first.body')}>
      <SignedPage />
      <Button label={t('first.action')} onPress={onStart} />
    </HeroCard>
  );
}
